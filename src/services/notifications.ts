import type { Push } from '@/api/generated/types.gen';

/** `denied` means that only the phone's settings can grant the permission. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
}

export interface PushGateway {
  /** Returns the device's push token, or null while notifications are not permitted. */
  register(deviceId: string): Promise<string | null>;
  /** Returns a function that unsubscribes `handler`. */
  onReceive(handler: (push: Push) => Promise<void>): () => void;
}

export interface NotificationServices {
  notifier: Notifier;
  pushGateway: PushGateway;
}
