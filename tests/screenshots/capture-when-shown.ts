import type { Locator, Page } from '@playwright/test';

import { captureState, type CaptureOptions } from './capture-state';

/** Waits until `expected`, a text or a locator, is visible, then captures the state `name`. */
export async function captureWhenShown(
  page: Page,
  name: string,
  expected: string | RegExp | Locator,
  options?: CaptureOptions,
): Promise<void> {
  const locator = typeof expected === 'string' || expected instanceof RegExp ? page.getByText(expected) : expected;
  await locator.filter({ visible: true }).last().waitFor({ timeout: 60_000 });
  await captureState(page, name, options);
}
