import { openArchive } from './open-archive';
import { callPhone, expect, openApp, pressControl, test } from './preview-page';

test('extracts a protected archive after a wrong password', async ({ page }) => {
  await openApp(page);
  await openArchive(page, 'Tax papers.zip');
  await pressControl(page, 'Extract here');
  const passwordField = page.getByLabel('Password', { exact: true });
  await passwordField.fill('cupboard');
  await pressControl(page, 'Unlock');
  await expect(page.getByText('That password is wrong')).toBeVisible();
  await passwordField.fill('almari');
  await pressControl(page, 'Unlock');
  await expect(page.getByText('Extracted Tax papers.zip')).toBeVisible();
  const path = '/storage/emulated/0/Download/Tax papers/Income.csv';
  expect(await callPhone(page, 'services.fileSystem.readTextFile', path)).toContain('April,86000');
});
