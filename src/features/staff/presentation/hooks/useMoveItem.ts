import { type QueryKey, useMutation } from '@tanstack/react-query';

import { describeError } from '@/api/errorMessages';
import { queryClient } from '@/api/queryClient';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/store/toast';

import { useStaffChurch } from './useStaffChurch';
import { invalidateStaffChurch } from '../../data/staffQueries';

interface Move {
  id: string;
  index: number;
}

function applyMove(items: { id: string }[], { id, index }: Move): { id: string }[] {
  const otherItems = items.filter((item) => item.id !== id);
  const movedItems = items.filter((item) => item.id === id);
  return [...otherItems.slice(0, index), ...movedItems, ...otherItems.slice(index)];
}

/** Reorders the array cached at `queryKey` at once, and saves the moves one at a time. */
export function useMoveItem(
  queryKey: QueryKey,
  saveMove: (move: Move) => Promise<unknown>,
): (move: Move) => void {
  const { id: churchId } = useStaffChurch();
  const { haptics } = useServices();
  const { mutate } = useMutation({
    mutationKey: queryKey,
    scope: { id: `move/${churchId}` },
    mutationFn: saveMove,
    onMutate: async (move) => {
      haptics.playSelection();
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<{ id: string }[]>(
        queryKey,
        (items) => items && applyMove(items, move),
      );
    },
    onError: (error) => showToast(`The order wasn’t saved. ${describeError(error)}`, 'danger'),
    onSettled: () => {
      // A refetch before the last queued move would show an order that the user has already left.
      if (queryClient.isMutating({ mutationKey: queryKey }) === 1) invalidateStaffChurch(churchId);
    },
  });
  return mutate;
}
