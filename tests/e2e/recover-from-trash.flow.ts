import { INTERNAL_ROOT } from '@/dev/stand-ins/storage/simulated-storage';

import { chooseFileCommand, openDirectory } from './file-lists';
import { callPhone, expect, openApp, pressControl, test } from './preview-page';

const CHAPTER_PATH = `${INTERNAL_ROOT}/Documents/Novel/Chapter 1.txt`;

test('a directory that was trashed by mistake is found in the trash and restored', async ({ page }) => {
  await openApp(page);
  const expectedText = await callPhone(page, 'services.fileSystem.readTextFile', CHAPTER_PATH);
  const directoryRow = page.getByRole('button', { name: 'Novel', exact: true });
  await openDirectory(page, 'Documents');
  await chooseFileCommand(page, 'Novel', 'Trash');
  await expect(page.getByRole('dialog')).toContainText('3 files');
  await pressControl(page, 'Move to trash');
  await expect(directoryRow).toBeHidden();

  await pressControl(page, 'More', 'tab');
  await pressControl(page, 'Trash');
  await expect(page.getByText('30 days left')).toBeVisible();
  await pressControl(page, 'Novel');
  await pressControl(page, /^Restore/);
  await expect(page.getByText('The trash is empty')).toBeVisible();

  await pressControl(page, 'Browse files');
  await expect(directoryRow).toBeVisible();
  expect(await callPhone(page, 'services.fileSystem.readTextFile', CHAPTER_PATH)).toBe(expectedText);
});
