import { createContext, use } from 'react';

import type { ChurchFollow } from '@/api/generated/types.gen';
import type { SyncedChurch } from '@/features/sync/presentation/hooks/useSyncedChurch';

export interface ChurchHome extends SyncedChurch {
  churchId: string;
  follow: ChurchFollow | undefined;
}

export const ChurchHomeContext = createContext<ChurchHome | null>(null);

/** The church whose tabs are open. */
export function useChurchHome(): ChurchHome {
  const home = use(ChurchHomeContext);
  if (!home) throw new Error('useChurchHome must be called inside ChurchHomeLayout');
  return home;
}
