import { expect } from '@playwright/test';

import type { StaffEventDetail } from '@/api/generated/types.gen';
import { shiftDate } from '@/features/events/domain/calendarDates';
import { routes } from '@/navigation/routes';

import { test } from './support/fixtures';
import { getButton, listDeviceCalls } from './support/phone';
import { pickValue } from './support/pickers';
import { listNotifications, NOTIFICATIONS_GRANTED, waitForPushAudience } from './support/push';

test('acceptance check 10: an event is validated, then added to a reader’s calendar', async ({
  backend,
  openPhone,
}) => {
  const church = await backend.createChurch();
  const staffSession = await backend.signIn(church);
  const editorPage = await openPhone(routes.staffEvents(church.id), { staffSession });
  await getButton(editorPage, 'Add an event').click();
  await editorPage.getByRole('textbox', { name: 'Title' }).fill('Summer fair');
  await pickValue(editorPage, 'Start date', '2090-07-01');
  await pickValue(editorPage, 'End time', '09:00');

  await getButton(editorPage, 'Save event').click();
  await expect(editorPage.getByText('Not saved. The end can’t be before the start.')).toBeVisible();
  expect(await backend.callAsOwner(church, 'GET', '/events')).toMatchObject({ items: [] });

  await pickValue(editorPage, 'End time', '12:00');
  await getButton(editorPage, 'Save event').click();
  await expect(getButton(editorPage, /^Summer fair/)).toBeVisible();

  async function addEventAsReader(deniedPermissions: string[]) {
    const deviceId = await backend.createFollower(church, ['General']);
    const page = await openPhone(routes.churchHome(church.id), { deviceId, deniedPermissions });
    await getButton(page, /^Next event: Summer fair/).click();
    await getButton(page, 'Add to my calendar').click();
    return page;
  }

  const grantingPage = await addEventAsReader([]);
  await expect(getButton(grantingPage, 'Added to my calendar')).toBeVisible();
  expect(await listDeviceCalls(grantingPage, 'addCalendarEntry')).toMatchObject([
    { title: 'Summer fair', start: '2090-07-01T09:00:00Z', end: '2090-07-01T11:00:00Z' },
  ]);

  const denyingPage = await addEventAsReader(['calendar']);
  await expect(denyingPage.getByText(/needs your permission/)).toBeVisible();
  expect(await listDeviceCalls(denyingPage, 'addCalendarEntry')).toEqual([]);
});

test('cancelling a date tells a subscriber, and removes its reminder from their phone', async ({
  backend,
  openPhone,
}) => {
  const church = await backend.createChurch();
  const date = shiftDate(new Date().toISOString().slice(0, 10), 3);
  const event = await backend.callAsOwner<StaffEventDetail>(church, 'POST', '/events', {
    title: 'Evensong',
    listIds: [church.listIds.General],
    start: `${date}T18:00`,
    end: `${date}T19:00`,
    recurrence: 'FREQ=WEEKLY',
    reminderMinutes: 60,
  });
  const deviceId = await backend.createFollower(church, ['General']);
  const readerPage = await openPhone(routes.churchHome(church.id), {
    deviceId,
    ...NOTIFICATIONS_GRANTED,
  });
  await waitForPushAudience(backend, church, 1);
  await expect.poll(() => listDeviceCalls(readerPage, 'scheduleNotification')).not.toEqual([]);
  const staffSession = await backend.signIn(church);
  const editorPage = await openPhone(routes.editEvent(church.id, event.id), { staffSession });

  await getButton(editorPage, /^Cancel /)
    .first()
    .click();
  await getButton(editorPage, 'Cancel and tell subscribers').click();

  await expect
    .poll(() => listNotifications(readerPage))
    .toMatchObject([{ body: expect.stringMatching(/^Cancelled: Evensong/) }]);
  await expect
    .poll(() => listDeviceCalls(readerPage, 'cancelScheduledNotification'))
    .toEqual([expect.stringContaining(date)]);
});

test('a swipe on the month grid shows the next month', async ({ backend, openPhone }) => {
  const church = await backend.createChurch();
  const deviceId = await backend.createFollower(church, ['General']);
  const page = await openPhone(routes.calendar(church.id), { deviceId });
  await getButton(page, 'Previous month').click();
  const today = page.getByRole('radio', { name: /^Today/ });
  await expect(today).toBeHidden();

  const days = page.getByRole('radiogroup', { name: 'Days' });
  await days.hover({ position: { x: 300, y: 100 } });
  await page.mouse.down();
  await page.mouse.move(50, ((await days.boundingBox())?.y ?? 0) + 100, { steps: 10 });
  await page.mouse.up();

  await expect(today).toBeVisible();
});
