import { useEffect } from 'react';

import { subscribeToCacheChanges } from '@/features/sync/data/sync.repository';
import { useServices } from '@/services/ServicesContext';

import { pruneAllFiles, pruneChurchFiles } from '../../data/fileCleanup';

/** Deletes the files of a withdrawn post, a lost list or an unfollowed church. */
export function useFileCacheCleanup(): void {
  const { fileStore } = useServices();

  useEffect(() => {
    // The background task syncs while no screen is mounted, so each launch catches up.
    void pruneAllFiles(fileStore);
    return subscribeToCacheChanges(({ churchId }) => void pruneChurchFiles(fileStore, churchId));
  }, [fileStore]);
}
