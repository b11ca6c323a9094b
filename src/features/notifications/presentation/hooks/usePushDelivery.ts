import { useMutation, useQuery } from '@tanstack/react-query';

import { describeError } from '@/api/errorMessages';
import type { StaffPost } from '@/api/generated/types.gen';
import { invalidateStaffChurch } from '@/features/staff/data/staffQueries';
import { useNow } from '@/hooks/useNow';
import { showToast } from '@/store/toast';

import { buildPushProgressQuery, retryPush } from '../../data/push.repository';
import { isPushInProgress } from '../../domain/pushDelivery';

const POLL_INTERVAL_MS = 3000;
const RETRY_ERROR_MESSAGES = { push_expired: 'It is too late to send this notification.' };

interface PushDelivery {
  /** `listedPost`, or a newer copy while its push is in progress. */
  post: StaffPost;
  retry: () => void;
  isRetrying: boolean;
}

export function usePushDelivery(listedPost: StaffPost): PushDelivery {
  const now = useNow();
  const { data: polledPost } = useQuery({
    ...buildPushProgressQuery(listedPost),
    enabled: isPushInProgress(listedPost, now),
    refetchInterval: ({ state }) =>
      isPushInProgress(state.data ?? listedPost, now) && POLL_INTERVAL_MS,
  });
  const { mutate, isPending } = useMutation({
    mutationFn: () => retryPush(listedPost),
    onError: (error) => showToast(describeError(error, RETRY_ERROR_MESSAGES), 'danger'),
    onSettled: () => invalidateStaffChurch(listedPost.churchId),
  });

  const isPolledPostNewer =
    polledPost &&
    (listedPost.pushStatus === 'queued' ||
      polledPost.pushDisplayedCount > listedPost.pushDisplayedCount);
  return {
    post: isPolledPostNewer ? polledPost : listedPost,
    retry: mutate,
    isRetrying: isPending,
  };
}
