import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { StaffCustomAppRequest } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';
import { showServerErrors } from '@/forms/serverErrors';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { showToast } from '@/store/toast';

import { AppPreviewCard } from './AppPreviewCard';
import { sendCustomAppRequest } from '../../data/customApp.repository';
import {
  customAppFormSchema,
  MAX_APP_NAME_LENGTH,
  suggestAppName,
} from '../../domain/customAppForm';

const ERROR_MESSAGES = { already_approved: 'An app for your church has already been approved.' };

interface CustomAppFormProps {
  header: ReactNode;
  rejectedRequest: StaffCustomAppRequest | null;
}

export function CustomAppForm({ header, rejectedRequest }: CustomAppFormProps) {
  const church = useStaffChurch();
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: zodResolver(customAppFormSchema),
    defaultValues: {
      appName: rejectedRequest?.appName ?? suggestAppName(church.name),
      message: rejectedRequest?.message ?? '',
    },
  });
  const { control, formState } = form;
  const appName = useWatch({ control, name: 'appName' });
  useDiscardGuard(formState.isDirty);

  const submitForm = form.handleSubmit(async (values) => {
    try {
      await sendCustomAppRequest(church.id, values);
      showToast('Request sent');
    } catch (error) {
      showServerErrors(form, error, ERROR_MESSAGES);
    }
  });

  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          <FormError control={control} />
          <Button
            label={rejectedRequest ? 'Ask again' : 'Send request'}
            isBusy={formState.isSubmitting}
            isDisabled={!isOnline}
            onPress={submitForm}
          />
        </>
      }
    >
      <OfflineBanner detail="Sending needs a connection." />
      {rejectedRequest?.rejectionReason ? (
        <Notice
          tone="warning"
          title="We couldn’t go ahead last time"
          message={rejectedRequest.rejectionReason}
        />
      ) : null}
      <AppPreviewCard appName={appName} />
      <TextField
        control={control}
        name="appName"
        label="App name"
        helper="A short name fits best under the icon."
        characterLimit={MAX_APP_NAME_LENGTH}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="message"
        label="Message"
        helper="Tell us about your icon, and when you need the app."
        isOptional
        multiline
      />
    </ScrollScreen>
  );
}
