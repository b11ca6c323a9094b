import { z } from 'zod';

import { EventCreationSchema } from '@/api/generated/schemas.gen';
import type { EventCreation, ReaderList, StaffEvent } from '@/api/generated/types.gen';
import { getDatePart, shiftDate } from '@/features/events/domain/calendarDates';
import {
  adaptFrequency,
  buildRule,
  FREQUENCIES,
  parseRule,
} from '@/features/events/domain/recurrence';
import { buildOptionalTextRule, buildRequiredTextRule } from '@/forms/rules';

const DEFAULT_START_TIME = '10:00';
const DEFAULT_END_TIME = '11:00';
const { properties } = EventCreationSchema;

/** By the server's error codes. */
export const EVENT_ERROR_MESSAGES = {
  end_before_start: 'The end can’t be before the start.',
  too_long_to_repeat:
    'An event that repeats must be shorter than a week. To choose when it stops repeating, use “End the series”.',
  year_out_of_range: 'Please check the year.',
  string_pattern_mismatch: 'Please check the year of the last date.',
  too_short: 'Choose at least one list.',
  too_many_events: 'The calendar is full. Delete some upcoming events, or use ones that repeat.',
  not_found: 'Someone else has deleted this event.',
};

const fieldsSchema = z.object({
  title: buildRequiredTextRule(properties.title, 'Give the event a title.'),
  allDay: z.boolean(),
  /** Church time, as `2027-03-14T10:00`. An all-day event keeps its times, but does not send them. */
  start: z.string(),
  end: z.string(),
  recurrence: z.enum(FREQUENCIES),
  untilDate: z.string().nullable(),
  location: buildOptionalTextRule(properties.location),
  notes: buildOptionalTextRule(properties.notes),
  listIds: z.array(z.string()).min(1, EVENT_ERROR_MESSAGES.too_short),
  reminderMinutes: z.literal(properties.reminderMinutes.anyOf[0].enum).nullable(),
});

export type EventFormValues = z.infer<typeof fieldsSchema>;

function getTimes({ allDay, start, end }: EventFormValues): { start: string; end: string } {
  return allDay ? { start: getDatePart(start), end: getDatePart(end) } : { start, end };
}

function isEndBeforeStart(values: EventFormValues): boolean {
  const { start, end } = getTimes(values);
  return end < start;
}

export const eventFormSchema = fieldsSchema
  .refine((values) => !isEndBeforeStart(values), {
    path: ['end'],
    message: EVENT_ERROR_MESSAGES.end_before_start,
  })
  .refine(
    ({ recurrence, untilDate, start }) =>
      recurrence === 'never' || untilDate === null || untilDate >= getDatePart(start),
    { path: ['untilDate'], message: 'The last date can’t be before the first.' },
  );

export function buildNewEventValues(today: string, lists: ReaderList[]): EventFormValues {
  const tomorrow = shiftDate(today, 1);
  const firstPublicList = lists.find((list) => list.visibility === 'public');
  return {
    title: '',
    allDay: false,
    start: `${tomorrow}T${DEFAULT_START_TIME}`,
    end: `${tomorrow}T${DEFAULT_END_TIME}`,
    recurrence: 'never',
    untilDate: null,
    location: '',
    notes: '',
    listIds: firstPublicList ? [firstPublicList.id] : [],
    reminderMinutes: null,
  };
}

/** Drops the event's deleted lists, which are not in `lists`. */
export function buildEventValues(event: StaffEvent, lists: ReaderList[]): EventFormValues {
  const { frequency, untilDate } = parseRule(event.recurrence);
  return {
    title: event.title,
    allDay: event.allDay,
    start: event.allDay ? `${event.start}T${DEFAULT_START_TIME}` : event.start,
    end: event.allDay ? `${event.end}T${DEFAULT_END_TIME}` : event.end,
    recurrence: frequency,
    untilDate,
    location: event.location ?? '',
    notes: event.notes ?? '',
    listIds: event.listIds.filter((listId) => lists.some((list) => list.id === listId)),
    reminderMinutes: event.reminderMinutes,
  };
}

export function buildEventInput(values: EventFormValues): EventCreation {
  const { recurrence: frequency, untilDate, ...fields } = values;
  const recurrence = buildRule({ frequency, untilDate }, getDatePart(values.start));
  return { ...fields, ...getTimes(values), recurrence };
}

/** Returns the values that follow from a new start: the event keeps its length. */
export function moveStart(
  values: EventFormValues,
  start: string,
): Pick<EventFormValues, 'start' | 'end' | 'recurrence'> {
  // Wall-clock times are read as UTC, so that the phone's clock changes cannot affect them.
  const parseWallClock = (wallClock: string) => Date.parse(`${wallClock}:00Z`);
  const durationMs = parseWallClock(values.end) - parseWallClock(values.start);
  const movedEnd = new Date(parseWallClock(start) + durationMs).toISOString();
  return {
    start,
    // An end that was before the start stays: the new start may be the correction.
    end: isEndBeforeStart(values) ? values.end : movedEnd.slice(0, start.length),
    recurrence: adaptFrequency(values.recurrence, getDatePart(start)),
  };
}
