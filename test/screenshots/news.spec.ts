import { expect } from '@playwright/test';

import { routes } from '@/navigation/routes';

import { captureContent, captureFallbackStates, captureState } from './capture';
import { API_URL, PREVIEW_URL } from '../e2e/support/environment';
import { test } from '../e2e/support/fixtures';
import { getButton } from '../e2e/support/phone';
import { openTab } from '../e2e/support/reader';

const FORMATTED_BODY = `We meet at **ten o’clock** in the hall.
Everyone is *very* welcome.

## What to bring

- A dish to share, labelled if it has nuts in it
- Your own mug

1. Sign up at https://example.org/rota
2. Tell the office

> Let us not give up meeting together.`;

test('church tabs', async ({ backend, openPhone }) => {
  const church = await backend.createChurch({ name: 'St Anne’s, Bilton', hasContent: true });
  const deviceId = await backend.createFollower(church, ['General', 'Youth', 'Choir']);
  const page = await openPhone('/', { deviceId });
  await expect(page.getByText('Community lunch').first()).toBeVisible();
  await captureContent(page, 'news', { isLong: true });
  await openTab(page, 'Contact');
  await captureContent(page, 'contact', { isLong: true });
  await openTab(page, 'Links');
  await captureContent(page, 'links');
  await getButton(page, /^Give online/).click();
  await captureContent(page, 'browser');
  await getButton(page, 'Close').click();

  await page.context().setOffline(true);
  await getButton(page, /^Give online/).click();
  await captureState(page, 'browser-offline');
  await getButton(page, 'Close').click();
  await openTab(page, 'Contact');
  await captureState(page, 'contact-offline');
});

test('church tab states', async ({ backend, openPhone }) => {
  const church = await backend.createChurch({ name: 'St Anne’s' });
  const deviceId = await backend.createFollower(church, ['General']);
  const page = await openPhone('/', { deviceId, missingFeatures: ['map'] });
  await expect(page.getByText('No news yet')).toBeVisible();
  await captureState(page, 'news-empty');
  await page.context().setOffline(true);
  await captureState(page, 'news-offline');
  await page.context().setOffline(false);
  await openTab(page, 'Links');
  await captureState(page, 'links-empty');
  await openTab(page, 'Contact');
  await captureState(page, 'contact-no-map');
  await page.route('**/sync*', (route) => route.abort());
  await page.reload();
  await expect(page.getByText(/^Couldn’t update/)).toBeVisible();
  await captureContent(page, 'church-home-sync-failed');
  await page.unroute('**/sync*');

  await backend.call('POST', `/dev/churches/${church.id}/hide`);
  await page.reload();
  await expect(page.getByText('This church is no longer available')).toBeVisible();
  await captureContent(page, 'church-unavailable');

  const otherChurch = await backend.createChurch();
  await page.route('**/sync*', (route) => route.abort());
  await page.goto(PREVIEW_URL + routes.churchHome(otherChurch.id));
  await captureFallbackStates(page, 'church-home', '/sync*');
});

test('older posts', async ({ backend, openPhone }) => {
  const church = await backend.createChurch({ name: 'St Anne’s' });
  await backend.publishPost(church, { title: 'Harvest lunch', body: FORMATTED_BODY });
  const page = await openPhone(routes.myChurches);
  await page.route(`${API_URL}/sync*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), hasOlderPosts: true } });
  });
  await page.route(`${API_URL}/churches/*/posts*`, (route) => route.abort());
  await page.goto(PREVIEW_URL + routes.churchHome(church.id));
  await expect(page.getByText(/^We couldn’t connect/)).toBeVisible();
  await captureState(page, 'news-older-posts-error');
  await page.context().setOffline(true);
  await captureState(page, 'news-older-posts-offline');
});

test('post', async ({ backend, openPhone }) => {
  const church = await backend.createChurch({ name: 'St Anne’s' });
  const post = await backend.publishPost(church, { title: 'Harvest lunch', body: FORMATTED_BODY });
  const page = await openPhone(routes.post(church.id, post.id));
  await expect(page.getByText('What to bring')).toBeVisible();
  await captureContent(page, 'post', { isLong: true });
  await page.setViewportSize({ width: 844, height: 390 });
  await captureState(page, 'post-landscape');

  const missingPostPage = await openPhone(routes.post(church.id, church.id));
  await expect(missingPostPage.getByText('This post is no longer available')).toBeVisible();
  await captureState(missingPostPage, 'post-unavailable');
  await captureFallbackStates(missingPostPage, 'post', '/posts/*');

  const notFoundPage = await openPhone('/no/such/screen');
  await expect(getButton(notFoundPage, 'Go to the start')).toBeVisible();
  await captureState(notFoundPage, 'not-found');
});
