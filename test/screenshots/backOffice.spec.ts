import { expect, type Page } from '@playwright/test';

import { captureState } from './capture';
import { BACK_OFFICE_URL, openRequest, signInAsOperator } from '../e2e/support/backOffice';
import { test } from '../e2e/support/fixtures';
import { getButton } from '../e2e/support/phone';

const DESKTOP_VIEWPORT = { width: 1100, height: 700 };
const NARROW_VIEWPORT = { width: 320, height: 640 };

// The accessibility check injects a script, which the pages' content security policy forbids.
test.use({ viewport: DESKTOP_VIEWPORT, bypassCSP: true });

async function capturePage(page: Page, name: string): Promise<void> {
  await page.setViewportSize(NARROW_VIEWPORT);
  await page.screenshot({ path: `screenshots/admin-${name}.narrow.png`, fullPage: true });
  const contentWidth = await page.evaluate(() => document.documentElement.scrollWidth);
  expect.soft(contentWidth, `Width of ${name}`).toBe(NARROW_VIEWPORT.width);

  await page.setViewportSize(DESKTOP_VIEWPORT);
  const height = await page.evaluate(() => document.documentElement.scrollHeight);
  await page.setViewportSize({ ...DESKTOP_VIEWPORT, height });
  await captureState(page, `admin-${name}`);
}

function clickLink(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('link', { name }).first().click();
}

async function searchChurches(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
  await getButton(page, 'Search').click();
}

test('back office sign-in and errors', async ({ page }) => {
  await page.goto(BACK_OFFICE_URL);
  await capturePage(page, 'sign-in');
  await signInAsOperator(page, 'wrong');
  await capturePage(page, 'sign-in-error');
  await page.goto(`${BACK_OFFICE_URL}/unknown`);
  await capturePage(page, 'not-found');
});

test('back office church requests', async ({ page }) => {
  await signInAsOperator(page);
  await capturePage(page, 'requests');
  await clickLink(page, 'Rejected');
  await capturePage(page, 'requests-empty');

  await clickLink(page, 'Waiting');
  await openRequest(page, 'St Luke’s on the Hill');
  await page.getByText('Make the requester its owner').click();
  await capturePage(page, 'request-to-manage');

  await clickLink(page, /^Requests/);
  await openRequest(page, 'Saint Mary’s Church');
  await capturePage(page, 'request');
  await getButton(page, 'Reject').click();
  await capturePage(page, 'request-invalid');
  await page.getByLabel('Reason').fill('It is already listed, as St Mary’s, Millbrook.');
  await getButton(page, 'Reject').click();
  await clickLink(page, 'Rejected');
  await capturePage(page, 'requests-rejected');
});

test('back office churches', async ({ backend, page }) => {
  const church = await backend.createChurch({ name: 'St Oswald’s' });
  await signInAsOperator(page);
  await clickLink(page, 'Churches');
  await capturePage(page, 'churches');
  await searchChurches(page, 'no such church');
  await capturePage(page, 'churches-empty');

  await clickLink(page, 'New church');
  await page.getByLabel('Website').fill('not an address');
  await getButton(page, 'Create church').click();
  await capturePage(page, 'church-new-invalid');

  await page.goto(`${BACK_OFFICE_URL}/churches/${church.id}/edit`);
  await capturePage(page, 'church-editor');
  await getButton(page, 'Save').click();
  await capturePage(page, 'church');
  await page.getByText('Remove', { exact: true }).first().click();
  await page.getByText('Hide', { exact: true }).click();
  await capturePage(page, 'church-confirmations');
  await getButton(page, 'Hide this church').click();
  await capturePage(page, 'church-hidden');

  await clickLink(page, 'Churches');
  await searchChurches(page, 'st');
  await capturePage(page, 'churches-results');
});

test('back office custom apps', async ({ page }) => {
  await signInAsOperator(page);
  await clickLink(page, /^Custom apps/);
  await capturePage(page, 'custom-apps');
  await openRequest(page, 'Cedar Hill');
  await page.getByLabel('Link scheme').fill('cedarhill');
  await capturePage(page, 'custom-app');
  await getButton(page, 'Approve').click();
  await clickLink(page, 'Approved');
  await capturePage(page, 'custom-apps-approved');
});
