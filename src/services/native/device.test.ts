import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as ScreenOrientation from 'expo-screen-orientation';
import * as SecureStore from 'expo-secure-store';
import { Platform, Share } from 'react-native';

import { readAppConfig } from './config';
import { nativeExternalApps } from './externalApps';
import { nativeHaptics } from './haptics';
import { nativeOrientation } from './orientation';
import { nativeSecureStorage } from './secureStorage';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('expo-haptics');
jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation/build/ScreenOrientation.types'),
  lockAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

describe('config', () => {
  const setExpoConfig = (expoConfig: object) => Object.assign(Constants, { expoConfig });

  test('derives the development server from the Metro host', () => {
    setExpoConfig({ hostUri: 'laptop.local:8081' });

    expect(readAppConfig()).toMatchObject({
      apiUrl: 'http://laptop.local:8000',
      platform: Platform.OS,
    });
  });

  test('reads the church of a custom-named app', () => {
    setExpoConfig({ hostUri: 'laptop.local:8081', extra: { fixedChurchId: 'church-1' } });

    expect(readAppConfig().fixedChurchId).toBe('church-1');
  });

  test('names the missing variable of a release build', () => {
    setExpoConfig({});

    expect(readAppConfig).toThrow('EXPO_PUBLIC_API_URL');
  });
});

describe('secure storage', () => {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

  test('writes a value that stays readable while the phone is locked', async () => {
    await nativeSecureStorage.setItem('deviceId', 'id');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('deviceId', 'id', options);
  });

  test('reads a value', async () => {
    jest.mocked(SecureStore.getItemAsync).mockResolvedValue('id');

    expect(await nativeSecureStorage.getItem('deviceId')).toBe('id');
    expect(SecureStore.getItemAsync).toHaveBeenCalledWith('deviceId', options);
  });

  test('deletes a value', async () => {
    await nativeSecureStorage.removeItem('staffToken');

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('staffToken', options);
  });
});

test.each([
  ['portrait', 'PORTRAIT_UP'],
  ['landscape', 'LANDSCAPE'],
  ['sensor', 'DEFAULT'],
] as const)('orientation mode %s locks %s', async (mode, lockName) => {
  await nativeOrientation.setMode(mode);

  expect(ScreenOrientation.lockAsync).toHaveBeenCalledWith(
    ScreenOrientation.OrientationLock[lockName],
  );
});

test('opens a URL in another app', async () => {
  await nativeExternalApps.openUrl('tel:2025550142');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:2025550142');
});

test('opens the app’s page in the phone’s settings', async () => {
  await nativeExternalApps.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('shares text through the system sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeExternalApps.shareText('CANDLE27');

  expect(share).toHaveBeenCalledWith({ message: 'CANDLE27' });
});

const HAPTIC_CALLS =
  Platform.OS === 'ios'
    ? ([
        ['playSelection', 'impactAsync', 'light'],
        ['playSuccess', 'notificationAsync', 'success'],
      ] as const)
    : ([
        ['playSelection', 'performAndroidHapticsAsync', 'clock-tick'],
        ['playSuccess', 'performAndroidHapticsAsync', 'long-press'],
      ] as const);

test.each([...HAPTIC_CALLS])('%s calls %s with %s', (methodName, functionName, effect) => {
  nativeHaptics[methodName]();

  expect(Haptics[functionName]).toHaveBeenCalledWith(effect);
});
