import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';

import type { SignInResult } from '@/api/generated/types.gen';
import { type PreviewOptions, SECURE_STORAGE_PREFIX } from '@dev/preview/controls';

import { Backend } from './backend';
import { API_URL, PHONE_OPTIONS, PREVIEW_URL } from './environment';

interface PhoneOptions extends PreviewOptions {
  /** From `backend.createFollower`. */
  deviceId?: string;
  /** From `backend.signIn`. */
  staffSession?: SignInResult;
}

interface Fixtures {
  backend: Backend;
  /** Opens the app at `path` on a new phone, with storage of its own. */
  openPhone: (path?: string, options?: PhoneOptions) => Promise<Page>;
}

function buildLocalStorage({ deviceId, staffSession }: PhoneOptions) {
  const items = {
    [`${SECURE_STORAGE_PREFIX}deviceId`]: deviceId,
    [`${SECURE_STORAGE_PREFIX}staffToken`]: staffSession?.token,
    staffAccount: staffSession && JSON.stringify(staffSession.staffUser),
  };
  return Object.entries(items).flatMap(([name, value]) => (value ? [{ name, value }] : []));
}

export const test = baseTest.extend<Fixtures>({
  backend: ({ request }, provide) => provide(new Backend(request)),

  openPhone: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provide(async (path = '/', options = {}) => {
      const origins = [{ origin: PREVIEW_URL, localStorage: buildLocalStorage(options) }];
      const context = await browser.newContext({
        ...PHONE_OPTIONS,
        storageState: { cookies: [], origins },
      });
      contexts.push(context);
      await context.addInitScript((previewOptions) => (window.previewOptions = previewOptions), {
        apiUrl: API_URL,
        ...options,
      });
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto(PREVIEW_URL + path);
      return page;
    });

    for (const context of contexts) {
      await Promise.all(
        context.pages().map((page) => page.unrouteAll({ behavior: 'ignoreErrors' })),
      );
      await context.close();
    }
    expect(pageErrors).toEqual([]);
  },
});
