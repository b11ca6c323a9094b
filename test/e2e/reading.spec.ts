import { expect, type Locator } from '@playwright/test';

import { routes } from '@/navigation/routes';

import { PREVIEW_URL } from './support/environment';
import { test } from './support/fixtures';
import { getButton, goOffline, listDeviceCalls, setFontScale } from './support/phone';
import { openTab, searchForChurch } from './support/reader';

const SMALL_VIEWPORT = { width: 320, height: 568 };

async function expectUnclippedText(control: Locator): Promise<void> {
  await control.scrollIntoViewIfNeeded();
  await expect(control).toBeInViewport({ ratio: 0.99 });
  const clippedTexts = await control.evaluate((element) =>
    [...element.querySelectorAll('[dir=auto]')]
      .filter((text) => text.scrollWidth > text.clientWidth)
      .map((text) => text.textContent),
  );
  expect(clippedTexts).toEqual([]);
}

test('acceptance check 8: offline, news and contact come from the cache, and Follow is disabled', async ({
  backend,
  openPhone,
}) => {
  const church = await backend.createChurch({ hasContent: true });
  const page = await openPhone('/', {
    deviceId: await backend.createFollower(church, ['General']),
  });
  await expect(getButton(page, /Community lunch/)).toBeVisible();
  await getButton(page, 'My churches').click();
  await getButton(page, 'Follow another church').click();
  await searchForChurch(page, 'Riverside');
  await getButton(page, /^Riverside Methodist/).click();
  await expect(getButton(page, 'Follow')).toBeEnabled();

  await goOffline(page);
  await expect(getButton(page, 'Follow')).toBeDisabled();

  await page.goto(PREVIEW_URL);
  const offlineStatus = page.getByRole('status').filter({ hasText: 'Last updated' });
  await expect(getButton(page, /Community lunch/)).toBeVisible();
  await expect(offlineStatus).toBeVisible();
  await openTab(page, 'Links');
  await expect(getButton(page, /^Give online/)).toBeVisible();
  await openTab(page, 'Contact');
  await expect(getButton(page, /^01632 960142/)).toBeVisible();
  await expect(offlineStatus).toBeVisible();
});

test('acceptance check 9: tapping the phone number opens the dialler with it', async ({
  backend,
  openPhone,
}) => {
  const church = await backend.createChurch();
  const page = await openPhone('/', {
    deviceId: await backend.createFollower(church, ['General']),
  });

  await openTab(page, 'Contact');
  await getButton(page, /^01632 960142/).click();

  expect(await listDeviceCalls(page, 'openUrl')).toEqual(['tel:01632960142']);
});

test('a post keeps its lines, links a bare URL, shows a tag as text and loads no image', async ({
  backend,
  openPhone,
}) => {
  const church = await backend.createChurch();
  const imageUrl = `${PREVIEW_URL}/tracking-pixel.png`;
  const body = `Bread\nSoup\n\nhttps://example.org/rota\n\n<script>alert(1)</script>\n\n![Hall](${imageUrl})`;
  await backend.publishPost(church, { title: 'Rota', body });
  const page = await openPhone('/', {
    deviceId: await backend.createFollower(church, ['General']),
  });
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await getButton(page, /Rota/).click();

  await expect(page.getByRole('link', { name: 'https://example.org/rota' })).toBeVisible();
  await expect(page.getByText('<script>alert(1)</script>', { exact: true })).toBeVisible();
  const firstLine = await page.getByText('Bread', { exact: true }).boundingBox();
  const secondLine = await page.getByText('Soup', { exact: true }).boundingBox();
  expect(secondLine?.y).toBeGreaterThan(firstLine?.y ?? Infinity);
  expect(requestedUrls).not.toContain(imageUrl);
});

test('a post goes full screen in landscape', async ({ backend, openPhone }) => {
  const church = await backend.createChurch();
  const post = await backend.publishPost(church, { title: 'Rota' });
  const page = await openPhone(routes.post(church.id, post.id));
  const barTitle = page.getByRole('heading', { name: church.name });
  await expect(barTitle).toBeVisible();

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(getButton(page, 'Exit full screen')).toBeVisible();
  await expect(barTitle).toBeHidden();
});

test('at 320 points and font scale 2, every tab and button is readable and reachable', async ({
  backend,
  openPhone,
}) => {
  const church = await backend.createChurch();
  const title = 'Confirmation classes '.repeat(6).slice(0, 120);
  await backend.publishPost(church, { title });
  const page = await openPhone('/', {
    deviceId: await backend.createFollower(church, ['General']),
  });
  await page.setViewportSize(SMALL_VIEWPORT);
  await setFontScale(page, 2);

  for (const name of ['Calendar', 'Links', 'Contact', 'News']) {
    await expectUnclippedText(page.getByRole('tab', { name }));
    await openTab(page, name);
  }
  await getButton(page, /Confirmation classes/).click();
  await expectUnclippedText(page.getByRole('heading', { name: title }));
  await getButton(page, 'Back').click();
  await getButton(page, 'Settings').click();
  await expect(getButton(page, 'Delete my data')).toBeVisible();
  for (const button of await page.getByRole('button').all()) await expectUnclippedText(button);
});
