import { expect } from '@playwright/test';

import { routes } from '@/navigation/routes';

import { captureContent, captureState } from './capture';
import { test } from '../e2e/support/fixtures';
import { getButton } from '../e2e/support/phone';

test('finding, following and reading', async ({ openPhone }) => {
  const page = await openPhone();
  await captureContent(page, 'search-welcome');
  await page.getByRole('textbox').fill('st');
  await expect(getButton(page, /Millbrook/)).toBeVisible();
  await captureContent(page, 'search-results');
  await page.getByRole('textbox').fill('Grace');
  await getButton(page, /^Grace Community Church/).click();
  await captureContent(page, 'church-preview');
  await getButton(page, 'Follow').click();
  await captureContent(page, 'list-choices');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Community lunch')).toBeVisible();
  await captureContent(page, 'news', { isLong: true });
  await getButton(page, /Community lunch/).click();
  await captureContent(page, 'post');
});

test('news states', async ({ backend, openPhone }) => {
  const church = await backend.createChurch({ name: 'St Anne’s' });
  const deviceId = await backend.createFollower(church, ['General']);
  const page = await openPhone(routes.churchHome(church.id), { deviceId });
  await expect(page.getByText('No news yet')).toBeVisible();
  await captureState(page, 'news-empty');
  await page.context().setOffline(true);
  await captureState(page, 'news-offline');
});
