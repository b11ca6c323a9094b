import { useMutation } from '@tanstack/react-query';

import { describeError } from '@/api/errorMessages';
import type { ChurchSummary } from '@/api/generated/types.gen';
import { useServices } from '@/services/ServicesContext';
import { askConfirmation } from '@/store/dialog';
import { showToast } from '@/store/toast';

import { removeFollow } from '../../data/follow.repository';

interface UnfollowControls {
  askToUnfollow: (church: ChurchSummary) => Promise<void>;
  isUnfollowing: boolean;
}

export function useUnfollow(onUnfollowed?: () => void): UnfollowControls {
  const services = useServices();
  const unfollow = useMutation({
    mutationFn: (church: ChurchSummary) => removeFollow(services, church.id),
    onSuccess: (_, church) => {
      showToast(`You no longer follow ${church.name}`);
      onUnfollowed?.();
    },
    onError: (error) => showToast(describeError(error), 'danger'),
  });

  async function askToUnfollow(church: ChurchSummary): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Unfollow ${church.name}?`,
      message:
        'You’ll stop getting its news and notifications, and leave any private lists that you have joined.',
      confirmLabel: 'Unfollow',
      isDestructive: true,
    });
    if (isConfirmed) unfollow.mutate(church);
  }

  return { askToUnfollow, isUnfollowing: unfollow.isPending };
}
