import { expect } from '@playwright/test';

import type { StaffEventDetail } from '@/api/generated/types.gen';
import { routes } from '@/navigation/routes';

import { captureContent, captureFallbackStates, captureState } from './capture';
import { test } from '../e2e/support/fixtures';
import { getButton } from '../e2e/support/phone';
import { pickValue } from '../e2e/support/pickers';

const CHURCH_OPTIONS = { name: 'St Anne’s', hasContent: true };

test('calendar and event detail', async ({ backend, openPhone }) => {
  const church = await backend.createChurch(CHURCH_OPTIONS);
  const deviceId = await backend.createFollower(church, ['General', 'Youth', 'Choir']);
  const page = await openPhone(routes.calendar(church.id), {
    deviceId,
    deniedPermissions: ['calendar'],
  });
  await expect(getButton(page, /^Bring-and-share supper/)).toBeVisible();
  await captureContent(page, 'calendar', { isLong: true });

  await page.getByRole('radio', { name: /^Today/ }).click();
  await captureState(page, 'calendar-day');
  await getButton(page, /^Bring-and-share supper/).click();
  await captureContent(page, 'event', { isLong: true });
  await getButton(page, 'Add to my calendar').click();
  await captureState(page, 'event-permission-denied');
  await getButton(page, 'Back').click();

  const cancelledDay = page.getByRole('radio', { name: /cancelled$/ });
  if (!(await cancelledDay.isVisible())) await getButton(page, 'Next month').click();
  await cancelledDay.click();
  await getButton(page, /^Cancelled/).click();
  await captureState(page, 'event-cancelled');
});

test('calendar states', async ({ backend, openPhone }) => {
  const church = await backend.createChurch({ name: 'St Anne’s' });
  const deviceId = await backend.createFollower(church, ['General']);
  const page = await openPhone(routes.calendar(church.id), {
    deviceId,
    missingFeatures: ['webcal'],
  });
  await expect(page.getByText('Nothing on this month')).toBeVisible();
  await captureContent(page, 'calendar-empty', { isLong: true });
  await page.context().setOffline(true);
  await captureState(page, 'calendar-offline');
  await getButton(page, /^Subscribe in my calendar/).click();
  await expect(getButton(page, 'Share the address')).toBeVisible();
  await captureContent(page, 'calendar-subscription');

  const eventPage = await openPhone(routes.event(church.id, 'deleted', '').pathname, { deviceId });
  await expect(eventPage.getByText('This event is no longer available')).toBeVisible();
  await captureState(eventPage, 'event-unavailable');
  await captureFallbackStates(eventPage, 'event', '/sync*');
});

test('staff events and the event editor', async ({ backend, openPhone }) => {
  const church = await backend.createChurch(CHURCH_OPTIONS);
  const staffSession = await backend.signIn(church);
  const page = await openPhone(routes.staffEvents(church.id), { staffSession });
  await expect(getButton(page, /Choir practice/)).toBeVisible();
  await captureContent(page, 'staff-events', { isLong: true });

  await getButton(page, /Choir practice/).click();
  await expect(getButton(page, 'See all dates')).toBeVisible();
  await captureContent(page, 'event-editor', { isLong: true });
  await getButton(page, 'See all dates').click();
  await captureContent(page, 'event-dates');
  await getButton(page, /^Cancel /)
    .last()
    .click();
  await captureContent(page, 'event-cancellation');

  await page.goto(routes.editEvent(church.id, church.id));
  await expect(page.getByText('This event has been deleted')).toBeVisible();
  await captureState(page, 'event-editor-deleted');
  await captureFallbackStates(page, 'event-editor-opening', '/staff/churches/*/events/*');
});

test('an event that another editor has changed', async ({ backend, openPhone }) => {
  const church = await backend.createChurch();
  const times = { start: '2090-07-01T10:00', end: '2090-07-01T12:00' };
  const input = { title: 'Summer fair', listIds: [church.listIds.General], ...times };
  const { id, version } = await backend.callAsOwner<StaffEventDetail>(
    church,
    'POST',
    '/events',
    input,
  );
  const staffSession = await backend.signIn(church);
  const page = await openPhone(routes.editEvent(church.id, id), { staffSession });
  await page.getByRole('textbox', { name: 'Title' }).fill('Summer fête');
  await backend.callAsOwner(church, 'PUT', `/events/${id}`, { ...input, title: 'Fair', version });
  await getButton(page, 'Save event').click();
  await expect(page.getByText('This event has changed')).toBeVisible();
  await captureState(page, 'event-editor-conflict');
});

test('new event and staff states', async ({ backend, openPhone }) => {
  const church = await backend.createChurch({ name: 'St Anne’s' });
  const staffSession = await backend.signIn(church);
  const page = await openPhone(routes.staffEvents(church.id), { staffSession });
  await expect(page.getByText('No upcoming events')).toBeVisible();
  await captureState(page, 'staff-events-empty');
  await captureFallbackStates(page, 'staff-events', '/staff/churches/*/events*');

  await getButton(page, 'Add an event').click();
  await captureState(page, 'event-new');
  await getButton(page, /^Repeats:/).click();
  await captureState(page, 'event-repeats');
  await page.getByRole('radio', { name: /^Every two weeks/ }).click();
  await pickValue(page, 'End time', '09:00');
  await getButton(page, 'Save event').click();
  await captureState(page, 'event-editor-errors');
  await expect(page.getByText(/^Not saved/)).toBeHidden();
  await page.context().setOffline(true);
  await captureState(page, 'event-editor-offline');
});
