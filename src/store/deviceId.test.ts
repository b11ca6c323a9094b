import { createFakeServices } from '@test/fakes/services';

import { getDeviceId, loadDeviceId } from './deviceId';

test('keeps one device ID across launches', async () => {
  const { secureStorage } = createFakeServices();
  await loadDeviceId(secureStorage);
  const firstDeviceId = getDeviceId();

  await loadDeviceId(secureStorage);

  expect(getDeviceId()).toBe(firstDeviceId);
});

test('does not replace a device ID that cannot be read', async () => {
  const { secureStorage } = createFakeServices();
  await secureStorage.setItem('deviceId', 'stored-id');
  secureStorage.getItem.mockRejectedValueOnce(new Error('Keychain is locked'));

  await expect(loadDeviceId(secureStorage)).rejects.toThrow('Keychain is locked');

  expect(await secureStorage.getItem('deviceId')).toBe('stored-id');
});
