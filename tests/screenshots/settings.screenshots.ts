import { callPhone, openApp, pressControl, submitRequest, test } from '@/tests/e2e/preview-page';

import { captureSheet, captureState } from './capture-state';
import { captureWhenShown } from './capture-when-shown';

const SETTINGS_LINK = 'almari://settings';
const WIDGET_FILE_NAMES = { 'Ask bar': 'ask-widget', Storage: 'storage-widget' };

const SUBSCREENS = [
  ['settings-widgets', /^Widgets/, 'Quick Settings tile'],
  ['settings-no-reports', /^Reported/, 'When a reply is wrong'],
  ['settings-privacy', /^Privacy/, 'Manage permissions'],
] as const;

test('settings', async ({ page }) => {
  await openApp(page);
  await callPhone(page, 'services.linkSource.openLink', SETTINGS_LINK);
  await captureWhenShown(page, 'settings', 'No saved requests');
  await captureSheet(page, 'settings-language', {
    async open(translate) {
      await page.getByText(translate('App language')).click();
      await page.getByText('Deutsch').last().waitFor();
    },
  });
  await page.keyboard.press('Escape');
  for (const [stateName, label, expectedText] of SUBSCREENS) {
    await pressControl(page, label);
    await captureWhenShown(page, stateName, expectedText);
    await pressControl(page, 'Back');
  }
  await page.getByRole('button', { name: /^Licences/ }).scrollIntoViewIfNeeded();
  await captureState(page, 'settings-end');
  await pressControl(page, /^Licences/);
  await captureWhenShown(page, 'settings-licences', 'MobileNet V2');
  await pressControl(page, /^MobileNet V2/);
  await captureWhenShown(page, 'settings-licence-text', 'Apache License');
});

test('reported replies', async ({ page }) => {
  await openApp(page);
  await submitRequest(page, 'how is my battery');
  await pressControl(page, /^Report/);
  await pressControl(page, 'Something else');
  await callPhone(page, 'services.linkSource.openLink', SETTINGS_LINK);
  await pressControl(page, /^Reported/);
  await captureWhenShown(page, 'settings-reports', 'Reports stay on this phone', { userTexts: ['Phone status'] });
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
