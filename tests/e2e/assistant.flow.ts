import type { Page } from '@playwright/test';

import { expect, openApp, pressControl, submitRequest, test } from './preview-page';

function allowPermission(page: Page): Promise<void> {
  return page
    .getByRole('dialog', { name: /^Android/ })
    .getByRole('button', { name: 'Allow', exact: true })
    .click();
}

test('a Hinglish request reaches a WhatsApp draft after the contacts prompt', async ({ page }) => {
  await openApp(page);

  await submitRequest(page, 'mummy ko whatsapp karo ki chai & samosa le aana');
  await pressControl(page, 'Allow contacts');
  await allowPermission(page);

  await expect(page.getByRole('dialog', { name: 'Android: WhatsApp' })).toContainText(
    'phone=919876543210&text=chai & samosa le aana',
  );
});

test('a spoken request is answered', async ({ page }) => {
  await openApp(page);

  await pressControl(page, 'Speak');
  await allowPermission(page);

  await expect(page.getByRole('button', { name: 'Lab report.pdf', exact: true })).toBeVisible();
});

test('a recording is found by what was said in it', async ({ page }) => {
  await openApp(page, 'microphone-granted');
  await pressControl(page, 'More', 'tab');
  await pressControl(page, /^Recorder/);
  await pressControl(page, 'Record');
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await pressControl(page, 'Stop');
  await pressControl(page, 'Transcribe');
  await pressControl(page, 'English');
  await page.getByText(/^Saved as/).waitFor();

  await pressControl(page, 'Back');
  await pressControl(page, 'Ask', 'tab');
  await submitRequest(page, 'find plumber');

  await expect(page.getByRole('button', { name: /^Recording .*\.wav$/ }).first()).toBeVisible();
});
