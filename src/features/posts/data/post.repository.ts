// The posts that the church's cache does not hold. Their queries end with their screens.
import {
  type InfiniteData,
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
} from '@tanstack/react-query';

import { getPost, listPosts } from '@/api/generated/sdk.gen';
import type { ListPostsResponse, ReaderPost } from '@/api/generated/types.gen';
import { queryClient } from '@/api/queryClient';
import type { ChurchCache } from '@/features/sync/domain/churchCache';

const QUERY_KEY = 'uncachedPosts';

export function buildOlderPostsQuery(cache: ChurchCache | null | undefined, listId: string | null) {
  const churchId = cache?.church.id ?? '';
  return infiniteQueryOptions({
    queryKey: [QUERY_KEY, churchId, 'pages', cache?.olderPostsCursor, listId],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await listPosts({ path: { churchId }, query: { cursor, listId }, signal })).data,
    initialPageParam: cache?.olderPostsCursor ?? null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    // The pages are refetched only when a sync reports a change.
    staleTime: Infinity,
    gcTime: 0,
  });
}

function findOlderPost(churchId: string, postId: string): ReaderPost | undefined {
  return queryClient
    .getQueriesData<InfiniteData<ListPostsResponse>>({ queryKey: [QUERY_KEY, churchId, 'pages'] })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find((post) => post.id === postId);
}

export function buildPostQuery(churchId: string, postId: string) {
  return queryOptions({
    queryKey: [QUERY_KEY, churchId, 'post', postId],
    queryFn: async () => (await getPost({ path: { postId } })).data,
    // A post that the feed shows opens at once, also after the connection is lost.
    initialData: () => findOlderPost(churchId, postId),
    gcTime: 0,
  });
}

export function invalidateUncachedPosts(churchId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [QUERY_KEY, churchId] });
}
