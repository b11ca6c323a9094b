import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { ErrorMessages } from '@/api/errorMessages';
import type { StaffList } from '@/api/generated/types.gen';
import { EditorSheet } from '@/components/ui/EditorSheet';
import { TextField } from '@/components/ui/TextField';
import { useEditorSheetMutation } from '@/features/staff/presentation/hooks/useEditorSheetMutation';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';

import { ListAccessFields } from './ListAccessFields';
import { createList, deleteList, updateList } from '../../data/list.repository';
import {
  buildListCreation,
  buildListFormSchema,
  buildListFormValues,
  buildListUpdate,
  type ListFormValues,
  MAX_NAME_LENGTH,
} from '../../domain/listForm';
import { askToChangeVisibility, askToDeleteList } from '../listDialogs';

const ERROR_MESSAGES: ErrorMessages = {
  too_many_lists: 'A church can have up to 100 lists. Delete one to make room for this one.',
  last_list: 'Your church needs at least one list. Add another before you delete this one.',
  not_found: 'Someone else has deleted this list.',
};

interface ListSheetProps {
  /** Undefined for a new list. */
  list: StaffList | undefined;
  onClose: () => void;
}

export function ListSheet({ list, onClose }: ListSheetProps) {
  const { id: churchId } = useStaffChurch();
  const [newListId] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(buildListFormSchema(list)),
    defaultValues: buildListFormValues(list),
  });
  const saving = useEditorSheetMutation(form, ERROR_MESSAGES, onClose);
  const deletion = useEditorSheetMutation(form, ERROR_MESSAGES, onClose);

  async function saveList(values: ListFormValues): Promise<void> {
    if (!list) {
      const send = () => createList(churchId, buildListCreation(newListId, values));
      return saving.mutate({ send, successMessage: 'List added' });
    }
    const update = buildListUpdate(list, values);
    if (update.visibility && !(await askToChangeVisibility(list, update.visibility))) return;
    saving.mutate({
      send: () => updateList(churchId, list.id, update),
      successMessage: 'List saved',
    });
  }

  async function confirmDeletion(deletedList: StaffList): Promise<void> {
    if (!(await askToDeleteList(deletedList))) return;
    deletion.mutate({
      send: () => deleteList(churchId, deletedList.id),
      successMessage: 'List deleted',
    });
  }

  return (
    <EditorSheet
      title={list ? 'Edit list' : 'New list'}
      control={form.control}
      isSaving={saving.isPending}
      onSave={form.handleSubmit(saveList)}
      deletion={
        list && {
          label: 'Delete list',
          isBusy: deletion.isPending,
          onPress: () => confirmDeletion(list),
        }
      }
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Such as Choir"
        characterLimit={MAX_NAME_LENGTH}
      />
      <TextField
        control={form.control}
        name="description"
        label="Description"
        isOptional
        helper="A few words on what people will hear about."
      />
      <ListAccessFields control={form.control} list={list} />
    </EditorSheet>
  );
}
