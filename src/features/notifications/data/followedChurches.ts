import type { ChurchFollow } from '@/api/generated/types.gen';
import { queryClient } from '@/api/queryClient';
import { followsQuery } from '@/features/subscriptions/data/follow.repository';
import {
  buildChurchCacheQuery,
  buildSyncQuery,
  invalidateSync,
  syncChurch,
} from '@/features/sync/data/sync.repository';
import type { ChurchCache } from '@/features/sync/domain/churchCache';

interface FollowedChurch {
  follow: ChurchFollow;
  cache: ChurchCache;
}

/** Returns the followed churches that have a cache, with no network request. */
export async function loadFollowedChurches(): Promise<FollowedChurch[]> {
  const churches: FollowedChurch[] = [];
  for (const follow of await queryClient.ensureQueryData(followsQuery)) {
    const cache = await queryClient.ensureQueryData(buildChurchCacheQuery(follow.church.id));
    if (cache) churches.push({ follow, cache });
  }
  return churches;
}

/** Syncs a church whether or not it is open. On a failure, its open screens retry and report it. */
export async function refreshChurch(churchId: string): Promise<void> {
  try {
    const { lastSyncedAt } = await syncChurch(churchId);
    queryClient.setQueryData(buildSyncQuery(churchId).queryKey, lastSyncedAt);
  } catch {
    void invalidateSync(churchId);
  }
}

export async function refreshFollowedChurches(): Promise<void> {
  const follows = await queryClient.ensureQueryData(followsQuery);
  await Promise.all(follows.map(({ church }) => refreshChurch(church.id)));
}
