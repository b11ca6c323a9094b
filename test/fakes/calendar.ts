import type { AddEntryResult, CalendarEntry, CalendarServices } from '@/services/calendar';

export function createFakeCalendarServices() {
  return {
    deviceCalendar: {
      addEntry: jest.fn(async (_entry: CalendarEntry): Promise<AddEntryResult> => 'added'),
    },
  } satisfies CalendarServices;
}
