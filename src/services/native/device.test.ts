import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as ScreenOrientation from 'expo-screen-orientation';
import * as SecureStore from 'expo-secure-store';
import { Platform, Share } from 'react-native';

import { readAppConfig } from './config';
import { createNativeConnectivity } from './connectivity';
import { nativeExternalApps } from './externalApps';
import { nativeHaptics } from './haptics';
import { nativeOrientation } from './orientation';
import { nativeSecureStorage } from './secureStorage';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('expo-haptics');
jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation/build/ScreenOrientation.types'),
  lockAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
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

describe('connectivity', () => {
  test('checks only the app’s own server', () => {
    createNativeConnectivity('https://api.belfry.example');

    expect(NetInfo.configure).toHaveBeenCalledWith(
      expect.objectContaining({
        reachabilityUrl: 'https://api.belfry.example/health',
        useNativeReachability: false,
      }),
    );
  });

  test.each([
    [{ isConnected: true, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('reports %j as online=%s', (state, expected) => {
    const listener = jest.fn();
    createNativeConnectivity('https://api.belfry.example').subscribe(listener);

    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as never);

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

test('secure storage stays readable while the phone is locked', async () => {
  await nativeSecureStorage.setItem('deviceId', 'id');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('deviceId', 'id', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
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

test('shares text through the system sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeExternalApps.shareText('CANDLE27');

  expect(share).toHaveBeenCalledWith({ message: 'CANDLE27' });
});

test('plays a light impact for a selection', () => {
  nativeHaptics.playSelection();

  expect(Haptics.impactAsync).toHaveBeenCalledWith(Haptics.ImpactFeedbackStyle.Light);
});
