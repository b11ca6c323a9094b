import { expect } from '@playwright/test';

import { routes } from '@/navigation/routes';

import { test } from './support/fixtures';
import { pickBannerLogo } from './support/logo';
import { getButton } from './support/phone';

test('acceptance check 12: an uploaded logo replaces the old one in the church home header', async ({
  backend,
  openPhone,
}) => {
  const church = await backend.createChurch({ hasContent: true });
  const deviceId = await backend.createFollower(church, ['General']);
  const reader = await openPhone(routes.churchHome(church.id), { deviceId });
  const logo = reader.getByRole('img', { name: 'Church logo' }).last();
  await expect(logo).toHaveJSProperty('naturalWidth', 192);
  const staffSession = await backend.signIn(church, church.editorEmail);
  const editor = await openPhone(routes.churchProfile(church.id), { staffSession });

  await pickBannerLogo(editor);
  await getButton(editor, 'Use this logo').click();
  await expect(editor.getByText('Logo saved')).toBeVisible();
  await reader.reload();

  await expect(logo).toHaveJSProperty('naturalWidth', 1200);
});

test('a reader joins a new private list, and stays on it when its code changes', async ({
  backend,
  openPhone,
}) => {
  const church = await backend.createChurch();
  const headers = { 'X-Device-Id': await backend.createFollower(church, ['General']) };
  const staffSession = await backend.signIn(church);
  const page = await openPhone(routes.staffLists(church.id), { staffSession });

  await getButton(page, 'Add a list').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Wardens');
  await page.getByRole('radio', { name: /^Private/ }).click();
  const creation = page.waitForResponse((response) => response.status() === 201);
  await getButton(page, 'Save').click();
  const list = await (await creation).json();
  await expect(page.getByText(list.joinCode)).toBeVisible();
  const data = { code: list.joinCode.toLowerCase() };
  await backend.call('POST', `/lists/${list.id}/join`, { headers, data });
  await getButton(page, 'Change code for Wardens').click();
  await getButton(page, 'Change code').click();

  await expect(page.getByText(list.joinCode)).toBeHidden();
  await expect(page.getByText('1 subscriber')).toHaveCount(2);
});

test('a saved profile reaches readers', async ({ backend, openPhone }) => {
  const church = await backend.createChurch();
  const staffSession = await backend.signIn(church);
  const page = await openPhone(routes.churchProfile(church.id), { staffSession });

  await page.getByRole('textbox', { name: 'Website' }).fill('www.example.org');
  await page.getByRole('textbox', { name: 'Email' }).fill('');
  await page.getByRole('textbox', { name: 'Coordinates or map link' }).fill('54.135° N, 1.52° W');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Church profile saved')).toBeVisible();
  expect(await backend.call('GET', `/churches/${church.id}`)).toMatchObject({
    website: 'https://www.example.org',
    email: null,
    latitude: 54.135,
    longitude: -1.52,
  });
});
