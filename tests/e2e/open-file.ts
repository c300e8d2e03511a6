import type { Page } from '@playwright/test';

import { pressControl } from './preview-page';

/** Finds a file in the Search tab and opens it. The other matches of `searchText` become its siblings. */
export async function openFileByName(page: Page, fileName: string, searchText = fileName): Promise<void> {
  await pressControl(page, 'Search', 'tab');
  await page.getByRole('textbox', { name: 'Search your files' }).fill(searchText);
  // Recent can list the same file, in a row that is recycled when the matches arrive.
  await page.getByRole('button', { name: 'Sort by' }).waitFor();
  await pressControl(page, fileName);
  await page.getByRole('button', { name: 'Back', exact: true }).first().waitFor();
}
