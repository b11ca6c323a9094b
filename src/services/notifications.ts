import type { Push } from '@/api/generated/types.gen';

/** `denied` means that only the phone's settings can grant the permission. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export type NotificationChannel = 'news' | 'reminders';

/** What a tap opens. The system stores it across app updates, so its fields must not change. */
export type NotificationTarget = Pick<Push, 'churchId' | 'postId' | 'eventId' | 'occurrenceStart'>;

export interface LocalNotification {
  /** The `key` of the server's push for the same post or reminder. */
  key: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Alerts on every call, even for a `key` that it has shown before. */
  show(notification: LocalNotification): Promise<void>;
  /** Replaces a scheduled notification with the same `key`. `date` must be in the future. */
  schedule(notification: LocalNotification, date: Date): Promise<void>;
  cancelScheduled(key: string): Promise<void>;
  /** Returns the keys of the scheduled notifications that have not fired. */
  listScheduledKeys(): Promise<string[]>;
  setBadgeCount(count: number): Promise<void>;
  /** Reports each tap once, the one that launched the app included. Returns an unsubscriber. */
  onTap(handler: (target: NotificationTarget) => void): () => void;
}

export type PushHandler = (push: Push) => Promise<void>;

export interface LiveListener {
  /** Called after every connect: a change before it was not reported. */
  onConnected(): void;
  onChurchChanged(churchId: string): void;
}

export interface LiveConnection {
  /** Replaces the connection at once, without waiting for a backoff. */
  reconnect(): void;
  close(): void;
}

export interface PushGateway {
  /** Returns the device's push token, or null while notifications are not permitted. */
  register(deviceId: string): Promise<string | null>;
  /** Delivers each push at least once, until `handler` resolves for it. Returns an unsubscriber. */
  onReceive(handler: PushHandler): () => void;
  /** Receives pushes and church changes as they happen, until the connection is closed. */
  connect(deviceId: string, listener: LiveListener): LiveConnection;
  /** Delivers the pushes that were sent while there was no connection, oldest first. */
  receivePending(): Promise<void>;
}

export interface NotificationServices {
  notifier: Notifier;
  pushGateway: PushGateway;
}
