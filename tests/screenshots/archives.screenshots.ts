import { openFileByName } from '@/tests/e2e/open-file';
import { openApp, pressControl, test } from '@/tests/e2e/preview-page';

import { captureWhenShown } from './capture-when-shown';

test('entries, password and extraction', async ({ page }) => {
  await openApp(page, 'extraction-stalled');
  await openFileByName(page, 'Tax papers.zip');
  await pressControl(page, 'Extract here');
  await captureWhenShown(page, 'archive-password', 'Password needed');
  await page.getByLabel('Password', { exact: true }).fill('cupboard');
  await pressControl(page, 'Unlock');
  await captureWhenShown(page, 'archive-wrong-password', 'That password is wrong');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Back');

  await openFileByName(page, 'Goa trip.zip');
  await captureWhenShown(page, 'archive-entries', 'Itinerary.txt');
  await pressControl(page, 'Photos');
  await pressControl(page, 'Beach 2.jpg', 'checkbox');
  await captureWhenShown(page, 'archive-selection', /1 selected/);
  await pressControl(page, 'Extract here');
  await captureWhenShown(page, 'archive-extracting', /^(39|40)%$/);
});

test('archives that cannot be extracted', async ({ page }) => {
  await openApp(page, 'odd-archives');
  for (const [fileName, stateName, expectedText] of [
    ['Wedding album.zip', 'damaged', 'Archive is damaged'],
    ['Fonts.7z', 'unsupported', 'Can’t open this kind'],
    ['Laptop image.tar.gz', 'too-large', 'Archive is too large'],
    ['Nothing.zip', 'empty', 'Nothing in here'],
  ]) {
    await openFileByName(page, fileName);
    await captureWhenShown(page, `archive-${stateName}`, expectedText);
    await pressControl(page, 'Back');
  }
});

test('creating a ZIP', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Browse', 'tab');
  await pressControl(page, 'More actions for Documents');
  await pressControl(page, /ZIP/);
  await captureWhenShown(page, 'archive-create-zip', /^\d+ files · /);
  await pressControl(page, /Protect with a password/, 'switch');
  await captureWhenShown(page, 'archive-create-zip-password', /File names stay visible/);
});
