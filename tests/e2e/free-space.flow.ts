import type { Page } from '@playwright/test';

import { GIB } from '@/constants/limits';
import { INTERNAL_ROOT } from '@/dev/stand-ins/storage/simulated-storage';
import { translateMessage } from '@/tests/screenshots/messages';

import { callPhone, expect, openApp, pressControl, submitRequest, test } from './preview-page';

const REQUESTS = [
  ['en', 'free 2 GB'],
  ['hi', '2 GB जगह खाली करो'],
  ['de', '2 GB Speicher freigeben'],
] as const;

function getFreeBytes(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const { lifecycle, storageMonitor } = globalThis.almari.runtime;
    // The engine writes its journal reserve at start-up, which takes space too.
    await lifecycle.waitUntilIdle();
    return (await storageMonitor.refreshState()).volumes[0].freeBytes;
  });
}

function listDirectory(page: Page, relativePath: string): Promise<unknown> {
  return callPhone(page, 'services.fileSystem.listDirectory', `${INTERNAL_ROOT}/${relativePath}`);
}

for (const [language, request] of REQUESTS) {
  test(`"${request}" ends with 2 GB more free, and with one copy of each photo`, async ({ page }) => {
    const translate = (englishText: string): RegExp => translateMessage(englishText, language);

    async function confirmAndDeleteForever(): Promise<void> {
      for (const label of ['Move to trash', 'Delete these forever', 'Delete'])
        await pressControl(page, translate(label));
      await expect(page.getByRole('heading', { name: translate('{{size}} deleted') })).toBeVisible();
      await pressControl(page, translate('Done'));
    }

    await openApp(page, 'cluttered', ...(language === 'en' ? [] : [language]));
    const initialFreeBytes = await getFreeBytes(page);

    await submitRequest(page, request);
    await pressControl(page, translate('Trash {{count, number}} files · {{size}}'));
    await confirmAndDeleteForever();
    await page.getByText(translate('Large files')).click();
    await pressControl(page, translate('Select all'));
    await pressControl(page, translate('Trash'));
    await confirmAndDeleteForever();
    await pressControl(page, translate('Back'));

    await expect(page.getByRole('heading', { name: translate('{{size}} freed') })).toBeVisible();
    expect((await getFreeBytes(page)) - initialFreeBytes).toBeGreaterThan(2 * GIB);
    expect(await listDirectory(page, 'Pictures/Goa')).toHaveLength(8);
    expect(await listDirectory(page, 'Download/From Ravi')).toEqual([]);
  });
}
