import type { Page } from '@playwright/test';

import { pressControl } from './preview-page';

export async function openDirectory(page: Page, ...names: string[]): Promise<void> {
  await pressControl(page, 'Browse', 'tab');
  for (const name of names) await pressControl(page, name);
}

export function longPressFile(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click({ delay: 700 });
}

export async function chooseFileCommand(page: Page, fileName: string, commandLabel: string): Promise<void> {
  await pressControl(page, `More actions for ${fileName}`);
  await pressControl(page, commandLabel);
}
