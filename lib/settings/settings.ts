import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { REQUEST_LANGUAGES, UI_LANGUAGES } from '@/constants/languages';
import { SORT_FIELDS } from '@/lib/files/file-info';
import type { KeyValueStore } from '@/lib/services/core/key-value-store';

const STORAGE_KEY = 'settings';
const FORMAT_VERSION = 1;

// Each field falls back to its own default, so a field added later does not reset the others.
const settingsSchema = z.object({
  isOnboarded: z.boolean().catch(false),
  showHidden: z.boolean().catch(false),
  sortBy: z.enum(SORT_FIELDS).catch('name'),
  sortDesc: z.boolean().catch(false),
  viewMode: z.enum(['list', 'grid']).catch('list'),
  wakeWord: z.boolean().catch(false),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  uiLanguage: z.enum(['system', ...UI_LANGUAGES]).catch('system'),
  /** `null` follows the interface language. */
  requestLanguage: z.enum(REQUEST_LANGUAGES).nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsStore {
  store: StoreApi<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export async function loadSettings(keyValueStore: KeyValueStore): Promise<SettingsStore> {
  const storedJson = await keyValueStore.getItem(STORAGE_KEY);
  const store = createStore<Settings>(() => settingsSchema.parse(JSON.parse(storedJson ?? '{}')));
  return {
    store,
    async updateSettings(changes) {
      store.setState(changes);
      await keyValueStore.setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, ...store.getState() }));
    },
  };
}
