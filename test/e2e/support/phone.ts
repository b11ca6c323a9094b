import type { Page } from '@playwright/test';

import { FONT_SCALE_EVENT } from '@dev/preview/controls';

import { PREVIEW_URL } from './environment';

/** Returns the argument of each `recordDeviceCall(name, …)` since the page loaded. */
export function listDeviceCalls(page: Page, name: string): Promise<unknown[]> {
  return page.evaluate(
    (callName) =>
      (window.previewDeviceCalls ?? [])
        .filter((call) => call.name === callName)
        .map((call) => call.argument),
    name,
  );
}

export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(([type, detail]) => window.dispatchEvent(new CustomEvent(type, { detail })), [
    FONT_SCALE_EVENT,
    fontScale,
  ] as const);
}

/** Cuts the network. The app's own files still load, as an installed app's do. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(`${PREVIEW_URL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}
