import type { ComponentType } from 'react';

import type { Platform } from '@/api/generated/types.gen';

import type { BrowsingServices } from './browsing';
import type { CalendarServices } from './calendar';
import type { FileServices } from './files';
import type { NotificationServices } from './notifications';

export interface AppConfig {
  apiUrl: string;
  appName: string;
  appVersion: string;
  platform: Platform;
  /** The only church of a custom-named app; null in the directory app. */
  fixedChurchId: string | null;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Connectivity {
  /** Reports whether the server is reachable. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Checks the server now, unless a check is in progress. */
  refresh(): void;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

export interface ExternalApps {
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
}

/** `sensor` follows the phone, and obeys its rotation lock. */
export type OrientationMode = 'portrait' | 'landscape' | 'sensor';

export interface Orientation {
  setMode(mode: OrientationMode): Promise<void>;
}

export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  /** `2027-03-14` in date mode, `10:30` in time mode. */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface DeviceServices {
  config: AppConfig;
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  haptics: Haptics;
  externalApps: ExternalApps;
  orientation: Orientation;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  useSystemFontScale: () => number;
}

/** Everything that differs between a phone, the browser preview and a test. */
export type Services = DeviceServices &
  BrowsingServices &
  CalendarServices &
  FileServices &
  NotificationServices;
