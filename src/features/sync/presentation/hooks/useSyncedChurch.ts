import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { buildChurchCacheQuery, buildSyncQuery } from '../../data/sync.repository';
import type { ChurchCache } from '../../domain/churchCache';

export interface SyncedChurch {
  /** Undefined while storage is read; null if the church has never been synced. */
  cache: ChurchCache | null | undefined;
  sync: UseQueryResult<string>;
}

/** Returns the cache at once, and syncs on mount, on return to the foreground and on reconnect. */
export function useSyncedChurch(churchId: string): SyncedChurch {
  const { data: cache } = useQuery(buildChurchCacheQuery(churchId));
  const sync = useQuery(buildSyncQuery(churchId));
  return { cache, sync };
}
