import type { Locator, Page } from '@playwright/test';

import { openApp, openFromMore, pressControl, submitRequest, test } from '@/tests/e2e/preview-page';

import { captureWhenShown } from './capture-when-shown';

/** The screens whose content comes from the database, and how each is opened, the first from Ask. */
const SCREENS: Record<string, (page: Page) => Promise<void>> = {
  result: (page) => submitRequest(page, 'videos'),
  search: (page) => pressControl(page, 'Search', 'tab'),
  clean: (page) => pressControl(page, 'Clean', 'tab'),
  trash: (page) => openFromMore(page, 'Trash'),
  recorder: (page) => openFromMore(page, 'Recorder'),
  reminders: (page) => openFromMore(page, 'Reminders'),
};

async function breakDatabaseReads(page: Page, behaviour: 'stall' | 'reject'): Promise<void> {
  await page.evaluate((chosenBehaviour) => {
    globalThis.almari.runtime.database.queryRows = () =>
      chosenBehaviour === 'stall' ? new Promise(() => {}) : Promise.reject(new Error('disk I/O error'));
  }, behaviour);
}

async function captureEachScreen(page: Page, stateName: string, expected: string | Locator): Promise<void> {
  for (const [screenName, openScreen] of Object.entries(SCREENS)) {
    await openScreen(page);
    await captureWhenShown(page, `${screenName}-${stateName}`, expected);
    const isTab = await page.getByRole('tab', { name: 'Ask' }).isVisible();
    if (!isTab) await pressControl(page, 'Back');
  }
}

test('screens while loading', async ({ page }) => {
  await openApp(page);
  await breakDatabaseReads(page, 'stall');
  await captureEachScreen(page, 'loading', page.getByRole('progressbar', { name: 'Loading' }));
});

test('screens after a failed read', async ({ page }) => {
  await openApp(page);
  await breakDatabaseReads(page, 'reject');
  await captureEachScreen(page, 'error', page.getByRole('heading', { name: 'That didn’t work' }));
});
