import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { getButton } from './support/phone';

test('Back from a post returns to the same position in the feed', async ({ backend, openPhone }) => {
  const church = await backend.createChurch({ hasContent: true });
  const page = await openPhone('/', { deviceId: await backend.createFollower(church, ['General']) });
  const lastPost = getButton(page, /Welcome to our church app/);
  await getButton(page, /Community lunch/).hover();
  await page.mouse.wheel(0, 2000);
  await lastPost.click();

  await getButton(page, 'Back').click();

  await expect(lastPost).toBeInViewport();
});
