import { useLiveConnection } from './useLiveConnection';
import { useNotificationReconciliation } from './useNotificationReconciliation';
import { useNotificationTaps } from './useNotificationTaps';

/** Everything that a running app does for notifications. Call it once, beside the root navigator. */
export function useNotifications(): void {
  useLiveConnection();
  useNotificationReconciliation();
  useNotificationTaps();
}
