import { isPostUnread } from '@/features/posts/domain/unread';
import type { Notifier } from '@/services/notifications';
import { useReadMarksStore } from '@/store/readMarks';
import { runSerially } from '@/utils/serialQueue';

import { loadFollowedChurches } from './followedChurches';
import { reconcileReminders } from './reminderSchedule';

/** Shows the number of unread posts on the app's icon. */
export function reconcileBadge(notifier: Notifier): Promise<void> {
  return runSerially('badge', async () => {
    const churches = await loadFollowedChurches();
    const { readAtByPostId } = useReadMarksStore.getState();
    const unreadPosts = churches.flatMap(({ follow, cache }) =>
      cache.posts.filter((post) => isPostUnread(post, follow, readAtByPostId)),
    );
    await notifier.setBadgeCount(unreadPosts.length);
  });
}

/** Makes what the system holds for the app agree with the follows and the cached churches. */
export async function reconcileNotifications(notifier: Notifier): Promise<void> {
  await Promise.all([reconcileReminders(notifier), reconcileBadge(notifier)]);
}
