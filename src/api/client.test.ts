import { loadDeviceId } from '@/store/deviceId';
import { saveStaffSession, useStaffSessionStore } from '@/store/staffSession';
import { buildStaffSession } from '@test/factories/churches';
import { createFakeServices } from '@test/fakes/services';
import { NETWORK_FAILURE, stubApi, StubError } from '@test/stubApi';

import { configureApiClient } from './client';
import { describeError } from './errorMessages';
import { getAccount } from './generated/sdk.gen';

const ROUTE = 'GET /staff/account';

async function setUpClient(handler: () => unknown) {
  const services = createFakeServices();
  configureApiClient(services);
  await loadDeviceId(services.secureStorage);
  await saveStaffSession(services.secureStorage, buildStaffSession());
  return { services, api: stubApi({ [ROUTE]: handler }) };
}

test('sends the device ID and the staff token', async () => {
  const { services, api } = await setUpClient(() => ({}));

  await getAccount();

  expect(api.getRequests(ROUTE)[0]?.headers.toJSON()).toMatchObject({
    'X-Device-Id': await services.secureStorage.getItem('deviceId'),
    Authorization: 'Bearer session-token',
  });
});

test('ends the session that the server refuses', async () => {
  await setUpClient(() => new StubError(401, 'unauthorized'));

  await expect(getAccount()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(useStaffSessionStore.getState()).toMatchObject({ session: null, hasExpired: true });
});

test('checks connectivity after a network failure', async () => {
  const { services } = await setUpClient(() => NETWORK_FAILURE);

  await expect(getAccount()).rejects.toMatchObject({ code: 'network' });

  expect(services.connectivity.refresh).toHaveBeenCalled();
});

test('describes a rate limit with its remaining time', async () => {
  await setUpClient(
    () => new StubError(429, 'rate_limited', { headers: { 'retry-after': '130' } }),
  );

  const message = await getAccount().catch((error) => describeError(error));

  expect(message).toBe('Too many tries. Please try again in 3 minutes.');
});
