import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import LinkIcon from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { ErrorMessages } from '@/api/errorMessages';
import type { ReaderLink } from '@/api/generated/types.gen';
import { EditorSheet } from '@/components/ui/EditorSheet';
import { TextField, URL_INPUT_PROPS } from '@/components/ui/TextField';
import { useEditorSheetMutation } from '@/features/staff/presentation/hooks/useEditorSheetMutation';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';
import { askConfirmation } from '@/store/dialog';

import { createLink, deleteLink, updateLink } from '../../data/link.repository';
import { INVALID_URL_MESSAGE, linkFormSchema, type LinkFormValues } from '../../domain/linkForm';

const ERROR_MESSAGES: ErrorMessages = {
  string_pattern_mismatch: INVALID_URL_MESSAGE,
  too_many_links: 'A church can have up to 100 links. Delete one to make room for this one.',
  not_found: 'Someone else has deleted this link.',
};

interface LinkSheetProps {
  /** Undefined for a new link. */
  link: ReaderLink | undefined;
  onClose: () => void;
}

export function LinkSheet({ link, onClose }: LinkSheetProps) {
  const { id: churchId } = useStaffChurch();
  const [newLinkId] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: { title: link?.title ?? '', url: link?.url ?? '' },
  });
  const saving = useEditorSheetMutation(form, ERROR_MESSAGES, onClose);
  const deletion = useEditorSheetMutation(form, ERROR_MESSAGES, onClose);

  function saveLink(values: LinkFormValues): void {
    saving.mutate({
      send: () =>
        link
          ? updateLink(churchId, link.id, values)
          : createLink(churchId, { ...values, id: newLinkId }),
      successMessage: link ? 'Link saved' : 'Link added',
    });
  }

  async function confirmDeletion({ id, title }: ReaderLink): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete ${title}?`,
      message: 'It will no longer be on your church’s Links tab.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep link',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate({ send: () => deleteLink(churchId, id), successMessage: 'Link deleted' });
  }

  return (
    <EditorSheet
      title={link ? 'Edit link' : 'New link'}
      control={form.control}
      isSaving={saving.isPending}
      onSave={form.handleSubmit(saveLink)}
      deletion={
        link && {
          label: 'Delete link',
          isBusy: deletion.isPending,
          onPress: () => confirmDeletion(link),
        }
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="Such as Give online"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('url')}
      />
      <TextField
        control={form.control}
        name="url"
        label="Web address"
        icon={LinkIcon}
        placeholder="https://"
        helper="Open the page in your browser, copy its address and paste it here."
        {...URL_INPUT_PROPS}
      />
    </EditorSheet>
  );
}
