import { queryClient } from '@/api/queryClient';
import { buildAppStateQuery } from '@/features/shell/data/appState';
import { registerDevice } from '@/features/subscriptions/data/follow.repository';
import type { Services } from '@/services/types';

import { refreshFollowedChurches } from './followedChurches';
import { showPush } from './push.repository';
import { reconcileNotifications } from './reconciliation';

/** The background task. Pushes come first, since the system can end the task at any moment. */
export async function runBackgroundRefresh(services: Services): Promise<void> {
  const { notifier, pushGateway } = services;
  await queryClient.ensureQueryData(buildAppStateQuery(services));

  const unsubscribe = pushGateway.onReceive((push) => showPush(notifier, push));
  try {
    await pushGateway.receivePending();
    // This also keeps the server from pruning a reader who only ever looks at notifications.
    await registerDevice(services);
    await refreshFollowedChurches();
  } finally {
    unsubscribe();
    await reconcileNotifications(notifier);
  }
}
