import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions } from '@tanstack/react-query';

import {
  deleteDevice,
  joinList,
  saveDevice,
  saveSubscriptions,
  unfollowChurch,
} from '@/api/generated/sdk.gen';
import type { ChurchFollow, SubscriptionsInput } from '@/api/generated/types.gen';
import { LOCAL_QUERY_OPTIONS, queryClient } from '@/api/queryClient';
import { invalidateChurch } from '@/features/churches/data/church.repository';
import { deleteChurchCache, invalidateSync } from '@/features/sync/data/sync.repository';
import type { Services } from '@/services/types';
import { createDeviceId, getDeviceId } from '@/store/deviceId';
import { usePreferencesStore } from '@/store/preferences';
import { runSerially } from '@/utils/serialQueue';

// A disposable copy of the server's follows. Change the key when ChurchFollow changes shape.
const FOLLOWS_KEY = 'follows/1';
const REGISTRATION_QUERY_KEY = ['deviceRegistration'];

/** Requests that return follows run in order, so that an old answer never replaces a newer one. */
function enqueueRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  return runSerially('follows', request);
}

export const followsQuery = queryOptions({
  queryKey: ['follows'],
  queryFn: (): Promise<ChurchFollow[]> =>
    AsyncStorage.getItem(FOLLOWS_KEY)
      .then((value) => JSON.parse(value ?? '[]'))
      .catch(() => []),
  ...LOCAL_QUERY_OPTIONS,
});

async function storeFollows(follows: ChurchFollow[]): Promise<void> {
  queryClient.setQueryData(followsQuery.queryKey, follows);
  await AsyncStorage.setItem(FOLLOWS_KEY, JSON.stringify(follows));
}

async function listOtherFollows(churchId: string): Promise<ChurchFollow[]> {
  const follows = await queryClient.ensureQueryData(followsQuery);
  return follows.filter(({ church }) => church.id !== churchId);
}

async function storeFollow(follow: ChurchFollow): Promise<void> {
  const otherFollows = await listOtherFollows(follow.church.id);
  await storeFollows(
    [...otherFollows, follow].sort((left, right) => (left.followedAt < right.followedAt ? -1 : 1)),
  );
  void invalidateSync(follow.church.id);
}

async function putDevice({ config, pushGateway }: Services): Promise<ChurchFollow[]> {
  const deviceId = getDeviceId();
  const { data: device } = await saveDevice({
    path: { deviceId },
    body: {
      platform: config.platform,
      textSize: usePreferencesStore.getState().textSize,
      pushToken: await pushGateway.register(deviceId),
    },
  });
  await storeFollows(device.follows);
  return device.follows;
}

/** Sends the device's push token to the server, and reloads its follows from there. */
export function registerDevice(services: Services): Promise<ChurchFollow[]> {
  return enqueueRequest(() => putDevice(services));
}

export function buildRegistrationQuery(services: Services) {
  return queryOptions({
    queryKey: REGISTRATION_QUERY_KEY,
    queryFn: () => registerDevice(services),
  });
}

/** Registers again. Call it after the notification permission or the server's follows change. */
export function invalidateRegistration(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: REGISTRATION_QUERY_KEY });
}

/** Call it after a refused save: staff can have changed a list since it was loaded. */
export function reloadChurchLists(churchId: string): void {
  void invalidateChurch(churchId);
  void invalidateRegistration();
}

/** The registration at launch can have failed, and the server refuses an unknown device. */
function enqueueDeviceRequest(services: Services, request: () => Promise<void>): Promise<void> {
  return enqueueRequest(async () => {
    if (!queryClient.getQueryData(REGISTRATION_QUERY_KEY)) await putDevice(services);
    await request();
  });
}

export function saveListChoices(services: Services, choices: SubscriptionsInput): Promise<void> {
  return enqueueDeviceRequest(services, async () => {
    await storeFollow((await saveSubscriptions({ body: choices })).data);
  });
}

export function joinPrivateList(services: Services, listId: string, code: string): Promise<void> {
  return enqueueDeviceRequest(services, async () => {
    const { data: follow } = await joinList({ path: { listId }, body: { code } });
    await storeFollow(follow);
    // The server sends a private list's description only to its members.
    void invalidateChurch(follow.church.id);
  });
}

export async function removeFollow(services: Services, churchId: string): Promise<void> {
  await enqueueDeviceRequest(services, async () => {
    await unfollowChurch({ path: { churchId } });
    await storeFollows(await listOtherFollows(churchId));
  });
  await deleteChurchCache(churchId);
}

/** Deletes the device on the server, and its follows here, then takes a new ID. */
export async function resetDevice({ secureStorage }: Services): Promise<void> {
  // The ID changes inside the queue, so that no waiting registration restores the deleted device.
  await enqueueRequest(async () => {
    await deleteDevice({ path: { deviceId: getDeviceId() } });
    await createDeviceId(secureStorage);
    await storeFollows([]);
  });
  void queryClient.resetQueries({ queryKey: REGISTRATION_QUERY_KEY });
}
