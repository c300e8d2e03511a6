import type { Page } from '@playwright/test';

import { SECOND_PHONE_NAME } from './nearby-steps';
import { expect, openApp, pressControl, submitRequest, test } from './preview-page';

function getFileRow(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function getAndroidDialog(page: Page) {
  return page.getByRole('dialog', { name: /^Android/ });
}

test('in German, a passport is found and sent to a contact', async ({ page }) => {
  await openApp(page, 'de', 'contacts-granted');
  await submitRequest(page, 'wo ist mein Reisepass');
  await expect(getFileRow(page, 'Passport.pdf')).toBeVisible();
  await submitRequest(page, 'schick meinen Pass an Ravi');
  await pressControl(page, 'Teilen');
  await page.getByRole('dialog').getByText('WhatsApp', { exact: true }).click();

  await expect(getAndroidDialog(page)).toContainText(/Passport\.pdf\s*919876543212/);
});

test('in Hindi, a request to free 2 GB gets a plan that states its shortfall', async ({ page }) => {
  await openApp(page, 'hi');
  await submitRequest(page, 'फोन भर गया है 2 जीबी स्पेस बनाओ');

  await expect(page.getByText(/^आपके माँगे 2\sGB से/)).toBeVisible();
});

test('in Hinglish, old screenshots are cleaned up and the newer ones stay', async ({ page }) => {
  await openApp(page);
  await submitRequest(page, 'do mahine purane screenshots saaf kar do');
  await pressControl(page, 'Move to trash…');
  await pressControl(page, 'Move to trash');
  await expect(page.getByText('Done.')).toBeVisible();
  await submitRequest(page, 'saare screenshots dikhao');

  await expect(page.getByRole('heading', { name: '5 files' })).toBeVisible();
});

test('in French, two follow-ups file the bills of Downloads in a new folder', async ({ page }) => {
  await openApp(page, 'fr');
  await submitRequest(page, 'les pdf dans Téléchargements');
  await expect(getFileRow(page, 'Lab report.pdf')).toBeVisible();
  await submitRequest(page, 'seulement les factures');
  await expect(page.getByRole('heading', { name: '4 fichiers' })).toBeVisible();
  await submitRequest(page, 'déplace-les dans le dossier Factures');
  await page.getByText(/^Nouveau dossier/).click();
  await pressControl(page, 'Déplacer');
  await pressControl(page, 'Afficher dans le dossier');

  await expect(page.getByRole('heading', { name: 'Factures', exact: true })).toBeVisible();
  await expect(getFileRow(page, 'Stromrechnung.pdf')).toBeVisible();
});

test('in German, a protected archive is extracted by request', async ({ page }) => {
  await openApp(page, 'de');
  await submitRequest(page, 'entpacke Tax papers');
  await pressControl(page, 'Entpacken');
  await page.getByLabel('Passwort', { exact: true }).fill('almari');
  await pressControl(page, 'Entsperren');
  await pressControl(page, 'Im Ordner zeigen');
  await pressControl(page, 'Tax papers');

  await expect(getFileRow(page, 'Income.csv')).toBeVisible();
});

test('a photo that was deleted by name is recovered with a Hindi request', async ({ page }) => {
  await openApp(page);
  await submitRequest(page, 'delete Goa photos');
  await pressControl(page, 'Move to trash…');
  await pressControl(page, 'Move to trash');
  await expect(page.getByText('Done.')).toBeVisible();
  await submitRequest(page, 'डिलीट की हुई फोटो वापस लाओ');
  await pressControl(page, 'Goa beach 1.jpg');
  await pressControl(page, /^Restore/);
  await expect(page.getByText('in 7 items')).toBeVisible();
  await pressControl(page, 'Back');

  await expect(getFileRow(page, 'Goa beach 1.jpg')).toBeVisible();
});

test('without a tier, a request with several steps goes on one step at a time', async ({ page }) => {
  await openApp(page);
  await submitRequest(page, 'zip my passport and send it to Ravi');
  await expect(page.getByRole('heading', { name: 'Needs Standard' })).toBeVisible();
  await submitRequest(page, 'zip it');
  await pressControl(page, 'Zip');
  await pressControl(page, /^Create/);
  await pressControl(page, 'Show in folder');

  await expect(getFileRow(page, 'Passport.zip')).toBeVisible();
});

test('the biggest video alone is handed to a compressor', async ({ page }) => {
  await openApp(page);
  await submitRequest(page, 'compress the biggest video');
  await expect(page.getByRole('heading', { name: 'Compress 1 file?' })).toBeVisible();
  await pressControl(page, 'Compress');
  await page.getByText('Media Compressor').click();

  await expect(getAndroidDialog(page)).toContainText('.mp4');
});

test('a document is sent to a nearby phone by request', async ({ page }) => {
  await openApp(page, 'nearby-peer-accepts');
  await submitRequest(page, 'send my passport to a nearby phone');
  await pressControl(page, 'Share');
  await page.getByText(SECOND_PHONE_NAME).click();

  await expect(page.getByText(/checked on arrival/)).toBeVisible();
});
