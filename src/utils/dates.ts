import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { formatCount } from './text';

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  shortMonth: { month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
  shortDate: { day: 'numeric', month: 'short' },
  shortDateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayAndShortDate: { weekday: 'long', day: 'numeric', month: 'short' },
  mediumDate: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  longDate: { weekday: 'long', day: 'numeric', month: 'long' },
  longDateWithYear: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof STYLES;

// Constructing a formatter calls into the platform, and takes milliseconds on a slow phone.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** A phone rejects a zone name that is newer than its system, such as `Europe/Kyiv`. */
function createFormatter(
  options: Intl.DateTimeFormatOptions,
  locale?: string,
): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat(locale, options);
  } catch {
    // Most readers are in their church's zone, so the phone's own is the closest substitute.
    return new Intl.DateTimeFormat(locale, { ...options, timeZone: undefined });
  }
}

function getFormatter(options: Intl.DateTimeFormatOptions, locale?: string): Intl.DateTimeFormat {
  const key = JSON.stringify([options, locale]);
  const formatter = formatters.get(key) ?? createFormatter(options, locale);
  formatters.set(key, formatter);
  return formatter;
}

/** Formats `instant` in the phone's locale, and in `timeZone` or else the phone's own. */
export function formatInstant(instant: string | Date, style: DateStyle, timeZone?: string): string {
  return getFormatter({ ...STYLES[style], timeZone }).format(new Date(instant));
}

/** Formats `2027-03-14` or `2027-03-14T10:00` as it stands, with no time zone conversion. */
export function formatWallClock(wallClock: string, style: DateStyle): string {
  return formatInstant(`${wallClock.padEnd(16, 'T00:00')}:00Z`, style, 'UTC');
}

/** Returns the wall-clock time of `instant` in `timeZone`, as `2027-03-14T10:00`. */
export function convertToWallClock(instant: string | Date, timeZone: string): string {
  const digits = { month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' } as const;
  const text = getFormatter(
    { year: 'numeric', ...digits, hourCycle: 'h23', timeZone },
    'en-US',
  ).format(new Date(instant));
  const [month, day, year, hour, minute] = text.split(/\D+/);
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

/** Returns a phrase that fits in a sentence: `just now`, `5 minutes ago`, `yesterday`, `3 Jan`. */
export function formatTimeAgo(instant: string, now: Date): string {
  const minuteCount = differenceInMinutes(now, instant);
  const dayCount = differenceInCalendarDays(now, instant);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${formatCount(minuteCount, 'minute')} ago`;
  if (dayCount === 0) return `${formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;
  if (dayCount === 1) return 'yesterday';
  if (dayCount < 7) return `${dayCount} days ago`;
  const isThisYear = new Date(instant).getFullYear() === now.getFullYear();
  return formatInstant(instant, isThisYear ? 'shortDate' : 'shortDateWithYear');
}
