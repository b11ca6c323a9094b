import { addHours } from 'date-fns/addHours';

import type { Push, ReaderEvent } from '@/api/generated/types.gen';
import { queryClient } from '@/api/queryClient';
import { loadChurchCache } from '@/features/sync/data/churchCache.storage';
import {
  buildChurch,
  buildFollow,
  buildPost,
  buildSyncDelta,
  CHURCH_ID,
} from '@test/factories/churches';
import { buildEvent, buildOccurrence } from '@test/factories/events';
import { buildPush } from '@test/factories/pushes';
import { createFakeServices } from '@test/fakes/services';
import { StubError, stubApi } from '@test/stubApi';

import { runBackgroundRefresh } from './backgroundRefresh';

const NOW = new Date('2027-01-11T12:00:00Z');
const REMINDER_PUSH = buildPush({ key: 'reminder:1', kind: 'reminder', postId: null });

/** Its reminders fire after each of `hourOffsets`, and have the keys `reminder:<offset>`. */
function buildEventWithReminders(hourOffsets: number[], overrides: Partial<ReaderEvent> = {}) {
  const occurrences = hourOffsets.map((hours) =>
    buildOccurrence(addHours(NOW, hours + 1).toISOString(), {
      reminder: { key: `reminder:${hours}`, fireAt: addHours(NOW, hours).toISOString() },
    }),
  );
  return buildEvent({ occurrences, ...overrides });
}

function setUpPhone(events: ReaderEvent[] = []) {
  const services = createFakeServices();
  const server = {
    follows: [buildFollow()],
    eventsByChurchId: { [CHURCH_ID]: events } as Record<string, ReaderEvent[]>,
  };
  const api = stubApi({
    'PUT /devices/*': () => ({ platform: 'ios', textSize: 'm', follows: server.follows }),
    'GET /sync': ({ query: { churchId = '' } }) =>
      buildSyncDelta({
        church: buildChurch({ id: churchId }),
        posts: [buildPost()],
        events: server.eventsByChurchId[churchId],
      }),
  });

  /** Each run is a new process: only storage and the system's notifications survive. */
  async function runTask(...pendingPushes: Push[]): Promise<void> {
    queryClient.clear();
    services.pushGateway.pendingPushes = pendingPushes;
    await runBackgroundRefresh(services);
  }
  return { api, server, notifier: services.notifier, runTask };
}

beforeEach(() => jest.useFakeTimers({ now: NOW, advanceTimers: true }));

test('shows a pending push, stores its post for offline reading, and sets the badge', async () => {
  const { notifier, runTask } = setUpPhone();

  await runTask(buildPush());

  expect(notifier.show.mock.calls).toMatchObject([
    [{ title: 'St Anne’s', body: 'Harvest supper', channel: 'news' }],
  ]);
  expect((await loadChurchCache(CHURCH_ID))?.posts).toEqual([buildPost()]);
  expect(notifier.setBadgeCount).toHaveBeenLastCalledWith(1);
});

test('shows a push that is redelivered after a restart once', async () => {
  const { notifier, runTask } = setUpPhone();

  await runTask(buildPush());
  await runTask(buildPush());

  expect(notifier.show).toHaveBeenCalledTimes(1);
});

test('shows a redelivered push whose first display failed', async () => {
  const { notifier, runTask } = setUpPhone();
  notifier.show.mockRejectedValueOnce(new Error('The notification was not shown'));
  await expect(runTask(buildPush())).rejects.toThrow();

  await runTask(buildPush());

  expect(notifier.show).toHaveBeenCalledTimes(2);
});

test('schedules the soonest 50 reminders across churches, once each', async () => {
  const oddHours = Array.from({ length: 30 }, (_, index) => 2 * index + 1);
  const { server, notifier, runTask } = setUpPhone([buildEventWithReminders(oddHours)]);
  server.follows.push(buildFollow({ church: buildChurch({ id: 'church-2' }) }));
  server.eventsByChurchId['church-2'] = [buildEventWithReminders(oddHours.map((hour) => hour + 1))];

  await runTask();
  await runTask();

  expect(notifier.schedule.mock.calls.map(([{ key }, date]) => [key, date])).toEqual(
    Array.from({ length: 50 }, (_, index) => [`reminder:${index + 1}`, addHours(NOW, index + 1)]),
  );
});

test('cancels the reminder of a date that was cancelled or moved', async () => {
  const { server, notifier, runTask } = setUpPhone([buildEventWithReminders([1, 2])]);
  await runTask();
  server.eventsByChurchId[CHURCH_ID] = [buildEventWithReminders([2, 3])];

  await runTask();

  expect(await notifier.listScheduledKeys()).toEqual(['reminder:2', 'reminder:3']);
});

test('rewords the reminder of an edited event', async () => {
  const { server, notifier, runTask } = setUpPhone([buildEventWithReminders([1])]);
  await runTask();
  server.eventsByChurchId[CHURCH_ID] = [buildEventWithReminders([1], { reminderText: 'Matins' })];

  await runTask();

  expect(notifier.scheduled.get('reminder:1')?.body).toBe('Matins');
});

test.each([
  ['muted', [buildFollow({ notifyEnabled: false })]],
  ['unfollowed', []],
])('cancels the reminders of a church that was %s', async (_change, follows) => {
  const { server, notifier, runTask } = setUpPhone([buildEventWithReminders([1])]);
  await runTask();
  server.follows = follows;

  await runTask();

  expect(await notifier.listScheduledKeys()).toEqual([]);
});

test('cancels the reminders of a church that was hidden', async () => {
  const { api, notifier, runTask } = setUpPhone([buildEventWithReminders([1])]);
  await runTask();
  api.handlers['GET /sync'] = () => new StubError(410, 'church_hidden');

  await runTask();

  expect(await notifier.listScheduledKeys()).toEqual([]);
});

test('keeps an overdue reminder whose alarm is late', async () => {
  const { notifier, runTask } = setUpPhone([buildEventWithReminders([1])]);
  await runTask();
  jest.setSystemTime(addHours(NOW, 1.5));

  await runTask();

  expect(await notifier.listScheduledKeys()).toEqual(['reminder:1']);
});

test('drops the server’s reminder after the phone’s own has fired', async () => {
  const { notifier, runTask } = setUpPhone([buildEventWithReminders([1])]);
  await runTask();
  jest.setSystemTime(addHours(NOW, 1));
  notifier.scheduled.delete(REMINDER_PUSH.key);

  await runTask(REMINDER_PUSH);

  expect(notifier.show).not.toHaveBeenCalled();
});

test('shows the server’s reminder in place of the phone’s own that has not fired', async () => {
  const { notifier, runTask } = setUpPhone([buildEventWithReminders([1])]);
  await runTask();

  await runTask(REMINDER_PUSH);

  expect(notifier.show.mock.calls).toMatchObject([[{ channel: 'reminders' }]]);
  expect(await notifier.listScheduledKeys()).toEqual([]);
});
