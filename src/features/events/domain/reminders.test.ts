import { mergeSyncDelta } from '@/features/sync/domain/churchCache';
import { buildFollow, buildSyncDelta, CHURCH_ID } from '@test/factories/churches';
import { buildEvent, buildOccurrence } from '@test/factories/events';

import { listUpcomingReminders } from './reminders';

const NOW = new Date('2027-01-11T12:00:00Z');

function buildRemindedOccurrence(date: string) {
  const reminder = { key: `key-${date}`, fireAt: `${date}T09:00:00Z` };
  return buildOccurrence(`${date}T10:00:00Z`, { reminder });
}

const events = [
  buildEvent({
    occurrences: [
      buildRemindedOccurrence('2027-01-10'),
      buildOccurrence('2027-01-17T10:00:00Z', { cancelled: true }),
      buildRemindedOccurrence('2027-01-24'),
    ],
  }),
  buildEvent({ id: 'event-2', occurrences: [buildRemindedOccurrence('2027-01-12')] }),
];
const cache = mergeSyncDelta(null, buildSyncDelta({ events }), NOW.toISOString());

test('lists future reminders of dates that are not cancelled, soonest first', () => {
  const keys = listUpcomingReminders(cache, buildFollow(), NOW).map(({ key }) => key);

  expect(keys).toEqual(['key-2027-01-12', 'key-2027-01-24']);
});

test('carries the server’s key, time and text', () => {
  expect(listUpcomingReminders(cache, buildFollow(), NOW)[0]).toEqual({
    key: 'key-2027-01-12',
    fireAt: new Date('2027-01-12T09:00:00Z'),
    text: buildEvent().reminderText,
    churchId: CHURCH_ID,
    churchName: 'St Anne’s',
    eventId: 'event-2',
    occurrenceStart: '2027-01-12T10:00:00Z',
  });
});

test.each([
  ['the church’s switch is off', { notifyEnabled: false }],
  ['the list’s switch is off', { subscriptions: [{ listId: 'general', pushEnabled: false }] }],
  ['the device has no subscriptions', { subscriptions: [] }],
])('lists nothing when %s', (_condition, overrides) => {
  expect(listUpcomingReminders(cache, buildFollow(overrides), NOW)).toEqual([]);
});
