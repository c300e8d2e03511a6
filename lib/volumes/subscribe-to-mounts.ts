import type { StorageMonitor } from './storage-monitor';

/** Calls `listener` whenever a volume becomes usable: when it is mounted, or when all-files access is granted. */
export function subscribeToMounts(storageMonitor: StorageMonitor, listener: () => void): void {
  storageMonitor.store.subscribe((state, previousState) => {
    const hasNewVolume = state.volumes.some(({ id }) => !previousState.volumes.some((volume) => volume.id === id));
    if (state.hasAllFilesAccess && (hasNewVolume || !previousState.hasAllFilesAccess)) listener();
  });
}
