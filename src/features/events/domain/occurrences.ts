import type { Occurrence, ReaderEvent } from '@/api/generated/types.gen';

import { getDateInZone } from './calendarDates';

/** An occurrence with the days that it covers, in church time. */
export interface DatedOccurrence extends Occurrence {
  allDay: boolean;
  timeZone: string;
  firstDate: string;
  lastDate: string;
}

export interface EventOccurrence {
  event: ReaderEvent;
  occurrence: DatedOccurrence;
}

function isDate(value: string): boolean {
  return !value.includes('T');
}

function getChurchDate(dateOrInstant: string, timeZone: string): string {
  return isDate(dateOrInstant) ? dateOrInstant : getDateInZone(dateOrInstant, timeZone);
}

export function buildDatedOccurrence(occurrence: Occurrence, timeZone: string): DatedOccurrence {
  const { start, end } = occurrence;
  const allDay = isDate(start);
  // A timed end is exclusive: an event that ends at midnight does not cover the next day.
  const lastInstant = new Date(Math.max(Date.parse(start), Date.parse(end) - 1));
  const lastDate = allDay ? end : getDateInZone(lastInstant, timeZone);
  return { ...occurrence, allDay, timeZone, firstDate: getChurchDate(start, timeZone), lastDate };
}

/** Orders by date, and puts all-day events before timed ones. */
export function compareOccurrences(left: DatedOccurrence, right: DatedOccurrence): number {
  return (
    Date.parse(left.firstDate) - Date.parse(right.firstDate) ||
    Number(right.allDay) - Number(left.allDay) ||
    Date.parse(left.start) - Date.parse(right.start)
  );
}

function listUnfinishedOccurrences(event: ReaderEvent, now: Date, today: string): Occurrence[] {
  return event.occurrences.filter(({ end }) =>
    isDate(end) ? end >= today : Date.parse(end) >= now.getTime(),
  );
}

/** An event that began on an earlier day is chosen only if nothing else is coming up. */
export function findNextEvent(
  events: ReaderEvent[],
  now: Date,
  timeZone: string,
): EventOccurrence | undefined {
  const today = getDateInZone(now, timeZone);
  const candidates = events
    .flatMap((event) => {
      const next = listUnfinishedOccurrences(event, now, today).find(({ cancelled }) => !cancelled);
      return next ? { event, occurrence: buildDatedOccurrence(next, timeZone) } : [];
    })
    .sort((left, right) => compareOccurrences(left.occurrence, right.occurrence));
  return candidates.find(({ occurrence }) => occurrence.firstDate >= today) ?? candidates[0];
}

function findOccurrenceOnSameDate(event: ReaderEvent, start: string, timeZone: string) {
  if (Number.isNaN(Date.parse(start))) return undefined;
  const date = getChurchDate(start, timeZone);
  return event.occurrences.find((occurrence) => getChurchDate(occurrence.start, timeZone) === date);
}

/**
 * Returns the occurrence that a link to `start` should show. After an edit has moved it, that is
 * the one on the same date, or else the next one, or else the last.
 */
export function findLinkedOccurrence(
  event: ReaderEvent,
  start: string | undefined,
  now: Date,
  timeZone: string,
): DatedOccurrence | undefined {
  const occurrence =
    event.occurrences.find((candidate) => candidate.start === start) ??
    findOccurrenceOnSameDate(event, start ?? '', timeZone) ??
    listUnfinishedOccurrences(event, now, getDateInZone(now, timeZone))[0] ??
    event.occurrences.at(-1);
  return occurrence && buildDatedOccurrence(occurrence, timeZone);
}
