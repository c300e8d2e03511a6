import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime';
import type { Settings } from '@/lib/settings/settings';

export function useSettings(): Settings {
  return useStore(useRuntime().settings.store);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings, lifecycle } = useRuntime();
  return (changes) => lifecycle.runInBackground(() => settings.updateSettings(changes));
}
