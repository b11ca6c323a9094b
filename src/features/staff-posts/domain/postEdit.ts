import type { StaffPost } from '@/api/generated/types.gen';
import { convertToWallClock } from '@/utils/dates';

import { hasSameContent, hasText, type PostFormValues } from './postForm';
import { isReleased } from './postStatus';

export interface EditOwner {
  staffUserId: string;
  churchId: string;
}

/** One staff user's work on one post, from opening the editor until a save or a discard. */
export interface PostEdit extends EditOwner {
  postId: string;
  /** Sent with each save, so that the server tells a retry from another editor's save. */
  editId: string;
  /** The saved post that the edit started from; null for a new post. */
  basePost: StaffPost | null;
  /** Set before the first request that names `postId`, since its response can be lost. */
  mayExistOnServer: boolean;
}

/** An edit with changes that are only on this phone. */
export interface UnsentPost {
  edit: PostEdit;
  values: PostFormValues;
  storedAt: string;
}

export function hasUnsentChanges(
  edit: PostEdit,
  values: PostFormValues,
  timeZone: string,
): boolean {
  const { basePost } = edit;
  if (!basePost) return edit.mayExistOnServer || hasText(values);

  const baseSchedule =
    basePost.status === 'scheduled' && basePost.publishAt
      ? convertToWallClock(basePost.publishAt, timeZone)
      : null;
  const schedule = values.isScheduled ? values.publishAt : null;
  return schedule !== baseSchedule || !hasSameContent(values, basePost);
}

/** True if `latestPost` was only published or withdrawn, so saving over it loses nobody's work. */
export function canFastForward(basePost: StaffPost | null, latestPost: StaffPost): boolean {
  return basePost !== null && isReleased(latestPost.status) && hasSameContent(basePost, latestPost);
}
