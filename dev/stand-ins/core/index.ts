import nodePath from 'node:path';

import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { CoreServices } from '@/lib/services/core';
import type { AppEnvironment, ColorScheme } from '@/lib/services/core/app-environment';
import type { Clipboard } from '@/lib/services/core/clipboard';
import type { HapticEffect, Haptics } from '@/lib/services/core/haptics';

import { createDatabaseDriver } from './database-driver';
import { createFileSystem } from './file-system';
import { createKeyValueStore } from './key-value-store';
import { createMediaPicker } from './media-picker';
import { createStorageAccess, type StorageAccessStandIn } from './storage-access';

export interface CoreStandIns extends CoreServices {
  appEnvironment: AppEnvironment & { languageTags: string[]; hasScreenReader: boolean; colorScheme: ColorScheme };
  clipboard: Clipboard & { text: string | null };
  haptics: Haptics & { playedEffects: HapticEffect[] };
  storageAccess: StorageAccessStandIn;
}

export function createCoreStandIns(context: StandInContext): CoreStandIns {
  const { storage, systemUi, stateDirectory } = context;
  const fileSystem = createFileSystem(storage);
  return {
    appEnvironment: {
      languageTags: ['en-IN'],
      hasScreenReader: false,
      colorScheme: 'system',
      async getLanguageTags() {
        return this.languageTags;
      },
      async applyColorScheme(colorScheme) {
        this.colorScheme = colorScheme;
      },
      async isScreenReaderEnabled() {
        return this.hasScreenReader;
      },
      isInForeground: async () => systemUi.isAppInForeground,
      subscribeToForegroundChanges: (listener) => systemUi.subscribeToForegroundChanges(listener),
      async openAppSettings() {
        void systemUi.showActivity({ title: 'App info', message: 'Almari’s permissions', choices: ['Back'] });
      },
    },
    clipboard: {
      text: null,
      async copyText(text) {
        this.text = text;
      },
    },
    databaseDriver: createDatabaseDriver(context),
    fileSystem,
    haptics: {
      playedEffects: [],
      async playEffect(effect) {
        this.playedEffects.push(effect);
      },
    },
    keyValueStore: createKeyValueStore(nodePath.join(stateDirectory, 'key-value')),
    mediaPicker: createMediaPicker(context, fileSystem),
    storageAccess: createStorageAccess(context),
    volumeSource: {
      listVolumes: async () => storage.volumes.map(({ hostDirectory: _hostDirectory, ...volume }) => volume),
      subscribeToVolumeChanges: (listener) => storage.subscribeToVolumeChanges(listener),
    },
  };
}
