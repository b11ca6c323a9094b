import { useWindowDimensions } from 'react-native';

import type { Services } from '../types';
import { nativeBrowsingServices } from './browsing';
import { nativeCalendarServices } from './calendar';
import { readAppConfig } from './config';
import { createNativeConnectivity } from './connectivity';
import { nativeExternalApps } from './externalApps';
import { nativeFileServices } from './files';
import { nativeHaptics } from './haptics';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeNotificationServices } from './notifications';
import { nativeOrientation } from './orientation';
import { nativeSecureStorage } from './secureStorage';

const config = readAppConfig();

export const nativeServices: Services = {
  config,
  secureStorage: nativeSecureStorage,
  connectivity: createNativeConnectivity(config.apiUrl),
  haptics: nativeHaptics,
  externalApps: nativeExternalApps,
  orientation: nativeOrientation,
  DateTimePicker: NativeDateTimePicker,
  useSystemFontScale: () => useWindowDimensions().fontScale,
  ...nativeBrowsingServices,
  ...nativeCalendarServices,
  ...nativeFileServices,
  ...nativeNotificationServices,
};
