import { useMutation, useQuery } from '@tanstack/react-query';

import type { AddEntryResult } from '@/services/calendar';
import { useServices } from '@/services/ServicesContext';
import { askConfirmation } from '@/store/dialog';
import { showToast } from '@/store/toast';

import { buildAddedStartQuery, markOccurrenceAdded } from '../../data/addedOccurrences.storage';
import type { EventOccurrence } from '../../domain/occurrences';

export type AddFailure = Exclude<AddEntryResult, 'added'> | 'error';

interface AddToCalendar {
  addToCalendar: () => Promise<void>;
  isAdding: boolean;
  /** The `start` with which this date was last added, if it was. */
  addedStart: string | null;
  failure: AddFailure | undefined;
}

export function useAddToCalendar(item: EventOccurrence): AddToCalendar {
  const { deviceCalendar, haptics } = useServices();
  const { data: addedStart = null } = useQuery(buildAddedStartQuery(item));
  const mutation = useMutation({
    mutationFn: () => {
      const { title, location, notes } = item.event;
      const { allDay, start, end, timeZone } = item.occurrence;
      return deviceCalendar.addEntry({ title, location, notes, allDay, start, end, timeZone });
    },
    onSuccess: async (result) => {
      if (result !== 'added') return;
      haptics.playSuccess();
      showToast('Added to your calendar');
      await markOccurrenceAdded(item);
    },
  });

  async function addToCalendar(): Promise<void> {
    const isConfirmed =
      addedStart === null ||
      (await askConfirmation({
        title: 'Add it again?',
        message: 'You have already added this. Unless you deleted it, it will appear twice.',
        confirmLabel: 'Add it again',
      }));
    if (isConfirmed) mutation.mutate();
  }

  const refusal = mutation.data === 'added' ? undefined : mutation.data;
  const failure = mutation.isError ? 'error' : refusal;
  return { addToCalendar, isAdding: mutation.isPending, addedStart, failure };
}
