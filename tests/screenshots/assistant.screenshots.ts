import type { Page } from '@playwright/test';

import { callPhone, openApp, pressControl, submitRequest, test } from '@/tests/e2e/preview-page';

import { captureSheet } from './capture-state';
import { captureWhenShown } from './capture-when-shown';

/** Closes the simulated app that a hand-off opened. */
function returnToAlmari(page: Page): Promise<void> {
  return page
    .getByRole('dialog', { name: /^Android/ })
    .getByRole('button')
    .click();
}

async function captureReply(page: Page, name: string, request: string, expectedText: string): Promise<void> {
  await submitRequest(page, request);
  await captureWhenShown(page, `result-${name}`, expectedText, { userTexts: [request] });
}

async function captureHandOff(page: Page, name: string, request: string): Promise<void> {
  await submitRequest(page, request);
  await returnToAlmari(page);
  await captureWhenShown(page, `result-${name}`, /^(Opened|Sent to clock)$/i, { userTexts: [request] });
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

test('sharing a file with a contact', async ({ page }) => {
  await openApp(page, 'contacts-granted');
  await submitRequest(page, 'send the lab report pdf to Priya');
  await pressControl(page, 'Cancel');
  await captureSheet(page, 'share-chat-app', {
    async open(translate) {
      await pressControl(page, /…$/);
      await pressControl(page, translate('Share'));
      await page.getByText('Telegram').waitFor();
    },
  });
  await pressControl(page, 'WhatsApp');
  await captureWhenShown(page, 'share-contact', 'Which contact?');
});

test('phone tasks', async ({ page }) => {
  await openApp(page);
  await captureHandOff(page, 'alarm', 'wake me at 6:30 am');
  await captureReply(page, 'alarm-prompt', 'set an alarm', 'When should it ring?');
  await captureReply(page, 'recurrence', 'wake me every day at 6', 'Nothing was set');
  await captureHandOff(page, 'timer', 'set a timer for 10 minutes');
  await captureReply(page, 'timer-prompt', 'set a timer', 'How long?');
  await captureHandOff(page, 'open-app', 'open WhatsApp');
  await captureReply(page, 'no-app', 'open Netflix', 'No app found');
  await captureHandOff(page, 'directions', 'directions to Pune railway station');
  await captureHandOff(page, 'music-app', 'play Kesariya');
  await submitRequest(page, 'play Monsoon Raga');
  await page.getByRole('slider').waitFor();
  await pressControl(page, 'Back');
  await captureWhenShown(page, 'result-music', 'On this phone');
});

test('reminders', async ({ page }) => {
  await openApp(page, 'inexact-alarms');
  await captureReply(page, 'reminder-prompt', 'remind me to water the plants', 'Remind you when?');
  await pressControl(page, /1:00/);
  await captureReply(page, 'reminder', 'remind me to pay the electricity bill tomorrow at 6 pm', 'can be late');
  await captureReply(page, 'reminders-referral', 'cancel my reminder', 'Your reminders');
  await pressControl(page, 'Show reminders');
  await captureWhenShown(page, 'reminders', page.getByRole('button', { name: 'Cancel reminder: water the plants' }));
  await pressControl(page, 'Cancel reminder: water the plants');
  await pressControl(page, 'Cancel reminder: pay the electricity bill');
  await captureWhenShown(page, 'reminders-empty', 'No reminders');
});
