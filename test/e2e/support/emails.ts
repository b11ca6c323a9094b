import { expect, type Page } from '@playwright/test';

import type { Backend } from './backend';
import { PREVIEW_URL } from './environment';

export const LINK_PATTERN = /http\S+token=\w+/;

export async function waitForEmailMatch(backend: Backend, recipient: string, pattern: RegExp) {
  const findMatch = async () =>
    (await backend.listEmails(recipient))
      .map(({ text }) => text)
      .join('\n')
      .match(pattern)?.[0];
  await expect.poll(findMatch).toBeDefined();
  return (await findMatch()) ?? '';
}

/** Follows the page's `belfry://` link, with the preview in place of the installed app. */
export async function openAppFromSignInPage(page: Page): Promise<void> {
  const appUrl = await page.getByRole('link', { name: 'Open Belfry' }).getAttribute('href');
  await page.goto(String(appUrl).replace('belfry:/', PREVIEW_URL));
}
