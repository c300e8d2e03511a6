import type { Page } from '@playwright/test';

import { chooseFileCommand, openDirectory } from '@/tests/e2e/file-lists';
import { callPhone, expect, openApp, pressControl, submitRequest, test } from '@/tests/e2e/preview-page';

import { captureSheet, captureState } from './capture-state';
import { captureWhenShown } from './capture-when-shown';

const QUESTION = 'how much is the amount due on my electricity bill?';
const SUMMARY_REQUEST = 'summarise the rent agreement pdf';

async function openModels(page: Page, ...scenarioNames: string[]): Promise<void> {
  await openApp(page, ...scenarioNames);
  await pressControl(page, 'More', 'tab');
  await pressControl(page, /^AI models/);
}

test('model downloads', async ({ page }) => {
  await openModels(page, 'little-memory', 'battery-low', 'mobile-data');
  await captureWhenShown(page, 'models-absent', 'Get Standard');
  await captureSheet(page, 'models-mobile-data', {
    async open(translate) {
      await page
        .getByRole('button', { name: translate('Get {{tier}}') })
        .nth(1)
        .click();
      await page.getByText(translate('Use mobile data?')).waitFor();
    },
  });
  await pressControl(page, 'Download');
  await expect(page.getByText(/^[23]\d\d\sMB of/)).toBeVisible();
  await page.evaluate(() => globalThis.almari.runtime.modelManager.pauseDownload('standard'));
  await captureWhenShown(page, 'models-paused', 'Resume');

  await callPhone(page, 'services.connectionMonitor.setConnectionType', 'none');
  await pressControl(page, 'Get Pro');
  await expect(page.getByText('You’re offline')).toBeVisible();
  // These two states last only moments, so they are set directly.
  for (const state of ['downloading', 'verifying'] as const) {
    await page.evaluate((newState) => {
      const { store } = globalThis.almari.runtime.modelManager;
      const [basic, standard, ...others] = store.getState().models;
      const downloadedBytes = newState === 'verifying' ? standard.sizeBytes : standard.downloadedBytes;
      store.setState({ models: [basic, { ...standard, state: newState, downloadedBytes }, ...others] });
    }, state);
    await captureState(page, `models-${state}`);
  }
  await page.getByText(/never uploaded/).scrollIntoViewIfNeeded();
  await captureState(page, 'models-offline');
});

test('shared models and a full phone', async ({ page }) => {
  await openModels(page, 'sibling-model', 'storage-full');
  await captureWhenShown(page, 'models-sibling', /No download needed/);
  await pressControl(page, 'Get Standard');
  await captureWhenShown(page, 'models-storage-full', 'Free up space');
});

test('replies', async ({ page }) => {
  // Every photo and document of the sample phone is read first.
  test.slow();
  await openApp(page, 'standard-ready', 'skip-photos');
  await page.evaluate(() => globalThis.almari.runtime.lifecycle.waitUntilIdle());
  for (const [request, text, stateName] of [
    [QUESTION, 'Found in', 'ai-answer'],
    ['summarise my electricity bill', 'Which document?', 'ai-choose-document'],
    ['summarise the dragon manual', 'No such document', 'ai-no-document'],
    ['zip the electricity bills and send them to Ravi', 'Start step 1', 'ai-plan'],
  ] as const) {
    await submitRequest(page, request);
    await captureWhenShown(page, stateName, text, { userTexts: [request] });
    await pressControl(page, 'Back');
  }
  await pressControl(page, 'More', 'tab');
  await pressControl(page, /^AI models/);
  await captureWhenShown(page, 'models-ready', /files read/);
  await captureSheet(page, 'models-delete', {
    async open(translate) {
      await page
        .getByRole('button', { name: translate('Delete {{tier}}') })
        .first()
        .click();
      await page.getByText(translate('Delete, and keep the text')).waitFor();
    },
  });
});

test('a streaming summary', async ({ page }) => {
  await openApp(page, 'standard-ready', 'stalled-reply', 'battery-low');
  await submitRequest(page, SUMMARY_REQUEST);
  await captureWhenShown(page, 'ai-summary-streaming', /Landlord/);
  await pressControl(page, 'Stop');
  await captureWhenShown(page, 'ai-summary-stopped', 'Stopped before the end.');
});

test('the summary sheet of the file menu', async ({ page }) => {
  await openApp(page, 'standard-ready', 'battery-low');
  await openDirectory(page, 'Download');
  await chooseFileCommand(page, 'Insurance renewal.pdf', 'Summarise');
  await expect(page.getByText(/Banyan Health/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Stop' })).toBeHidden();
  await captureState(page, 'ai-summary-sheet');
});

test('notices', async ({ page }) => {
  await openApp(page, 'basic-ready', 'battery-low');
  await submitRequest(page, 'electricity bill');
  await captureWhenShown(page, 'ai-partly-read', /so far\. More may turn up/);
  await pressControl(page, 'Back');
  await submitRequest(page, 'how much juice does this have');
  await captureWhenShown(page, 'ai-model-parsed', /AI worked out what you meant/);
});

test('without a model', async ({ page }) => {
  await openApp(page);
  await submitRequest(page, QUESTION);
  await captureWhenShown(page, 'ai-model-needed', 'Files that may help');
});
