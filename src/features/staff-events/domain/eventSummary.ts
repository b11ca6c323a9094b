import type { StaffEvent } from '@/api/generated/types.gen';
import { getDatePart } from '@/features/events/domain/calendarDates';
import { isSameYear } from '@/features/events/domain/eventText';
import { buildDatedOccurrence } from '@/features/events/domain/occurrences';
import { formatWallClock } from '@/utils/dates';
import { joinParts } from '@/utils/text';

/** Returns the date of the event's next occurrence or, for a past event, of its first. */
export function getListedDate(event: StaffEvent, timeZone: string): string {
  return event.nextOccurrence
    ? buildDatedOccurrence(event.nextOccurrence, timeZone).firstDate
    : getDatePart(event.start);
}

/** A card's date column has no year, so the text adds one that is not the current year. */
export function formatListedTime(event: StaffEvent, date: string, today: string): string {
  const startTime = event.allDay ? 'All day' : formatWallClock(event.start, 'time');
  const isSingleDay = getDatePart(event.start) === getDatePart(event.end);
  const hasEndTime = !event.allDay && isSingleDay && event.end !== event.start;
  return joinParts(
    [
      hasEndTime ? `${startTime} – ${formatWallClock(event.end, 'time')}` : startTime,
      !isSingleDay && !event.recurrence && `until ${formatWallClock(event.end, 'shortDate')}`,
      !isSameYear(date, today) && date.slice(0, 4),
    ],
    ' · ',
  );
}
