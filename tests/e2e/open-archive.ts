import type { Page } from '@playwright/test';

import { pressControl } from './preview-page';

export async function openArchive(page: Page, fileName: string): Promise<void> {
  await pressControl(page, 'Search', 'tab');
  await page.getByRole('searchbox').or(page.getByRole('textbox')).last().fill(fileName);
  await pressControl(page, fileName);
}
