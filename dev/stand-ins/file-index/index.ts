import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { FileIndexServices } from '@/lib/services/file-index';

import { createDirectoryScanner } from './directory-scanner';
import { createFileHasher, type FileHasherStandIn } from './file-hasher';
import { createMediaStore, type MediaStoreStandIn } from './media-store';

export interface FileIndexStandIns extends FileIndexServices {
  fileHasher: FileHasherStandIn;
  mediaStore: MediaStoreStandIn;
}

export function createFileIndexStandIns({ storage }: StandInContext): FileIndexStandIns {
  return {
    directoryScanner: createDirectoryScanner(storage),
    fileHasher: createFileHasher(storage),
    mediaStore: createMediaStore(storage),
  };
}
