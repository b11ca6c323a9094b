import type { Occurrence } from '@/api/generated/types.gen';
import { buildEvent, buildOccurrence } from '@test/factories/events';

import { getMonthRange, listMonthEntries } from './agenda';

function listDates(occurrences: Occurrence[], month: string, timeZone: string): string[] {
  return listMonthEntries([buildEvent({ occurrences })], month, timeZone).map(({ date }) => date);
}

test('puts a Wednesday evening in Chicago on Wednesday, though it is Thursday in UTC', () => {
  const occurrences = ['06-17', '06-24', '07-01'].map((day) =>
    buildOccurrence(`2027-${day}T00:00:00Z`),
  );

  expect(listDates(occurrences, '2027-06', 'America/Chicago')).toEqual([
    '2027-06-16',
    '2027-06-23',
    '2027-06-30',
  ]);
  expect(listDates(occurrences, '2027-07', 'America/Chicago')).toEqual([]);
});

test('puts the first morning of a month in Auckland in that month', () => {
  const occurrences = [buildOccurrence('2027-01-31T20:00:00Z')];

  expect(listDates(occurrences, '2027-02', 'Pacific/Auckland')).toEqual(['2027-02-01']);
});

test('puts an all-day event on its own date only', () => {
  const occurrences = [buildOccurrence('2027-12-25')];

  expect(listDates(occurrences, '2027-12', 'Australia/Sydney')).toEqual(['2027-12-25']);
});

test('puts a multi-day event on each of its days in the month', () => {
  const occurrences = [buildOccurrence('2027-01-30', { end: '2027-02-02' })];

  expect(listDates(occurrences, '2027-02', 'Europe/London')).toEqual(['2027-02-01', '2027-02-02']);
});

test.each([
  ['2027-01-18T00:00:00Z', ['2027-01-17']],
  ['2027-01-18T00:30:00Z', ['2027-01-17', '2027-01-18']],
])('an evening event that ends at %s covers %j', (end, expectedDates) => {
  const occurrences = [buildOccurrence('2027-01-17T23:00:00Z', { end })];

  expect(listDates(occurrences, '2027-01', 'Europe/London')).toEqual(expectedDates);
});

test('orders a day by time, with all-day events first', () => {
  const events = ['2027-01-16T23:00:00Z', '2027-01-16T20:00:00Z', '2027-01-17'].map((start) =>
    buildEvent({ id: start, occurrences: [buildOccurrence(start)] }),
  );

  const entries = listMonthEntries(events, '2027-01', 'Pacific/Auckland');

  expect(entries.map(({ event }) => event.id)).toEqual([
    '2027-01-17',
    '2027-01-16T20:00:00Z',
    '2027-01-16T23:00:00Z',
  ]);
});

test('extends the range of months to a single event beyond the window', () => {
  const events = [buildEvent({ occurrences: [buildOccurrence('2029-06-02')] })];

  expect(getMonthRange(events, '2027-01-11', 'Europe/London')).toEqual({
    firstMonth: '2026-12',
    lastCompleteMonth: '2028-01',
    lastMonth: '2029-06',
  });
});
