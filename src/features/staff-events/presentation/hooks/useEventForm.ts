import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { type FieldErrors, useForm, type UseFormReturn } from 'react-hook-form';

import { describeError } from '@/api/errorMessages';
import { hasErrorCode } from '@/api/errors';
import type { ReaderList, StaffEvent } from '@/api/generated/types.gen';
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
  submit: () => Promise<void>;
  confirmDeletion: () => Promise<void>;
  isDeleting: boolean;
}

function askWhichVersionToKeep() {
  return askChoice({
    title: 'Someone else changed this event',
    message: 'They saved it while you were editing. Which version should be kept?',
    actions: [
      { label: 'Show their version', value: 'theirs', variant: 'primary' },
      { label: 'Replace it with mine', value: 'mine', variant: 'destructive' },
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
  const allowExit = useDiscardGuard(form.formState.isDirty);

  function closeEditor(toastMessage: string): void {
    showToast(toastMessage);
    allowExit();
    goBack();
  }

  async function resolveConflict(values: EventFormValues): Promise<void> {
    const latestEvent = await fetchStaffEvent(path);
    const choice = await askWhichVersionToKeep();
    if (choice === 'mine') await saveValues(values, latestEvent.version);
    if (choice === 'theirs') {
      form.reset(buildEventValues(latestEvent, lists));
      setBaseVersion(latestEvent.version);
    }
  }

  async function saveValues(values: EventFormValues, version: number | null): Promise<void> {
    try {
      await saveEvent(path, buildEventInput(values), version);
      closeEditor('Event saved');
    } catch (error) {
      if (!hasErrorCode(error, 'stale_version')) throw error;
      await resolveConflict(values);
    }
  }

  const submit = form.handleSubmit(
    (values) =>
      saveValues(values, baseVersion).catch((error) => {
        showServerErrors(form, error, EVENT_ERROR_MESSAGES);
        if (hasErrorCode(error, 'invalid_input')) showToast(describeError(error), 'danger');
      }),
    reportInvalidForm,
  );

  const deletion = useMutation({
    mutationFn: () => removeEvent(path),
    onSuccess: () => closeEditor('Event deleted'),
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
    if (isConfirmed) deletion.mutate();
  }

  return { form, submit, confirmDeletion, isDeleting: deletion.isPending };
}
