import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import type { ReaderPost } from '@/api/generated/types.gen';
import type { ChurchCache } from '@/features/sync/domain/churchCache';
import { useSyncedChurch } from '@/features/sync/presentation/hooks/useSyncedChurch';

import { buildPostQuery } from '../../data/post.repository';

interface ReaderPostResult {
  post: ReaderPost | undefined;
  cache: ChurchCache | null | undefined;
  /** True if the post was withdrawn, or the device may not see it. */
  isUnavailable: boolean;
  query: UseQueryResult<ReaderPost>;
}

/** Returns the cached post, and fetches only one that is older or newer than the cache. */
export function useReaderPost(churchId: string, postId: string): ReaderPostResult {
  const { cache } = useSyncedChurch(churchId);
  const cachedPost = cache?.posts.find((post) => post.id === postId);
  const query = useQuery({
    ...buildPostQuery(churchId, postId),
    enabled: cache !== undefined && !cachedPost,
  });
  const isUnavailable = !cachedPost && hasErrorCode(query.error, 'not_found', 'church_hidden');
  return {
    post: isUnavailable ? undefined : (cachedPost ?? query.data),
    cache,
    isUnavailable,
    query,
  };
}
