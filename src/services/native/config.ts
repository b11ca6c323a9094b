import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { AppConfig } from '../types';

const DEVELOPMENT_API_PORT = 8000;

function getApiUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, '');

  // `hostUri` exists only under Expo CLI, and names the machine that runs `npm run dev`.
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('EXPO_PUBLIC_API_URL was not set when this app was built');
  return `http://${new URL(`http://${hostUri}`).hostname}:${DEVELOPMENT_API_PORT}`;
}

export function readAppConfig(): AppConfig {
  const { name = '', version = '', extra } = Constants.expoConfig ?? {};
  return {
    apiUrl: getApiUrl(),
    appName: name,
    appVersion: version,
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    fixedChurchId: typeof extra?.fixedChurchId === 'string' ? extra.fixedChurchId : null,
  };
}
