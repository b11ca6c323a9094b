import type { Page } from '@playwright/test';

import { getButton } from './phone';

/** Draws a 1600 × 400 PNG banner, and picks it in the church profile editor. */
export async function pickBannerLogo(page: Page): Promise<void> {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 400 });
    const context = canvas.getContext('2d')!;
    context.fillStyle = '#14532D';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = '#F4B942';
    context.fillRect(270, 70, 40, 260);
    context.fillRect(200, 135, 180, 40);
    context.fillStyle = '#FFF8EA';
    context.font = '200px serif';
    context.fillText('St Anne’s', 480, 270);
    return canvas.toDataURL('image/png').split(',')[1]!;
  });
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^(Add a|Change) logo$/).click();
  const file = { name: 'banner.png', mimeType: 'image/png', buffer: Buffer.from(base64, 'base64') };
  await (await fileChooser).setFiles(file);
}
