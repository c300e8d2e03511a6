import { captureState } from './capture-state';

import { callPhone, openApp, pressControl, submitRequest, test } from '@/tests/e2e/preview-page';

const SETTINGS_LINK = 'almari://settings';
const WIDGET_FILE_NAMES = { 'Ask bar': 'ask-widget', Storage: 'storage-widget' };

test('settings', async ({ page }) => {
  await openApp(page);
  await callPhone(page, 'services.linkSource.openLink', SETTINGS_LINK);
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  await captureState(page, 'settings');
  const subscreens = { widgets: /^Widgets/, 'no-reports': /^Reported/, privacy: /^Privacy/, licences: /^Licences/ };
  for (const [name, label] of Object.entries(subscreens)) {
    await pressControl(page, label);
    await captureState(page, `settings-${name}`);
    await pressControl(page, 'Back');
  }
});

test('reported replies', async ({ page }) => {
  await openApp(page);
  await submitRequest(page, 'how is my battery');
  await pressControl(page, /^Report/);
  await pressControl(page, 'Something else');
  await callPhone(page, 'services.linkSource.openLink', SETTINGS_LINK);
  await pressControl(page, /^Reported/);
  await captureState(page, 'settings-reports');
});

test.describe('at the density of the launcher previews in assets/images', () => {
  test.use({ deviceScaleFactor: 2 });

  test('widgets', async ({ page }) => {
    await openApp(page);
    await callPhone(page, 'services.linkSource.openLink', SETTINGS_LINK);
    await pressControl(page, /^Widgets/);
    for (const [name, fileName] of Object.entries(WIDGET_FILE_NAMES)) {
      await page.getByRole('img', { name, exact: true }).screenshot({ path: `screenshots/${fileName}.png` });
    }
  });
});
