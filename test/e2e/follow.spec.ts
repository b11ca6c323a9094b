import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { routes } from '@/navigation/routes';

import { PREVIEW_URL } from './support/environment';
import { test } from './support/fixtures';
import { getButton } from './support/phone';
import { searchForChurch, submitJoinCode, swipeLeft } from './support/reader';
import { loadBrand } from '../../config/brand';

test('acceptance check 1: a reader finds Grace and follows it with its public lists on', async ({
  openPhone,
}) => {
  const page = await openPhone();

  await searchForChurch(page, 'Grace');
  await getButton(page, /^Grace Community Church/).click();
  await getButton(page, 'Follow').click();

  for (const name of ['General', 'Youth', 'Choir']) {
    await expect(page.getByRole('switch', { name, exact: true })).toBeChecked();
  }
});

test('acceptance check 2: an empty search leads to a request, which needs an email address', async ({
  backend,
  openPhone,
}) => {
  const email = `${randomUUID()}@example.org`;
  const page = await openPhone();
  await searchForChurch(page, 'Zzyzx');
  await getButton(page, 'Can’t find your church?').click();
  await page.getByRole('textbox', { name: 'Town' }).fill('Jarrow');

  await getButton(page, 'Send request').click();
  await expect(page.getByRole('alert')).toHaveText(/Enter an email address/);

  await page.getByRole('textbox', { name: 'Your email' }).fill(email);
  await getButton(page, 'Send request').click();
  await expect(page.getByText('Request sent')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Search for a church' })).toBeVisible();
  expect(await backend.call('GET', `/dev/church-request-statuses?email=${email}`)).toEqual(['new']);
});

test('acceptance check 11: five wrong codes lock a private list, and the right one later joins it', async ({
  backend,
  openPhone,
}) => {
  const church = await backend.createChurch();
  await backend.publishPost(church, { title: 'Open day' });
  await backend.publishPost(church, {
    title: 'Budget',
    listIds: [church.listIds['Church council']],
  });
  const page = await openPhone(routes.listChoices(church.id), {
    grantedPermissions: ['notifications'],
  });
  await getButton(page, /^Church council/).click();

  for (let attempt = 1; attempt < 5; attempt += 1) {
    await submitJoinCode(page, `WRONG${attempt}`);
    await expect(page.getByText('That code isn’t right')).toBeVisible();
  }
  await submitJoinCode(page, 'WRONG5');
  await expect(page.getByText('You can try again in 10 minutes.')).toBeVisible();
  await expect(getButton(page, 'Join')).toBeDisabled();

  await backend.call('POST', '/dev/advance-rate-limits?minutes=10');
  await getButton(page, 'Close').click();
  await getButton(page, /^Church council/).click();
  await submitJoinCode(page, church.joinCode.toLowerCase());
  await expect(page.getByRole('switch', { name: 'Church council', exact: true })).toBeChecked();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /Budget/)).toBeVisible();
  await expect(getButton(page, /Open day/)).toBeVisible();
});

test('a swipe unfollows a church, after a confirmation', async ({ backend, openPhone }) => {
  const church = await backend.createChurch();
  const deviceId = await backend.createFollower(church, ['General']);
  const page = await openPhone(routes.myChurches, { deviceId });

  await swipeLeft(page, getButton(page, new RegExp(`^${church.name}`)));
  await getButton(page, 'Unfollow').click();

  await expect(page.getByText('You don’t follow a church yet')).toBeVisible();
  expect(await backend.call('GET', `/devices/${deviceId}`)).toMatchObject({ follows: [] });
});

test('the example brand starts at List choices, and has no directory', async ({ openPhone }) => {
  const page = await openPhone('/', {
    fixedChurchId: loadBrand('brands', 'example').churchId ?? undefined,
    grantedPermissions: ['notifications'],
  });

  await getButton(page, 'Save').click();
  await expect(getButton(page, /Community lunch/)).toBeVisible();
  await expect(getButton(page, 'My churches')).toBeHidden();

  await page.goto(PREVIEW_URL + routes.search);
  await expect(getButton(page, /Community lunch/)).toBeVisible();
});
