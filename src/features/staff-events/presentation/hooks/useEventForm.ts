import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { type FieldErrors, useForm, type UseFormReturn } from 'react-hook-form';

import { describeError } from '@/api/errorMessages';
import { hasErrorCode } from '@/api/errors';
import type { ReaderList, StaffEvent } from '@/api/generated/types.gen';
import { useFormRecovery } from '@/features/staff/presentation/hooks/useFormRecovery';
import { showServerErrors } from '@/forms/serverErrors';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { goBack } from '@/navigation/goBack';
import { askChoice, askConfirmation } from '@/store/dialog';
import { showToast } from '@/store/toast';

import {
  type EventPath,
  fetchStaffEvent,
  removeEvent,
  saveEvent,
} from '../../data/event.repository';
import {
  buildEventInput,
  buildEventValues,
  EVENT_ERROR_MESSAGES,
  eventFormSchema,
  type EventFormValues,
} from '../../domain/eventForm';

interface EventFormOptions {
  path: EventPath;
  lists: ReaderList[];
  defaultValues: EventFormValues;
  /** Absent for a new event. */
  event?: StaffEvent;
}

interface EventForm {
  form: UseFormReturn<EventFormValues>;
  submitForm: () => Promise<void>;
  confirmDeletion: () => Promise<void>;
  isSaving: boolean;
  isDeleting: boolean;
  isRestored: boolean;
}

function askWhichVersionToKeep() {
  return askChoice({
    title: 'This event has changed',
    message:
      'Someone else saved it while you were editing. Which version do you want? The other one will be lost.',
    actions: [
      { label: 'Use theirs', value: 'theirs', variant: 'primary' },
      { label: 'Use mine', value: 'mine', variant: 'destructive' },
    ],
    cancelLabel: 'Keep editing',
  });
}

/** The invalid field may have scrolled out of view. */
function reportInvalidForm(errors: FieldErrors<EventFormValues>): void {
  showToast(`Not saved. ${Object.values(errors)[0]?.message}`, 'danger');
}

export function useEventForm({ path, lists, defaultValues, event }: EventFormOptions): EventForm {
  const form = useForm({ resolver: zodResolver(eventFormSchema), defaultValues });
  // The version that the form's values came from. A refetch of `event` must not advance it.
  const [baseVersion, setBaseVersion] = useState(event?.version ?? null);
  const isRestored = useFormRecovery(form, `events/${event?.id ?? 'new'}`);
  const allowExit = useDiscardGuard(form.formState.isDirty);

  // Call it only from a callback of `mutate`: that does not run after an unmount, so a slow
  // request cannot close another screen.
  function closeEditor(): void {
    allowExit();
    goBack();
  }

  async function resolveConflict(values: EventFormValues): Promise<boolean> {
    const latestEvent = await fetchStaffEvent(path);
    const choice = await askWhichVersionToKeep();
    if (choice === 'mine') return saveValues(values, latestEvent.version);
    if (choice === 'theirs') {
      form.reset(buildEventValues(latestEvent, lists));
      setBaseVersion(latestEvent.version);
    }
    return false;
  }

  /** Resolves to false if a conflict left `values` unsaved. */
  async function saveValues(values: EventFormValues, version: number | null): Promise<boolean> {
    try {
      await saveEvent(path, buildEventInput(values), version);
      showToast('Event saved');
      return true;
    } catch (error) {
      if (!hasErrorCode(error, 'stale_version')) throw error;
      return resolveConflict(values);
    }
  }

  const saving = useMutation({
    mutationFn: (values: EventFormValues) => saveValues(values, baseVersion),
    onError: (error) => {
      showServerErrors(form, error, EVENT_ERROR_MESSAGES);
      if (hasErrorCode(error, 'invalid_input')) showToast(describeError(error), 'danger');
    },
  });
  const submitForm = form.handleSubmit(
    (values) => saving.mutate(values, { onSuccess: (isSaved) => isSaved && closeEditor() }),
    reportInvalidForm,
  );

  const deletion = useMutation({
    mutationFn: () => removeEvent(path),
    onSuccess: () => showToast('Event deleted'),
    onError: (error) => showToast(describeError(error, EVENT_ERROR_MESSAGES), 'danger'),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: event?.recurrence ? 'Delete every date of this event?' : 'Delete this event?',
      message:
        'It will disappear from everyone’s calendar, and no one will be told. To let people know, cancel it instead.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: closeEditor });
  }

  return {
    form,
    submitForm,
    confirmDeletion,
    isSaving: saving.isPending,
    isDeleting: deletion.isPending,
    isRestored,
  };
}
