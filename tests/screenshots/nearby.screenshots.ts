import type { Page } from '@playwright/test';

import { MIB } from '@/constants/limits';
import { openNearbyShare, SECOND_PHONE_NAME, sendFromSecondPhone, shareFromOtherApp } from '@/tests/e2e/nearby-steps';
import { callPhone, expect, openApp, pressControl, test } from '@/tests/e2e/preview-page';

import { captureWhenShown } from './capture-when-shown';

async function openPeerList(page: Page, scenarioName: string): Promise<void> {
  await openApp(page, scenarioName);
  await shareFromOtherApp(page);
  await pressControl(page, 'Send to a nearby phone');
}

test('choosing files, permissions and searching', async ({ page }) => {
  await openApp(page, 'nearby-permission', 'nearby-no-peer');
  await openNearbyShare(page);
  await captureWhenShown(page, 'nearby-home', 'Phone to phone');
  await pressControl(page, 'Send');
  await page.getByRole('checkbox').nth(1).click();
  await captureWhenShown(page, 'nearby-choose-files', 'Send 1');
  await pressControl(page, 'Send 1');
  await captureWhenShown(page, 'nearby-permission', 'Find phones nearby');
  await pressControl(page, 'Allow');
  await pressControl(page, 'Don’t ask again');
  await captureWhenShown(page, 'nearby-permission-blocked', 'Open settings');
  for (const [availability, stateName, expectedText] of [
    ['wifi_off', 'wifi-off', 'Wi-Fi is off'],
    ['location_off', 'location-off', 'Location is off'],
    ['unsupported', 'unsupported', 'No Wi-Fi Direct'],
    ['ready', 'searching', 'Looking for phones'],
  ]) {
    await callPhone(page, 'services.wifiDirect.setAvailability', availability);
    await captureWhenShown(page, `nearby-${stateName}`, expectedText);
  }
  await shareFromOtherApp(page);
  await captureWhenShown(page, 'nearby-shared-files', 'Save to a folder');
});

test('sending', async ({ page }) => {
  await openPeerList(page, 'nearby-peer-waits');
  await captureWhenShown(page, 'nearby-peers', 'Tap to send');
  await pressControl(page, SECOND_PHONE_NAME);
  await captureWhenShown(page, 'nearby-waiting', 'Waiting for an answer');
  await callPhone(page, 'services.wifiDirect.secondPhone.answerOffer', false);
  await captureWhenShown(page, 'nearby-refused', 'The other phone declined');
  await pressControl(page, 'Retry');
  await expect(page.getByText('Waiting for an answer')).toBeVisible();
  await callPhone(page, 'services.wifiDirect.secondPhone.answerOffer', true);
  await captureWhenShown(page, 'nearby-sent', 'checked on arrival');
});

test('receiving', async ({ page }) => {
  await openApp(page, 'nearby-peer-accepts');
  await openNearbyShare(page);
  await pressControl(page, 'Receive');
  await captureWhenShown(page, 'nearby-ready', 'Ready to receive');
  await sendFromSecondPhone(page, 9 * MIB);
  await captureWhenShown(page, 'nearby-offer', 'wants to send you files');
  await pressControl(page, 'Accept');
  await captureWhenShown(page, 'nearby-progress', /^4\d%$/);
  await callPhone(page, 'services.peerSockets.cutLink');
  await captureWhenShown(page, 'nearby-link-lost', 'Connection lost');
  await sendFromSecondPhone(page);
  await pressControl(page, 'Accept');
  await captureWhenShown(page, 'nearby-received', 'checked and saved');
  await callPhone(page, 'storage.updateVolume', '/storage/emulated/0', { freeBytes: 5 * MIB });
  await sendFromSecondPhone(page);
  await captureWhenShown(page, 'nearby-no-space', 'Not enough space');
});
