import { captureState } from './capture-state';

import { SD_ROOT, USB_ROOT } from '@/dev/stand-ins/storage/simulated-storage';
import { chooseFileCommand, longPressFile, openDirectory } from '@/tests/e2e/file-lists';
import { callPhone, openApp, pressControl, test } from '@/tests/e2e/preview-page';

test('browse', async ({ page }) => {
  await openApp(page);
  await openDirectory(page);
  await captureState(page, 'browse-root');
  await pressControl(page, 'Download');
  await captureState(page, 'browse-list');
  await pressControl(page, 'Sort by');
  await captureState(page, 'browse-sort');
  await pressControl(page, 'Name, A to Z', 'radio');
  await longPressFile(page, 'CityMetro-4.2.0.apk');
  await pressControl(page, 'Credit card statement.pdf', 'checkbox');
  await captureState(page, 'browse-selection');
  await pressControl(page, 'Move');
  await captureState(page, 'browse-destination');
  await pressControl(page, 'New folder');
  await page.getByRole('textbox', { name: 'Name' }).fill('Bills: 2027');
  await captureState(page, 'browse-new-folder');
});

test('browse menus', async ({ page }) => {
  await openApp(page);
  await openDirectory(page, 'Pictures', 'Goa');
  await pressControl(page, 'More actions for Goa beach 1.jpg');
  await captureState(page, 'browse-menu');
  await pressControl(page, 'Rename');
  await captureState(page, 'browse-rename');
  await pressControl(page, 'Cancel');
  await chooseFileCommand(page, 'Goa beach 1.jpg', 'Properties');
  await pressControl(page, 'Calculate SHA-256');
  await captureState(page, 'browse-properties');
  await page.keyboard.press('Escape');
  await pressControl(page, 'Show as grid');
  await longPressFile(page, 'Goa beach 2.jpg');
  await captureState(page, 'browse-grid');
});

test('browse states', async ({ page }) => {
  await openApp(page, 'usb-read-only');
  await openDirectory(page, 'DCIM');
  await pressControl(page, 'Sort by');
  await pressControl(page, 'Show hidden files', 'switch');
  await pressControl(page, 'Name, A to Z', 'radio');
  await captureState(page, 'browse-hidden');
  await pressControl(page, 'Phone');
  await openDirectory(page, 'Android', 'data');
  await captureState(page, 'browse-unreadable');
  await pressControl(page, 'SD card', 'radio');
  await pressControl(page, 'Download');
  await captureState(page, 'browse-empty');
  await callPhone(page, 'storage.updateVolume', SD_ROOT, { mounted: false });
  await captureState(page, 'browse-volume-removed');
  await pressControl(page, 'USB drive', 'radio');
  await captureState(page, 'browse-read-only');
  await callPhone(page, 'storage.updateVolume', USB_ROOT, { isPathAccessible: false });
  await captureState(page, 'browse-drive-without-path');
});

test('search', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Search', 'tab');
  await captureState(page, 'search-recent');
  await pressControl(page, 'Favourites', 'tab');
  await captureState(page, 'search-no-favourites');
  const field = page.getByRole('textbox', { name: 'Search your files' });
  await field.fill('goa');
  await page.getByText('Goa packing list.txt').waitFor();
  await captureState(page, 'search-results');
  await pressControl(page, 'PDF', 'checkbox');
  await field.fill('zebra');
  await page.getByText('No match').waitFor();
  await captureState(page, 'search-no-match');
  await pressControl(page, 'Clear search');
  await pressControl(page, 'Show as grid');
  await page.getByRole('heading', { name: 'Today' }).waitFor();
  await captureState(page, 'search-pdf-grid');
});

test('favourites', async ({ page }) => {
  await openApp(page);
  await openDirectory(page);
  for (const name of ['Documents', 'Download']) await chooseFileCommand(page, name, 'Add to favourites');
  await pressControl(page, 'SD card', 'radio');
  await page.getByRole('heading', { name: 'SD card' }).waitFor();
  await chooseFileCommand(page, 'Movies', 'Add to favourites');
  await callPhone(page, 'storage.updateVolume', SD_ROOT, { mounted: false });
  await pressControl(page, 'Search', 'tab');
  await pressControl(page, 'Favourites', 'tab');
  await captureState(page, 'search-favourites');
});
