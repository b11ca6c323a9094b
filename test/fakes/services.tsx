import { TextInput } from 'react-native';

import type { AppConfig, DateTimePickerProps, Services } from '@/services/types';

import { createFakeBrowsingServices } from './browsing';
import { createFakeCalendarServices } from './calendar';
import { createFakeFileServices } from './files';
import { createFakeNotificationServices } from './notifications';

export const API_URL = 'https://api.belfry.example';

/** Confirms with the text of a `fireEvent.changeText` on the input labelled "Picker value". */
function FakeDateTimePicker({ value, onConfirm }: DateTimePickerProps) {
  return <TextInput aria-label="Picker value" value={value} onChangeText={onConfirm} />;
}

export interface FakeServicesOptions {
  config?: Partial<AppConfig>;
  isOnline?: boolean;
  fontScale?: number;
}

export function createFakeServices(options: FakeServicesOptions = {}) {
  const secureItems = new Map<string, string>();
  const connectivityListeners = new Set<(isOnline: boolean) => void>();

  return {
    config: {
      apiUrl: API_URL,
      appName: 'Belfry',
      appVersion: '1.0.0',
      platform: 'ios',
      fixedChurchId: null,
      ...options.config,
    },
    secureStorage: {
      getItem: jest.fn(async (key: string) => secureItems.get(key) ?? null),
      setItem: async (key, value) => void secureItems.set(key, value),
      removeItem: async (key) => void secureItems.delete(key),
    },
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(options.isOnline ?? true);
        return () => void connectivityListeners.delete(listener);
      },
      refresh: jest.fn(),
      setOnline: (isOnline: boolean) =>
        connectivityListeners.forEach((listener) => listener(isOnline)),
    },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    externalApps: {
      openUrl: jest.fn(async (_url: string) => {}),
      openSystemSettings: jest.fn(async () => {}),
      shareText: jest.fn(async (_text: string) => {}),
    },
    orientation: { setMode: jest.fn(async () => {}) },
    DateTimePicker: FakeDateTimePicker,
    useSystemFontScale: () => options.fontScale ?? 1,
    ...createFakeBrowsingServices(),
    ...createFakeCalendarServices(),
    ...createFakeFileServices(),
    ...createFakeNotificationServices(),
  } satisfies Services & { connectivity: { setOnline: (isOnline: boolean) => void } };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
