import { convertToWallClock, formatTimeAgo, formatWallClock } from './dates';

test.each([
  ['2027-01-20T18:00:00Z', 'America/Chicago', '2027-01-20T12:00'],
  ['2027-03-14T14:00:00Z', 'America/New_York', '2027-03-14T10:00'],
  ['2027-12-24T13:00:00Z', 'Australia/Sydney', '2027-12-25T00:00'],
])('converts %s in %s to %s', (instant, timeZone, expected) => {
  expect(convertToWallClock(instant, timeZone)).toBe(expected);
});

test('converts in the phone’s own time zone when it does not know the given one', () => {
  expect(convertToWallClock(new Date(2027, 0, 20, 18, 30), 'Europe/Unknown')).toBe(
    '2027-01-20T18:30',
  );
});

test.each(['2027-12-25', '2027-12-25T00:00', '2027-12-25T23:59'])(
  'formats %s on its own day in any process time zone',
  (wallClock) => {
    expect(formatWallClock(wallClock, 'shortDate')).toMatch(/\b25\b/);
  },
);

test.each([
  [new Date(2027, 0, 11, 12, 0, 30), 'just now'],
  [new Date(2027, 0, 11, 11, 59), '1 minute ago'],
  [new Date(2027, 0, 11, 9, 0), '3 hours ago'],
  [new Date(2027, 0, 10, 23, 0), 'yesterday'],
  [new Date(2027, 0, 7, 8, 0), '4 days ago'],
])('describes %s at noon on 11 January as "%s"', (time, expected) => {
  expect(formatTimeAgo(time.toISOString(), new Date(2027, 0, 11, 12))).toBe(expected);
});
