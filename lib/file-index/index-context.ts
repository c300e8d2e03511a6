import type { Database } from '@/lib/database/database';
import type { FileIndexServices } from '@/lib/services/file-index';
import type { StorageState } from '@/lib/volumes/storage-monitor';
import { isVolumeReadable, type Volume } from '@/lib/volumes/volume';

/** What the parts of the index share. */
export interface IndexContext {
  database: Database;
  services: FileIndexServices;
  stopSignal: AbortSignal;
  /** Returns the volumes that can be read now. */
  getVolumes(): Volume[];
}

export function getReadableVolumes({ hasAllFilesAccess, volumes }: StorageState): Volume[] {
  return hasAllFilesAccess ? volumes.filter(isVolumeReadable) : [];
}
