// Lists the files in the FileStore, most recently used first.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions } from '@tanstack/react-query';

import { LOCAL_QUERY_OPTIONS, queryClient } from '@/api/queryClient';

import type { CacheEntry } from '../domain/fileCache';

// Disposable: a file that the index does not list is deleted. Change the key with the shape.
const INDEX_KEY = 'fileIndex/1';

export const fileIndexQuery = queryOptions({
  queryKey: ['fileIndex'],
  queryFn: (): Promise<CacheEntry[]> =>
    AsyncStorage.getItem(INDEX_KEY)
      .then((value) => JSON.parse(value ?? '[]'))
      .catch(() => []),
  ...LOCAL_QUERY_OPTIONS,
});

export function loadFileIndex(): Promise<CacheEntry[]> {
  return queryClient.ensureQueryData(fileIndexQuery);
}

/** A full disk leaves the index in memory only; the reader can still open the file. */
export async function saveFileIndex(entries: CacheEntry[]): Promise<void> {
  queryClient.setQueryData(fileIndexQuery.queryKey, entries);
  await AsyncStorage.setItem(INDEX_KEY, JSON.stringify(entries)).catch(() => undefined);
}
