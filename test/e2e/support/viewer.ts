import { expect, type FrameLocator, type Page } from '@playwright/test';

export function getPdfFrame(page: Page): FrameLocator {
  return page.frameLocator('iframe[title="PDF"]');
}

export function getPdfSheet(page: Page, pageNumber: number) {
  return getPdfFrame(page).locator(`.page[data-page-number="${pageNumber}"]`);
}

/** Spreads two fingers, from 60 to 240 points apart, about the middle of the screen. */
export async function pinchOpen(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const buildTouchPoints = (offset: number) =>
    [-offset, offset].map((deltaX, id) => ({ id, x: 195 + deltaX, y: 400 }));
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: buildTouchPoints(30),
  });
  for (let offset = 40; offset <= 120; offset += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: buildTouchPoints(offset),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function waitForPdf(page: Page): Promise<void> {
  await expect(page.getByText(/^Page 1 of \d+$/)).toBeVisible();
}
