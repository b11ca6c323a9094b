// iOS's write-only calendar access cannot read entries back, so the app records what it added.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions } from '@tanstack/react-query';

import { LOCAL_QUERY_OPTIONS, queryClient } from '@/api/queryClient';

import type { EventOccurrence } from '../domain/occurrences';

const FORMAT_VERSION = 1;
const KEY_NAMESPACE = 'addedOccurrences';

function buildStorageKey({ event, occurrence }: EventOccurrence): string {
  return `${KEY_NAMESPACE}/v${FORMAT_VERSION}/${event.id}/${occurrence.firstDate}`;
}

/** Its data is the `start` that the occurrence had when it was added, or null. */
export function buildAddedStartQuery(item: EventOccurrence) {
  const storageKey = buildStorageKey(item);
  return queryOptions({
    queryKey: [KEY_NAMESPACE, storageKey],
    queryFn: () => AsyncStorage.getItem(storageKey),
    ...LOCAL_QUERY_OPTIONS,
  });
}

export async function markOccurrenceAdded(item: EventOccurrence): Promise<void> {
  queryClient.setQueryData(buildAddedStartQuery(item).queryKey, item.occurrence.start);
  await AsyncStorage.setItem(buildStorageKey(item), item.occurrence.start);
}

export async function deleteAddedOccurrences(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_NAMESPACE));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  queryClient.removeQueries({ queryKey: [KEY_NAMESPACE] });
}
