import { infiniteQueryOptions, keepPreviousData, queryOptions } from '@tanstack/react-query';

import { getPost, listPosts } from '@/api/generated/sdk.gen';
import type { ChurchCache } from '@/features/sync/domain/churchCache';

export function buildOlderPostsQuery(cache: ChurchCache | null | undefined, listId: string | null) {
  const churchId = cache?.church.id ?? '';
  return infiniteQueryOptions({
    queryKey: ['olderPosts', churchId, cache?.olderPostsCursor, listId],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listPosts({ path: { churchId }, query: { cursor, listId }, signal })).data,
    initialPageParam: cache?.olderPostsCursor ?? null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    // `useFeed` refetches the pages when a sync reports a change, and drops them with its screen.
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function buildPostQuery(postId: string) {
  return queryOptions({
    queryKey: ['post', postId],
    queryFn: async () => (await getPost({ path: { postId } })).data,
  });
}
