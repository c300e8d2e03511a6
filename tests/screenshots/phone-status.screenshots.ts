import type { Page } from '@playwright/test';

import { captureState } from './capture-state';

import { callPhone, expect, openApp, pressControl, submitRequest, test } from '@/tests/e2e/preview-page';

async function openPhoneStatus(page: Page, ...scenarioNames: string[]) {
  await openApp(page, ...scenarioNames);
  await callPhone(page, 'services.linkSource.openLink', 'almari://status');
  await expect(page.getByText('Save battery')).toBeVisible();
}

async function captureCard(page: Page, heading: string, stateName: string) {
  await page
    .getByRole('heading', { name: heading })
    .evaluate((element) => element.parentElement?.parentElement?.scrollIntoView());
  await captureState(page, stateName);
}

test('phone status before and after usage access', async ({ page }) => {
  await openPhoneStatus(page);
  await captureState(page, 'status');
  await captureCard(page, 'Unused apps', 'status-access');
  await pressControl(page, 'Open settings');
  await pressControl(page, 'Allow');
  await expect(page.getByText(/a day$/)).toBeVisible();
  await captureCard(page, 'Screen time', 'status-screen-time');
  await captureCard(page, 'Mobile data', 'status-mobile-data');
  await captureCard(page, 'Unused apps', 'status-apps');
});

test('a phone that reports little', async ({ page }) => {
  await openPhoneStatus(page, 'battery-charging', 'usage-access', 'no-usage-records');
  await captureState(page, 'status-charging');
  await captureCard(page, 'Unused apps', 'status-no-records');
});

test('device requests', async ({ page }) => {
  await openApp(page, 'battery-low');
  await submitRequest(page, 'battery kitni hai');
  await expect(page.getByText('Turn on Battery Saver')).toBeVisible();
  await captureState(page, 'reply-battery');
  await pressControl(page, 'Back');
  await submitRequest(page, 'how much storage is left');
  await expect(page.getByRole('button', { name: 'Full phone status' })).toBeVisible();
  await captureState(page, 'reply-storage');
});
