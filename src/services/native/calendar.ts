import type { CalendarServices } from '../calendar';

export const nativeCalendarServices: CalendarServices = {};
