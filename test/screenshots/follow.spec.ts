import { expect } from '@playwright/test';

import { routes } from '@/navigation/routes';

import { captureContent, captureFallbackStates, captureState } from './capture';
import { API_URL } from '../e2e/support/environment';
import { test } from '../e2e/support/fixtures';
import { getButton } from '../e2e/support/phone';
import { searchForChurch, submitJoinCode, swipeLeft } from '../e2e/support/reader';

test('search and the request form', async ({ openPhone }) => {
  const page = await openPhone();
  await expect(page.getByText('Your church, in your pocket')).toBeVisible();
  await captureContent(page, 'search-welcome');
  await page.context().setOffline(true);
  await captureState(page, 'search-offline');
  await page.context().setOffline(false);
  await page.route(`${API_URL}/churches?q=zion*`, () => {});
  await searchForChurch(page, 'zion');
  await captureState(page, 'search-loading');
  await searchForChurch(page, 'st mary');
  await expect(getButton(page, /Millbrook/)).toBeVisible();
  await captureContent(page, 'search-results');
  await page.route(`${API_URL}/churches?q=bethel*`, (route) => route.abort());
  await searchForChurch(page, 'bethel');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'search-error');
  await searchForChurch(page, 'Zzyzx');
  await expect(page.getByText('No churches found')).toBeVisible();
  await captureState(page, 'search-empty');

  await getButton(page, 'Can’t find your church?').click();
  await captureContent(page, 'request-church', { isLong: true });
  await getButton(page, 'Send request').click();
  await captureState(page, 'request-church-invalid');
  await getButton(page, /^Country/).click();
  await captureState(page, 'request-church-country');
});

test('a church with no staff', async ({ openPhone }) => {
  const page = await openPhone();
  await searchForChurch(page, 'Wattle Grove');
  await getButton(page, /^Wattle Grove/).click();
  await captureState(page, 'church-preview-unclaimed');
  await getButton(page, 'Are you from this church?').click();
  await captureState(page, 'request-listed-church');
  await getButton(page, 'Back').click();
  await getButton(page, 'Follow').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Not now')).toBeVisible();
  await captureContent(page, 'notification-prompt');
  await getButton(page, 'Not now').click();
  await expect(page.getByText('No news yet')).toBeVisible();
  await captureContent(page, 'news-unclaimed');
});

test('preview and list choices', async ({ backend, openPhone }) => {
  const church = await backend.createChurch({ name: 'St Anne’s, Bilton', hasContent: true });
  const page = await openPhone(routes.churchPreview(church.id));
  await captureFallbackStates(page, 'church-preview', '/churches/*');
  await expect(page.getByText('What you can follow')).toBeVisible();
  await captureContent(page, 'church-preview');
  await getButton(page, 'Follow').click();
  await captureContent(page, 'list-choices', { isLong: true });
  for (const name of ['General', 'Youth', 'Choir']) {
    await page.getByRole('switch', { name, exact: true }).click();
  }
  await captureState(page, 'list-choices-none');

  await getButton(page, /^Church council/).click();
  await submitJoinCode(page, 'WRONG1');
  await captureContent(page, 'join-code-wrong');
  for (const attempt of [2, 3, 4, 5]) await submitJoinCode(page, `WRONG${attempt}`);
  await captureState(page, 'join-code-locked');

  const customAppPage = await openPhone('/', { fixedChurchId: church.id });
  await expect(getButton(customAppPage, 'Save')).toBeVisible();
  await captureState(customAppPage, 'custom-app-welcome');
});

test('my churches', async ({ backend, openPhone }) => {
  const church = await backend.createChurch({ name: 'St Anne’s, Bilton', hasContent: true });
  const deviceId = await backend.createFollower(church, ['General', 'Youth']);
  const hiddenChurch = await backend.createChurch({ name: 'Old Bethel Chapel' });
  for (const otherChurch of [await backend.createChurch({ name: 'All Saints' }), hiddenChurch]) {
    await backend.createFollower(otherChurch, ['General'], deviceId);
  }
  await backend.call('POST', `/dev/churches/${hiddenChurch.id}/hide`);
  const page = await openPhone('/', { deviceId });
  await expect(getButton(page, /unread$/)).toBeVisible();
  await captureContent(page, 'my-churches');
  await swipeLeft(page, getButton(page, /^St Anne’s/));
  await captureState(page, 'my-churches-unfollow');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Options for All Saints').click();
  await captureState(page, 'my-churches-options');
  await getButton(page, 'Close').click();
  await page.context().setOffline(true);
  await captureState(page, 'my-churches-offline');

  const newPage = await openPhone(routes.myChurches);
  await expect(getButton(newPage, 'Find your church')).toBeVisible();
  await captureState(newPage, 'my-churches-empty');
  await getButton(newPage, 'Find your church').click();
  await captureState(newPage, 'search');
});

test('settings', async ({ backend, openPhone }) => {
  const church = await backend.createChurch({ name: 'St Anne’s, Bilton' });
  const deviceId = await backend.createFollower(church, ['General', 'Youth']);
  const page = await openPhone(routes.settings, { deviceId, deniedPermissions: ['notifications'] });
  await expect(page.getByRole('switch', { name: 'Notifications for Youth' })).toBeVisible();
  await captureContent(page, 'settings', { isLong: true });
  await getButton(page, 'Allow notifications').click();
  await captureContent(page, 'settings-denied');
  await page.context().setOffline(true);
  await captureState(page, 'settings-offline');
  await page.context().setOffline(false);
  await getButton(page, 'Delete my data').click();
  await captureState(page, 'settings-delete-data');
});

test('list choices with no church loaded', async ({ backend, openPhone }) => {
  const page = await openPhone(routes.listChoices((await backend.createChurch()).id));
  await captureFallbackStates(page, 'list-choices', '/churches/*');
});

test('recovery from unreadable storage', async ({ openPhone }) => {
  const page = await openPhone();
  await page.addInitScript(`Storage.prototype.getItem = () => { throw new Error('Locked'); };`);
  await page.reload();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureContent(page, 'recovery');
});
