import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { getButton } from './support/phone';

test('acceptance check 1: a reader finds Grace and follows it with its public lists on', async ({
  openPhone,
}) => {
  const page = await openPhone();

  await page.getByRole('textbox', { name: 'Search for a church' }).fill('Grace');
  await getButton(page, /^Grace Community Church/).click();
  await getButton(page, 'Follow').click();

  for (const name of ['General', 'Youth', 'Choir']) {
    await expect(page.getByRole('switch', { name, exact: true })).toBeChecked();
  }
});
