import type { Page } from '@playwright/test';

import { callPhone, pressControl } from './preview-page';

export const SECOND_PHONE_NAME = 'Ravi’s Pixel 8';

export async function openNearbyShare(page: Page): Promise<void> {
  await pressControl(page, 'More', 'tab');
  await pressControl(page, /^Nearby share/);
}

/** Shares two sample files with Almari, as another app would. */
export async function shareFromOtherApp(page: Page): Promise<void> {
  const paths = ['Goa trip.zip', 'Stromrechnung.pdf'].map((name) => `/storage/emulated/0/Download/${name}`);
  await callPhone(page, 'services.shareTarget.shareFromOtherApp', paths);
}

/** With `stallBytes`, the second phone stops writing after that many bytes. */
export async function sendFromSecondPhone(page: Page, stallBytes?: number): Promise<void> {
  await callPhone(page, 'services.wifiDirect.secondPhone.sendFiles', stallBytes);
}
