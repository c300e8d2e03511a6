import type { Page } from '@playwright/test';

import { INTERNAL_ROOT } from '@/dev/stand-ins/storage/simulated-storage';
import type { FileInfo } from '@/lib/files/file-info';
import { translateMessage } from '@/tests/screenshots/messages';

import { longPressFile } from './file-lists';
import { callPhone, expect, openApp, pressControl, test } from './preview-page';

const DOWNLOAD = `${INTERNAL_ROOT}/Download`;

type Translate = (englishText: string) => RegExp;

async function listNames(page: Page, directoryPath: string): Promise<string[]> {
  const entries = (await callPhone(page, 'services.fileSystem.listDirectory', directoryPath)) as FileInfo[];
  return entries.map((entry) => entry.name).sort();
}

async function chooseCommand(page: Page, t: Translate, fileName: string, commandLabel: string): Promise<void> {
  const menuButtons = page.getByRole('button', { name: t('More actions for {{name}}') });
  await menuButtons.and(page.getByLabel(fileName)).click();
  await pressControl(page, t(commandLabel));
}

function waitForHighlight(page: Page, fileName: string): Promise<void> {
  const row = page.getByRole('button', { name: fileName, exact: true }).locator('../..');
  return expect(row).not.toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
}

async function sendDocument(page: Page, t: Translate): Promise<void> {
  await pressControl(page, t('Search'), 'tab');
  await page.getByRole('textbox', { name: t('Search your files') }).fill('passp');
  await pressControl(page, 'Passport.pdf');
  await pressControl(page, t('Share'));
  const shareSheet = page.getByRole('dialog', { name: /^Android/ });
  await expect(shareSheet).toContainText('Passport.pdf');
  await shareSheet.getByRole('button').first().click();
  await pressControl(page, t('Back'));
}

async function organizeDownloads(page: Page, t: Translate): Promise<void> {
  await pressControl(page, t('Browse'), 'tab');
  await pressControl(page, 'Download');
  await longPressFile(page, 'Stromrechnung.pdf');
  await pressControl(page, 'Insurance renewal.pdf', 'checkbox');
  await pressControl(page, t('Move'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('New folder') })
    .click();
  await page.getByRole('textbox', { name: t('Name') }).fill('Bills');
  await pressControl(page, t('Create'));
  await expect(page.getByRole('heading', { name: 'Bills' })).toBeVisible();
  await pressControl(page, t('Move here'));
  await expect.poll(() => listNames(page, `${DOWNLOAD}/Bills`)).toEqual(['Insurance renewal.pdf', 'Stromrechnung.pdf']);
  await expect(page.getByRole('button', { name: 'Stromrechnung.pdf', exact: true })).toBeHidden();

  await chooseCommand(page, t, 'Lab report.pdf', 'Rename');
  await page.getByRole('textbox', { name: t('Name') }).fill('Blood test.pdf');
  await pressControl(page, t('Rename'));
  await chooseCommand(page, t, 'Blood test.pdf', 'Trash');
  await pressControl(page, t('Move to trash'));
  await expect.poll(() => listNames(page, DOWNLOAD)).not.toContain('Blood test.pdf');
}

async function createZip(page: Page, t: Translate): Promise<void> {
  await chooseCommand(page, t, 'Bills', 'Make a ZIP');
  await pressControl(page, t('Create ZIP'));
  await pressControl(page, t('Show folder'));
  // The row is there already, and Show folder would close an archive that opened before it had navigated.
  await waitForHighlight(page, 'Bills.zip');
  await pressControl(page, 'Bills.zip');
  await pressControl(page, 'Bills');
  await expect(page.getByRole('checkbox', { name: 'Stromrechnung.pdf' })).toBeVisible();
  await pressControl(page, t('Back'));
  await pressControl(page, t('Back'));
}

async function extractProtectedArchive(page: Page, t: Translate): Promise<void> {
  await pressControl(page, 'Tax papers.zip');
  await pressControl(page, t('Extract here'));
  const passwordField = page.getByRole('dialog').getByLabel(t('Password'));
  await passwordField.fill('cupboard');
  await pressControl(page, t('Unlock'));
  await expect(page.getByText(t('That password is wrong. Check capital letters and try again.'))).toBeVisible();
  await passwordField.fill('almari');
  await pressControl(page, t('Unlock'));
  await pressControl(page, t('Show folder'));
  await pressControl(page, 'Income.csv');
  await expect(page.getByText(/April,86000/)).toBeVisible();
}

// The journeys share one page, since opening the app takes longer than any of them.
for (const language of ['en', 'hi', 'de'] as const) {
  test(`the everyday file journeys, in ${language}`, async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 1800 });
    await openApp(page, ...(language === 'en' ? [] : [language]));
    for (const runJourney of [sendDocument, organizeDownloads, createZip, extractProtectedArchive]) {
      await test.step(runJourney.name, () => runJourney(page, (text) => translateMessage(text, language)));
    }
  });
}
