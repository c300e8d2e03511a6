import type { Page } from '@playwright/test';

import { INTERNAL_ROOT } from '@/dev/stand-ins/storage/simulated-storage';
import type { FileInfo } from '@/lib/files/file-info';

import { chooseFileCommand, longPressFile, openDirectory } from './file-lists';
import { callPhone, expect, openApp, pressControl, test } from './preview-page';

const DOWNLOAD = `${INTERNAL_ROOT}/Download`;

async function listNames(page: Page, directoryPath: string): Promise<string[]> {
  const entries = (await callPhone(page, 'services.fileSystem.listDirectory', directoryPath)) as FileInfo[];
  return entries.map((entry) => entry.name).sort();
}

test('tidying Downloads: file two bills, rename one, trash a package and undo', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 1800 });
  await openApp(page);
  await openDirectory(page, 'Download');

  await longPressFile(page, 'Stromrechnung.pdf');
  await pressControl(page, 'Insurance renewal.pdf', 'checkbox');
  await expect(page.getByRole('heading', { name: /^2 selected/ })).toBeVisible();
  await pressControl(page, 'Move');
  await page.getByRole('dialog').getByRole('button', { name: 'New folder' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Bills');
  await pressControl(page, 'Create');
  await expect(page.getByRole('heading', { name: 'Bills' })).toBeVisible();
  await pressControl(page, 'Move here');
  await expect(page.getByRole('button', { name: 'Stromrechnung.pdf', exact: true })).toBeHidden();

  await chooseFileCommand(page, 'CityMetro-4.2.0.apk', 'Trash');
  await pressControl(page, /trash$/i);
  await page.getByRole('alert').filter({ hasText: 'trash' }).getByRole('button', { name: 'Undo' }).click();
  await expect.poll(() => listNames(page, DOWNLOAD)).toContain('CityMetro-4.2.0.apk');

  await pressControl(page, 'Bills');
  await chooseFileCommand(page, 'Stromrechnung.pdf', 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Power.pdf');
  await pressControl(page, 'Rename');
  await expect(page.getByRole('button', { name: 'Power.pdf', exact: true })).toBeVisible();
  expect(await listNames(page, `${DOWNLOAD}/Bills`)).toEqual(['Insurance renewal.pdf', 'Power.pdf']);
});

test('a refresh keeps the scroll offset', async ({ page }) => {
  await openApp(page);
  await openDirectory(page, 'Download');
  const row = page.getByRole('button', { name: 'Lab report.pdf', exact: true });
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
  await page.getByRole('heading', { name: 'Phone' }).hover();
  await page.mouse.wheel(0, 200);
  await expect(page.getByRole('radio', { name: 'Phone' })).not.toBeInViewport();
  const initialBox = await row.boundingBox();
  await row.click();
  await expect(page.getByRole('heading', { name: 'Download' })).toBeInViewport();
  await pressControl(page, 'Phone');
  await expect.poll(() => row.boundingBox()).toEqual(initialBox);
});
