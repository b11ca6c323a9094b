import { queryOptions } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { LOCAL_QUERY_OPTIONS, queryClient } from '@/api/queryClient';

import { buildStaffPostQuery } from './staffPost.repository';
import { listUnsentPosts } from './unsentPost.storage';
import type { EditOwner, PostEdit } from '../domain/postEdit';
import { buildFormValues, type PostFormValues } from '../domain/postForm';

const UNSENT_POSTS_QUERY_KEY = 'unsentPosts';

export interface OpenedEdit {
  edit: PostEdit;
  values: PostFormValues;
  isRestored: boolean;
}

/** Resumes the unsent edit of `postId`, or with no `postId`, of the latest new post. */
export async function openPostEdit(
  owner: EditOwner,
  postId: string | undefined,
  timeZone: string,
): Promise<OpenedEdit> {
  const unsentPost = (await listUnsentPosts(owner)).find(({ edit }) =>
    postId ? edit.postId === postId : edit.basePost === null,
  );
  if (unsentPost) return { edit: unsentPost.edit, values: unsentPost.values, isRestored: true };

  const basePost = postId
    ? await queryClient.fetchQuery(buildStaffPostQuery({ churchId: owner.churchId, postId }))
    : null;
  return {
    edit: {
      ...owner,
      postId: postId ?? randomUUID(),
      editId: randomUUID(),
      basePost,
      mayExistOnServer: basePost !== null,
    },
    values: buildFormValues(basePost, timeZone, new Date()),
    isRestored: false,
  };
}

export function buildUnsentPostsQuery(owner: EditOwner) {
  return queryOptions({
    queryKey: [UNSENT_POSTS_QUERY_KEY, owner],
    queryFn: () => listUnsentPosts(owner),
    ...LOCAL_QUERY_OPTIONS,
  });
}

export function invalidateUnsentPosts(): void {
  void queryClient.invalidateQueries({ queryKey: [UNSENT_POSTS_QUERY_KEY] });
}
