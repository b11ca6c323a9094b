import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import type { ReaderPost } from '@/api/generated/types.gen';
import type { ChurchCache } from '@/features/sync/domain/churchCache';

import { buildOlderPostsQuery } from '../../data/post.repository';

export interface Feed {
  posts: ReaderPost[];
  hasOlderPosts: boolean;
  isLoadingOlderPosts: boolean;
  olderPostsError: Error | null;
  loadOlderPosts: () => void;
}

/** The cached posts, then the older pages that were loaded; from `listId` only if it is set. */
export function useFeed(cache: ChurchCache | null | undefined, listId: string | null): Feed {
  const [isPaging, setIsPaging] = useState(false);
  const hasOlderRange = Boolean(cache?.olderPostsCursor);
  const query = useInfiniteQuery({
    ...buildOlderPostsQuery(cache, listId),
    enabled: isPaging && hasOlderRange,
  });

  const cachedPosts = cache?.posts;
  const pages = hasOlderRange ? query.data?.pages : undefined;
  const posts = useMemo(() => {
    // Until the pages are refetched, a post that was just pinned is in both.
    const cachedIds = new Set(cachedPosts?.map((post) => post.id));
    const olderPosts = pages?.flatMap((page) => page.items).filter(({ id }) => !cachedIds.has(id));
    return [...(cachedPosts ?? []), ...(olderPosts ?? [])].filter(
      (post) => listId === null || post.listIds.includes(listId),
    );
  }, [cachedPosts, pages, listId]);

  const hasOlderPosts = hasOlderRange && (!pages || query.isPlaceholderData || query.hasNextPage);
  return {
    posts,
    hasOlderPosts,
    isLoadingOlderPosts: query.isFetching,
    olderPostsError: query.isFetching ? null : query.error,
    loadOlderPosts: () => {
      if (!hasOlderPosts) return;
      setIsPaging(true);
      if (isPaging && !query.isFetching) void query.fetchNextPage();
    },
  };
}
