import { GIB } from '@/constants/limits';
import { INTERNAL_ROOT } from '@/dev/stand-ins/storage/simulated-storage';
import { callPhone, expect, openApp, pressControl, submitRequest, test } from '@/tests/e2e/preview-page';

import { captureSheet, captureState } from './capture-state';

test('clean overview and its lists', async ({ page }) => {
  await openApp(page, 'cluttered', 'usage-access');
  await pressControl(page, 'Clean', 'tab');
  await page.getByRole('button', { name: /^Duplicates, 1\d exact/ }).waitFor();
  await captureState(page, 'clean-overview');
  await page.getByRole('button', { name: /^Excluded folders/ }).scrollIntoViewIfNeeded();
  await captureState(page, 'clean-cards');
  await pressControl(page, /^Large files/);
  await captureState(page, 'clean-large-files', { userTexts: ['WhatsApp Video'] });
  await pressControl(page, 'Select');
  await pressControl(page, 'Himalaya documentary.mp4', 'checkbox');
  await captureState(page, 'clean-selection', { userTexts: ['WhatsApp Video'] });
  await pressControl(page, 'Select all');
  await captureSheet(page, 'clean-confirm-protected', {
    open: (translate) => pressControl(page, translate('Trash')),
  });
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Clear selection');
  await pressControl(page, 'Back');
  await pressControl(page, /^Chat media/);
  await pressControl(page, 'Type');
  await pressControl(page, /^Photos/);
  await captureState(page, 'clean-chat-media');
  await pressControl(page, 'Back');
  await pressControl(page, /^Unused apps/);
  await captureState(page, 'clean-unused-apps');
  await pressControl(page, 'Back');
  await pressControl(page, /^Excluded folders/);
  await captureState(page, 'clean-exclusions');
});

test('duplicates and the result', async ({ page }) => {
  await openApp(page, 'cluttered');
  await submitRequest(page, 'find duplicates');
  await page.getByRole('button', { name: /^Trash \d+ files/ }).waitFor();
  await captureState(page, 'clean-duplicates');
  await captureSheet(page, 'clean-confirm', {
    userTexts: ['From Ravi · 8'],
    open: (translate) => pressControl(page, translate('Trash {{count, number}} files · {{size}}')),
  });
  await pressControl(page, 'Move to trash');
  await page.getByRole('heading', { name: /in the trash/ }).waitFor();
  await captureState(page, 'clean-result');
  await pressControl(page, 'Delete these forever');
  await pressControl(page, 'Delete');
  await page.getByRole('heading', { name: /deleted/ }).waitFor();
  await captureState(page, 'clean-freed');
});

test('free-space plan', async ({ page }) => {
  await openApp(page, 'cluttered', 'usage-access');
  await submitRequest(page, 'free 2 GB');
  await page.getByText(/short of/).waitFor();
  await captureState(page, 'clean-plan', { userTexts: ['free 2 GB'] });
  await callPhone(page, 'storage.updateVolume', INTERNAL_ROOT, { freeBytes: 40 * GIB });
  await page.getByRole('heading', { name: /freed$/ }).waitFor();
  await captureState(page, 'clean-plan-reached', { userTexts: ['free 2 GB'] });
});

test('scanning, paused and without usage access', async ({ page }) => {
  await openApp(page, 'hashing-stalls');
  await pressControl(page, 'Clean', 'tab');
  await page.getByRole('button', { name: /^Large files/ }).waitFor();
  await captureState(page, 'clean-scanning');
  await pressControl(page, 'Pause');
  await captureState(page, 'clean-paused');
  await pressControl(page, /^Unused apps/);
  await captureState(page, 'clean-usage-denied');
});

test('nothing to clean', async ({ page }) => {
  await openApp(page, 'empty-phone');
  await pressControl(page, 'Clean', 'tab');
  await expect(page.getByRole('heading', { name: 'Nothing to clean' })).toBeVisible();
  await captureState(page, 'clean-nothing');
});
