import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { StaffPost } from '@/api/generated/types.gen';

export const CLOSED_PHONE_NOTE =
  'A phone with the app open gets a notification straight away. If the app is closed, it takes 15 minutes or more on Android, and often hours on an iPhone.';

// Running apps acknowledge within seconds. After this the count rises too slowly to watch.
const LIVE_COUNT_MINUTES = 5;

/** True while the status or the count of `post`'s push is likely to change within seconds. */
export function isPushInProgress(post: StaffPost, now: Date): boolean {
  if (post.pushStatus === 'queued') return true;
  return (
    post.pushStatus === 'sent' &&
    post.pushDisplayedCount < post.pushRecipientCount &&
    differenceInMinutes(now, post.publishAt ?? now) < LIVE_COUNT_MINUTES
  );
}
