import type { Push } from '@/api/generated/types.gen';
import type { UpcomingReminder } from '@/features/events/domain/reminders';
import { routes } from '@/navigation/routes';
import type { LocalNotification, NotificationTarget } from '@/services/notifications';

export function buildPushNotification(push: Push): LocalNotification {
  const { churchId, postId, eventId, occurrenceStart } = push;
  return {
    key: push.key,
    // A cancellation is news: a reader who silences reminders still has to hear of it.
    channel: push.kind === 'reminder' ? 'reminders' : 'news',
    title: push.churchName,
    body: push.text,
    target: { churchId, postId, eventId, occurrenceStart },
  };
}

export function buildReminderNotification(reminder: UpcomingReminder): LocalNotification {
  const { churchId, eventId, occurrenceStart } = reminder;
  return {
    key: reminder.key,
    channel: 'reminders',
    title: reminder.churchName,
    body: reminder.text,
    target: { churchId, postId: null, eventId, occurrenceStart },
  };
}

/** Returns the screen that a tap opens above the church's home, if the target names one. */
export function getTargetRoute({ churchId, postId, eventId, occurrenceStart }: NotificationTarget) {
  if (postId) return routes.post(churchId, postId);
  return eventId && occurrenceStart ? routes.event(churchId, eventId, occurrenceStart) : null;
}
