import { hasErrorCode } from '@/api/errors';
import type { PostAttachment } from '@/api/generated/types.gen';
import { queryClient } from '@/api/queryClient';
import type { UploadOptions } from '@/api/uploads';
import {
  deleteAttachment,
  uploadAttachment,
} from '@/features/attachments/data/attachment.repository';
import { invalidateStaffChurch } from '@/features/staff/data/staffQueries';
import type { PickedFile } from '@/services/files';
import { runSerially } from '@/utils/serialQueue';

import {
  buildStaffPostQuery,
  createDraft,
  deleteDraft,
  type PostPath,
  reloadStaffPost,
} from './staffPost.repository';
import { EMPTY_CONTENT, hasText } from '../domain/postForm';

// A post's files upload one at a time, so that they keep the order in which they were chosen.
function buildQueueKey({ postId }: PostPath): string {
  return `postAttachments/${postId}`;
}

/** An upload needs its post to exist, so a new post's first upload creates an empty draft. */
async function ensurePostExists(path: PostPath): Promise<void> {
  try {
    await reloadStaffPost(path);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    const draft = await createDraft(path.churchId, EMPTY_CONTENT, path.postId);
    queryClient.setQueryData(buildStaffPostQuery(path).queryKey, draft);
  }
}

/** Undoes `ensurePostExists`, unless someone has saved text in the draft since. */
export function deleteDraftIfEmpty(path: PostPath): Promise<void> {
  return runSerially(buildQueueKey(path), async () => {
    try {
      const post = await reloadStaffPost(path);
      if (!hasText(post)) await deleteDraft(post);
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
  });
}

/** Replaces the attachment `id` in the post's query with `replacements`. */
function updateCachedPost(path: PostPath, id: string, replacements: PostAttachment[]): void {
  queryClient.setQueryData(
    buildStaffPostQuery(path).queryKey,
    (post) =>
      post && {
        ...post,
        attachments: [...post.attachments.filter((other) => other.id !== id), ...replacements],
      },
  );
  invalidateStaffChurch(path.churchId);
}

export function attachFile(
  path: PostPath,
  upload: UploadOptions & { id: string; file: PickedFile },
): Promise<void> {
  return runSerially(buildQueueKey(path), async () => {
    if (upload.signal?.aborted) return;
    await ensurePostExists(path);
    const attachment = await uploadAttachment({ ...upload, postId: path.postId });
    updateCachedPost(path, attachment.id, [attachment]);
  });
}

export async function detachFile(path: PostPath, attachmentId: string): Promise<void> {
  await deleteAttachment(path.churchId, attachmentId);
  updateCachedPost(path, attachmentId, []);
}
