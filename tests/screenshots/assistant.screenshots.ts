import type { Page } from '@playwright/test';

import { captureState } from './capture-state';

import { callPhone, openApp, pressControl, submitRequest, test } from '@/tests/e2e/preview-page';

/** Closes the simulated app that a hand-off opened. */
function returnToAlmari(page: Page): Promise<void> {
  return page
    .getByRole('dialog', { name: /^Android/ })
    .getByRole('button')
    .click();
}

async function captureReply(page: Page, name: string, request: string, expectedText: string): Promise<void> {
  await submitRequest(page, request);
  await page.getByText(expectedText).last().waitFor();
  await captureState(page, `result-${name}`);
}

async function captureHandOff(page: Page, name: string, request: string): Promise<void> {
  await submitRequest(page, request);
  await returnToAlmari(page);
  await captureState(page, `result-${name}`);
}

test('contacts', async ({ page }) => {
  await openApp(page);
  await captureReply(page, 'contacts-denied', 'call Priya', 'Contacts needed');
  await callPhone(page, 'services.contactBook.setPermissionStatus', 'granted');
  await captureReply(page, 'contact-picker', 'message Priya', 'Which contact?');
  await captureReply(page, 'no-contact', 'call Zoltan', 'No contact found');
  await captureReply(page, 'contact-prompt', 'call', 'Whom do you want to call?');
  await captureHandOff(page, 'message', 'message mom that I’m late');
  await captureReply(page, 'chat-app-missing', 'message Ravi on Signal', 'not installed');
});

test('phone tasks', async ({ page }) => {
  await openApp(page);
  await captureHandOff(page, 'alarm', 'wake me at 6:30 am');
  await captureReply(page, 'alarm-prompt', 'set an alarm', 'When should it ring?');
  await captureHandOff(page, 'timer', 'set a timer for 10 minutes');
  await captureReply(page, 'timer-prompt', 'set a timer', 'How long?');
  await captureHandOff(page, 'open-app', 'open WhatsApp');
  await captureReply(page, 'no-app', 'open Netflix', 'No app found');
  await captureHandOff(page, 'directions', 'directions to Pune railway station');
  await captureHandOff(page, 'music-app', 'play Kesariya');
  await submitRequest(page, 'play Monsoon Raga');
  await page.getByRole('button', { name: 'Pause' }).waitFor();
  await pressControl(page, 'Back');
  await captureState(page, 'result-music');
});

test('reminders', async ({ page }) => {
  await openApp(page, 'inexact-alarms');
  await captureReply(page, 'reminder-prompt', 'remind me to water the plants', 'Remind you when?');
  await pressControl(page, /1:00/);
  await captureReply(page, 'reminder', 'remind me to pay the electricity bill tomorrow at 6 pm', 'can be late');
  await pressControl(page, 'See all');
  await captureState(page, 'reminders');
  await pressControl(page, 'Cancel reminder: water the plants');
  await pressControl(page, 'Cancel reminder: pay the electricity bill');
  await page.getByText('No reminders').waitFor();
  await captureState(page, 'reminders-empty');
});
