import type { ReaderEvent } from '@/api/generated/types.gen';

import { getMonthPart, listMonthWeeks, shiftDate, shiftMonth } from './calendarDates';
import { buildDatedOccurrence, compareOccurrences, type EventOccurrence } from './occurrences';

// The window over which the server expands a series.
const PAST_MONTH_COUNT = 1;
const FUTURE_MONTH_COUNT = 12;

/** One occurrence on one of its days. */
export interface AgendaEntry extends EventOccurrence {
  date: string;
}

export interface MonthRange {
  firstMonth: string;
  /** After this month, only events that have not yet begun to repeat are known. */
  lastCompleteMonth: string;
  lastMonth: string;
}

export function listMonthEntries(
  events: ReaderEvent[],
  month: string,
  timeZone: string,
): AgendaEntry[] {
  // Time zone conversion is slow on a phone, so UTC dates with a day's margin narrow the set first.
  const earliestEnd = shiftDate(`${month}-01`, -1);
  const latestStart = `${shiftMonth(month, 1)}-02`;
  const candidates = events
    .flatMap((event) =>
      event.occurrences
        .filter(({ start, end }) => start < latestStart && end >= earliestEnd)
        .map((occurrence) => ({ event, occurrence: buildDatedOccurrence(occurrence, timeZone) })),
    )
    .sort((left, right) => compareOccurrences(left.occurrence, right.occurrence));

  return listMonthWeeks(month)
    .flat()
    .filter((date) => getMonthPart(date) === month)
    .flatMap((date) =>
      candidates
        .filter(({ occurrence }) => occurrence.firstDate <= date && date <= occurrence.lastDate)
        .map((candidate) => ({ ...candidate, date })),
    );
}

export function getMonthRange(events: ReaderEvent[], today: string, timeZone: string): MonthRange {
  const currentMonth = getMonthPart(today);
  const lastCompleteMonth = shiftMonth(currentMonth, FUTURE_MONTH_COUNT);
  const lastMonths = events
    .flatMap((event) => event.occurrences.slice(-1))
    .filter(({ end }) => end >= lastCompleteMonth)
    .map((occurrence) => getMonthPart(buildDatedOccurrence(occurrence, timeZone).lastDate));
  return {
    firstMonth: shiftMonth(currentMonth, -PAST_MONTH_COUNT),
    lastCompleteMonth,
    lastMonth: lastMonths.reduce((left, right) => (left > right ? left : right), lastCompleteMonth),
  };
}
