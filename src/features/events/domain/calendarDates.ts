// Dates are `2027-03-14` and months are `2027-03`, so both compare as strings.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { convertToWallClock } from '@/utils/dates';

export const DAYS_IN_WEEK = 7;

/** Returns noon on the phone's clock: some time zones skip midnight at a clock change. */
export function parseDate(date: string): Date {
  return parseISO(`${date}T12:00`);
}

function formatDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function getDatePart(wallClock: string): string {
  return wallClock.slice(0, 'yyyy-MM-dd'.length);
}

export function getMonthPart(date: string): string {
  return date.slice(0, 'yyyy-MM'.length);
}

export function getDateInZone(instant: string | Date, timeZone: string): string {
  return getDatePart(convertToWallClock(instant, timeZone));
}

export function shiftDate(date: string, dayCount: number): string {
  return formatDate(addDays(parseDate(date), dayCount));
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonthPart(formatDate(addMonths(parseDate(`${month}-01`), monthCount)));
}

export function countDaysBetween(earlierDate: string, laterDate: string): number {
  return differenceInCalendarDays(parseDate(laterDate), parseDate(earlierDate));
}

/** Returns whole weeks from Sunday, so the first and last can hold dates of other months. */
export function listMonthWeeks(month: string): string[][] {
  const start = parseDate(`${month}-01`);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }).map((sunday) =>
    Array.from({ length: DAYS_IN_WEEK }, (_, index) => shiftDate(formatDate(sunday), index)),
  );
}

export function isPhoneInChurchTime(instant: string | Date, timeZone: string): boolean {
  const phoneWallClock = lightFormat(new Date(instant), "yyyy-MM-dd'T'HH:mm");
  return convertToWallClock(instant, timeZone) === phoneWallClock;
}
