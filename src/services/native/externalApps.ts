import * as Linking from 'expo-linking';
import { Share } from 'react-native';

import type { ExternalApps } from '../types';

export const nativeExternalApps: ExternalApps = {
  // No canOpenURL check: on Android it is false for every scheme that the manifest does not list.
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
