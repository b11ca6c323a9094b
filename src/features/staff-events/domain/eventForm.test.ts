import { buildList } from '@test/factories/churches';
import { buildStaffEvent } from '@test/factories/events';

import {
  buildEventInput,
  buildEventValues,
  eventFormSchema,
  type EventFormValues,
  moveStart,
} from './eventForm';

const lists = [buildList()];

function buildValues(overrides: Partial<EventFormValues> = {}): EventFormValues {
  return { ...buildEventValues(buildStaffEvent(), lists), ...overrides };
}

test.each([
  { start: '2027-01-20T12:00', end: '2027-01-20T13:00', recurrence: 'FREQ=MONTHLY;BYDAY=3WE' },
  // The clocks of Los Angeles and of Auckland skip these times.
  { start: '2027-03-14T02:30', end: '2027-09-26T02:30' },
  { start: '2027-12-25', end: '2027-12-26', allDay: true },
])('saves the times that it opened, in any time zone: %j', (times) => {
  expect(buildEventInput(buildEventValues(buildStaffEvent(times), lists))).toMatchObject(times);
});

test('drops a list that has been deleted', () => {
  const event = buildStaffEvent({ listIds: ['deleted', 'general'] });

  expect(buildEventValues(event, lists).listIds).toEqual(['general']);
});

test.each<[Partial<EventFormValues>, string[]]>([
  [{ end: '2027-01-17T10:00' }, []],
  [{ end: '2027-01-17T09:59' }, ['end']],
  [{ end: '2027-01-17T09:59', allDay: true }, []],
  [{ end: '2027-01-16T11:00', allDay: true }, ['end']],
  [{ end: '2027-01-17T09:59', title: ' ', listIds: [] }, ['title', 'listIds', 'end']],
  [{ recurrence: 'weekly', untilDate: '2027-01-17' }, []],
  [{ recurrence: 'weekly', untilDate: '2027-01-16' }, ['untilDate']],
])('with %j, the invalid fields are %j', (overrides, expectedFields) => {
  const issues = eventFormSchema.safeParse(buildValues(overrides)).error?.issues ?? [];

  expect(issues.map(({ path }) => path[0])).toEqual(expectedFields);
});

test('a new start keeps the length of the event', () => {
  expect(moveStart(buildValues(), '2027-03-14T01:30').end).toBe('2027-03-14T02:30');
});

test('a new start leaves an end that was before the old start', () => {
  const values = buildValues({ end: '2027-01-17T09:00' });

  expect(moveStart(values, '2027-01-17T08:00').end).toBe('2027-01-17T09:00');
});

test('a start on a fifth Sunday turns a monthly rule into the last Sunday', () => {
  const values = buildValues({ recurrence: 'monthlyNth' });

  expect(moveStart(values, '2027-01-31T10:00').recurrence).toBe('monthlyLast');
});
