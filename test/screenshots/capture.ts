import { expect, type Page } from '@playwright/test';
import type { AxeResults } from 'axe-core';

import { API_URL, PHONE_OPTIONS } from '../e2e/support/environment';
import { setFontScale } from '../e2e/support/phone';

const OUTPUT_DIRECTORY = 'screenshots';
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const SMALL_VIEWPORT = { width: 320, height: 640 };
const TALL_VIEWPORT_HEIGHT = 1700;
// The system's largest font scale, multiplied by the app's largest text size.
const LARGEST_TEXT_SCALE = 2.5;
// Lets images decode and layout settle after a change of theme or viewport.
const SETTLE_MS = 400;
const AXE_OPTIONS = {
  iframes: false,
  rules: {
    // A phone scrolls by touch, not by keyboard focus.
    'scrollable-region-focusable': { enabled: false },
    // A card's label is a summary that starts with "Unread", and omits the preview text.
    'label-content-name-mismatch': { enabled: false },
  },
};

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  const results: AxeResults = await page.evaluate(`axe.run(${JSON.stringify(AXE_OPTIONS)})`);
  const seriousViolations = results.violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 300)}`);
  expect.soft(seriousViolations, `Accessibility of ${name}`).toEqual([]);
}

/** Captures a state in light and dark, and checks its accessibility. */
export async function captureState(page: Page, name: string): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, `${name}.dark`);
  await page.emulateMedia({ colorScheme: 'light' });
  await saveScreenshot(page, `${name}.light`);
  await checkAccessibility(page, name);
}

/** Also captures 320 points wide with the largest text. `isLong` adds the part below the fold. */
export async function captureContent(page: Page, name: string, { isLong = false } = {}) {
  await captureState(page, name);
  if (isLong) {
    await page.setViewportSize({ ...PHONE_OPTIONS.viewport, height: TALL_VIEWPORT_HEIGHT });
    await saveScreenshot(page, `${name}.tall`);
  }
  await page.setViewportSize({
    ...SMALL_VIEWPORT,
    ...(isLong && { height: TALL_VIEWPORT_HEIGHT }),
  });
  await setFontScale(page, LARGEST_TEXT_SCALE);
  await saveScreenshot(page, `${name}.large-text`);
  await setFontScale(page, 1);
  await page.setViewportSize(PHONE_OPTIONS.viewport);
}

/** Reloads the screen with the API calls that match `pathGlob` hanging, failing and offline. */
export async function captureFallbackStates(page: Page, name: string, pathGlob: string) {
  const url = API_URL + pathGlob;
  await page.route(url, () => {});
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await captureState(page, `${name}-loading`);

  await page.route(url, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureState(page, `${name}-error`);

  await page.context().setOffline(true);
  await captureState(page, `${name}-offline`);
  await page.unroute(url);
  await page.context().setOffline(false);
}
