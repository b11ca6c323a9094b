import type { Occurrence } from '@/api/generated/types.gen';
import { buildEvent, buildOccurrence } from '@test/factories/events';

import { findLinkedOccurrence, findNextEvent } from './occurrences';

const NOW = new Date('2027-01-11T12:00:00Z');
const TIME_ZONE = 'Europe/London';

function findNextStart(...occurrences: Occurrence[]): string | undefined {
  const events = occurrences.map((occurrence) => buildEvent({ occurrences: [occurrence] }));
  return findNextEvent(events, NOW, TIME_ZONE)?.occurrence.start;
}

test('the next event is neither over nor cancelled', () => {
  const start = findNextStart(
    buildOccurrence('2027-01-11T09:00:00Z'),
    buildOccurrence('2027-01-14T09:00:00Z'),
    buildOccurrence('2027-01-12T09:00:00Z', { cancelled: true }),
    buildOccurrence('2027-01-13T09:00:00Z'),
  );

  expect(start).toBe('2027-01-13T09:00:00Z');
});

test('an all-day event is the next event throughout its day', () => {
  expect(findNextStart(buildOccurrence('2027-01-11'))).toBe('2027-01-11');
});

test('a long event that has begun gives way to one that is coming up', () => {
  const exhibition = buildOccurrence('2027-01-01', { end: '2027-01-31' });

  expect(findNextStart(exhibition, buildOccurrence('2027-01-17'))).toBe('2027-01-17');
  expect(findNextStart(exhibition)).toBe('2027-01-01');
});

test.each([
  ['its own start', '2027-01-10T10:30:00Z', '2027-01-10T10:30:00Z'],
  ['an earlier time on its date', '2027-01-24T10:00:00Z', '2027-01-24T10:30:00Z'],
  ['a date that no longer occurs', '2027-01-23T10:00:00Z', '2027-01-17T10:30:00Z'],
  ['text that is not a time', 'nextTuesday', '2027-01-17T10:30:00Z'],
  ['no start', undefined, '2027-01-17T10:30:00Z'],
])('resolves a link with %s', (_description, start, expectedStart) => {
  const occurrences = [10, 17, 24].map((day) => buildOccurrence(`2027-01-${day}T10:30:00Z`));

  const occurrence = findLinkedOccurrence(buildEvent({ occurrences }), start, NOW, TIME_ZONE);

  expect(occurrence?.start).toBe(expectedStart);
});
