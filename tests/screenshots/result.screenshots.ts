import type { Page } from '@playwright/test';

import { longPressFile } from '@/tests/e2e/file-lists';
import { expect, openApp, pressControl, submitRequest, test } from '@/tests/e2e/preview-page';

import { captureSheet, captureState } from './capture-state';

const SEARCH_STATES = [
  ['result-grid', 'camera photos', /^\d+ files$/],
  ['result-document', 'bijli ka bill', /^\d+ files?$/],
  ['result-directories', 'Goa photos', 'Folders'],
  ['result-missing-directory', 'photos in the Manali folder', /^No folder on this phone/],
  ['result-offered-action', 'bill hatao', /^Are these the files/],
  ['result-unsure', 'goa', 'Is this what you meant?'],
  ['result-no-match', 'large pdfs in Downloads', 'No files match'],
  ['result-low-confidence', 'delete all photos except the ones from Goa', 'Nothing was changed'],
] as const;

/** Presses the button of the result's action, whose label ends with an ellipsis, and waits for its sheet. */
async function reopenAction(page: Page): Promise<void> {
  await page.getByRole('button', { name: /…$/ }).click();
  await page.getByRole('dialog').waitFor();
}

test('search results', async ({ page }) => {
  await openApp(page);
  for (const [stateName, request, expectedText] of SEARCH_STATES) {
    await submitRequest(page, request);
    await expect(page.getByText(expectedText).filter({ visible: true })).toBeVisible();
    await captureState(page, stateName, { userTexts: [request] });
    await pressControl(page, 'Back');
  }
});

test('result list, selection and sheets', async ({ page }) => {
  await openApp(page);
  await submitRequest(page, 'pdfs from last week in Downloads');
  await expect(page.getByRole('heading', { name: '7 files' })).toBeVisible();
  await captureState(page, 'result-list');
  await pressControl(page, 'Add a filter');
  await captureState(page, 'result-filters');
  await pressControl(page, 'Show files');
  await captureSheet(page, 'result-report', {
    open: (translate) => pressControl(page, translate('Report this reply')),
  });
  await pressControl(page, 'Something else');
  await longPressFile(page, 'Lab report.pdf');
  await captureState(page, 'result-selection');
  await page.evaluate(() => {
    globalThis.almari.runtime.fileIndex.listMatches = () => new Promise(() => undefined);
  });
  await pressControl(page, 'Select all');
  await captureState(page, 'result-selecting-all');
});

test('file actions', async ({ page }) => {
  await openApp(page);
  await submitRequest(page, 'move photos to SD card');
  await pressControl(page, 'Cancel');
  await captureState(page, 'result-action-cancelled', { userTexts: ['move photos to SD card'] });
  await captureSheet(page, 'result-confirm', { open: () => reopenAction(page) });
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Back');
  await submitRequest(page, 'copy pdfs to the Trips folder');
  await page.getByRole('dialog').waitFor();
  await page.keyboard.press('Escape');
  await captureSheet(page, 'result-destination', { open: () => reopenAction(page) });
  await page.keyboard.press('Escape');
  await submitRequest(page, 'zip the files in the Ladakh folder');
  await page.getByRole('dialog').waitFor();
  await page.keyboard.press('Escape');
  await captureSheet(page, 'result-source', { open: () => reopenAction(page) });
});

test('absent SD card', async ({ page }) => {
  await openApp(page, 'no-sd-card');
  await submitRequest(page, 'move pdfs to SD card');
  await expect(page.getByText('There is no SD card in this phone.')).toBeVisible();
  await captureState(page, 'result-no-sd-card', { userTexts: ['move pdfs to SD card'] });
});
