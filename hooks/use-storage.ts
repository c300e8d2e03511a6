import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime';
import { useVolumesContext } from '@/contexts/volumes';
import type { Volume } from '@/lib/volumes/volume';

import { useRunAction } from './use-run-action';

/** Returns the mounted volumes, internal storage first. */
export function useVolumes(): Volume[] {
  return useVolumesContext();
}

/** Returns a getter of the current volumes. Unlike useVolumes, it does not subscribe to them. */
export function useGetVolumes(): () => Volume[] {
  const { store } = useRuntime().storageMonitor;
  return () => store.getState().volumes;
}

export function useHasAllFilesAccess(): boolean {
  return useStore(useRuntime().storageMonitor.store, (state) => state.hasAllFilesAccess);
}

/** Returns a function that opens the system's all-files access setting. */
export function useRequestAllFilesAccess(): () => void {
  const { storageAccess } = useRuntime().services;
  const runAction = useRunAction();
  return () => runAction(() => storageAccess.openAllFilesAccessSetting());
}
