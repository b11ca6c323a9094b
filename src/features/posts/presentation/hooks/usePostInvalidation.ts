import { useEffect } from 'react';

import { subscribeToCacheChanges } from '@/features/sync/data/sync.repository';

import { invalidateUncachedPosts } from '../../data/post.repository';

/** Refetches the open posts that the cache does not hold, whenever a sync reports a change. */
export function usePostInvalidation(): void {
  useEffect(
    () => subscribeToCacheChanges(({ churchId }) => void invalidateUncachedPosts(churchId)),
    [],
  );
}
