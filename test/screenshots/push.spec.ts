import { expect } from '@playwright/test';

import type { StaffPost } from '@/api/generated/types.gen';
import { routes } from '@/navigation/routes';

import { captureContent } from './capture';
import { API_URL } from '../e2e/support/environment';
import { test } from '../e2e/support/fixtures';
import { getButton } from '../e2e/support/phone';

const DELIVERY_STATES: Partial<StaffPost>[] = [
  { title: 'Evensong is cancelled', pushStatus: 'failed' },
  { title: 'Harvest supper', pushStatus: 'sent', pushDisplayedCount: 41, pushRecipientCount: 58 },
  { title: 'Snow day', pushStatus: 'queued' },
  { title: 'Carol service', pushStatus: 'sent', pushDisplayedCount: 9, pushRecipientCount: 9 },
  { title: 'Flower rota', pushStatus: 'sent' },
  { title: 'Lost property', pushStatus: 'none' },
];

test('new posts', async ({ backend, openPhone }) => {
  const church = await backend.createChurch({ name: 'St Anne’s', hasContent: true });
  const deviceId = await backend.createFollower(church, ['General', 'Youth', 'Choir']);
  const page = await openPhone(routes.churchHome(church.id), { deviceId });
  await getButton(page, /Bowling night/).evaluate((element) => element.scrollIntoView());
  await backend.publishPost(church, { title: 'Evensong is cancelled' });
  await expect(getButton(page, 'New posts')).toBeVisible();
  await captureContent(page, 'news-new-posts');
});

test('push delivery states', async ({ backend, openPhone }) => {
  const church = await backend.createChurch({ name: 'St Anne’s' });
  const post = await backend.publishPost(church, { title: 'Template', sendPush: true });
  const items = DELIVERY_STATES.map((state, index) => ({ ...post, ...state, id: `post-${index}` }));
  const staffSession = await backend.signIn(church);
  const page = await openPhone(routes.staffPosts(church.id), { staffSession });
  await page.route(`${API_URL}/staff/churches/*/posts{,/*}`, (route) => {
    const item = items.find(({ id }) => route.request().url().endsWith(id));
    return route.fulfill({ json: item ?? { items, nextCursor: null } });
  });
  await page.reload();
  await expect(page.getByText('Reached 41 of 58 phones')).toBeVisible();
  await captureContent(page, 'push-delivery', { isLong: true });
});
