import type { Page } from '@playwright/test';

import { expect, pressControl } from './preview-page';

/** Finds a file in the Search tab and opens it. The other matches of `searchText` become its siblings. */
export async function openFileByName(page: Page, fileName: string, searchText = fileName): Promise<void> {
  await pressControl(page, 'Search', 'tab');
  await page.getByRole('searchbox').or(page.getByRole('textbox')).last().fill(searchText);
  // Recent can list the same file, in a row that is recycled when the matches arrive.
  await page.getByRole('button', { name: 'Sort by' }).waitFor();
  await pressControl(page, fileName);
  await expect(page.getByRole('heading', { name: fileName })).toBeVisible();
}
