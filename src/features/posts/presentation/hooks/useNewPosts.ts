import { useMemo, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { ReaderPost } from '@/api/generated/types.gen';

// Above this offset the start of the feed is on screen, so a new post appears in plain view.
const TOP_OFFSET = 200;

interface NewPosts {
  /** `posts` without the ones that are held back. */
  visiblePosts: ReaderPost[];
  hasNewPosts: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  showNewPosts: () => void;
}

/** Holds back the posts that arrive while the reader is scrolled down, so that nothing moves. */
export function useNewPosts(posts: ReaderPost[], cachedPosts: ReaderPost[] = []): NewPosts {
  const [maxSortKey, setMaxSortKey] = useState<string | null>(null);
  const visiblePosts = useMemo(
    () => (maxSortKey === null ? posts : posts.filter((post) => post.sortKey <= maxSortKey)),
    [posts, maxSortKey],
  );

  return {
    visiblePosts,
    hasNewPosts: visiblePosts.length < posts.length,
    onScroll({ nativeEvent }) {
      if (nativeEvent.contentOffset.y <= TOP_OFFSET) setMaxSortKey(null);
      // `cachedPosts` covers every list, so choosing another list's chip holds nothing back.
      else if (maxSortKey === null) setMaxSortKey(findMaxSortKey(cachedPosts));
    },
    showNewPosts: () => setMaxSortKey(null),
  };
}

function findMaxSortKey(posts: ReaderPost[]): string {
  return posts.reduce((maxKey, { sortKey }) => (sortKey > maxKey ? sortKey : maxKey), '');
}
