import { formatInstant, formatWallClock } from '@/utils/dates';

import { countDaysBetween, DAYS_IN_WEEK } from './calendarDates';
import type { DatedOccurrence } from './occurrences';

const ALL_DAY = 'All day';

/** Returns the times of `occurrence` on `date`, one of its days. */
export function formatTimeOnDate(occurrence: DatedOccurrence, date: string): string {
  const { start, end, allDay, timeZone, firstDate, lastDate } = occurrence;
  const formatTime = (instant: string) => formatInstant(instant, 'time', timeZone);
  if (firstDate === lastDate) {
    if (allDay) return ALL_DAY;
    return start === end ? formatTime(start) : `${formatTime(start)} – ${formatTime(end)}`;
  }
  if (!allDay && date === firstDate) return `From ${formatTime(start)}`;
  if (!allDay && date === lastDate) return `Until ${formatTime(end)}`;

  const dayNumber = countDaysBetween(firstDate, date) + 1;
  return `${ALL_DAY} · day ${dayNumber} of ${countDaysBetween(firstDate, lastDate) + 1}`;
}

/** Returns `Today`, `Tomorrow`, a weekday within the next week, or else a date. */
export function formatUpcomingDate(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount < DAYS_IN_WEEK) return formatWallClock(date, 'weekday');
  return formatWallClock(date, isSameYear(date, today) ? 'weekdayAndShortDate' : 'mediumDate');
}

export function isSameYear(date: string, otherDate: string): boolean {
  return date.slice(0, 4) === otherDate.slice(0, 4);
}

interface TimeDetail {
  label: string;
  text: string;
}

export function listTimeDetails(occurrence: DatedOccurrence): TimeDetail[] {
  const { start, end, allDay, timeZone, firstDate, lastDate } = occurrence;
  if (firstDate === lastDate) {
    return [
      { label: 'Date', text: formatWallClock(firstDate, 'longDateWithYear') },
      { label: 'Time', text: formatTimeOnDate(occurrence, firstDate) },
    ];
  }
  const formatBoundary = (value: string) =>
    allDay
      ? formatWallClock(value, 'longDateWithYear')
      : `${formatInstant(value, 'longDateWithYear', timeZone)}, ${formatInstant(value, 'time', timeZone)}`;
  return [
    { label: 'Starts', text: formatBoundary(start) },
    { label: 'Ends', text: formatBoundary(end) },
  ];
}
