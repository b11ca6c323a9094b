import { expect, type Page } from '@playwright/test';

import { routes } from '@/navigation/routes';

import { captureContent, captureState } from './capture';
import { API_URL, PHONE_OPTIONS } from '../e2e/support/environment';
import { test as baseTest } from '../e2e/support/fixtures';
import { getButton, goOffline } from '../e2e/support/phone';
import { waitForPdf } from '../e2e/support/viewer';

const ORIGINAL_FILE_URL = `${API_URL}/attachments/*`;

const test = baseTest.extend<{ feedPage: Page }>({
  feedPage: async ({ backend, openPhone }, provide) => {
    const church = await backend.createChurch({ name: 'St Anne’s', hasContent: true });
    const deviceId = await backend.createFollower(church, ['General']);
    await provide(
      await openPhone(routes.churchHome(church.id), { deviceId, missingFeatures: ['print'] }),
    );
  },
});

async function openNewsletter(page: Page): Promise<void> {
  await getButton(page, /This week’s newsletter/).click();
  await getButton(page, /^Parish News\.pdf/).click();
}

test('reading a newsletter', async ({ feedPage: page }) => {
  await getButton(page, /This week’s newsletter/).click();
  await captureContent(page, 'attachments-post-pdf', { isLong: true });
  await getButton(page, /^Parish News\.pdf/).click();
  await waitForPdf(page);
  await captureContent(page, 'viewer-pdf');

  await getButton(page, 'Print').click();
  await captureState(page, 'viewer-print-unavailable');
  await getButton(page, 'Share instead').click();

  await page.setViewportSize({ width: 844, height: 390 });
  await captureState(page, 'viewer-pdf-landscape');
  await page.setViewportSize(PHONE_OPTIONS.viewport);
  await getButton(page, 'Close').click();
  await captureState(page, 'attachments-post-pdf-saved');
  await getButton(page, 'Back').click();
  await captureContent(page, 'attachments-feed', { isLong: true });
});

test('viewing a photo', async ({ feedPage: page }) => {
  await getButton(page, /food bank collection/).click();
  await captureContent(page, 'attachments-post-photo');
  await getButton(page, /^Photo, /).click();
  await expect(page.getByRole('img', { name: 'Food bank collection.jpg' })).toBeVisible();
  await captureContent(page, 'viewer-photo');

  await page.goto(new URL(routes.settings, page.url()).href);
  await getButton(page, 'Remove saved files').scrollIntoViewIfNeeded();
  await captureState(page, 'settings-saved-files');
});

test('a slow download', async ({ feedPage: page }) => {
  await page.route(ORIGINAL_FILE_URL, () => {});
  await openNewsletter(page);
  await expect(page.getByRole('progressbar', { name: 'Downloading' })).toBeVisible();
  await captureContent(page, 'viewer-downloading');
});

test('viewer failures', async ({ feedPage: page }) => {
  await page.route(ORIGINAL_FILE_URL, (route) => route.abort());
  await openNewsletter(page);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureContent(page, 'viewer-download-error');

  await goOffline(page);
  await captureState(page, 'viewer-offline');

  await page.route(ORIGINAL_FILE_URL, (route) => route.fulfill({ body: 'Not a PDF' }));
  await page.context().setOffline(false);
  await expect(getButton(page, 'Open in another app')).toBeVisible();
  await captureContent(page, 'viewer-display-error');

  await page.goto(page.url().replace(/[^/]+$/, 'removed'));
  await expect(page.getByText('This file is no longer available')).toBeVisible();
  await captureState(page, 'viewer-unavailable');
});
