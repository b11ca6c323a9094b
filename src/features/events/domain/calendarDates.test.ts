import { isPhoneInChurchTime, listMonthWeeks, shiftDate, shiftMonth } from './calendarDates';

test('lists a month as whole weeks from Sunday', () => {
  const weeks = listMonthWeeks('2027-01');

  expect(weeks).toHaveLength(6);
  expect([weeks[0]?.[0], weeks[5]?.[6]]).toEqual(['2026-12-27', '2027-02-06']);
});

test.each(['2027-03', '2027-04', '2027-09', '2027-11'])(
  'lists each date once in %s, a month with a clock change',
  (month) => {
    const dates = listMonthWeeks(month).flat();

    const dayGaps = dates
      .slice(1)
      .map((date, index) => (Date.parse(date) - Date.parse(dates[index] ?? '')) / 86_400_000);
    expect(new Set(dayGaps)).toEqual(new Set([1]));
  },
);

test('shifts dates and months across the end of a year', () => {
  expect([shiftDate('2027-12-31', 1), shiftMonth('2027-01', -1)]).toEqual([
    '2028-01-01',
    '2026-12',
  ]);
});

test('compares the phone’s clock with the church’s', () => {
  const phoneTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  expect(isPhoneInChurchTime('2027-01-11T12:00:00Z', phoneTimeZone)).toBe(true);
  expect(isPhoneInChurchTime('2027-01-11T12:00:00Z', 'Asia/Kathmandu')).toBe(false);
});
