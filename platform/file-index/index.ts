import { requireNativeModule, type NativeModule } from 'expo';

import { throwIfCancelled } from '@/lib/errors';
import type { FileIndexServices } from '@/lib/services/file-index';
import type { DirectoryPage, DirectoryScanner, IdentifiedStat } from '@/lib/services/file-index/directory-scanner';
import type { MediaGeneration } from '@/lib/services/file-index/media-store';
import { runNativeTask, unwrapNativeResult, type NativeResult } from '@/platform/native-call';

declare class FileIndexModule extends NativeModule {
  openDirectory(path: string): NativeResult<number>;
  readDirectoryPage(handle: number, pageSize: number): NativeResult<DirectoryPage>;
  closeDirectory(handle: number): void;
  readStats(paths: string[]): NativeResult<(IdentifiedStat | null)[]>;
  hashFiles(taskId: string, paths: string[]): NativeResult<(string | null)[]>;
  checksumFileHeads(taskId: string, paths: string[]): NativeResult<(number | null)[]>;
  getMediaGeneration(volumeId: string): NativeResult<MediaGeneration | null>;
  listChangedMediaDirectories(volumeId: string, generation: number): NativeResult<string[]>;
  scanMediaPaths(paths: string[]): NativeResult<void>;
}

const fileIndexModule = requireNativeModule<FileIndexModule>('AlmariFileIndex');

const directoryScanner: DirectoryScanner = {
  async scanDirectory(path, pageSize, onPage, { signal }) {
    const handle = await unwrapNativeResult(fileIndexModule.openDirectory(path));
    try {
      let page: DirectoryPage;
      do {
        throwIfCancelled(signal);
        page = await unwrapNativeResult(fileIndexModule.readDirectoryPage(handle, pageSize));
        await onPage(page);
      } while (!page.isLastPage);
    } finally {
      fileIndexModule.closeDirectory(handle);
    }
  },
  readStats: (paths) => unwrapNativeResult(fileIndexModule.readStats(paths)),
};

export function createFileIndexAdapters(): FileIndexServices {
  return {
    directoryScanner,
    fileHasher: {
      hashFiles: (paths, options) => runNativeTask(options, (taskId) => fileIndexModule.hashFiles(taskId, paths)),
      checksumFileHeads: (paths, options) =>
        runNativeTask(options, (taskId) => fileIndexModule.checksumFileHeads(taskId, paths)),
    },
    mediaStore: {
      getMediaGeneration: (volumeId) => unwrapNativeResult(fileIndexModule.getMediaGeneration(volumeId)),
      listChangedMediaDirectories: (volumeId, generation) =>
        unwrapNativeResult(fileIndexModule.listChangedMediaDirectories(volumeId, generation)),
      scanMediaPaths: (paths) => unwrapNativeResult(fileIndexModule.scanMediaPaths(paths)),
    },
  };
}
