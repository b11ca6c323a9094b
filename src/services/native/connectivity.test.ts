import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

import { createNativeConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('axios', () => ({ head: jest.fn() }));

const WIFI = { type: 'wifi', isConnected: true };
const CELLULAR = { type: 'cellular', isConnected: true };
const NO_NETWORK = { type: 'none', isConnected: false };

const head = jest.mocked(axios.head);

function stubHealth(status: number, delayMs = 0): void {
  head.mockImplementation(
    () => new Promise((resolve) => setTimeout(() => resolve({ status }), delayMs)),
  );
}

function emitNetworkState(state: object): void {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as never);
}

async function subscribeOnNetwork(state: object) {
  const listener = jest.fn();
  const connectivity = createNativeConnectivity('https://api.belfry.example');
  const unsubscribe = connectivity.subscribe(listener);
  emitNetworkState(state);
  await jest.advanceTimersByTimeAsync(0);
  return { connectivity, listener, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers();
  stubHealth(204);
});

afterEach(() => jest.clearAllTimers());

test('turns off the library’s own reachability check', () => {
  createNativeConnectivity('https://api.belfry.example');

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test('checks the app’s own server once while it responds', async () => {
  await subscribeOnNetwork(WIFI);

  await jest.advanceTimersByTimeAsync(600_000);

  expect(head.mock.calls).toEqual([
    ['https://api.belfry.example/health', expect.objectContaining({ timeout: 30_000 })],
  ]);
});

test('ignores the system’s own reachability result', async () => {
  const { listener } = await subscribeOnNetwork({ ...WIFI, isInternetReachable: false });

  expect(listener).not.toHaveBeenCalledWith(false);
});

test('reports offline, with no request, when there is no network', async () => {
  const { listener } = await subscribeOnNetwork(NO_NETWORK);

  expect(listener.mock.calls).toEqual([[false]]);
  expect(head).not.toHaveBeenCalled();
});

test('reports offline when the check fails', async () => {
  head.mockRejectedValue(new Error('Network Error'));

  const { listener } = await subscribeOnNetwork(WIFI);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('reports online while the first check is pending', async () => {
  stubHealth(204, 25_000);

  const { listener } = await subscribeOnNetwork(WIFI);

  expect(listener.mock.calls).toEqual([[true]]);
});

test('sends one check for refreshes that overlap it', async () => {
  stubHealth(204, 25_000);
  const { connectivity } = await subscribeOnNetwork(WIFI);

  connectivity.refresh();
  connectivity.refresh();

  expect(head).toHaveBeenCalledTimes(1);
});

test('discards the check of a network that has been replaced', async () => {
  stubHealth(503, 25_000);
  const { listener } = await subscribeOnNetwork(WIFI);
  stubHealth(204);

  emitNetworkState(CELLULAR);
  await jest.advanceTimersByTimeAsync(25_000);

  expect(listener).not.toHaveBeenCalledWith(false);
});

describe('while the server is unreachable', () => {
  beforeEach(() => stubHealth(503));

  test('a refresh does not report online', async () => {
    const { connectivity, listener } = await subscribeOnNetwork(WIFI);
    listener.mockClear();

    connectivity.refresh();
    emitNetworkState(WIFI);
    await jest.advanceTimersByTimeAsync(0);

    expect(listener.mock.calls).toEqual([[false]]);
  });

  test('the interval between checks doubles', async () => {
    await subscribeOnNetwork(WIFI);

    await jest.advanceTimersByTimeAsync(2000 + 4000 + 8000 + 1000);

    expect(head).toHaveBeenCalledTimes(4);
  });

  test('the next successful check reports online', async () => {
    const { listener } = await subscribeOnNetwork(WIFI);
    stubHealth(204);

    await jest.advanceTimersByTimeAsync(3000);

    expect(listener).toHaveBeenLastCalledWith(true);
  });

  test('unsubscribing ends the checks', async () => {
    const { unsubscribe } = await subscribeOnNetwork(WIFI);

    unsubscribe();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(head).toHaveBeenCalledTimes(1);
  });
});
