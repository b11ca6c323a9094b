import { buildRule, describeRule, listFrequencies, parseRule, type Recurrence } from './recurrence';

test.each<[Recurrence, string | null]>([
  [{ frequency: 'never', untilDate: null }, null],
  [{ frequency: 'weekly', untilDate: '2027-06-30' }, 'FREQ=WEEKLY;UNTIL=20270630'],
  [{ frequency: 'fortnightly', untilDate: null }, 'FREQ=WEEKLY;INTERVAL=2'],
  [{ frequency: 'monthlyNth', untilDate: null }, 'FREQ=MONTHLY;BYDAY=4SU'],
  [{ frequency: 'monthlyLast', untilDate: null }, 'FREQ=MONTHLY;BYDAY=-1SU'],
])('converts %j to and from its rule', (recurrence, rule) => {
  expect(buildRule(recurrence, '2027-02-28')).toBe(rule);
  expect(parseRule(rule)).toEqual(recurrence);
});

test.each([
  ['2027-01-24', ['monthlyNth']],
  ['2027-01-25', ['monthlyNth', 'monthlyLast']],
  ['2027-01-29', ['monthlyLast']],
])('offers the monthly rules that suit %s', (date, expectedFrequencies) => {
  expect(listFrequencies(date).slice(3)).toEqual(expectedFrequencies);
});

test('describes a rule in words', () => {
  expect(describeRule('FREQ=MONTHLY;BYDAY=2TU;UNTIL=20271231', '2027-01-12')).toMatch(
    /^The second Tuesday of each month, until .*31.* 2027$/,
  );
});
