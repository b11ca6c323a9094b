import { subDays } from 'date-fns/subDays';

import type { ChurchFollow, ReaderPost } from '@/api/generated/types.gen';

// A new follower sees last week's posts as unread, and not the church's whole history.
const UNREAD_DAYS_BEFORE_FOLLOW = 7;

export function isPostUnread(
  post: ReaderPost,
  follow: ChurchFollow | undefined,
  readAtByPostId: Record<string, string>,
): boolean {
  if (!follow || post.id in readAtByPostId) return false;
  return new Date(post.publishAt) >= subDays(follow.followedAt, UNREAD_DAYS_BEFORE_FOLLOW);
}
