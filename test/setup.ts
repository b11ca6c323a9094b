import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';
import { resetSerialQueues } from '@/utils/serialQueue';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// expo-router's testing library installs this mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));
// FlashList 2.0.2's own jestSetup.js mocks an export that no longer exists.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...defaultOptions.queries, retry: false, gcTime: Infinity },
  mutations: { ...defaultOptions.mutations, gcTime: Infinity },
});

let consoleError: jest.SpyInstance;

beforeEach(async () => {
  queryClient.clear();
  resetSerialQueues();
  onlineManager.setEventListener(() => undefined);
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
  consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  // Storage reads and animations settle between a test's awaits, which React reports as missing
  // act() calls. Any other console error fails the test.
  const errors = consoleError.mock.calls.filter(([message]) => !/act\(/.test(String(message)));
  consoleError.mockRestore();
  expect(errors).toEqual([]);
});
