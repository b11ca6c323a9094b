import { subHours } from 'date-fns/subHours';

import { listUpcomingReminders, type UpcomingReminder } from '@/features/events/domain/reminders';
import type { Notifier } from '@/services/notifications';

import { loadFollowedChurches } from './followedChurches';
import { updateHistory } from './notificationHistory';
import { buildReminderNotification } from '../domain/notification';

// iOS keeps only 64 scheduled notifications for an app.
const MAX_SCHEDULED_REMINDERS = 50;
// Android can fire an inexact alarm this late, so an overdue reminder is not cancelled before it.
const MAX_ALARM_DELAY_HOURS = 1;

async function listSoonestReminders(notifier: Notifier): Promise<UpcomingReminder[]> {
  if ((await notifier.getPermission()) !== 'granted') return [];
  const earliestTime = subHours(new Date(), MAX_ALARM_DELAY_HOURS);
  return (await loadFollowedChurches())
    .flatMap(({ cache, follow }) => listUpcomingReminders(cache, follow, earliestTime))
    .sort((left, right) => left.fireAt.getTime() - right.fireAt.getTime())
    .slice(0, MAX_SCHEDULED_REMINDERS);
}

/** Schedules the soonest reminders of all followed churches on the phone, and cancels any other. */
export function reconcileReminders(notifier: Notifier): Promise<void> {
  return updateHistory(async (history) => {
    const reminders = await listSoonestReminders(notifier);
    const expectedKeys = new Set(reminders.map(({ key }) => key));
    const scheduledKeys = new Set(await notifier.listScheduledKeys());

    for (const key of scheduledKeys) {
      if (expectedKeys.has(key)) continue;
      await notifier.cancelScheduled(key);
      history.delete(key);
    }

    for (const reminder of reminders) {
      const notification = buildReminderNotification(reminder);
      const dueAt = reminder.fireAt.toISOString();
      const scheduledContent = JSON.stringify([notification.title, notification.body, dueAt]);
      const storedContent = history.get(reminder.key)?.scheduledContent;
      // The server's push comes first on a phone whose clock is slow.
      const isShown = storedContent === null;
      const isCurrent = scheduledKeys.has(reminder.key) && storedContent === scheduledContent;
      if (isShown || isCurrent || reminder.fireAt <= new Date()) continue;

      await notifier.schedule(notification, reminder.fireAt);
      history.set(reminder.key, { dueAt, scheduledContent });
    }
  });
}
