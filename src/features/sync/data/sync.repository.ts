import { queryOptions } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import { syncChurch as requestSync } from '@/api/generated/sdk.gen';
import type { SyncDelta } from '@/api/generated/types.gen';
import { LOCAL_QUERY_OPTIONS, queryClient } from '@/api/queryClient';
import { runSerially } from '@/utils/serialQueue';

import {
  listStoredChurchIds,
  loadChurchCache,
  removeChurchCache,
  saveChurchCache,
} from './churchCache.storage';
import { type ChurchCache, mergeSyncDelta } from '../domain/churchCache';

export interface CacheChange {
  churchId: string;
  /** Null if the church was unfollowed or hidden. */
  cache: ChurchCache | null;
  isReset: boolean;
}

const listeners = new Set<(change: CacheChange) => void>();
// Churches whose last save failed. Their stored rows are unknown, so the next save writes all.
const unsavedChurchIds = new Set<string>();

/** Calls `listener` after a sync changes or drops a cache. Returns a function that unsubscribes. */
export function subscribeToCacheChanges(listener: (change: CacheChange) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function buildChurchCacheQuery(churchId: string) {
  return queryOptions({
    queryKey: ['churchCache', churchId],
    queryFn: () => loadChurchCache(churchId),
    // mergeSyncDelta already keeps unchanged rows identical, which saveChurchCache relies on.
    structuralSharing: false,
    ...LOCAL_QUERY_OPTIONS,
  });
}

export function buildSyncQuery(churchId: string) {
  return queryOptions({
    queryKey: ['sync', churchId],
    // A refetch aborts the sync that it replaces, so it never waits for a hanging request.
    queryFn: async ({ signal }) => (await syncChurch(churchId, signal)).lastSyncedAt,
  });
}

/** Resolves to null if nothing has changed after the cursor `since`. */
async function fetchSyncDelta(
  churchId: string,
  since?: string,
  signal?: AbortSignal,
): Promise<SyncDelta | null> {
  const { data } = await requestSync({ query: { churchId, since }, signal });
  return typeof data === 'object' && 'cursor' in data ? data : null;
}

/** A full disk leaves the cache in memory only; the reader still sees the news. */
async function storeCache(cache: ChurchCache, previousCache: ChurchCache | null): Promise<void> {
  const churchId = cache.church.id;
  queryClient.setQueryData(buildChurchCacheQuery(churchId).queryKey, cache);
  try {
    await saveChurchCache(cache, unsavedChurchIds.has(churchId) ? null : previousCache);
    unsavedChurchIds.delete(churchId);
  } catch {
    unsavedChurchIds.add(churchId);
  }
}

async function dropCache(churchId: string): Promise<void> {
  queryClient.setQueryData(buildChurchCacheQuery(churchId).queryKey, null);
  await removeChurchCache(churchId);
  listeners.forEach((listener) => listener({ churchId, cache: null, isReset: true }));
}

async function runSync(churchId: string, signal?: AbortSignal): Promise<ChurchCache> {
  const previousCache = await queryClient.ensureQueryData(buildChurchCacheQuery(churchId));
  const delta = await fetchSyncDelta(churchId, previousCache?.cursor, signal).catch(
    async (error) => {
      if (hasErrorCode(error, 'church_hidden')) await dropCache(churchId);
      throw error;
    },
  );

  const lastSyncedAt = new Date().toISOString();
  const cache = delta
    ? mergeSyncDelta(previousCache, delta, lastSyncedAt)
    : previousCache && { ...previousCache, lastSyncedAt };
  if (!cache) throw new Error(`The first sync of churchId=${churchId} returned no delta`);

  await storeCache(cache, previousCache);
  if (delta) listeners.forEach((listener) => listener({ churchId, cache, isReset: delta.reset }));
  return cache;
}

/** Brings a church's cache up to date. Syncs of one church run one at a time. */
export function syncChurch(churchId: string, signal?: AbortSignal): Promise<ChurchCache> {
  return runSerially(`sync/${churchId}`, () => runSync(churchId, signal));
}

/** Makes the open screens of a church sync now. */
export function invalidateSync(churchId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: buildSyncQuery(churchId).queryKey });
}

export function deleteChurchCache(churchId: string): Promise<void> {
  return runSerially(`sync/${churchId}`, () => dropCache(churchId));
}

/** Includes the churches that were opened and never followed. */
export async function deleteAllChurchCaches(): Promise<void> {
  const churchIds = new Set([...(await listStoredChurchIds()), ...unsavedChurchIds]);
  await Promise.all([...churchIds].map(deleteChurchCache));
}
