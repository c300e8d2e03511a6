import { expect, openApp, pressControl, submitRequest, test } from './preview-page';

test('after Basic is downloaded, a Hindi bill with a camera file name is found by asking for it', async ({ page }) => {
  await openApp(page, 'only-paper-photos');
  await submitRequest(page, 'बिजली का बिल');
  await expect(page.getByText(/Only names were searched/)).toBeVisible();

  await pressControl(page, 'Get Basic');
  await expect(page.getByRole('heading', { name: 'AI models' })).toBeVisible();
  await pressControl(page, 'Get Basic');
  await expect(page.getByText('2 of 2 files read', { exact: true })).toBeVisible({ timeout: 120_000 });
  await pressControl(page, 'Back');

  await expect(page.getByRole('button', { name: 'IMG_20250314.jpg', exact: true })).toContainText('बिजली का बिल');
  await expect(page.getByText('IMG_20250315.jpg')).toBeHidden();
});
