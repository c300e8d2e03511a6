import AsyncStorage from '@react-native-async-storage/async-storage';

import type { CoreServices } from '@/lib/services/core';

import { appEnvironment } from './app-environment';
import { clipboard } from './clipboard';
import { createDatabaseDriver } from './database-driver';
import { fileSystem } from './file-system';
import { haptics } from './haptics';
import { mediaPicker } from './media-picker';
import { storageAccess, volumeSource } from './volumes';

export function createCoreAdapters(): CoreServices {
  return {
    appEnvironment,
    clipboard,
    databaseDriver: createDatabaseDriver(),
    fileSystem,
    haptics,
    keyValueStore: AsyncStorage,
    mediaPicker,
    storageAccess,
    volumeSource,
  };
}
