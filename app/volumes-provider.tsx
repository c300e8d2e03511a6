import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/runtime';
import { VolumesContext } from '@/contexts/volumes';
import type { Volume } from '@/lib/volumes/volume';

function serializeWithoutFreeSpace(volumes: readonly Volume[]): string {
  return JSON.stringify(volumes.map((volume) => ({ ...volume, freeBytes: undefined })));
}

/**
 * Every mounted screen reads the volumes, and each operation refreshes their free space, so that change renders in
 * short tasks. A mount or an ejection changes the rows of lists, and renders at once.
 */
export function VolumesProvider({ children }: { children: ReactNode }): ReactElement {
  const volumes = useStore(useRuntime().storageMonitor.store, (state) => state.volumes);
  const deferredVolumes = useDeferredValue(volumes);
  const canDefer = serializeWithoutFreeSpace(volumes) === serializeWithoutFreeSpace(deferredVolumes);
  return <VolumesContext value={canDefer ? deferredVolumes : volumes}>{children}</VolumesContext>;
}
