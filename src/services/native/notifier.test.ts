import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification } from '../notifications';
import { createNativeNotifier } from './notifier';

// A call to any other function, such as one that fetches a vendor's push token, throws.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getBadgeCountAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const target = { churchId: 'church-1', postId: 'post-1', eventId: null, occurrenceStart: null };
const notification: LocalNotification = {
  key: 'post:post-1',
  channel: 'news',
  title: 'St Anne’s',
  body: 'Harvest supper',
  target,
};
const data = { target: JSON.stringify(target) };
const content = { title: 'St Anne’s', body: 'Harvest supper', data, sound: true };
const tap = { notification: { request: { content } } } as never;
const expectedChannels = Platform.select({
  default: [],
  android: [
    ['news', { name: 'News and alerts', importance: Notifications.AndroidImportance.HIGH }],
    ['reminders', { name: 'Event reminders', importance: Notifications.AndroidImportance.HIGH }],
  ],
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: true, canAskAgain: true, status: 'denied' }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(response as never);

  expect(await createNativeNotifier().getPermission()).toBe(expectedPermission);
});

test('creates the channels when it requests the permission', async () => {
  library.requestPermissionsAsync.mockResolvedValue({ granted: true } as never);

  expect(await createNativeNotifier().requestPermission()).toBe('granted');
  expect(library.setNotificationChannelAsync.mock.calls).toEqual(expectedChannels);
});

test('shows a banner with sound while the app is in the foreground', async () => {
  createNativeNotifier();

  const handler = library.setNotificationHandler.mock.lastCall?.[0];

  expect(await handler?.handleNotification({} as never)).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test('shows a notification at once, in its channel', async () => {
  await createNativeNotifier().show(notification);

  expect(library.setNotificationChannelAsync.mock.calls).toEqual(expectedChannels);
  expect(library.scheduleNotificationAsync.mock.calls).toEqual([
    [{ identifier: notification.key, content, trigger: { channelId: 'news' } }],
  ]);
});

test('schedules a reminder with a date trigger', async () => {
  const date = new Date('2027-01-17T09:00:00Z');

  await createNativeNotifier().schedule({ ...notification, channel: 'reminders' }, date);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: notification.key,
    content,
    trigger: { type: 'date', date, channelId: 'reminders' },
  });
});

test('lists scheduled notifications by key', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'key-1' }] as never);

  expect(await createNativeNotifier().listScheduledKeys()).toEqual(['key-1']);
});

test('cancels a scheduled notification by key', async () => {
  await createNativeNotifier().cancelScheduled('key-1');

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('key-1');
});

test('writes the badge only when its count changes', async () => {
  library.getBadgeCountAsync.mockResolvedValue(0);
  const notifier = createNativeNotifier();

  await notifier.setBadgeCount(0);
  await notifier.setBadgeCount(3);

  expect(library.setBadgeCountAsync.mock.calls).toEqual([[3]]);
});

test('reports the tap that launched the app, and clears it', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(tap);
  const handler = jest.fn();

  createNativeNotifier().onTap(handler);

  expect(handler.mock.calls).toEqual([[target]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('ignores a tap that has no target', () => {
  const summaryTap = { notification: { request: { content: { data: null } } } };
  library.getLastNotificationResponse.mockReturnValueOnce(summaryTap as never);
  const handler = jest.fn();

  createNativeNotifier().onTap(handler);

  expect(handler).not.toHaveBeenCalled();
});

test('reports later taps until it is unsubscribed', () => {
  const subscription = { remove: jest.fn() };
  library.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  const handler = jest.fn();
  const unsubscribe = createNativeNotifier().onTap(handler);

  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](tap);
  unsubscribe();

  expect(handler.mock.calls).toEqual([[target]]);
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
