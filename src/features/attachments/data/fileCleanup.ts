import { checkAttachmentVisibility } from '@/api/generated/sdk.gen';
import { queryClient } from '@/api/queryClient';
import { buildChurchCacheQuery } from '@/features/sync/data/sync.repository';
import type { FileStore } from '@/services/files';

import { deleteCachedFiles } from './fileCache.repository';
import { loadFileIndex } from './fileIndex.storage';
import { listUnmatchedAttachmentIds } from '../domain/fileCache';

/** Resolves to no IDs if the request fails; the next sync or launch then asks again. */
async function fetchHiddenIds(churchId: string, attachmentIds: string[]): Promise<string[]> {
  return checkAttachmentVisibility({ path: { churchId }, body: { attachmentIds } }).then(
    ({ data }) => data.hiddenIds,
    () => [],
  );
}

/** Deletes the files of one church that the device may no longer see. */
export async function pruneChurchFiles(fileStore: FileStore, churchId: string): Promise<void> {
  const entries = (await loadFileIndex()).filter((entry) => entry.churchId === churchId);
  if (entries.length === 0) return;

  const cache = await queryClient.ensureQueryData(buildChurchCacheQuery(churchId));
  const unmatchedIds = listUnmatchedAttachmentIds(entries, cache?.posts ?? []);
  if (unmatchedIds.length === 0) return;

  // A post that is absent from a partial cache may only be too old for it; the server knows.
  const hiddenIds = cache?.olderPostsCursor
    ? await fetchHiddenIds(churchId, unmatchedIds)
    : unmatchedIds;
  await deleteCachedFiles(fileStore, (entry) => hiddenIds.includes(entry.attachmentId));
}

export async function pruneAllFiles(fileStore: FileStore): Promise<void> {
  const churchIds = new Set((await loadFileIndex()).map((entry) => entry.churchId));
  await Promise.all([...churchIds].map((churchId) => pruneChurchFiles(fileStore, churchId)));
}
