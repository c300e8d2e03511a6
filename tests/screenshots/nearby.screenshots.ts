import type { Page } from '@playwright/test';

import { MIB } from '@/constants/limits';
import { openNearbyShare, SECOND_PHONE_NAME, sendFromSecondPhone, shareFromOtherApp } from '@/tests/e2e/nearby-steps';
import { callPhone, expect, openApp, pressControl, test } from '@/tests/e2e/preview-page';

import { captureState } from './capture-state';

async function captureText(page: Page, stateName: string, expectedText: string | RegExp): Promise<void> {
  await expect(page.getByText(expectedText).last()).toBeVisible();
  await captureState(page, `nearby-${stateName}`);
}

async function openPeerList(page: Page, scenarioName: string): Promise<void> {
  await openApp(page, scenarioName);
  await shareFromOtherApp(page);
  await pressControl(page, 'Send to a nearby phone');
}

test('choosing files, permissions and searching', async ({ page }) => {
  await openApp(page, 'nearby-permission', 'nearby-no-peer');
  await openNearbyShare(page);
  await captureText(page, 'home', 'Phone to phone');
  await pressControl(page, 'Send');
  await page.getByRole('checkbox').nth(1).click();
  await captureText(page, 'choose-files', 'Send 1');
  await pressControl(page, 'Send 1');
  await captureText(page, 'permission', 'Find phones nearby');
  await pressControl(page, 'Allow');
  await pressControl(page, 'Don’t ask again');
  await captureText(page, 'permission-blocked', 'Open settings');
  for (const [availability, stateName, expectedText] of [
    ['wifi_off', 'wifi-off', 'Wi-Fi is off'],
    ['location_off', 'location-off', 'Location is off'],
    ['unsupported', 'unsupported', 'No Wi-Fi Direct'],
    ['ready', 'searching', 'Looking for phones'],
  ]) {
    await callPhone(page, 'services.wifiDirect.setAvailability', availability);
    await captureText(page, stateName, expectedText);
  }
  await shareFromOtherApp(page);
  await captureText(page, 'shared-files', 'Save to a folder');
});

test('sending', async ({ page }) => {
  await openPeerList(page, 'nearby-peer-waits');
  await captureText(page, 'peers', 'Tap to send');
  await pressControl(page, SECOND_PHONE_NAME);
  await captureText(page, 'waiting', 'Waiting for an answer');
  await callPhone(page, 'services.wifiDirect.secondPhone.answerOffer', false);
  await captureText(page, 'refused', 'The other phone declined');
  await pressControl(page, 'Retry');
  await expect(page.getByText('Waiting for an answer')).toBeVisible();
  await callPhone(page, 'services.wifiDirect.secondPhone.answerOffer', true);
  await captureText(page, 'sent', 'checked on arrival');
});

test('receiving', async ({ page }) => {
  await openApp(page, 'nearby-peer-accepts');
  await openNearbyShare(page);
  await pressControl(page, 'Receive');
  await captureText(page, 'ready', 'Ready to receive');
  await sendFromSecondPhone(page, 9 * MIB);
  await captureText(page, 'offer', 'wants to send you files');
  await pressControl(page, 'Accept');
  await captureText(page, 'progress', /^4\d%$/);
  await callPhone(page, 'services.peerSockets.cutLink');
  await captureText(page, 'link-lost', 'Connection lost');
  await sendFromSecondPhone(page);
  await pressControl(page, 'Accept');
  await captureText(page, 'received', 'checked and saved');
  await callPhone(page, 'storage.updateVolume', '/storage/emulated/0', { freeBytes: 5 * MIB });
  await sendFromSecondPhone(page);
  await captureText(page, 'no-space', 'Not enough space');
});
