import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren, ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/Screen';
import { EMAIL_INPUT_PROPS, TextField } from '@/components/ui/TextField';
import { CountryField } from '@/features/churches/presentation/components/CountryField';
import { showServerErrors } from '@/forms/serverErrors';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { goBack } from '@/navigation/goBack';
import { showToast } from '@/store/toast';

import { sendChurchRequest } from '../../data/churchRequest.repository';
import { churchRequestSchema, type ChurchRequestValues } from '../../domain/churchRequestForm';

interface ChurchRequestFormProps extends PropsWithChildren {
  header: ReactNode;
  initialValues: Pick<ChurchRequestValues, 'churchName' | 'town' | 'country'>;
  /** The listed church that the reader asks to manage. Its fields are then not shown. */
  churchId?: string;
}

/** `children` introduce the form. */
export function ChurchRequestForm(props: ChurchRequestFormProps) {
  const { header, initialValues, churchId, children } = props;
  const isOnline = useIsOnline();
  const form = useForm<ChurchRequestValues>({
    resolver: zodResolver(churchRequestSchema),
    defaultValues: { ...initialValues, contactName: '', email: '', message: '' },
  });
  const { control, formState } = form;
  const allowExit = useDiscardGuard(formState.isDirty);

  async function sendRequest(values: ChurchRequestValues): Promise<void> {
    try {
      await sendChurchRequest({ ...values, churchId });
    } catch (error) {
      return showServerErrors(form, error);
    }
    showToast('Request sent. We’ll reply by email.');
    allowExit();
    goBack();
  }

  const footer = (
    <>
      <FormError control={control} />
      <Button
        label="Send request"
        isBusy={formState.isSubmitting}
        isDisabled={!isOnline}
        onPress={form.handleSubmit(sendRequest)}
      />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <OfflineBanner detail="Sending needs a connection." />
      {children}
      {churchId === undefined && (
        <>
          <TextField
            control={control}
            name="churchName"
            label="Church name"
            autoCapitalize="words"
          />
          <TextField control={control} name="town" label="Town" autoCapitalize="words" />
          <Controller
            control={control}
            name="country"
            render={({ field, fieldState }) => (
              <CountryField
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        </>
      )}
      <TextField
        control={control}
        name="contactName"
        label="Your name"
        isOptional
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="email"
        label="Your email"
        helper="We only use it to reply to this request."
        {...EMAIL_INPUT_PROPS}
      />
      <TextField
        control={control}
        name="message"
        label="Message"
        isOptional
        helper="If you have a role at the church, tell us what it is."
        multiline
      />
    </ScrollScreen>
  );
}
