import type { Unsubscribe } from '@/lib/emitter';
import type { Volume } from '@/lib/volumes/volume';

export interface VolumeSource {
  /** Returns internal storage first, with current free space. */
  listVolumes(): Promise<Volume[]>;
  /** Notifies on mount, unmount and ejection. */
  subscribeToVolumeChanges(listener: () => void): Unsubscribe;
}
