import type { NotificationServices } from '@/services/notifications';

export const previewNotificationServices: NotificationServices = {
  notifier: { getPermission: async () => 'granted', requestPermission: async () => 'granted' },
  pushGateway: { register: async () => null, onReceive: () => () => {} },
};
