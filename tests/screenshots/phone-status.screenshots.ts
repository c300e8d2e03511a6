import type { Page } from '@playwright/test';

import { callPhone, expect, openApp, pressControl, submitRequest, test } from '@/tests/e2e/preview-page';

import { captureState } from './capture-state';
import { captureWhenShown } from './capture-when-shown';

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
  await expect(page.getByRole('button', { name: 'Open settings' })).toHaveCount(4);
  await captureCard(page, 'Unused apps', 'status-access');
  await pressControl(page, 'Open settings');
  await pressControl(page, 'Allow');
  await expect(page.getByText(/a day$/)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await captureCard(page, 'Screen time', 'status-screen-time');
  await captureCard(page, 'Mobile data', 'status-mobile-data');
  await captureCard(page, 'Unused apps', 'status-apps');
});

test('a phone that reports little', async ({ page }) => {
  await openPhoneStatus(page, 'battery-charging', 'usage-access', 'no-usage-records');
  await captureState(page, 'status-charging');
  await expect(page.getByText('No app was found')).toBeVisible();
  await captureCard(page, 'Unused apps', 'status-no-records');
});

test('one reading that fails and one that is loading', async ({ page }) => {
  await openApp(page, 'usage-access', 'sensor-faults');
  await callPhone(page, 'services.linkSource.openLink', 'almari://status');
  await captureWhenShown(page, 'status-error-and-loading', 'Retry');
});

test('device requests', async ({ page }) => {
  await openApp(page, 'battery-low');
  await submitRequest(page, 'battery kitni hai');
  await captureWhenShown(page, 'reply-battery', 'Turn on Battery Saver');
  await pressControl(page, 'Back');
  await submitRequest(page, 'how much storage is left');
  await page
    .getByText(/^free of /)
    .first()
    .waitFor();
  await captureState(page, 'reply-storage', { userTexts: ['how much storage is left'] });
});
