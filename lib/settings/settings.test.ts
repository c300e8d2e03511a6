import { createTestPhone } from '@/tests/utilities/test-phone';

import { loadSettings } from './settings';

test('a changed setting survives a restart', async () => {
  const { keyValueStore } = (await createTestPhone()).services;
  await (await loadSettings(keyValueStore)).updateSettings({ showHidden: true });
  expect((await loadSettings(keyValueStore)).store.getState().showHidden).toBe(true);
});

test('an unknown value resets only its own setting', async () => {
  const { keyValueStore } = (await createTestPhone()).services;
  await keyValueStore.setItem('settings', JSON.stringify({ version: 1, theme: 'sepia', sortBy: 'size' }));
  expect((await loadSettings(keyValueStore)).store.getState()).toMatchObject({ theme: 'system', sortBy: 'size' });
});
