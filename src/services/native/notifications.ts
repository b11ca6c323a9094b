import type { NotificationServices } from '../notifications';

export const nativeNotificationServices: NotificationServices = {
  notifier: { getPermission: async () => 'granted', requestPermission: async () => 'granted' },
  pushGateway: { register: async () => null, onReceive: () => () => {} },
};
