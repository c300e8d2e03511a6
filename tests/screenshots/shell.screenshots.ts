import { captureState } from './capture-state';

import { openApp, test } from '@/tests/e2e/preview-page';

test('ask', async ({ page }) => {
  await openApp(page);
  await captureState(page, 'ask-first-use');
});
