import { SD_ROOT, USB_ROOT } from '@/dev/stand-ins/storage/simulated-storage';
import { chooseFileCommand, longPressFile, openDirectory } from '@/tests/e2e/file-lists';
import { callPhone, openApp, pressControl, test } from '@/tests/e2e/preview-page';

import { captureSheet, captureState } from './capture-state';
import { captureWhenShown } from './capture-when-shown';
import { rotateViewport, subtractKeyboard } from './variants';

test('browse', async ({ page }) => {
  await openApp(page);
  await openDirectory(page);
  await captureWhenShown(page, 'browse-root', 'DCIM');
  await pressControl(page, 'Download');
  await captureWhenShown(page, 'browse-list', 'CityMetro-4.2.0.apk');
  await pressControl(page, 'Sort by');
  await captureWhenShown(page, 'browse-sort', 'Name, Z to A');
  await pressControl(page, 'Name, A to Z', 'radio');
  await longPressFile(page, 'CityMetro-4.2.0.apk');
  await pressControl(page, 'Credit card statement.pdf', 'checkbox');
  await captureWhenShown(page, 'browse-selection', '2 selected');
  await captureSheet(page, 'browse-destination', {
    async open(translate) {
      await pressControl(page, translate('Move'));
      await page.getByRole('dialog').getByText('Telegram').waitFor();
    },
    close: (translate) => pressControl(page, translate('Cancel')),
  });
  await pressControl(page, 'New folder');
  await page.getByRole('textbox', { name: 'Name' }).fill('Bills: 2027');
  await captureWhenShown(page, 'browse-new-folder', 'cannot contain');
  await captureState(page, 'browse-new-folder-keyboard', { getViewport: subtractKeyboard });
  await captureSheet(page, 'discard-text', {
    async open(translate) {
      await page.keyboard.press('Escape');
      await page.getByRole('button', { name: translate('Discard') }).waitFor();
    },
    close: (translate) => pressControl(page, translate('Keep typing')),
  });
});

test('browse menus', async ({ page }) => {
  await openApp(page);
  await openDirectory(page, 'Pictures', 'Goa');
  await pressControl(page, 'More actions for Goa beach 1.jpg');
  await captureWhenShown(page, 'browse-menu', 'Properties');
  await pressControl(page, 'Rename');
  await captureWhenShown(page, 'browse-rename', page.getByRole('textbox', { name: 'Name' }));
  await page.getByRole('textbox', { name: 'Name' }).fill('Goa beach 2.jpg');
  await pressControl(page, 'Rename');
  await captureWhenShown(page, 'browse-name-conflict', 'already exists');
  await pressControl(page, 'Cancel');
  await chooseFileCommand(page, 'Goa beach 1.jpg', 'Properties');
  await pressControl(page, 'Calculate SHA-256');
  await captureWhenShown(page, 'browse-properties', 'Copy SHA-256');
  await page.keyboard.press('Escape');
  await pressControl(page, 'Show as grid');
  await longPressFile(page, 'Goa beach 2.jpg');
  await captureWhenShown(page, 'browse-grid', '1 selected');
});

test('browse states', async ({ page }) => {
  await openApp(page, 'usb-read-only');
  await openDirectory(page, 'DCIM');
  await pressControl(page, 'Sort by');
  await pressControl(page, 'Show hidden files', 'switch');
  await pressControl(page, 'Name, A to Z', 'radio');
  await captureWhenShown(page, 'browse-hidden', '.thumbnails');
  await pressControl(page, 'Phone');
  await openDirectory(page, 'Android', 'data');
  await captureWhenShown(page, 'browse-unreadable', 'Locked by Android');
  await pressControl(page, 'SD card', 'radio');
  await pressControl(page, 'Download');
  await captureWhenShown(page, 'browse-empty', 'Nothing in here');
  await callPhone(page, 'storage.updateVolume', SD_ROOT, { mounted: false });
  await captureWhenShown(page, 'browse-volume-removed', 'was removed');
  await pressControl(page, 'USB drive', 'radio');
  await captureWhenShown(page, 'browse-read-only', 'Goa trip.zip');
  await callPhone(page, 'storage.updateVolume', USB_ROOT, { isPathAccessible: false });
  await captureWhenShown(page, 'browse-drive-without-path', 'Copy files from it');
});

test('browse while loading and after a failure', async ({ page }) => {
  await openApp(page, 'directory-faults');
  await openDirectory(page, 'Alarms');
  await captureWhenShown(page, 'browse-loading', page.getByRole('progressbar', { name: 'Loading' }));
  await pressControl(page, 'Phone');
  await pressControl(page, 'Podcasts');
  await captureWhenShown(page, 'browse-error', 'Retry');
});

test('search', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Search', 'tab');
  await captureWhenShown(page, 'search-recent', 'Electricity bill Dec.pdf');
  await captureState(page, 'search-recent-landscape', { getViewport: rotateViewport });
  await pressControl(page, 'Favourites', 'tab');
  await captureWhenShown(page, 'search-no-favourites', 'No favourites yet');
  const field = page.getByRole('textbox', { name: 'Search your files' });
  await field.fill('goa');
  await page.getByRole('button', { name: 'Sort by' }).waitFor();
  await captureWhenShown(page, 'search-results', 'Goa packing list.txt');
  await captureState(page, 'search-results-landscape', { getViewport: rotateViewport });
  await pressControl(page, 'PDF', 'checkbox');
  await field.fill('zebra');
  await captureWhenShown(page, 'search-no-match', 'No match');
  await pressControl(page, 'Clear search');
  await pressControl(page, 'Show as grid');
  await captureWhenShown(page, 'search-pdf-grid', 'Lab report.pdf');
});

test('search on an empty phone', async ({ page }) => {
  await openApp(page, 'empty-phone');
  await pressControl(page, 'Search', 'tab');
  await captureWhenShown(page, 'search-no-recent', 'Browse files');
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
  await page.getByRole('button', { name: 'More actions for Download' }).waitFor();
  await captureWhenShown(page, 'search-favourites', 'Not available now');
});
