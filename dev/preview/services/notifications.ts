import type {
  NotificationPermission,
  NotificationServices,
  Notifier,
} from '@/services/notifications';
import { ServerPushGateway } from '@/services/push/ServerPushGateway';

import { getPreviewOptions, recordDeviceCall } from '../controls';
import { LAUNCH_TAP_KEY } from '../notificationControls';

const PERMISSION_KEY = 'preview/notificationPermission';

// A browser cannot fire these, so they stay scheduled until the server's reminder replaces them.
const scheduledKeys = new Set<string>();

async function getPermission(): Promise<NotificationPermission> {
  if (getPreviewOptions().grantedPermissions?.includes('notifications')) return 'granted';
  return (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as NotificationPermission;
}

const notifier: Notifier = {
  getPermission,
  requestPermission() {
    const isDenied = getPreviewOptions().deniedPermissions?.includes('notifications');
    localStorage.setItem(PERMISSION_KEY, isDenied ? 'denied' : 'granted');
    return getPermission();
  },
  show: async (notification) => recordDeviceCall('showNotification', notification),
  async schedule(notification, date) {
    scheduledKeys.add(notification.key);
    recordDeviceCall('scheduleNotification', { ...notification, date: date.toISOString() });
  },
  async cancelScheduled(key) {
    scheduledKeys.delete(key);
    recordDeviceCall('cancelScheduledNotification', key);
  },
  listScheduledKeys: async () => [...scheduledKeys],
  setBadgeCount: async (count) => recordDeviceCall('setBadgeCount', count),
  onTap(handler) {
    const launchTap = localStorage.getItem(LAUNCH_TAP_KEY);
    localStorage.removeItem(LAUNCH_TAP_KEY);
    if (launchTap) handler(JSON.parse(launchTap));
    return () => {};
  },
};

export const previewNotificationServices: NotificationServices = {
  notifier,
  pushGateway: new ServerPushGateway(notifier),
};
