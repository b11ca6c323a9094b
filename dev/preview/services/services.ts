import { create } from 'zustand';

import type { Connectivity, Services } from '@/services/types';

import {
  FONT_SCALE_EVENT,
  getPreviewOptions,
  recordDeviceCall,
  SECURE_STORAGE_PREFIX,
} from '../controls';
import { previewBrowsingServices } from './browsing';
import { previewCalendarServices } from './calendar';
import { previewFileServices } from './files';
import { previewNotificationServices } from './notifications';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';

const useFontScaleStore = create<number>(() => 1);
window.addEventListener(FONT_SCALE_EVENT, (event) =>
  useFontScaleStore.setState((event as CustomEvent<number>).detail, true),
);

const connectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, controller);
    window.addEventListener('offline', reportState, controller);
    reportState();
    return () => controller.abort();
  },
  refresh: () => {},
};

export const previewServices: Services = {
  config: {
    apiUrl: getPreviewOptions().apiUrl ?? 'http://localhost:8000',
    appName: 'Belfry',
    appVersion: '1.0.0',
    platform: 'android',
    fixedChurchId: getPreviewOptions().fixedChurchId ?? null,
  },
  secureStorage: {
    getItem: async (key) => localStorage.getItem(SECURE_STORAGE_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(SECURE_STORAGE_PREFIX + key, value),
    removeItem: async (key) => localStorage.removeItem(SECURE_STORAGE_PREFIX + key),
  },
  connectivity,
  haptics: { playSelection: () => {}, playSuccess: () => {} },
  externalApps: {
    async openUrl(url) {
      const [scheme = ''] = url.split(':');
      if (getPreviewOptions().missingFeatures?.includes(scheme)) {
        throw new Error(`No app handles scheme=${scheme}`);
      }
      recordDeviceCall('openUrl', url);
    },
    openSystemSettings: async () => recordDeviceCall('openSystemSettings'),
    shareText: async (text) => recordDeviceCall('shareText', text),
  },
  orientation: { setMode: async (mode) => recordDeviceCall('setOrientationMode', mode) },
  DateTimePicker: PreviewDateTimePicker,
  useSystemFontScale: () => useFontScaleStore(),
  ...previewBrowsingServices,
  ...previewCalendarServices,
  ...previewFileServices,
  ...previewNotificationServices,
};
