import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PostAttachment } from '@/api/generated/types.gen';
import { useServices } from '@/services/ServicesContext';

import {
  buildFileQuery,
  type FileReference,
  useDownloadStore,
} from '../../data/fileCache.repository';
import { fileIndexQuery } from '../../data/fileIndex.storage';
import { buildFileKey } from '../../domain/fileCache';

/** The data is the file's local address. The file is downloaded if it is not cached. */
export function useFileQuery(reference: FileReference): UseQueryResult<string> {
  return useQuery(buildFileQuery(useServices().fileStore, reference));
}

/** Returns undefined unless the attachment is being downloaded. */
export function useReceivedBytes({ id }: PostAttachment): number | undefined {
  return useDownloadStore((state) => state[buildFileKey(id, 'original')]);
}

export function useIsSavedOffline({ id }: PostAttachment): boolean {
  const { data: isSaved = false } = useQuery({
    ...fileIndexQuery,
    select: (entries) => entries.some(({ key }) => key === buildFileKey(id, 'original')),
  });
  return isSaved;
}
