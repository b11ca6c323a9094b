import type { Push } from '@/api/generated/types.gen';
import type {
  LiveListener,
  LocalNotification,
  NotificationPermission,
  NotificationServices,
  NotificationTarget,
  PushGateway,
  PushHandler,
} from '@/services/notifications';

/** Lets a test trigger what the server would send. */
class FakePushGateway implements PushGateway {
  /** What the next `receivePending` delivers. */
  pendingPushes: Push[] = [];
  /** Null while no connection is open. */
  connection: { deviceId: string; listener: LiveListener } | null = null;
  readonly reconnect = jest.fn();
  private readonly handlers = new Set<PushHandler>();

  async register() {
    return 'push-token';
  }

  onReceive(handler: PushHandler) {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  connect(deviceId: string, listener: LiveListener) {
    this.connection = { deviceId, listener };
    return { reconnect: this.reconnect, close: () => (this.connection = null) };
  }

  async receivePending() {
    for (const push of this.pendingPushes.splice(0)) await this.triggerPush(push);
  }

  async triggerPush(push: Push) {
    for (const handler of this.handlers) await handler(push);
  }
}

function createFakeNotifier() {
  /** Delete a key to simulate its firing. */
  const scheduled = new Map<string, LocalNotification & { date: Date }>();
  let tapHandler: ((target: NotificationTarget) => void) | null = null;
  let launchTap: NotificationTarget | null = null;

  return {
    scheduled,
    getPermission: jest.fn(async (): Promise<NotificationPermission> => 'granted'),
    requestPermission: jest.fn(async (): Promise<NotificationPermission> => 'granted'),
    show: jest.fn(async (_notification: LocalNotification) => {}),
    schedule: jest.fn(async (notification: LocalNotification, date: Date) => {
      scheduled.set(notification.key, { ...notification, date });
    }),
    cancelScheduled: async (key: string) => void scheduled.delete(key),
    listScheduledKeys: async () => [...scheduled.keys()],
    setBadgeCount: jest.fn(async (_count: number) => {}),
    onTap(handler: (target: NotificationTarget) => void) {
      tapHandler = handler;
      if (launchTap) handler(launchTap);
      launchTap = null;
      return () => (tapHandler = null);
    },
    /** Before the app renders, this is the tap that launches it. */
    triggerTap(target: NotificationTarget) {
      if (tapHandler) tapHandler(target);
      else launchTap = target;
    },
  };
}

export function createFakeNotificationServices() {
  return {
    notifier: createFakeNotifier(),
    pushGateway: new FakePushGateway(),
  } satisfies NotificationServices;
}
