// Renders a brand's PNG images from its mark.svg: `npm run brand:images -- <name>`.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { launchOptions } from '@dev/chromium';

import { BRAND_IMAGES, brandSchema, DEFAULT_BRAND_NAME } from '../config/brand';

interface ImageLayout {
  sizePixels: number;
  markPercent: number;
  background?: string;
  filter?: string;
}

async function renderBrandImages(directory: string): Promise<void> {
  const brand = brandSchema.parse(JSON.parse(readFileSync(join(directory, 'brand.json'), 'utf8')));
  const mark = readFileSync(join(directory, 'mark.svg'), 'base64');
  const layouts: Record<(typeof BRAND_IMAGES)[number], ImageLayout> = {
    icon: { sizePixels: 1024, markPercent: 68, background: brand.iconBackgroundColor },
    // Android masks an adaptive icon and the splash image to a circle of about 61%.
    'adaptive-icon': { sizePixels: 1024, markPercent: 46 },
    splash: { sizePixels: 1024, markPercent: 70 },
    'notification-icon': { sizePixels: 96, markPercent: 92, filter: 'brightness(0) invert(1)' },
  };

  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const name of BRAND_IMAGES) {
    const { sizePixels, markPercent, background = 'transparent', filter = 'none' } = layouts[name];
    await page.setViewportSize({ width: sizePixels, height: sizePixels });
    await page.setContent(
      `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <img style="width: ${markPercent}vw; filter: ${filter}" src="data:image/svg+xml;base64,${mark}">
      </body>`,
    );
    await page.screenshot({ path: join(directory, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void renderBrandImages(join('brands', process.argv[2] ?? DEFAULT_BRAND_NAME));
