import { buildTimeZoneOptions } from './timeZones';

test('offers the best-known zones of the church’s country first', () => {
  const options = buildTimeZoneOptions('US', 'America/Chicago');

  expect(options.slice(0, 2).map(({ label }) => label)).toEqual([
    'Eastern Time (New York)',
    'Central Time (Chicago)',
  ]);
});

test('describes a shared zone by the church’s country, and matches its city', () => {
  const [option] = buildTimeZoneOptions('NL', 'Europe/London');

  expect(option?.subtitle).toContain('Netherlands');
  expect(option?.keywords).toContain('Amsterdam');
});

test('offers a saved zone that is an alias', () => {
  const options = buildTimeZoneOptions('NL', 'Europe/Amsterdam');

  expect(options.map(({ value }) => value)).toContain('Europe/Amsterdam');
});
