import { expect, type Page } from '@playwright/test';

import { getButton } from './phone';

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Starts on the staff post list. */
export async function writePost(page: Page, title: string, listName: string): Promise<void> {
  await getButton(page, 'Write a post').click();
  await getTextbox(page, 'Title').fill(title);
  await page.getByRole('checkbox', { name: listName }).click();
}

export async function publishWithPush(page: Page): Promise<void> {
  await getButton(page, 'Publish').click();
  await getButton(page, 'Publish and notify').click();
  await expect(getButton(page, 'Write a post')).toBeVisible();
}

export async function chooseFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  await getButton(page, 'Add a PDF or photo').click();
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from files').click();
  const mimeType = name.endsWith('.png') ? 'image/png' : 'application/pdf';
  await (await chooser).setFiles({ name, mimeType, buffer });
}
