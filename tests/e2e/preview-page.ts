import { test as baseTest, expect, type Page } from '@playwright/test';

import { ASK_MESSAGES } from '@/data/translations/ask';

const COMPOSER_LABEL = new RegExp(`^(${Object.values(ASK_MESSAGES.request).join('|')})$`);

/** A Playwright `test` that fails when the page logs an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      // react-native-web logs this for every BackHandler subscription; a browser has no Back button.
      const isBackHandlerNotice = message.text().startsWith('BackHandler is not supported');
      if (message.type() === 'error' && !isBackHandlerNotice) errorMessages.push(message.text());
    });
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});

export { expect };

/** Opens a fresh copy of the sample phone with the given scenarios, and waits for its first scan. */
export async function openApp(page: Page, ...scenarioNames: string[]): Promise<void> {
  await page.goto(`/?scenario=${['default', ...scenarioNames].join(',')}`, { timeout: 150_000 });
  await page.getByRole('tab').or(page.getByRole('button')).first().waitFor();
  await page.evaluate(() => globalThis.almari.runtime.fileIndex.waitForScan());
}

/** Calls a method of the SimulatedPhone, such as `storage.updateVolume`. */
export function callPhone(page: Page, methodPath: string, ...args: unknown[]): Promise<unknown> {
  return page.evaluate((call) => globalThis.almari.callPhone(...call), [methodPath, ...args]);
}

export function pressControl(page: Page, name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button') {
  return page.getByRole(role, { name, exact: true }).last().click();
}

/** Types `text` into the composer of the current screen and submits it. */
export async function submitRequest(page: Page, text: string): Promise<void> {
  const composer = page.getByRole('textbox', { name: COMPOSER_LABEL });
  await composer.fill(text);
  await composer.press('Enter');
}

export async function openFromMore(page: Page, screenName: string | RegExp): Promise<void> {
  await pressControl(page, 'More', 'tab');
  await pressControl(page, screenName);
}
