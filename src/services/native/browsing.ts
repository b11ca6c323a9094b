import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { BrowsingServices } from '../browsing';
import { NativeBrowserView } from './NativeBrowserView';
import { NativeMapView } from './NativeMapView';

// Android's map crashes the process if the manifest has no key. Apple's map needs none.
const canShowMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

export const nativeBrowsingServices: BrowsingServices = {
  BrowserView: NativeBrowserView,
  MapView: canShowMap ? NativeMapView : null,
  getRegionCode: () => getLocales()[0].regionCode,
};
