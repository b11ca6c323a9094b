import { queryOptions } from '@tanstack/react-query';

import { getStaffPost, retryPostPush } from '@/api/generated/sdk.gen';
import type { Push, StaffPost } from '@/api/generated/types.gen';
import { buildStaffQueryKey } from '@/features/staff/data/staffQueries';
import type { Notifier } from '@/services/notifications';

import { updateHistory } from './notificationHistory';
import { buildPushNotification } from '../domain/notification';

/** Shows `push`, unless it was shown before or the phone's own reminder for it has fired. */
export function showPush(notifier: Notifier, push: Push): Promise<void> {
  return updateHistory(async (history) => {
    const isScheduled = (await notifier.listScheduledKeys()).includes(push.key);
    if (history.has(push.key) && !isScheduled) return;

    // Android does not cancel an alarm when a notification with its identifier is shown.
    if (isScheduled) await notifier.cancelScheduled(push.key);
    history.delete(push.key);
    await notifier.show(buildPushNotification(push));
    history.set(push.key, { dueAt: new Date().toISOString(), scheduledContent: null });
  });
}

export function buildPushProgressQuery({ churchId, id: postId }: StaffPost) {
  return queryOptions({
    queryKey: buildStaffQueryKey(churchId, 'pushProgress', postId),
    queryFn: async () => (await getStaffPost({ path: { churchId, postId } })).data,
  });
}

export async function retryPush(post: StaffPost): Promise<void> {
  await retryPostPush({ path: { churchId: post.churchId, postId: post.id } });
}
