import { queryOptions } from '@tanstack/react-query';
import { create } from 'zustand';

import { buildApiUrl, buildAuthHeaders } from '@/api/client';
import type { PostAttachment } from '@/api/generated/types.gen';
import { LOCAL_QUERY_OPTIONS } from '@/api/queryClient';
import type { DownloadRequest, FileStore } from '@/services/files';
import { runSerially } from '@/utils/serialQueue';

import { loadFileIndex, saveFileIndex } from './fileIndex.storage';
import { buildFileKey, type CacheEntry, type FileVariant, promoteEntry } from '../domain/fileCache';
import { buildLocalFileName } from '../domain/fileName';

export interface FileReference {
  churchId: string;
  attachment: PostAttachment;
  variant: FileVariant;
}

/** The bytes received by each running download, by file key. */
export const useDownloadStore = create<Partial<Record<string, number>>>(() => ({}));

/** If `update` drops an entry, deletes every file that is neither listed nor being downloaded. */
function updateCache(
  fileStore: FileStore,
  update: (entries: CacheEntry[]) => CacheEntry[],
): Promise<void> {
  return runSerially('fileCache', async () => {
    const previousEntries = await loadFileIndex();
    const entries = update(previousEntries);
    await saveFileIndex(entries);

    const keys = new Set(entries.map(({ key }) => key));
    if (previousEntries.every(({ key }) => keys.has(key))) return;
    await fileStore.deleteAllExcept([...keys, ...Object.keys(useDownloadStore.getState())]);
  });
}

export function deleteCachedFiles(
  fileStore: FileStore,
  shouldDelete: (entry: CacheEntry) => boolean,
): Promise<void> {
  return updateCache(fileStore, (entries) => entries.filter((entry) => !shouldDelete(entry)));
}

/** Resolves to null if the file is not cached. Otherwise it also marks it most recently used. */
function openCachedFile(fileStore: FileStore, key: string): Promise<string | null> {
  return runSerially('fileCache', async () => {
    const entries = await loadFileIndex();
    const entry = entries.find((candidate) => candidate.key === key);
    if (!entry) return null;
    await saveFileIndex(promoteEntry(entries, entry));
    return fileStore.findUri(key);
  });
}

function buildDownloadRequest({ attachment, variant }: FileReference): DownloadRequest {
  const key = buildFileKey(attachment.id, variant);
  const url = buildApiUrl(`/attachments/${attachment.id}`);
  const request = {
    key,
    headers: buildAuthHeaders(),
    onProgress: (receivedBytes: number) => useDownloadStore.setState({ [key]: receivedBytes }),
  };
  if (variant === 'preview') return { ...request, url: `${url}/preview`, fileName: 'preview.webp' };

  const fileName = buildLocalFileName(attachment.fileName, attachment.mimeType);
  return { ...request, url, fileName, expectedBytes: attachment.sizeBytes };
}

async function downloadFile(fileStore: FileStore, reference: FileReference): Promise<string> {
  const request = buildDownloadRequest(reference);
  const { key } = request;
  request.onProgress(0);
  try {
    const sizeBytes = await fileStore.download(request);
    const { churchId, attachment } = reference;
    const entry = { key, churchId, attachmentId: attachment.id, sizeBytes };
    await updateCache(fileStore, (entries) => promoteEntry(entries, entry));
  } finally {
    useDownloadStore.setState(({ [key]: _finished, ...others }) => others, true);
  }
  const uri = await fileStore.findUri(key);
  if (!uri) throw new Error(`The file with key=${key} was deleted after its download`);
  return uri;
}

/** Resolves to the file's local address. A download continues after its screen closes. */
export function buildFileQuery(fileStore: FileStore, reference: FileReference) {
  const key = buildFileKey(reference.attachment.id, reference.variant);
  return queryOptions({
    queryKey: ['attachmentFile', key],
    queryFn: async () =>
      (await openCachedFile(fileStore, key)) ?? downloadFile(fileStore, reference),
    ...LOCAL_QUERY_OPTIONS,
    refetchOnReconnect: true,
    // The file can be evicted at any time, so each new use looks it up again.
    gcTime: 0,
  });
}
