import { formatWallClock } from '@/utils/dates';
import { buildOccurrence } from '@test/factories/events';

import { formatTimeOnDate, formatUpcomingDate, listTimeDetails } from './eventText';
import { buildDatedOccurrence } from './occurrences';

const formatTime = (time: string) => formatWallClock(`2027-01-01T${time}`, 'time');

test('shows the date and time in church time', () => {
  const occurrence = buildDatedOccurrence(
    buildOccurrence('2027-06-17T00:00:00Z'),
    'America/Chicago',
  );

  expect(listTimeDetails(occurrence)).toEqual([
    { label: 'Date', text: formatWallClock('2027-06-16', 'longDateWithYear') },
    { label: 'Time', text: `${formatTime('19:00')} – ${formatTime('20:00')}` },
  ]);
});

test.each([
  ['2027-01-22', `From ${formatTime('18:00')}`],
  ['2027-01-23', 'All day · day 2 of 3'],
  ['2027-01-24', `Until ${formatTime('14:00')}`],
])('describes a weekend away on %s', (date, expectedText) => {
  const weekend = buildOccurrence('2027-01-22T18:00:00Z', { end: '2027-01-24T14:00:00Z' });

  expect(formatTimeOnDate(buildDatedOccurrence(weekend, 'Europe/London'), date)).toBe(expectedText);
});

test.each([
  ['2027-01-11', 'Today'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-17', formatWallClock('2027-01-17', 'weekday')],
  ['2027-01-18', formatWallClock('2027-01-18', 'weekdayAndShortDate')],
  ['2028-01-18', formatWallClock('2028-01-18', 'mediumDate')],
])('names the upcoming date %s', (date, expectedText) => {
  expect(formatUpcomingDate(date, '2027-01-11')).toBe(expectedText);
});
