import type { DirectoryScanner } from './directory-scanner';
import type { FileHasher } from './file-hasher';
import type { MediaStore } from './media-store';

export interface FileIndexServices {
  directoryScanner: DirectoryScanner;
  fileHasher: FileHasher;
  mediaStore: MediaStore;
}
