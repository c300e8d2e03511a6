import type { Database } from '@/lib/database/database';
import type { FileIndexServices } from '@/lib/services/file-index';
import type { Volume } from '@/lib/volumes/volume';

/** What the parts of the index share. */
export interface IndexContext {
  database: Database;
  services: FileIndexServices;
  stopSignal: AbortSignal;
  /** Returns the volumes that can be read now. */
  getVolumes(): Volume[];
}
