import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './phone';

export async function searchForChurch(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Search for a church' }).fill(text);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Resolves once the server has answered and the sheet is ready for another code. */
export async function submitJoinCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Join code' }).fill(code);
  const response = page.waitForResponse((candidate) => candidate.url().endsWith('/join'));
  await getButton(page, 'Join').click();
  await response;
  await expect(page.getByRole('progressbar', { name: 'Working' })).toBeHidden();
}

export async function swipeLeft(page: Page, target: Locator): Promise<void> {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('The swipe target has no bounding box');
  await page.mouse.down();
  await page.mouse.move(box.x, box.y + box.height / 2, { steps: 10 });
  await page.mouse.up();
}
