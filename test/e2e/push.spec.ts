import { expect, type Page } from '@playwright/test';

import type { StaffPost } from '@/api/generated/types.gen';
import { routes } from '@/navigation/routes';
import { LAUNCH_TAP_KEY } from '@dev/preview/notificationControls';

import type { Backend, TestChurch } from './support/backend';
import { PREVIEW_URL } from './support/environment';
import { test } from './support/fixtures';
import { getButton } from './support/phone';
import { listNotifications, NOTIFICATIONS_GRANTED, waitForPushAudience } from './support/push';

const ALERT = { title: 'Evensong is cancelled', sendPush: true };

async function expectNotifications(page: Page, bodies: string[]): Promise<void> {
  await expect
    .poll(async () => (await listNotifications(page)).map(({ body }) => body))
    .toEqual(bodies);
}

async function expectReach(backend: Backend, church: TestChurch, post: StaffPost): Promise<void> {
  await expect
    .poll(() => backend.callAsOwner(church, 'GET', `/posts/${post.id}`))
    .toMatchObject({ pushStatus: 'sent', pushDisplayedCount: 1, pushRecipientCount: 1 });
}

test('an open church shows a push and its post, and drops the post on withdrawal', async ({
  backend,
  openPhone,
}) => {
  const church = await backend.createChurch();
  const deviceId = await backend.createFollower(church, ['General']);
  const page = await openPhone('/', { deviceId, ...NOTIFICATIONS_GRANTED });
  await waitForPushAudience(backend, church, 1);

  const post = await backend.publishPost(church, ALERT);

  await expect(page.getByText(ALERT.title)).toBeVisible();
  expect(await listNotifications(page)).toMatchObject([{ title: church.name, body: ALERT.title }]);
  await expectReach(backend, church, post);

  await backend.callAsOwner(church, 'PUT', `/posts/${post.id}`, { ...post, status: 'withdrawn' });

  await expect(page.getByText('No news yet')).toBeVisible();
});

test('a push whose acknowledgement was lost is not shown again after a restart', async ({
  backend,
  openPhone,
}) => {
  const church = await backend.createChurch();
  const deviceId = await backend.createFollower(church, ['General']);
  const page = await openPhone('/', { deviceId, ...NOTIFICATIONS_GRANTED });
  await waitForPushAudience(backend, church, 1);
  await page.route('**/pushes/ack', (route) => route.abort());
  const failedAcknowledgement = page.waitForEvent('requestfailed');
  const post = await backend.publishPost(church, ALERT);
  await failedAcknowledgement;
  await expectNotifications(page, [ALERT.title]);

  await page.goto('about:blank');
  await page.unroute('**/pushes/ack');
  await page.goto(PREVIEW_URL);

  await expectReach(backend, church, post);
  await expectNotifications(page, []);
});

test('a tap launches the app on an unsynced post of a second church, above that church', async ({
  backend,
  openPhone,
}) => {
  const [firstChurch, secondChurch] = [await backend.createChurch(), await backend.createChurch()];
  const deviceId = await backend.createFollower(firstChurch, ['General']);
  await backend.createFollower(secondChurch, ['General'], deviceId);
  const page = await openPhone('/', { deviceId, ...NOTIFICATIONS_GRANTED });
  await waitForPushAudience(backend, secondChurch, 1);
  await page.goto('about:blank');
  const post = await backend.publishPost(secondChurch, ALERT);
  const target = { churchId: secondChurch.id, postId: post.id };
  await page.addInitScript(([key, value]) => localStorage.setItem(key, value), [
    LAUNCH_TAP_KEY,
    JSON.stringify(target),
  ] as const);

  await page.goto(PREVIEW_URL);

  await expect(page.getByRole('heading', { name: ALERT.title })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page).toHaveURL(PREVIEW_URL + routes.churchHome(secondChurch.id));
});

test('a reader who has scrolled down keeps their position and gets New posts', async ({
  backend,
  openPhone,
}) => {
  const church = await backend.createChurch({ hasContent: true });
  const deviceId = await backend.createFollower(church, ['General', 'Youth', 'Choir']);
  const page = await openPhone(routes.churchHome(church.id), { deviceId });
  const card = getButton(page, /Bowling night/);
  await card.evaluate((element) => element.scrollIntoView({ block: 'start' }));
  const position = await card.boundingBox();

  await backend.publishPost(church, { title: ALERT.title, pinned: true });

  await expect(getButton(page, 'New posts')).toBeVisible();
  expect(await card.boundingBox()).toEqual(position);
  await getButton(page, 'New posts').click();
  await expect(page.getByText(ALERT.title)).toBeInViewport();
  await expect(getButton(page, 'New posts')).toBeHidden();
});
