import type { ExpoConfig } from 'expo/config';

const LIGHT_BACKGROUND = '#FAFAFA';
const DARK_BACKGROUND = '#121016';

const config: ExpoConfig = {
  name: 'Belfry',
  slug: 'belfry',
  scheme: 'belfry',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './brands/belfry/icon.png',
  ios: { bundleIdentifier: 'app.belfry.mobile' },
  android: {
    package: 'app.belfry.mobile',
    adaptiveIcon: { foregroundImage: './brands/belfry/adaptive-icon.png' },
  },
  plugins: [
    'expo-router',
    'expo-secure-store',
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    [
      'expo-splash-screen',
      {
        image: './brands/belfry/splash.png',
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

export default config;
