import { type Control, useFormState, useWatch } from 'react-hook-form';

import type { PostStatus } from '@/api/generated/types.gen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { HStack, VStack } from '@/components/ui/Stack';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/theme/ThemeProvider';

import type { PostFormValues } from '../../domain/postForm';
import type { PostSave } from '../hooks/usePostSave';
import type { Uploads } from '../hooks/useUploads';

const FIELD_NAMES = [
  ['title', 'title'],
  ['listIds', 'lists'],
  ['body', 'message'],
  ['pushText', 'notification text'],
  ['publishAt', 'date and time'],
] as const;

/** The last button is the primary one. */
function listSaveButtons(status: PostStatus, isScheduled: boolean): [string, PostStatus][] {
  if (status === 'published') return [['Save changes', 'published']];
  if (status === 'withdrawn') {
    return [
      ['Save changes', 'withdrawn'],
      ['Republish', 'published'],
    ];
  }
  return [
    [status === 'scheduled' ? 'Unschedule' : 'Save draft', 'draft'],
    isScheduled ? ['Schedule', 'scheduled'] : ['Publish', 'published'],
  ];
}

function describeUploads({ items }: Uploads): string | undefined {
  if (items.some((upload) => upload.error)) {
    return 'A file didn’t upload. Please check Attachments.';
  }
  return items.length > 0 ? 'Waiting for your files to upload…' : undefined;
}

interface EditorFooterProps {
  control: Control<PostFormValues>;
  status: PostStatus;
  save: PostSave;
  uploads: Uploads;
}

export function EditorFooter({ control, status, save, uploads }: EditorFooterProps) {
  const isOnline = useIsOnline();
  const { isLargeText } = useTheme();
  const { errors } = useFormState({ control });
  const buttons = listSaveButtons(status, useWatch({ control, name: 'isScheduled' }));
  const invalidFields = FIELD_NAMES.filter(([name]) => errors[name]).map(([, label]) => label);
  const blockedReason = isOnline ? describeUploads(uploads) : 'Saving needs a connection.';
  const Container = isLargeText ? VStack : HStack;

  return (
    <>
      <FormError control={control} />
      {invalidFields.length > 0 && (
        // The field with the error can be outside the viewport.
        <AppText variant="label" color="danger" isCentered>
          {`Please check: ${invalidFields.join(', ')}.`}
        </AppText>
      )}
      {blockedReason && (
        <AppText variant="caption" role="status" isCentered>
          {blockedReason}
        </AppText>
      )}
      <Container gap="md">
        {buttons.map(([label, newStatus], index) => {
          const isBusy = save.pendingStatus === newStatus;
          return (
            <VStack key={newStatus} fills={!isLargeText}>
              <Button
                label={label}
                variant={index === buttons.length - 1 ? 'primary' : 'secondary'}
                isBusy={isBusy}
                isDisabled={Boolean(blockedReason) || (save.pendingStatus !== null && !isBusy)}
                onPress={() => save.savePost(newStatus)}
              />
            </VStack>
          );
        })}
      </Container>
    </>
  );
}
