import type { Page } from '@playwright/test';

import type { UiLanguage } from '@/constants/languages';
import { INTERNAL_ROOT } from '@/dev/stand-ins/storage/simulated-storage';
import { getBaseName } from '@/lib/files/paths';
import { translateMessage } from '@/tests/screenshots/messages';

import { longPressFile } from './file-lists';
import { callPhone, expect, openApp, pressControl, test } from './preview-page';

const FILE_NAME = 'बिल #3 – März (100%).txt';

async function recoverFromTrash(page: Page, language: UiLanguage): Promise<void> {
  const directoryName = `A. Steuer & कर ${language}`;
  const directoryPath = `${INTERNAL_ROOT}/${directoryName}`;
  const filePath = `${directoryPath}/${FILE_NAME}`;
  const translate = (englishText: string): RegExp => translateMessage(englishText, language);
  const pressMessage = (englishText: string, role?: 'tab') => pressControl(page, translate(englishText), role);
  const expectText = (path: string, expectedText: string) =>
    expect.poll(() => callPhone(page, 'services.fileSystem.readTextFile', path).catch(String)).toBe(expectedText);

  async function writeFile(text: string): Promise<void> {
    await callPhone(page, 'services.fileSystem.writeTextFile', filePath, text);
    await page.evaluate(
      (path) => globalThis.almari.runtime.fileIndex.recordChanges({ addedPaths: [path] }),
      directoryPath,
    );
  }

  async function trashRow(path: string): Promise<void> {
    await longPressFile(page, getBaseName(path));
    await pressMessage('Trash');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: translate('Move to trash') })
      .click();
    await expect.poll(() => callPhone(page, 'services.fileSystem.getFileInfo', path)).toBeNull();
  }

  async function restoreRow(name: string): Promise<void> {
    await pressControl(page, name);
    await page.getByRole('dialog').getByText(translate('Restore')).click();
  }

  await page.evaluate((uiLanguage) => globalThis.almari.runtime.settings.store.setState({ uiLanguage }), language);
  await callPhone(page, 'services.fileSystem.createDirectory', directoryPath);
  await writeFile('first');
  await pressMessage('Browse', 'tab');

  await test.step('Undo', async () => {
    await trashRow(directoryPath);
    await pressMessage('Undo');
    await expectText(filePath, 'first');
  });

  await test.step('trash a file, and then its directory with a newer file of the same name', async () => {
    await pressControl(page, directoryName);
    await trashRow(filePath);
    await writeFile('second');
    await pressControl(page, translate('Phone'));
    await trashRow(directoryPath);
    await pressMessage('More', 'tab');
    await pressMessage('Trash');
  });

  await test.step('restore into a directory that no longer exists', async () => {
    await restoreRow(FILE_NAME);
    await expectText(filePath, 'first');
  });

  await test.step('restore with a conflict', async () => {
    await restoreRow(directoryName);
    await pressMessage('Replace');
    await expectText(filePath, 'second');
    await restoreRow(FILE_NAME);
    await pressMessage('Keep both');
    await expectText(filePath.replace('.txt', ' (1).txt'), 'first');
    await pressMessage('Browse files');
  });
}

test('files that were trashed by mistake are recovered, in English, Hindi and German', async ({ page }) => {
  await openApp(page);
  for (const language of ['en', 'hi', 'de'] as const) await test.step(language, () => recoverFromTrash(page, language));
});
