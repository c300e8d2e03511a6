import type { Page } from '@playwright/test';

import { openFileByName } from '@/tests/e2e/open-file';
import { callPhone, expect, openApp, pressControl, test } from '@/tests/e2e/preview-page';

import { captureSheet, captureState } from './capture-state';
import { captureWhenShown } from './capture-when-shown';

async function captureFile(page: Page, stateName: string, fileName: string, expectedText: string | RegExp) {
  await openFileByName(page, fileName);
  await captureWhenShown(page, `preview-${stateName}`, expectedText);
  await pressControl(page, 'Back');
}

test('photos, players and companions', async ({ page }) => {
  await openApp(page);
  await openFileByName(page, 'Goa beach 3.jpg', 'Goa beach');
  await captureWhenShown(page, 'preview-photo', page.getByRole('img', { name: 'Goa beach 3.jpg' }));
  for (const [command, stateName] of [
    ['Compress with another app', 'preview-companions'],
    ['Convert with another app', 'preview-no-companion'],
  ]) {
    await captureSheet(page, stateName, {
      async open(translate) {
        await pressControl(page, translate('More actions for {{name}}'));
        await pressControl(page, translate(command));
        await page.getByText(translate('Another app')).waitFor();
      },
    });
    await page.keyboard.press('Escape');
  }
  await page.mouse.dblclick(195, 380, { delay: 40 });
  await captureState(page, 'preview-photo-zoomed');
  await pressControl(page, 'Back');
  await captureFile(page, 'video', 'Goa sunset.mp4', '0:08');
  await captureFile(page, 'audio', 'Monsoon Raga.mp3', '0:24');
});

test('documents and packages', async ({ page }) => {
  await openApp(page);
  await openFileByName(page, 'Train ticket Pune–Goa.pdf', 'Train ticket');
  await expect(page.getByTestId('pdf-page-2')).toBeAttached();
  await captureState(page, 'preview-pdf');
  await pressControl(page, 'Back');
  await openFileByName(page, 'Credit card statement.pdf');
  await captureWhenShown(page, 'preview-pdf-locked', 'This PDF is locked');
  await page.getByLabel('Password', { exact: true }).fill('incorrect');
  await pressControl(page, 'Unlock');
  await captureWhenShown(page, 'preview-pdf-wrong-password', 'That password is not right. Try again.');
  await pressControl(page, 'Back');
  await captureFile(page, 'text', 'Goa packing list.txt', /Water the tulsi/);
  await openFileByName(page, 'CityMetro-4.2.0.apk');
  // Android supplies the permission labels, and its stand-in has English ones only.
  await captureWhenShown(page, 'preview-app', 'com.example.metro', { userTexts: ['Take pictures and videos'] });
  await pressControl(page, 'Back');
  await captureFile(page, 'unsupported', 'Cover letter.docx', 'Opens in another app');
});

test('files that cannot be shown in full', async ({ page }) => {
  await openApp(page, 'unreadable-files');
  await captureFile(page, 'damaged', 'Damaged.jpg', 'Can’t show this file');
  await captureFile(page, 'damaged-audio', 'Damaged.mp3', /is damaged/);
  await captureFile(page, 'empty', 'Empty.txt', 'This file is empty');
  await captureFile(page, 'text-truncated', 'Server.log', /Showing the first/);
  await openFileByName(page, 'Fridge warranty.pdf');
  await callPhone(page, 'storage.updateVolume', '/storage/1A2B-3C4D', { mounted: false });
  await captureWhenShown(page, 'preview-gone', 'This file is gone');
});
