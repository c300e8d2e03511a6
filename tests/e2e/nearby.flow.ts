import { openNearbyShare, SECOND_PHONE_NAME, sendFromSecondPhone, shareFromOtherApp } from './nearby-steps';
import { expect, openApp, pressControl, test } from './preview-page';

test('receives some of the offered files and shows them', async ({ page }) => {
  await openApp(page, 'nearby-peer-accepts');
  await openNearbyShare(page);
  await pressControl(page, 'Receive');
  await sendFromSecondPhone(page);
  await pressControl(page, 'Lecture 12.m4a', 'checkbox');
  await pressControl(page, 'Accept');
  await pressControl(page, 'Show files');
  await expect(page.getByRole('button', { name: 'Train tickets.pdf', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Lecture 12.m4a', exact: true })).toBeHidden();
});

test('sends files that another app shared', async ({ page }) => {
  await openApp(page, 'nearby-peer-accepts');
  await shareFromOtherApp(page);
  await pressControl(page, 'Send to a nearby phone');
  await pressControl(page, SECOND_PHONE_NAME);
  await expect(page.getByRole('heading', { name: 'Sent' })).toBeVisible();
});
