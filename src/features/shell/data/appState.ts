import { configureApiClient } from '@/api/client';
import { LOCAL_QUERY_OPTIONS, queryClient } from '@/api/queryClient';
import { followsQuery } from '@/features/subscriptions/data/follow.repository';
import type { Services } from '@/services/types';
import { loadDeviceId } from '@/store/deviceId';
import { usePreferencesStore } from '@/store/preferences';
import { useReadMarksStore } from '@/store/readMarks';
import { loadStaffSession } from '@/store/staffSession';

async function readStoredState(services: Services): Promise<true> {
  configureApiClient(services);
  await Promise.all([
    loadDeviceId(services.secureStorage),
    loadStaffSession(services.secureStorage),
    usePreferencesStore.persist.rehydrate(),
    useReadMarksStore.persist.rehydrate(),
    queryClient.ensureQueryData(followsQuery),
  ]);
  return true;
}

/**
 * Reads what every screen and the background task need from the phone's storage, with no network
 * request. As a query it runs once in a process, however many callers await it.
 */
export function buildAppStateQuery(services: Services) {
  return {
    queryKey: ['appState'],
    queryFn: () => readStoredState(services),
    ...LOCAL_QUERY_OPTIONS,
  };
}
