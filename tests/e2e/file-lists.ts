import type { Page } from '@playwright/test';

import { pressControl } from './preview-page';

export async function openDirectory(page: Page, ...names: string[]): Promise<void> {
  await pressControl(page, 'Browse', 'tab');
  for (const name of names) await pressControl(page, name);
}

export async function longPressFile(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click({ delay: 700 });
  // A browser replaces the element when its role changes, and the hover state ends only after a new hover.
  await page.getByRole('checkbox', { name, exact: true }).hover({ position: { x: 1, y: 1 } });
}

export async function chooseFileCommand(page: Page, fileName: string, commandLabel: string): Promise<void> {
  await pressControl(page, `More actions for ${fileName}`);
  await pressControl(page, commandLabel);
}
