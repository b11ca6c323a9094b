import { expect } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { routes } from '@/navigation/routes';

import { captureContent, captureFallbackStates, captureState } from './capture';
import { API_URL } from '../e2e/support/environment';
import { test } from '../e2e/support/fixtures';
import { getButton } from '../e2e/support/phone';
import { chooseFile, getTextbox, writePost } from '../e2e/support/postEditor';
import { NOTIFICATIONS_GRANTED, waitForPushAudience } from '../e2e/support/push';

const BODY =
  'Join us in the hall at **7 o’clock**.\n\n## What to bring\n- A dish to share\n- A friend';

test('staff post list', async ({ backend, openPhone }) => {
  const church = await backend.createChurch();
  const staffSession = await backend.signIn(church);
  const page = await openPhone(routes.staffPosts(church.id), { staffSession });
  await expect(page.getByText('No posts yet')).toBeVisible();
  await captureState(page, 'staff-posts-empty');
  await writePost(page, 'Lent study groups', 'General');
  await getButton(page, 'Close').click();
  await captureState(page, 'post-editor-leave');
  await getButton(page, 'Finish later').click();

  const old = await backend.publishPost(church, { title: 'Car park closed' });
  await backend.callAsOwner(church, 'PUT', `/posts/${old.id}`, { ...old, status: 'withdrawn' });
  await backend.publishPost(church, { title: 'Flower rota', status: 'draft' });
  await backend.publishPost(church, { title: 'Harvest supper', pinned: true, sendPush: true });
  const publishAt = addDays(new Date(), 3).toISOString();
  await backend.publishPost(church, { title: 'Sunday’s readings', status: 'scheduled', publishAt });
  await page.reload();
  await expect(page.getByText('Harvest supper')).toBeVisible();
  await captureContent(page, 'staff-posts', { isLong: true });
  await getButton(page, 'Withdraw Harvest supper').click();
  await captureState(page, 'staff-posts-withdraw');
  await captureFallbackStates(page, 'staff-posts', '/staff/churches/*/posts');
});

test('writing a post', async ({ backend, openPhone }) => {
  const church = await backend.createChurch();
  const deviceId = await backend.createFollower(church, ['General']);
  const options = { deviceId, staffSession: await backend.signIn(church) };
  const page = await openPhone(routes.newPost(church.id), { ...options, ...NOTIFICATIONS_GRANTED });
  await expect(page.getByRole('checkbox', { name: 'General' })).toBeVisible();
  await captureContent(page, 'post-editor-new');
  await getButton(page, 'Publish').click();
  await captureState(page, 'post-editor-invalid');

  await getTextbox(page, 'Title').fill('Harvest supper');
  await getTextbox(page, 'Message').fill(BODY);
  await page.getByRole('checkbox', { name: 'General' }).click();
  await page.getByRole('radio', { name: 'Later' }).click();
  await captureContent(page, 'post-editor', { isLong: true });
  await getButton(page, 'Link').click();
  await captureState(page, 'post-editor-link');
  await page.keyboard.press('Escape');
  await getButton(page, 'Preview').click();
  await captureState(page, 'post-editor-preview');
  await waitForPushAudience(backend, church, 1);
  await getButton(page, 'Schedule').click();
  await expect(page.getByText('Notify 1 phone?')).toBeVisible();
  await captureState(page, 'post-editor-confirm');
  await getButton(page, 'Not yet').click();

  const photo = await page.screenshot();
  await chooseFile(page, 'Poster.png', photo);
  await expect(page.getByText(/^Photo · /)).toBeVisible();
  await chooseFile(page, 'Parish magazine.pdf', Buffer.alloc(25 * 1024 * 1024));
  await page.route(`${API_URL}/attachments`, (route) => route.abort());
  await chooseFile(page, 'Menu.png', photo);
  await expect(getButton(page, 'Try Menu.png again')).toBeVisible();
  await page.route(`${API_URL}/attachments`, () => {});
  await chooseFile(page, 'Hall.png', photo);
  await captureContent(page, 'post-editor-uploads', { isLong: true });

  await page.route(`${API_URL}/staff/churches/*/lists`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(/We kept what you were writing/)).toBeVisible();
  await page.context().setOffline(true);
  await captureContent(page, 'post-editor-offline', { isLong: true });
});

test('editing a published post', async ({ backend, openPhone }) => {
  const church = await backend.createChurch();
  const post = await backend.publishPost(church, { title: 'Harvest supper', body: BODY });
  const staffSession = await backend.signIn(church);
  const page = await openPhone(routes.editPost(church.id, post.id), { staffSession });
  await captureFallbackStates(page, 'post-editor-opening', '/staff/churches/*/posts/*');
  await expect(getTextbox(page, 'Title')).toBeVisible();
  await captureState(page, 'post-editor-published');

  const theirEdit = { ...post, body: 'Now starting at half past six.' };
  await backend.callAsOwner(church, 'PUT', `/posts/${post.id}`, theirEdit);
  await getTextbox(page, 'Title').fill('Harvest supper and dance');
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Their version')).toBeVisible();
  await captureContent(page, 'post-editor-conflict');

  await page.goto(routes.editPost(church.id, church.id));
  await expect(page.getByText('This post has been deleted')).toBeVisible();
  await captureState(page, 'post-editor-deleted');
});
