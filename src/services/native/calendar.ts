import { parseISO } from 'date-fns/parseISO';
import {
  EntityTypes,
  type ExpoCalendar,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
} from 'expo-calendar';
import { Platform } from 'react-native';

import type { AddEntryResult, CalendarEntry, CalendarServices } from '../calendar';

// Android ignores this, and asks for read and write access.
const IS_WRITE_ONLY = true;
const DAY_MS = 24 * 60 * 60 * 1000;

async function findWritableCalendar(): Promise<ExpoCalendar | undefined> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();

  const calendars = (await getCalendars(EntityTypes.EVENT)).filter(
    (calendar) => calendar.allowsModifications && calendar.isVisible,
  );
  return calendars.find((calendar) => calendar.isPrimary) ?? calendars[0];
}

/** The times are Date objects: Android parses only the string format that the library gives them. */
function buildTimes({ allDay, start, end, timeZone }: CalendarEntry) {
  if (!allDay) {
    return { startDate: new Date(start), endDate: new Date(end), timeZone, endTimeZone: timeZone };
  }
  if (Platform.OS === 'ios') {
    // EventKit takes an all-day event's dates from the phone's own time zone.
    return { startDate: parseISO(`${start}T00:00:00`), endDate: parseISO(`${end}T23:59:59`) };
  }
  // Android's calendar provider requires UTC midnights, and an exclusive end.
  return {
    startDate: new Date(`${start}T00:00:00Z`),
    endDate: new Date(Date.parse(`${end}T00:00:00Z`) + DAY_MS),
    timeZone: 'UTC',
    endTimeZone: 'UTC',
  };
}

async function addEntry(entry: CalendarEntry): Promise<AddEntryResult> {
  const permission = await requestCalendarPermissions(IS_WRITE_ONLY);
  if (!permission.granted) return 'permissionDenied';

  const calendar = await findWritableCalendar();
  if (!calendar) return 'noWritableCalendar';

  await calendar.createEvent({
    title: entry.title,
    location: entry.location ?? '',
    notes: entry.notes ?? '',
    allDay: entry.allDay,
    ...buildTimes(entry),
  });
  return 'added';
}

export const nativeCalendarServices: CalendarServices = { deviceCalendar: { addEntry } };
