import { ARCHIVES_MESSAGES } from '@/data/translations/archives';
import { ASK_MESSAGES } from '@/data/translations/ask';
import { CLEAN_MESSAGES } from '@/data/translations/clean';
import { COMMON_MESSAGES } from '@/data/translations/common';
import { TRANSFERS_MESSAGES } from '@/data/translations/transfers';
import { TRASH_MESSAGES } from '@/data/translations/trash';
import { INTERNAL_ROOT } from '@/dev/stand-ins/storage/simulated-storage';
import { callPhone, expect, openApp, pressControl, test } from '@/tests/e2e/preview-page';

// These sheets get their text when they open, so captureState's change of language does not reach it.

test.use({ viewport: { width: 360, height: 720 } });

for (const language of ['de', 'hi'] as const) {
  test(`sheets that open in ${language}`, async ({ page }) => {
    async function captureSheet(stateName: string, expectedText: string): Promise<void> {
      await expect(page.getByText(expectedText, { exact: true }).last()).toBeVisible();
      await page.waitForFunction(() => !globalThis.almari.hasPendingCalls());
      await page.screenshot({ path: `screenshots/translated-${stateName}.${language}-360.png` });
    }
    const pressCancel = () => pressControl(page, COMMON_MESSAGES.cancel[language]);
    const pressBack = () => pressControl(page, COMMON_MESSAGES.back[language]);

    await openApp(page, language, 'filled-trash');
    const composer = page.getByRole('textbox', { name: ASK_MESSAGES.request[language], exact: true });
    await composer.fill('move photos to SD card');
    await composer.press('Enter');
    await captureSheet('confirm-move', COMMON_MESSAGES.seeAll[language]);
    await pressCancel();
    await pressBack();

    await pressControl(page, COMMON_MESSAGES.tab_Search[language], 'tab');
    await page.getByRole('searchbox').or(page.getByRole('textbox')).last().fill('Tax papers.zip');
    await pressControl(page, 'Tax papers.zip');
    await pressControl(page, ARCHIVES_MESSAGES.extractHere[language]);
    await captureSheet('password', ARCHIVES_MESSAGES.passwordTitle[language]);
    await pressCancel();
    await pressBack();

    await pressControl(page, COMMON_MESSAGES.tab_More[language], 'tab');
    await pressControl(page, TRASH_MESSAGES.title[language]);
    await callPhone(
      page,
      'services.fileSystem.writeTextFile',
      `${INTERNAL_ROOT}/Pictures/Goa/Goa beach 7.jpg`,
      'edited',
    );
    await pressControl(page, 'Goa beach 7.jpg');
    await captureSheet('trash-item-menu', TRASH_MESSAGES.deleteForever[language]);
    await pressControl(page, new RegExp(`^${TRASH_MESSAGES.restore[language]}`));
    await captureSheet('conflict', TRANSFERS_MESSAGES.keepBoth[language]);
    await pressCancel();
    await pressControl(page, TRASH_MESSAGES.emptyTrash[language]);
    await captureSheet('delete-forever', TRASH_MESSAGES.emptyTrashTitle[language]);
    await pressCancel();
    await pressBack();

    await pressControl(page, COMMON_MESSAGES.tab_Clean[language], 'tab');
    await pressControl(page, new RegExp(`^${CLEAN_MESSAGES.duplicates[language]}`));
    await pressControl(page, new RegExp(CLEAN_MESSAGES.trashFiles_other[language].replace(/{{.*}}/, '\\d+')));
    await captureSheet('confirm-trash', COMMON_MESSAGES.cancel[language]);
  });
}
