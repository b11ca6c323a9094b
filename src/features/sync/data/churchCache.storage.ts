// Each post and event is a row of its own, since Android cannot read a row over 2 MB. The manifest
// holds the cursor and is written last, so an interrupted save is repeated by the next sync.
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ChurchCache } from '../domain/churchCache';

// Raise this when ChurchCache changes shape. A cache of another version is synced again.
const FORMAT_VERSION = 1;
const KEY_NAMESPACE = 'churchCache';

interface Manifest extends Omit<ChurchCache, 'posts' | 'events'> {
  formatVersion: number;
  postIds: string[];
  eventIds: string[];
}

type RowKind = 'posts' | 'events';

const getKeyPrefix = (churchId: string) => `${KEY_NAMESPACE}/${churchId}/`;
const getManifestKey = (churchId: string) => `${getKeyPrefix(churchId)}manifest`;
const getRowKey = (churchId: string, kind: RowKind, id: string) =>
  `${getKeyPrefix(churchId)}${kind}/${id}`;

async function readRows<Row>(churchId: string, kind: RowKind, ids: string[]): Promise<Row[]> {
  if (ids.length === 0) return [];
  const entries = await AsyncStorage.multiGet(ids.map((id) => getRowKey(churchId, kind, id)));
  return entries.map(([key, value]) => {
    if (value === null) throw new Error(`Cache row key=${key} is missing`);
    return JSON.parse(value);
  });
}

/** Returns null for a cache that is absent or unreadable; the next sync then replaces it. */
export async function loadChurchCache(churchId: string): Promise<ChurchCache | null> {
  try {
    const manifest: Manifest | null = JSON.parse(
      (await AsyncStorage.getItem(getManifestKey(churchId))) ?? 'null',
    );
    if (manifest?.formatVersion !== FORMAT_VERSION) return null;

    const { formatVersion, postIds, eventIds, ...state } = manifest;
    return {
      ...state,
      posts: await readRows(churchId, 'posts', postIds),
      events: await readRows(churchId, 'events', eventIds),
    };
  } catch {
    return null;
  }
}

function listRows(cache: ChurchCache): [key: string, row: object][] {
  return (['posts', 'events'] as const).flatMap((kind) =>
    cache[kind].map((row): [string, object] => [getRowKey(cache.church.id, kind, row.id), row]),
  );
}

async function removeKeys(churchId: string, keptKeys: string[]): Promise<void> {
  const keptKeySet = new Set(keptKeys);
  const keys = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(getKeyPrefix(churchId)) && !keptKeySet.has(key),
  );
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Writes the rows of `cache` that are not the same objects in `storedCache`. */
export async function saveChurchCache(
  cache: ChurchCache,
  storedCache: ChurchCache | null,
): Promise<void> {
  const churchId = cache.church.id;
  const rows = listRows(cache);
  const storedRows = new Map(storedCache ? listRows(storedCache) : []);
  const changedRows = rows.filter(([key, row]) => storedRows.get(key) !== row);
  if (changedRows.length > 0) {
    await AsyncStorage.multiSet(changedRows.map(([key, row]) => [key, JSON.stringify(row)]));
  }

  const { posts, events, ...state } = cache;
  const manifest: Manifest = {
    ...state,
    formatVersion: FORMAT_VERSION,
    postIds: posts.map((post) => post.id),
    eventIds: events.map((event) => event.id),
  };
  await AsyncStorage.setItem(getManifestKey(churchId), JSON.stringify(manifest));
  if (cache.cursor !== storedCache?.cursor) {
    await removeKeys(churchId, [getManifestKey(churchId), ...rows.map(([key]) => key)]);
  }
}

export function removeChurchCache(churchId: string): Promise<void> {
  return removeKeys(churchId, []);
}

export async function listStoredChurchIds(): Promise<string[]> {
  const churchIds = (await AsyncStorage.getAllKeys()).flatMap((key) => {
    const [namespace, churchId] = key.split('/');
    return namespace === KEY_NAMESPACE && churchId ? churchId : [];
  });
  return [...new Set(churchIds)];
}
