import type { Page } from '@playwright/test';

import { openFileByName } from './open-file';
import { expect, openApp, pressControl, test } from './preview-page';

async function dragHorizontally(page: Page, fromX: number, toX: number, y: number) {
  await page.mouse.move(fromX, y);
  await page.mouse.down();
  await page.mouse.move(toX, y, { steps: 12 });
  await page.mouse.up();
}

test('a swipe shows the next photo', async ({ page }) => {
  await openApp(page);
  await openFileByName(page, 'Goa beach 3.jpg', 'Goa beach');
  const position = page.getByText(/^\d of 8$/);
  const photoNumber = parseInt((await position.textContent()) ?? '', 10);
  await dragHorizontally(page, 360, 30, 350);
  await expect(position).toHaveText(`${photoNumber + 1} of 8`);
});

test('a double tap zooms into a photo', async ({ page }) => {
  await openApp(page);
  await openFileByName(page, 'Goa beach 3.jpg');
  const photo = page.getByRole('img', { name: 'Goa beach 3.jpg' }).last();
  await expect(photo).toBeVisible();
  await page.mouse.dblclick(195, 380, { delay: 40 });
  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(2 * 390);
});

test('dragging the seek bar moves the playback position', async ({ page }) => {
  await openApp(page);
  await openFileByName(page, 'Monsoon Raga.mp3');
  await pressControl(page, 'Pause');
  const bar = (await page.getByRole('slider').boundingBox())!;
  await dragHorizontally(page, bar.x + 10, bar.x + bar.width * 0.77, bar.y + bar.height / 2);
  await expect(page.getByText('0:18')).toBeVisible();
});
