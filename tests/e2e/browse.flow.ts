import { INTERNAL_ROOT } from '@/dev/stand-ins/storage/simulated-storage';

import { chooseFileCommand, openDirectory } from './file-lists';
import { callPhone, expect, openApp, pressControl, test } from './preview-page';

const DOWNLOAD = `${INTERNAL_ROOT}/Download`;

test('a refresh keeps the scroll offset', async ({ page }) => {
  await openApp(page);
  await openDirectory(page, 'Download');
  const row = page.getByRole('button', { name: 'Lab report.pdf', exact: true });
  await page.getByRole('button', { name: 'Asha CV final.pdf', exact: true }).waitFor();
  await page.getByRole('heading', { name: 'Download' }).hover();
  await page.mouse.wheel(0, 500);
  await row.hover();
  const initialBox = await row.boundingBox();
  await callPhone(page, 'services.fileSystem.writeTextFile', `${DOWNLOAD}/Lab results.txt`, 'new');
  await expect(page.getByText('Lab results.txt')).toBeAttached();
  expect(await row.boundingBox()).toEqual(initialBox);
});

test('going up returns to the scroll offset of the parent', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 600 });
  await openApp(page);
  await openDirectory(page);
  const row = page.getByRole('button', { name: 'Download', exact: true });
  await row.waitFor();
  await page.getByRole('heading', { name: 'Phone' }).hover();
  await page.mouse.wheel(0, 200);
  await expect(page.getByRole('radio', { name: 'Phone' })).not.toBeInViewport();
  const initialBox = await row.boundingBox();
  await row.click();
  await expect(page.getByRole('heading', { name: 'Download' })).toBeInViewport();
  await pressControl(page, 'Phone');
  await expect.poll(() => row.boundingBox()).toEqual(initialBox);
});

test('Show in folder scrolls to the file, below the path', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Search', 'tab');
  await page.getByRole('textbox', { name: 'Search your files' }).fill('wedding album');
  await chooseFileCommand(page, 'Wedding album.zip', 'Show in folder');
  await expect(page.getByRole('tab', { name: 'Browse', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Wedding album.zip', exact: true })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('heading', { name: 'Download' }).last()).toBeInViewport();
});
