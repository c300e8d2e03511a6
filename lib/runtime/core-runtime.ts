import type { Database } from '@/lib/database/database';
import { openDatabase } from '@/lib/database/open-database';
import { createLocalization, type Localization } from '@/lib/i18n/localization';
import type { Services } from '@/lib/services';
import { loadSettings, type SettingsStore } from '@/lib/settings/settings';
import { createStorageMonitor, type StorageMonitor } from '@/lib/volumes/storage-monitor';

import { createLifecycle, type Lifecycle } from './lifecycle';

/** The objects on which every feature depends. */
export interface CoreRuntime {
  services: Services;
  lifecycle: Lifecycle;
  database: Database;
  settings: SettingsStore;
  localization: Localization;
  storageMonitor: StorageMonitor;
}

export async function createCoreRuntime(services: Services): Promise<CoreRuntime> {
  const [database, settings, storageMonitor, languageTags] = await Promise.all([
    openDatabase(services.databaseDriver),
    loadSettings(services.keyValueStore),
    createStorageMonitor(services),
    services.appEnvironment.getLanguageTags(),
  ]);
  const localization = createLocalization(settings.store, languageTags);
  return { services, lifecycle: createLifecycle(), database, settings, localization, storageMonitor };
}
