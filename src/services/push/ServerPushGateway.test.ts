import { client } from '@/api/generated/client.gen';
import type { Push } from '@/api/generated/types.gen';
import { buildPush } from '@test/factories/pushes';
import { FakeWebSocket } from '@test/fakes/FakeWebSocket';
import { NETWORK_FAILURE, stubApi } from '@test/stubApi';

import type { NotificationPermission } from '../notifications';
import { ServerPushGateway } from './ServerPushGateway';

function createGateway(permission: NotificationPermission = 'granted') {
  return new ServerPushGateway({ getPermission: async () => permission });
}

function connectGateway(pendingPushes: Push[] = []) {
  const api = stubApi({
    'GET /pushes': () => ({ items: pendingPushes.splice(0, 200), nextCursor: null }),
    'POST /pushes/ack': () => undefined,
  });
  const gateway = createGateway();
  const handler = jest.fn(async (_push: Push) => {});
  const listener = { onConnected: jest.fn(), onChurchChanged: jest.fn() };
  gateway.onReceive(handler);
  return { api, handler, listener, connection: gateway.connect('device-1', listener) };
}

async function receiveMessage(message: object): Promise<void> {
  FakeWebSocket.getLatest().receiveMessage(message);
  await jest.advanceTimersByTimeAsync(0);
}

async function measureReconnectDelayMs(): Promise<number> {
  const startTime = Date.now();
  FakeWebSocket.getLatest().onclose?.();
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - startTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  FakeWebSocket.install();
  client.setConfig({ baseURL: 'https://api.belfry.example' });
});

afterEach(() => jest.clearAllTimers());

test('keeps one token for a device ID across launches, and replaces it with the ID', async () => {
  const token = await createGateway().register('device-1');

  expect(await createGateway().register('device-1')).toBe(token);
  expect(await createGateway().register('device-2')).not.toBe(token);
});

test.each(['denied', 'undetermined'] as const)('has no token while %s', async (permission) => {
  expect(await createGateway(permission).register('device-1')).toBeNull();
});

test('identifies the device in its first message, not in the address', () => {
  connectGateway();
  const socket = FakeWebSocket.getLatest();

  socket.onopen?.();

  expect(socket.url).toBe('wss://api.belfry.example/live');
  expect(socket.send.mock.calls).toEqual([['{"deviceId":"device-1"}']]);
});

test('delivers every page of missed pushes ahead of a newer live one', async () => {
  const missedPushes = Array.from({ length: 201 }, (_, index) => buildPush({ postId: `${index}` }));
  const livePush = buildPush({ postId: 'live' });
  const { handler } = connectGateway([...missedPushes]);

  FakeWebSocket.getLatest().receiveMessage({ type: 'ready' });
  await receiveMessage({ type: 'push', push: livePush, maxJitterMs: 0 });

  expect(handler.mock.calls.flat()).toEqual([...missedPushes, livePush]);
});

test('delivers a live push at once, and acknowledges it after the jitter', async () => {
  const { api, handler } = connectGateway();

  await receiveMessage({ type: 'push', push: buildPush(), maxJitterMs: 2000 });
  expect(handler).toHaveBeenCalledTimes(1);
  expect(api.getRequests('POST /pushes/ack')).toEqual([]);

  await jest.advanceTimersByTimeAsync(1000);
  expect(api.getRequests('POST /pushes/ack')).toMatchObject([{ body: { ids: [buildPush().id] } }]);
});

test('does not acknowledge a push that its handler rejected', async () => {
  const { api, handler } = connectGateway();
  handler.mockRejectedValue(new Error('The notification was not shown'));

  await receiveMessage({ type: 'push', push: buildPush(), maxJitterMs: 2000 });
  await jest.advanceTimersByTimeAsync(2000);

  expect(api.getRequests('POST /pushes/ack')).toEqual([]);
});

test('reports a church change after the jitter', async () => {
  const { listener } = connectGateway();

  await receiveMessage({ type: 'churchChanged', churchId: 'church-1', maxJitterMs: 2000 });
  expect(listener.onChurchChanged).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1000);
  expect(listener.onChurchChanged).toHaveBeenCalledWith('church-1');
});

test('doubles the reconnect delay up to a limit, and resets it once connected', async () => {
  connectGateway();
  const delaysMs = [];

  for (let attempt = 0; attempt < 6; attempt++) delaysMs.push(await measureReconnectDelayMs());
  await receiveMessage({ type: 'ready' });
  delaysMs.push(await measureReconnectDelayMs());

  expect(delaysMs).toEqual([2000, 4000, 8000, 16_000, 30_000, 30_000, 2000]);
});

test('reconnects when the missed pushes cannot be fetched', async () => {
  const { api } = connectGateway();
  api.handlers['GET /pushes'] = () => NETWORK_FAILURE;

  await receiveMessage({ type: 'ready' });
  await jest.advanceTimersByTimeAsync(2000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('replaces a socket that never becomes ready', async () => {
  connectGateway();

  await jest.advanceTimersByTimeAsync(22_000);

  expect(FakeWebSocket.instances.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
});

test('keeps a ready socket open with keepalives', async () => {
  connectGateway();
  await receiveMessage({ type: 'ready' });

  await jest.advanceTimersByTimeAsync(90_000);

  expect(FakeWebSocket.instances.map(({ send }) => send.mock.calls.length)).toEqual([2]);
});

test('does not reconnect after it is closed', async () => {
  const { connection } = connectGateway();
  FakeWebSocket.getLatest().onclose?.();

  connection.close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
