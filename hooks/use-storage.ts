import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime';
import type { Volume } from '@/lib/volumes/volume';

/** Returns the mounted volumes, internal storage first. */
export function useVolumes(): Volume[] {
  return useStore(useRuntime().storageMonitor.store, (state) => state.volumes);
}

export function useHasAllFilesAccess(): boolean {
  return useStore(useRuntime().storageMonitor.store, (state) => state.hasAllFilesAccess);
}
