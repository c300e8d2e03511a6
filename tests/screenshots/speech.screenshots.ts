import type { Page } from '@playwright/test';

import { longPressFile } from '@/tests/e2e/file-lists';
import { callPhone, expect, openApp, openFromMore, pressControl, test } from '@/tests/e2e/preview-page';

import { captureWhenShown } from './capture-when-shown';

/** Retries until the recogniser's session has started. */
function emitSpeech(page: Page, text: string, isFinal: boolean): Promise<void> {
  return expect(() => callPhone(page, 'services.speechRecognizer.emitResult', text, isFinal)).toPass();
}

test('voice input', async ({ page }) => {
  await openApp(page, 'microphone-blocked', 'language-packs-missing', 'no-sample-speech');
  await pressControl(page, 'Speak');
  await captureWhenShown(page, 'ask-language-pack', 'Language pack needed');
  await pressControl(page, 'Download');
  await page
    .getByRole('dialog', { name: /^Android/ })
    .getByRole('button')
    .click();
  await captureWhenShown(page, 'ask-microphone-denied', 'Allow the microphone');
  await pressControl(page, 'Type instead');
  await callPhone(page, 'services.microphone.setPermissionStatus', 'granted');
  await pressControl(page, 'Speak');
  const words = 'show my electricity bill from December'.split(' ');
  for (let wordCount = 1; wordCount <= words.length; wordCount += 1) {
    await emitSpeech(page, words.slice(0, wordCount).join(' '), false);
  }
  await captureWhenShown(page, 'ask-listening', 'from December');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Speak');
  await page.getByText('Say what you are looking for.').waitFor();
  await pressControl(page, 'Done');
  await captureWhenShown(page, 'ask-nothing-heard', 'Didn’t catch that');
});

test('voice unavailable', async ({ page }) => {
  await openApp(page, 'voice-unavailable');
  await pressControl(page, 'Speak');
  await captureWhenShown(page, 'ask-voice-unavailable', 'Voice isn’t available');
});

test('recorder', async ({ page }) => {
  await openApp(page, 'microphone-granted', 'no-sample-speech');
  await openFromMore(page, /^Recorder/);
  await captureWhenShown(page, 'recorder-idle', 'No recordings yet');
  await pressControl(page, 'Record');
  await captureWhenShown(page, 'recorder-recording', page.getByRole('timer').filter({ hasNotText: /^0:0[0-2]$/ }));
  await pressControl(page, 'Pause');
  await captureWhenShown(page, 'recorder-paused', 'Resume');
  await pressControl(page, 'Stop');
  await captureWhenShown(page, 'recorder-recordings', /^Transcribe$/);
  await pressControl(page, 'Transcribe');
  await pressControl(page, 'Polski');
  await captureWhenShown(page, 'recorder-language-pack', 'Language pack needed');
  await pressControl(page, 'Not now');
  await pressControl(page, 'Transcribe');
  await pressControl(page, 'Français');
  await emitSpeech(page, 'Le plombier passe jeudi', false);
  await captureWhenShown(page, 'recorder-transcribing', 'Le plombier passe jeudi');
  await emitSpeech(page, 'Le plombier passe jeudi. Parle-lui du robinet de la cuisine.', true);
  await captureWhenShown(page, 'recorder-transcript', page.getByRole('button', { name: 'Transcribe again' }));
  await longPressFile(page, /^Recording.*wav$/);
  await captureWhenShown(page, 'recorder-selection', '1 selected');
  await pressControl(page, 'Clear selection');
  await callPhone(page, 'services.microphone.setPermissionStatus', 'blocked');
  await pressControl(page, 'Record');
  await captureWhenShown(page, 'recorder-microphone-denied', 'Allow the microphone');
});

test('wake phrase', async ({ page }) => {
  await openApp(page, 'microphone-granted');
  await openFromMore(page, /^Settings/);
  await pressControl(page, /Hey Almari/, 'switch');
  await captureWhenShown(page, 'settings-wake-phrase', 'Listening on this phone only');
  await callPhone(page, 'services.microphone.setPermissionStatus', 'blocked');
  await captureWhenShown(page, 'settings-wake-phrase-blocked', 'Not listening');
});
