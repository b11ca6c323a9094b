import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useDeviceIdStore } from '@/store/deviceId';

import { refreshChurch, refreshFollowedChurches } from '../../data/followedChurches';
import { showPush } from '../../data/push.repository';
import { reconcileNotifications } from '../../data/reconciliation';

/** Shows pushes and syncs changed churches as they happen. */
export function useLiveConnection(): void {
  const { notifier, pushGateway } = useServices();
  const deviceId = useDeviceIdStore((state) => state.deviceId);

  useEffect(
    () => pushGateway.onReceive((push) => showPush(notifier, push)),
    [notifier, pushGateway],
  );

  useEffect(() => {
    if (!deviceId) return;
    const connection = pushGateway.connect(deviceId, {
      // Time alone changes which reminders are the soonest, so an unchanged sync reconciles too.
      onConnected: () =>
        void refreshFollowedChurches().then(() => reconcileNotifications(notifier)),
      onChurchChanged: (churchId) => void refreshChurch(churchId),
    });

    // A socket can look open after the system suspended the app or the network changed.
    function reconnectIfActive(isActive: boolean): void {
      if (isActive) connection.reconnect();
    }
    const unsubscribeFromFocus = focusManager.subscribe(reconnectIfActive);
    const unsubscribeFromNetwork = onlineManager.subscribe(reconnectIfActive);
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
      connection.close();
    };
  }, [deviceId, notifier, pushGateway]);
}
