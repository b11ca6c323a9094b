import { getCalendars, getDefaultCalendarSync, requestCalendarPermissions } from 'expo-calendar';
import { Platform } from 'react-native';

import type { CalendarEntry } from '../calendar';
import { nativeCalendarServices } from './calendar';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const { addEntry } = nativeCalendarServices.deviceCalendar;
const createEvent = jest.fn();
const TEXT = { title: 'Carols', location: 'Main church', notes: 'All are welcome.' };
const TIMED_ENTRY: CalendarEntry = {
  ...TEXT,
  allDay: false,
  start: '2027-12-24T08:00:00Z',
  end: '2027-12-24T09:00:00Z',
  timeZone: 'Australia/Sydney',
};

function buildCalendar(overrides: object = {}) {
  const calendar = { allowsModifications: true, isVisible: true, isPrimary: false };
  return { ...calendar, createEvent: jest.fn(), ...overrides };
}

function stubCalendars(calendars: object[]): void {
  (getCalendars as jest.Mock).mockResolvedValue(calendars);
}

beforeEach(() => {
  (requestCalendarPermissions as jest.Mock).mockResolvedValue({ granted: true });
  (getDefaultCalendarSync as jest.Mock).mockReturnValue({ createEvent });
  stubCalendars([buildCalendar(), buildCalendar({ isPrimary: true, createEvent })]);
});

test('adds a timed entry to the main calendar, in the church’s time zone', async () => {
  expect(await addEntry(TIMED_ENTRY)).toBe('added');

  expect(requestCalendarPermissions).toHaveBeenCalledWith(true);
  expect(createEvent).toHaveBeenCalledWith({
    ...TEXT,
    allDay: false,
    startDate: new Date('2027-12-24T08:00:00Z'),
    endDate: new Date('2027-12-24T09:00:00Z'),
    timeZone: 'Australia/Sydney',
    endTimeZone: 'Australia/Sydney',
  });
});

test('adds an all-day entry on its own date only', async () => {
  await addEntry({ ...TIMED_ENTRY, allDay: true, start: '2027-12-25', end: '2027-12-25' });

  const expectedTimes = Platform.select<object>({
    ios: { startDate: new Date(2027, 11, 25), endDate: new Date(2027, 11, 25, 23, 59, 59) },
    android: {
      startDate: new Date('2027-12-25T00:00:00Z'),
      endDate: new Date('2027-12-26T00:00:00Z'),
      timeZone: 'UTC',
      endTimeZone: 'UTC',
    },
  });
  expect(createEvent).toHaveBeenCalledWith({ ...TEXT, allDay: true, ...expectedTimes });
});

test('adds nothing when permission is denied', async () => {
  (requestCalendarPermissions as jest.Mock).mockResolvedValue({ granted: false });

  expect(await addEntry(TIMED_ENTRY)).toBe('permissionDenied');
  expect(createEvent).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('uses the first visible, writable calendar when the primary one is read-only', async () => {
    stubCalendars([
      buildCalendar({ isPrimary: true, allowsModifications: false }),
      buildCalendar({ isVisible: false }),
      buildCalendar({ createEvent }),
    ]);

    await addEntry(TIMED_ENTRY);

    expect(getCalendars).toHaveBeenCalledWith('event');
    expect(getDefaultCalendarSync).not.toHaveBeenCalled();
    expect(createEvent).toHaveBeenCalledTimes(1);
  });

  test('reports a phone that has no calendar', async () => {
    stubCalendars([]);

    expect(await addEntry(TIMED_ENTRY)).toBe('noWritableCalendar');
  });
}
