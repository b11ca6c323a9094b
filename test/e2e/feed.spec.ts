import { expect } from '@playwright/test';

import { routes } from '@/navigation/routes';

import { test } from './support/fixtures';
import { getButton } from './support/phone';

test('Back from a post returns to the same position in the feed', async ({
  backend,
  openPhone,
}) => {
  const church = await backend.createChurch();
  for (let index = 1; index <= 40; index += 1) {
    await backend.publishPost(church, {
      title: `Notice ${index}.`,
      body: 'Tea at four. '.repeat(9),
    });
  }
  const page = await openPhone('/', {
    deviceId: await backend.createFollower(church, ['General']),
  });
  const oldestPost = getButton(page, /Notice 1\./);
  await getButton(page, /Notice 40\./).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(oldestPost).toBeInViewport({ timeout: 200 });
  }).toPass();
  await oldestPost.click();

  await getButton(page, 'Back').click();

  await expect(oldestPost).toBeInViewport();
});

test('a long post is shown to its last paragraph', async ({ backend, openPhone }) => {
  const church = await backend.createChurch();
  const body = `${'All are welcome.\n\n'.repeat(1000)}Amen.`;
  const post = await backend.publishPost(church, { title: 'Notices', body });

  const page = await openPhone(routes.post(church.id, post.id));

  await expect(page.getByText('Amen.')).toBeVisible();
});
