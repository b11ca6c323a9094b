import { expect, type Locator, type Page } from '@playwright/test';

import { routes } from '@/navigation/routes';
import { MEGABYTE } from '@/utils/fileSize';
import { buildPdf, PDF_LINK_URL } from '@test/factories/pdf';

import { API_URL } from './support/environment';
import { test as baseTest } from './support/fixtures';
import { getButton, goOffline, listDeviceCalls } from './support/phone';
import { getPdfFrame, getPdfSheet, pinchOpen, waitForPdf } from './support/viewer';

const LANDSCAPE_VIEWPORT = { width: 844, height: 390 };
const PINCHED_WIDTH = 600;

/** `postPage` shows a post with a 3-page, 3 MB PDF. */
const test = baseTest.extend<{ postPage: Page }>({
  postPage: async ({ backend, openPhone, request }, provide) => {
    const church = await backend.createChurch();
    const post = await backend.publishPost(church, { title: 'Newsletter' });
    const buffer = buildPdf(3, 3 * MEGABYTE);
    const response = await request.post(`${API_URL}/attachments`, {
      headers: { Authorization: `Bearer ${(await backend.signIn(church)).token}` },
      multipart: {
        postId: post.id,
        file: { name: 'Notices.pdf', mimeType: 'application/pdf', buffer },
      },
    });
    await expect(response).toBeOK();
    const deviceId = await backend.createFollower(church, ['General']);
    await provide(await openPhone(routes.post(church.id, post.id), { deviceId }));
  },
});

async function measureWidth(locator: Locator): Promise<number> {
  return (await locator.boundingBox())?.width ?? 0;
}

test('acceptance check 6: a 3 MB PDF opens, fills the screen in landscape, and prints', async ({
  postPage: page,
}) => {
  await getButton(page, /^Notices\.pdf, PDF · 3 pages · 3 MB/).click();
  await expect(getPdfFrame(page).getByText('Notices 1')).toBeVisible();
  expect((await listDeviceCalls(page, 'setOrientationMode')).at(-1)).toBe('sensor');

  await page.setViewportSize(LANDSCAPE_VIEWPORT);
  await expect
    .poll(() => page.getByTitle('PDF').boundingBox())
    .toEqual({ x: 0, y: 0, ...LANDSCAPE_VIEWPORT });
  await expect.poll(() => measureWidth(getPdfSheet(page, 1))).toBeGreaterThan(830);

  await getButton(page, 'Print').click();
  await expect
    .poll(() => listDeviceCalls(page, 'printFile'))
    .toEqual([{ uri: expect.any(String), mimeType: 'application/pdf' }]);
});

test('opens a downloaded PDF after a restart with no network', async ({ postPage: page }) => {
  await getButton(page, /Not downloaded yet$/).click();
  await waitForPdf(page);
  await getButton(page, 'Close').click();

  await goOffline(page);
  await page.reload();
  await getButton(page, /Saved for offline$/).click();

  await expect(getPdfFrame(page).getByText('Notices 1')).toBeVisible();
});

test('follows the scrolled page, and passes a link to the phone', async ({ postPage: page }) => {
  await getButton(page, /^Notices\.pdf/).click();
  await waitForPdf(page);

  await getPdfSheet(page, 3).evaluate((sheet) => sheet.scrollIntoView());
  await expect(page.getByText('Page 3 of 3')).toBeVisible();

  await getPdfSheet(page, 3).getByRole('link').click();
  await expect.poll(() => listDeviceCalls(page, 'openUrl')).toEqual([PDF_LINK_URL]);
});

test('draws a pinched page again at its new size, and fits it on a double tap', async ({
  postPage: page,
}) => {
  await getButton(page, /^Notices\.pdf/).click();
  await waitForPdf(page);
  const canvas = getPdfSheet(page, 1).locator('canvas').last();
  const measurePixelDensity = () =>
    canvas.evaluate((element: HTMLCanvasElement) => element.width / element.clientWidth);

  await pinchOpen(page);
  await expect.poll(() => measureWidth(getPdfSheet(page, 1))).toBeGreaterThan(PINCHED_WIDTH);
  await expect.poll(measurePixelDensity).toBeGreaterThan(0.95);

  await page.touchscreen.tap(195, 400);
  await page.touchscreen.tap(195, 400);
  await expect.poll(() => measureWidth(getPdfSheet(page, 1))).toBeLessThanOrEqual(390);
});

test('zooms a photo with a pinch, and fits it on a double tap', async ({ backend, openPhone }) => {
  const church = await backend.createChurch({ hasContent: true });
  const deviceId = await backend.createFollower(church, ['General']);
  const page = await openPhone(routes.churchHome(church.id), { deviceId });
  await getButton(page, /food bank collection/).click();
  await getButton(page, /^Photo, /).click();
  const photo = page.getByRole('img', { name: 'Food bank collection.jpg' });
  await expect(photo).toBeVisible();

  await pinchOpen(page);
  await expect.poll(() => measureWidth(photo)).toBeGreaterThan(PINCHED_WIDTH);

  await page.mouse.dblclick(195, 400);
  await expect.poll(() => measureWidth(photo)).toBe(390);
});
