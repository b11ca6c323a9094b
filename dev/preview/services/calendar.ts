import type { CalendarServices } from '@/services/calendar';

export const previewCalendarServices: CalendarServices = {};
