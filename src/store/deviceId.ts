import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { SecureStorage } from '@/services/types';

const DEVICE_ID_KEY = 'deviceId';

export const useDeviceIdStore = create<{ deviceId: string | null }>(() => ({ deviceId: null }));

export function getDeviceId(): string {
  const { deviceId } = useDeviceIdStore.getState();
  if (!deviceId) throw new Error('getDeviceId was called before loadDeviceId');
  return deviceId;
}

export async function createDeviceId(secureStorage: SecureStorage): Promise<void> {
  const deviceId = randomUUID();
  await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  useDeviceIdStore.setState({ deviceId });
}

/** A read error propagates: replacing an unreadable ID would lose the device's follows. */
export async function loadDeviceId(secureStorage: SecureStorage): Promise<void> {
  const deviceId = await secureStorage.getItem(DEVICE_ID_KEY);
  if (deviceId) useDeviceIdStore.setState({ deviceId });
  else await createDeviceId(secureStorage);
}
