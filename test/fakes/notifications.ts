import type { NotificationPermission, NotificationServices } from '@/services/notifications';

export function createFakeNotificationServices() {
  return {
    notifier: {
      getPermission: jest.fn(async (): Promise<NotificationPermission> => 'granted'),
      requestPermission: jest.fn(async (): Promise<NotificationPermission> => 'granted'),
    },
    pushGateway: { register: async () => 'push-token', onReceive: () => () => {} },
  } satisfies NotificationServices;
}
