import type { SimulatedStorage } from '@/dev/stand-ins/storage/simulated-storage';
import { getParentPath } from '@/lib/files/paths';
import type { MediaStore } from '@/lib/services/file-index/media-store';

export interface MediaStoreStandIn extends MediaStore {
  /** Android changes it when it rebuilds the store. */
  version: string;
  /** The files that other apps have edited in place, oldest first. The generation is its length. */
  editedPaths: string[];
  /** Every path passed to scanMediaPaths. */
  scannedPaths: string[];
}

export function createMediaStore(storage: SimulatedStorage): MediaStoreStandIn {
  return {
    version: '1',
    editedPaths: [],
    scannedPaths: [],
    async getMediaGeneration(volumeId) {
      const isUsb = storage.volumes.some((volume) => volume.id === volumeId && volume.kind === 'usb');
      return isUsb ? null : { version: this.version, generation: this.editedPaths.length };
    },
    async listChangedMediaDirectories(volumeId, generation) {
      const paths = this.editedPaths.slice(generation).filter((path) => storage.findVolume(path)?.id === volumeId);
      return [...new Set(paths.map(getParentPath))];
    },
    async scanMediaPaths(paths) {
      this.scannedPaths.push(...paths);
    },
  };
}
