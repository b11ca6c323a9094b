import type { Page } from '@playwright/test';

import { getButton } from './phone';

/** Sets the date or time field labelled `label`. */
export async function pickValue(page: Page, label: string, value: string): Promise<void> {
  await getButton(page, new RegExp(`^${label}:`)).click();
  await page.getByLabel('Picker value').fill(value);
  await getButton(page, 'Done').click();
}
