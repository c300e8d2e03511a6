import { expect, openApp, pressControl, submitRequest, test } from '@/tests/e2e/preview-page';

import { captureState } from './capture-state';

const SEARCH_STATES = [
  ['result-grid', 'camera photos', /^\d+ files$/],
  ['result-document', 'bijli ka bill', /^\d+ files?$/],
  ['result-no-match', 'large pdfs in Downloads', 'No files match'],
  ['result-low-confidence', 'delete all photos except the ones from Goa', 'Nothing was changed'],
] as const;

test('search results', async ({ page }) => {
  await openApp(page);
  for (const [stateName, request, expectedText] of SEARCH_STATES) {
    await submitRequest(page, request);
    await expect(page.getByText(expectedText).filter({ visible: true })).toBeVisible();
    await captureState(page, stateName);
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
  await pressControl(page, 'Report this reply');
  await captureState(page, 'result-report');
  await pressControl(page, 'Something else');
  await page.getByRole('button', { name: 'Lab report.pdf', exact: true }).click({ delay: 700 });
  await captureState(page, 'result-selection');
});

test('file actions', async ({ page }) => {
  await openApp(page);
  await submitRequest(page, 'move photos to SD card');
  await expect(page.getByRole('button', { name: 'Move', exact: true })).toBeVisible();
  await captureState(page, 'result-confirm');
  await pressControl(page, 'Cancel');
  await captureState(page, 'result-action-cancelled');
  await pressControl(page, 'Back');
  await submitRequest(page, 'copy pdfs to the Trips folder');
  await expect(page.getByText('Where to?')).toBeVisible();
  await captureState(page, 'result-destination');
});

test('absent SD card', async ({ page }) => {
  await openApp(page, 'no-sd-card');
  await submitRequest(page, 'move pdfs to SD card');
  await expect(page.getByText('There is no SD card in this phone.')).toBeVisible();
  await captureState(page, 'result-no-sd-card');
});
