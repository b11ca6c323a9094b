import { expect } from '@playwright/test';

import { routes } from '@/navigation/routes';

import { captureContent, captureFallbackStates, captureState } from './capture';
import { test } from '../e2e/support/fixtures';
import { pickBannerLogo } from '../e2e/support/logo';
import { getButton } from '../e2e/support/phone';

test('lists editor', async ({ backend, openPhone }) => {
  const church = await backend.createChurch();
  await backend.createFollower(church, ['General', 'Choir']);
  await backend.createFollower(church, ['General']);
  const staffSession = await backend.signIn(church);
  const page = await openPhone(routes.staffLists(church.id), { staffSession });
  await expect(page.getByText(church.joinCode)).toBeVisible();
  await captureContent(page, 'lists-editor', { isLong: true });
  await getButton(page, 'Change code for Church council').click();
  await captureContent(page, 'lists-editor-change-code');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Add a list').click();
  await captureContent(page, 'lists-editor-new', { isLong: true });
  await getButton(page, 'Close').click();
  await getButton(page, /^Edit General/).click();
  await page.getByRole('radio', { name: /^Private/ }).click();
  await captureState(page, 'lists-editor-edit');
  await getButton(page, 'Save').click();
  await captureState(page, 'lists-editor-make-private');
  await captureFallbackStates(page, 'lists-editor', '/staff/churches/*/lists');
});

test('links editor', async ({ backend, openPhone }) => {
  const church = await backend.createChurch({ hasContent: true });
  const staffSession = await backend.signIn(church);
  const page = await openPhone(routes.staffLinks(church.id), { staffSession });
  await expect(getButton(page, 'Add a link')).toBeVisible();
  await captureContent(page, 'links-editor');
  await getButton(page, /^Edit/).first().click();
  await page.getByRole('textbox', { name: 'Web address' }).fill('www.example.org');
  await getButton(page, 'Save').click();
  await captureContent(page, 'links-editor-invalid');
  await captureFallbackStates(page, 'links-editor', '/staff/churches/*/links');
});

test('links editor with no links', async ({ backend, openPhone }) => {
  const church = await backend.createChurch();
  const staffSession = await backend.signIn(church);
  const page = await openPhone(routes.staffLinks(church.id), { staffSession });
  await expect(page.getByText('No links yet')).toBeVisible();
  await captureState(page, 'links-editor-empty');
});

test('church profile editor', async ({ backend, openPhone }) => {
  const church = await backend.createChurch({ name: 'St Anne’s', hasContent: true });
  const staffSession = await backend.signIn(church);
  const page = await openPhone(routes.churchProfile(church.id), { staffSession });
  await expect(getButton(page, 'Change logo')).toBeVisible();
  await captureContent(page, 'church-profile', { isLong: true });
  await getButton(page, /^Time zone/).click();
  await captureState(page, 'church-profile-time-zone');
  await getButton(page, 'Close').click();
  await page.getByRole('textbox', { name: 'Street' }).fill('9 Mill Lane');
  await page.getByText('Tap the map').scrollIntoViewIfNeeded();
  await captureContent(page, 'church-profile-map');
  await getButton(page, 'Save').click();
  await captureState(page, 'church-profile-confirm-pin');
  await captureFallbackStates(page, 'church-profile', '/staff/churches/*/profile');
});

test('a wide logo', async ({ backend, openPhone }) => {
  const church = await backend.createChurch({ name: 'St Anne’s', hasContent: true });
  const staffSession = await backend.signIn(church);
  const editor = await openPhone(routes.churchProfile(church.id), { staffSession });
  await pickBannerLogo(editor);
  await captureContent(editor, 'logo-upload');
  await getButton(editor, 'Use this logo').click();
  await expect(editor.getByText('Logo saved')).toBeVisible();
  await captureState(editor, 'logo-saved');

  const deviceId = await backend.createFollower(church, ['General']);
  const reader = await openPhone(routes.churchHome(church.id), { deviceId });
  await expect(reader.getByText('Community lunch').first()).toBeVisible();
  await captureContent(reader, 'news-wide-logo');
});
