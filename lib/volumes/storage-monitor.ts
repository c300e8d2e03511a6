import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreServices } from '@/lib/services/core';

import type { Volume } from './volume';

export interface StorageState {
  hasAllFilesAccess: boolean;
  /** The mounted volumes, internal storage first. */
  volumes: Volume[];
}

export interface StorageMonitor {
  store: StoreApi<StorageState>;
  /** Reads the permission and the volumes, with their free space, into `store`. */
  refreshState(): Promise<StorageState>;
}

/** Tracks all-files access and volumes across mounts, ejections and returns to the foreground. */
export async function createStorageMonitor(services: CoreServices): Promise<StorageMonitor> {
  async function readState(): Promise<StorageState> {
    const [hasAllFilesAccess, volumes] = await Promise.all([
      services.storageAccess.hasAllFilesAccess(),
      services.volumeSource.listVolumes(),
    ]);
    return { hasAllFilesAccess, volumes: volumes.filter((volume) => volume.mounted) };
  }

  const initialState = await readState();
  const store = createStore<StorageState>(() => initialState);

  async function refreshState(): Promise<StorageState> {
    const state = await readState();
    store.setState(state);
    return state;
  }

  services.volumeSource.subscribeToVolumeChanges(() => void refreshState());
  services.appEnvironment.subscribeToForegroundChanges((isInForeground) => {
    if (isInForeground) void refreshState();
  });
  return { store, refreshState };
}
