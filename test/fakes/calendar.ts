import type { CalendarServices } from '@/services/calendar';

export function createFakeCalendarServices() {
  return {} satisfies CalendarServices;
}
