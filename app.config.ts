// Expo compiles only this file; tsx compiles the modules that it imports.
import 'tsx/cjs';

import { join } from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { DEFAULT_BRAND_NAME, loadBrand } from './config/brand';
import { withAsyncStorageSize, withoutRemotePush } from './config/nativePlugins';
import { version } from './package.json';
import { darkColors, lightColors } from './src/theme/colors';

function checkApiUrl(): void {
  const profile = process.env.EAS_BUILD_PROFILE;
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (profile && profile !== 'development' && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `Build profile ${profile} needs EXPO_PUBLIC_API_URL set to an https:// address`,
    );
  }
}

export default function buildConfig({ projectRoot }: ConfigContext): ExpoConfig {
  checkApiUrl();
  const brandName = process.env.APP_BRAND || DEFAULT_BRAND_NAME;
  const brand = loadBrand(join(projectRoot, 'brands'), brandName);
  const getImage = (name: string) => `./brands/${brandName}/${name}.png`;
  const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_API_KEY || undefined;
  const calendarPermission = `${brand.name} adds the church events that you choose to your calendar.`;

  const config: ExpoConfig = {
    name: brand.name,
    slug: brandName,
    scheme: brand.scheme,
    version,
    platforms: ['ios', 'android'],
    // The app locks portrait at run time, and unlocks it on reading screens.
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: getImage('icon'),
    ios: {
      bundleIdentifier: brand.iosBundleIdentifier,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: brand.androidPackage,
      adaptiveIcon: {
        foregroundImage: getImage('adaptive-icon'),
        monochromeImage: getImage('adaptive-icon'),
        backgroundColor: brand.iconBackgroundColor,
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      // The template and libraries declare these, and the app uses none of them.
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    extra: {
      ...(brand.churchId && { fixedChurchId: brand.churchId }),
      ...(brand.easProjectId && { eas: { projectId: brand.easProjectId } }),
      hasAndroidMapsKey: androidGoogleMapsApiKey !== undefined,
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-asset',
      'expo-background-task',
      'expo-localization',
      '@react-native-community/datetimepicker',
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
      ['react-native-maps', { androidGoogleMapsApiKey }],
      ['expo-notifications', { icon: getImage('notification-icon'), color: lightColors.accent }],
      [
        'expo-calendar',
        {
          writeOnlyAccess: true,
          calendarPermission,
          writeOnlyCalendarPermission: calendarPermission,
          remindersPermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: `${brand.name} lets church staff attach the photos that they choose.`,
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: getImage('splash'),
          imageWidth: 180,
          backgroundColor: lightColors.background,
          dark: { backgroundColor: darkColors.background },
        },
      ],
    ],
  };
  return withoutRemotePush(withAsyncStorageSize(config));
}
