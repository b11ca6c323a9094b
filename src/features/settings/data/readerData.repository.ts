import { deleteAddedOccurrences } from '@/features/events/data/addedOccurrences.storage';
import { deleteHistory } from '@/features/notifications/data/notificationHistory';
import { resetDevice } from '@/features/subscriptions/data/follow.repository';
import { deleteAllChurchCaches } from '@/features/sync/data/sync.repository';
import type { Services } from '@/services/types';
import { usePreferencesStore } from '@/store/preferences';
import { useReadMarksStore } from '@/store/readMarks';

/** Nothing on the phone is deleted unless the server has deleted its own copy first. */
export async function deleteReaderData(services: Services): Promise<void> {
  await resetDevice(services);
  await deleteAllChurchCaches();
  await deleteAddedOccurrences();
  await deleteHistory();
  useReadMarksStore.setState(useReadMarksStore.getInitialState(), true);
  usePreferencesStore.setState(usePreferencesStore.getInitialState(), true);
}
