import type { Locator, Page } from '@playwright/test';

import { openApp, openFromMore, pressControl, submitRequest, test } from '@/tests/e2e/preview-page';

import { captureSheet } from './capture-state';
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

/** Playwright fixes the locale of a page when it opens it. */
function setSystemLocale(page: Page, locale: string): Promise<void> {
  return page.evaluate((systemLocale) => {
    const options = { ...new Intl.DateTimeFormat().resolvedOptions(), locale: systemLocale };
    Intl.DateTimeFormat.prototype.resolvedOptions = () => options;
  }, locale);
}

/** FailureScreen follows the system's language and colour scheme, not the app's settings. */
async function captureFailureScreen(page: Page): Promise<void> {
  // React logs each error that the boundary catches.
  page.removeAllListeners('console');
  await captureSheet(page, 'failure', {
    async open(translate, { language, theme }) {
      await setSystemLocale(page, language);
      await page.emulateMedia({ colorScheme: theme });
      await page.getByRole('tab', { name: translate('Ask') }).waitFor();
      await page.evaluate(async () => {
        const { store } = globalThis.almari.runtime.settings;
        const state = store.getState();
        const faultyState = {
          ...state,
          get theme(): never {
            throw new Error('theme cannot be read');
          },
        };
        store.setState(faultyState, true);
        // React renders a store change before the next task.
        await new Promise((resolve) => setTimeout(resolve));
        store.setState(state, true);
      });
      await page.getByRole('tab').first().waitFor({ state: 'detached' });
    },
    close: (translate) => pressControl(page, translate('Retry')),
  });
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
  await captureFailureScreen(page);
});
