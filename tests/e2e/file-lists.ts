import type { Page } from '@playwright/test';

import { pressControl } from './preview-page';

export async function openDirectory(page: Page, ...names: string[]): Promise<void> {
  await pressControl(page, 'Browse', 'tab');
  for (const name of names) await pressControl(page, name);
}

/** Holds until the file is selected: in a busy browser, a timed release can overtake the long-press timer. */
export async function longPressFile(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).hover();
  await page.mouse.down();
  await page.getByRole('checkbox', { name, exact: true, checked: true }).waitFor();
  await page.mouse.up();
}

export async function chooseFileCommand(page: Page, fileName: string, commandLabel: string): Promise<void> {
  await pressControl(page, `More actions for ${fileName}`);
  await pressControl(page, commandLabel);
}
