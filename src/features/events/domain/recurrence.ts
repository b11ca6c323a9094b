// Builds and describes the RFC 5545 rules that the editor offers. Only the server expands them.
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { formatWallClock } from '@/utils/dates';
import { joinParts } from '@/utils/text';

import { DAYS_IN_WEEK, parseDate } from './calendarDates';

export const FREQUENCIES = ['never', 'weekly', 'fortnightly', 'monthlyNth', 'monthlyLast'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export interface Recurrence {
  frequency: Frequency;
  /** The last date on which an occurrence may start. */
  untilDate: string | null;
}

const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const ORDINALS = ['first', 'second', 'third', 'fourth'];

function getWeekOfMonth(date: string): number {
  return Math.ceil(parseDate(date).getDate() / DAYS_IN_WEEK);
}

/** Omits a monthly rule that would not include `startDate`, or would skip some months. */
export function listFrequencies(startDate: string): Frequency[] {
  const date = parseDate(startDate);
  const availability: Partial<Record<Frequency, boolean>> = {
    monthlyNth: getWeekOfMonth(startDate) <= ORDINALS.length,
    monthlyLast: date.getDate() + DAYS_IN_WEEK > getDaysInMonth(date),
  };
  return FREQUENCIES.filter((frequency) => availability[frequency] ?? true);
}

/** Replaces a monthly `frequency` that does not suit `startDate` with the one that does. */
export function adaptFrequency(frequency: Frequency, startDate: string): Frequency {
  if (listFrequencies(startDate).includes(frequency)) return frequency;
  return frequency === 'monthlyNth' ? 'monthlyLast' : 'monthlyNth';
}

export function buildRule({ frequency, untilDate }: Recurrence, startDate: string): string | null {
  if (frequency === 'never') return null;

  const weekday = WEEKDAY_CODES[parseDate(startDate).getDay()];
  const rules = {
    weekly: 'FREQ=WEEKLY',
    fortnightly: 'FREQ=WEEKLY;INTERVAL=2',
    monthlyNth: `FREQ=MONTHLY;BYDAY=${getWeekOfMonth(startDate)}${weekday}`,
    monthlyLast: `FREQ=MONTHLY;BYDAY=-1${weekday}`,
  };
  return joinParts([rules[frequency], untilDate && `UNTIL=${untilDate.replaceAll('-', '')}`], ';');
}

function parseFrequency(rule: string): Frequency {
  if (rule.includes('FREQ=WEEKLY')) return rule.includes('INTERVAL=2') ? 'fortnightly' : 'weekly';
  return rule.includes('BYDAY=-1') ? 'monthlyLast' : 'monthlyNth';
}

export function parseRule(rule: string | null): Recurrence {
  if (rule === null) return { frequency: 'never', untilDate: null };
  const untilParts = /UNTIL=(\d{4})(\d{2})(\d{2})/.exec(rule);
  return { frequency: parseFrequency(rule), untilDate: untilParts?.slice(1).join('-') ?? null };
}

/** `date` is the start date of any occurrence. */
export function describeFrequency(frequency: Frequency, date: string): string {
  const weekday = formatWallClock(date, 'weekday');
  return {
    never: 'Does not repeat',
    weekly: `Every ${weekday}`,
    fortnightly: `Every two weeks on ${weekday}`,
    monthlyNth: `The ${ORDINALS[getWeekOfMonth(date) - 1]} ${weekday} of each month`,
    monthlyLast: `The last ${weekday} of each month`,
  }[frequency];
}

export function describeRule(rule: string, date: string): string {
  const { frequency, untilDate } = parseRule(rule);
  return joinParts([
    describeFrequency(frequency, date),
    untilDate && `until ${formatWallClock(untilDate, 'shortDateWithYear')}`,
  ]);
}
