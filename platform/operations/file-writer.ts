import { requireNativeModule, type NativeModule } from 'expo';

import type { FileInfo } from '@/lib/files/file-info';
import type {
  BatchErrors,
  FileCopy,
  FileWriter,
  ModificationTime,
  PathPair,
} from '@/lib/services/operations/file-writer';
import {
  parseJsonPages,
  runNativeTask,
  unwrapNativeResult,
  type JsonPages,
  type NativeResult,
} from '@/platform/native-call';

declare class FileWriterModule extends NativeModule {
  statPaths(paths: string[]): NativeResult<(FileInfo | null)[]>;
  listTree(directoryPath: string): NativeResult<JsonPages>;
  createDirectories(paths: string[]): NativeResult<BatchErrors>;
  copyFiles(taskId: string, copies: FileCopy[]): NativeResult<BatchErrors>;
  createTextFiles(files: { path: string; text: string }[]): NativeResult<BatchErrors>;
  allocateFile(path: string, sizeBytes: number): NativeResult<void>;
  renamePaths(renames: PathPair[]): NativeResult<BatchErrors>;
  deletePaths(paths: string[]): NativeResult<BatchErrors>;
  deleteTrees(taskId: string, paths: string[]): NativeResult<BatchErrors>;
  setModificationTimes(files: ModificationTime[]): NativeResult<BatchErrors>;
  syncPaths(paths: string[]): NativeResult<void>;
}

const writerModule = requireNativeModule<FileWriterModule>('AlmariFileWriter');

export const fileWriter: FileWriter = {
  statPaths: (paths) => unwrapNativeResult(writerModule.statPaths(paths)),
  listTree: async (directoryPath) =>
    parseJsonPages<FileInfo>(await unwrapNativeResult(writerModule.listTree(directoryPath))),
  createDirectories: (paths) => unwrapNativeResult(writerModule.createDirectories(paths)),
  copyFiles: (copies, options) => runNativeTask(options, (taskId) => writerModule.copyFiles(taskId, copies)),
  createTextFiles: (files) => unwrapNativeResult(writerModule.createTextFiles(files)),
  allocateFile: (path, sizeBytes) => unwrapNativeResult(writerModule.allocateFile(path, sizeBytes)),
  renamePaths: (renames) => unwrapNativeResult(writerModule.renamePaths(renames)),
  deletePaths: (paths) => unwrapNativeResult(writerModule.deletePaths(paths)),
  deleteTrees: (paths, options) => runNativeTask(options, (taskId) => writerModule.deleteTrees(taskId, paths)),
  setModificationTimes: (files) => unwrapNativeResult(writerModule.setModificationTimes(files)),
  syncPaths: (paths) => unwrapNativeResult(writerModule.syncPaths(paths)),
};
