import type { Occurrence, ReaderEvent, StaffEventDetail } from '@/api/generated/types.gen';

const EVENT_CONTENT = {
  id: 'event-1',
  listIds: ['general'],
  title: 'Morning Worship',
  allDay: false,
  location: 'Main church',
  notes: null,
  recurrence: null,
  reminderMinutes: null,
  updatedAt: '2027-01-01T00:00:00Z',
};

/** An hour-long occurrence, or a one-day one if `start` is a date. */
export function buildOccurrence(start: string, overrides: Partial<Occurrence> = {}): Occurrence {
  const end = start.includes('T') ? new Date(Date.parse(start) + 3_600_000).toISOString() : start;
  return { start, end, cancelled: false, ...overrides };
}

export function buildEvent(overrides: Partial<ReaderEvent> = {}): ReaderEvent {
  return {
    ...EVENT_CONTENT,
    reminderText: 'Reminder: Morning Worship, Sunday at 10:00 am',
    occurrences: [buildOccurrence('2027-01-17T10:00:00Z')],
    ...overrides,
  };
}

export function buildStaffEvent(overrides: Partial<StaffEventDetail> = {}): StaffEventDetail {
  const { occurrences = [buildOccurrence('2027-01-17T10:00:00Z')] } = overrides;
  return {
    ...EVENT_CONTENT,
    start: '2027-01-17T10:00',
    end: '2027-01-17T11:00',
    version: 1,
    nextOccurrence: occurrences[0] ?? null,
    occurrences,
    ...overrides,
  };
}
