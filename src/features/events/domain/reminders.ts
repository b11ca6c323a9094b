import type { ChurchFollow } from '@/api/generated/types.gen';
import type { ChurchCache } from '@/features/sync/domain/churchCache';

export interface UpcomingReminder {
  /** Equals the `key` of the server's push for the same reminder. */
  key: string;
  fireAt: Date;
  text: string;
  churchId: string;
  churchName: string;
  eventId: string;
  occurrenceStart: string;
}

/** Returns the reminders after `now` that `follow` allows, soonest first. */
export function listUpcomingReminders(
  cache: ChurchCache,
  follow: ChurchFollow,
  now: Date,
): UpcomingReminder[] {
  if (!follow.notifyEnabled) return [];

  const pushListIds = new Set(
    follow.subscriptions.filter(({ pushEnabled }) => pushEnabled).map(({ listId }) => listId),
  );
  return cache.events
    .filter((event) => event.listIds.some((listId) => pushListIds.has(listId)))
    .flatMap((event) =>
      // The server gives a cancelled occurrence no reminder.
      event.occurrences.flatMap(({ start, reminder }) =>
        reminder
          ? {
              key: reminder.key,
              fireAt: new Date(reminder.fireAt),
              text: event.reminderText,
              churchId: cache.church.id,
              churchName: cache.church.name,
              eventId: event.id,
              occurrenceStart: start,
            }
          : [],
      ),
    )
    .filter(({ fireAt }) => fireAt > now)
    .sort((left, right) => left.fireAt.getTime() - right.fireAt.getTime());
}
