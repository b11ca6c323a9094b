import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import {
  cancelOccurrence,
  createEvent,
  deleteEvent,
  getStaffEvent,
  listStaffEvents,
  restoreOccurrence,
  updateEvent,
} from '@/api/generated/sdk.gen';
import type { EventCreation, EventPeriod, StaffEventDetail } from '@/api/generated/types.gen';
import { queryClient } from '@/api/queryClient';
import { buildStaffQueryKey, invalidateStaffChurch } from '@/features/staff/data/staffQueries';

export interface EventPath {
  churchId: string;
  eventId: string;
}

export type OccurrenceChange = 'cancelAndNotify' | 'cancel' | 'restore';

export function buildStaffEventsQuery(churchId: string, period: EventPeriod) {
  return infiniteQueryOptions({
    queryKey: buildStaffQueryKey(churchId, 'events', period),
    queryFn: async ({ pageParam: cursor }) =>
      (await listStaffEvents({ path: { churchId }, query: { period, cursor } })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export async function fetchStaffEvent(path: EventPath): Promise<StaffEventDetail> {
  return (await getStaffEvent({ path })).data;
}

export function buildStaffEventQuery(path: EventPath) {
  return queryOptions({
    queryKey: buildStaffQueryKey(path.churchId, 'event', path.eventId),
    queryFn: () => fetchStaffEvent(path),
    // The editor copies its first data into the form, so that data must not be an old version.
    gcTime: 0,
  });
}

/** Creates the event if `baseVersion` is null. */
export async function saveEvent(
  path: EventPath,
  input: EventCreation,
  baseVersion: number | null,
): Promise<void> {
  const { churchId, eventId } = path;
  if (baseVersion === null) {
    await createEvent({ path: { churchId }, body: { ...input, id: eventId } });
  } else {
    await updateEvent({ path, body: { ...input, version: baseVersion } });
  }
  invalidateStaffChurch(churchId);
}

export async function removeEvent(path: EventPath): Promise<void> {
  await deleteEvent({ path });
  invalidateStaffChurch(path.churchId);
}

export async function changeOccurrence(
  eventPath: EventPath,
  date: string,
  change: OccurrenceChange,
): Promise<void> {
  const path = { ...eventPath, date };
  const { data: event } = await (change === 'restore'
    ? restoreOccurrence({ path })
    : cancelOccurrence({ path, body: { sendPush: change === 'cancelAndNotify' } }));
  queryClient.setQueryData(buildStaffEventQuery(eventPath).queryKey, event);
  invalidateStaffChurch(path.churchId);
}
