import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import {
  createPost,
  deletePost,
  getPostStatusCounts,
  getPushAudience,
  getStaffPost,
  listStaffPosts,
  updatePost,
} from '@/api/generated/sdk.gen';
import type { PostStatus, StaffPost } from '@/api/generated/types.gen';
import { queryClient } from '@/api/queryClient';
import { buildStaffQueryKey } from '@/features/staff/data/staffQueries';

import type { PostEdit } from '../domain/postEdit';
import {
  buildPostInput,
  pickContent,
  type PostContent,
  type PostFormValues,
} from '../domain/postForm';

export interface PostPath {
  churchId: string;
  postId: string;
}

export function buildStaffPostsQuery(churchId: string, status: PostStatus | undefined) {
  return infiniteQueryOptions({
    queryKey: buildStaffQueryKey(churchId, 'posts', { status }),
    initialPageParam: undefined as string | undefined,
    queryFn: async ({ pageParam: cursor }) =>
      (await listStaffPosts({ path: { churchId }, query: { status, cursor } })).data,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function buildPostCountsQuery(churchId: string) {
  return queryOptions({
    queryKey: buildStaffQueryKey(churchId, 'postCounts'),
    queryFn: async () => (await getPostStatusCounts({ path: { churchId } })).data,
  });
}

async function fetchStaffPost({ churchId, postId }: PostPath): Promise<StaffPost> {
  return (await getStaffPost({ path: { churchId, postId } })).data;
}

export function buildStaffPostQuery(path: PostPath) {
  return queryOptions({
    queryKey: buildStaffQueryKey(path.churchId, 'post', path.postId),
    queryFn: () => fetchStaffPost(path),
  });
}

/** Updates the post's query. Unlike a refetch, it fails at once when the phone is offline. */
export async function reloadStaffPost(path: PostPath): Promise<StaffPost> {
  const post = await fetchStaffPost(path);
  queryClient.setQueryData(buildStaffPostQuery(path).queryKey, post);
  return post;
}

export async function fetchRecipientCount(churchId: string, listIds: string[]): Promise<number> {
  return (await getPushAudience({ path: { churchId }, query: { listIds } })).data.recipientCount;
}

export async function savePostEdit(edit: PostEdit, values: PostFormValues): Promise<StaffPost> {
  const { churchId, postId, editId, basePost } = edit;
  const input = buildPostInput(values);
  const response = basePost
    ? await updatePost({
        path: { churchId, postId },
        body: { ...input, version: basePost.version, editId },
      })
    : await createPost({ path: { churchId }, body: { ...input, id: postId } });
  return response.data;
}

export async function createDraft(
  churchId: string,
  content: PostContent,
  id: string = randomUUID(),
): Promise<StaffPost> {
  const body = { ...pickContent(content), id, status: 'draft' } as const;
  return (await createPost({ path: { churchId }, body })).data;
}

export async function changePostStatus(post: StaffPost, status: PostStatus): Promise<void> {
  await updatePost({
    path: { churchId: post.churchId, postId: post.id },
    body: { ...pickContent(post), status, version: post.version },
  });
}

export async function deleteDraft({ churchId, id, version }: StaffPost): Promise<void> {
  await deletePost({ path: { churchId, postId: id }, query: { version } });
}
