import { expect, openApp, pressControl, submitRequest, test } from '@/tests/e2e/preview-page';

import { captureSheet, captureState } from './capture-state';

test('onboarding and limited mode', async ({ page }) => {
  await openApp(page, 'first-run');
  await captureState(page, 'onboarding');
  await pressControl(page, 'Allow access');
  await pressControl(page, 'Deny');
  await expect(page.getByText(/Access is still off/)).toBeVisible();
  await captureState(page, 'onboarding-denied');
  await pressControl(page, 'Continue without access');
  await pressControl(page, 'Pick photos or videos');
  await pressControl(page, 'Pick camera photos');
  await expect(page.getByRole('button', { name: /^IMG_/ }).first()).toBeVisible();
  await captureState(page, 'ask-limited');
  await pressControl(page, 'Browse', 'tab');
  await captureState(page, 'browse-access-off');
});

test('Ask', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('New today')).toBeVisible();
  await captureState(page, 'ask-first-use');
  const userTexts = ['screenshots from last month', 'bijli ka bill', 'big videos'];
  for (const request of userTexts) {
    await submitRequest(page, request);
    await expect(page.getByRole('heading', { name: /^\d+ files?$/ })).toBeVisible();
    await pressControl(page, 'Back');
  }
  await captureState(page, 'ask-history', { userTexts });
  await page.evaluate(() =>
    globalThis.almari.runtime.fileIndex.store.setState({
      isScanning: true,
      isFirstScan: true,
      scannedFileCount: 12480,
    }),
  );
  await captureState(page, 'ask-indexing', { userTexts });
  await captureSheet(page, 'ask-language-picker', {
    open: () => pressControl(page, /English$|हिन्दी$|Deutsch$|Français$/),
  });
});

test('More', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'More', 'tab');
  await captureState(page, 'more');
});
