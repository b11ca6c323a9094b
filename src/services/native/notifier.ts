import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  LocalNotification,
  NotificationChannel,
  NotificationPermission,
  NotificationTarget,
  Notifier,
} from '../notifications';

const CHANNEL_NAMES: Record<NotificationChannel, string> = {
  news: 'News and alerts',
  reminders: 'Event reminders',
};

/** Creating a channel that exists keeps the reader's settings for it. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  for (const [channelId, name] of Object.entries(CHANNEL_NAMES)) {
    await Notifications.setNotificationChannelAsync(channelId, { name, importance });
  }
}

/**
 * On Android 13 and later `status` is `denied` whenever notifications are off: before the first
 * request, and also when they are switched off while the runtime permission stays `granted`.
 */
function convertPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.granted) return response.status === 'denied' ? 'denied' : 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

async function submitNotification(
  { key, title, body, target }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: key,
    // iOS stores `data` as a property list, which cannot hold the nulls in `target`.
    content: { title, body, data: { target: JSON.stringify(target) }, sound: true },
    trigger,
  });
}

function subscribeToTaps(handler: (target: NotificationTarget) => void): () => void {
  function reportTap({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const target = notification.request.content.data?.target;
    // A tap on the system's summary of several notifications has no target.
    if (typeof target === 'string') handler(JSON.parse(target));
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}

export function createNativeNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannels();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    show: (notification) => submitNotification(notification, { channelId: notification.channel }),
    schedule: (notification, date) =>
      submitNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: notification.channel,
      }),
    cancelScheduled: (key) => Notifications.cancelScheduledNotificationAsync(key),
    listScheduledKeys: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    async setBadgeCount(count) {
      // On Android, setting 0 also dismisses every notification, so only a change is written.
      if (count === (await Notifications.getBadgeCountAsync())) return;
      await Notifications.setBadgeCountAsync(count);
    },
    onTap: subscribeToTaps,
  };
}
