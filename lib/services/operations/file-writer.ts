import type { ErrorDetails } from '@/lib/errors';
import type { FileInfo } from '@/lib/files/file-info';
import type { TaskOptions } from '@/lib/services/task-options';

/** One entry for each input of a batch: `null` for success. */
export type BatchErrors = (ErrorDetails | null)[];

export interface PathPair {
  sourcePath: string;
  targetPath: string;
}

export interface FileCopy extends PathPair {
  /** Continues an existing `targetPath` from its length instead of creating it. */
  isResumed: boolean;
}

export type ModificationTime = Pick<FileInfo, 'path' | 'modifiedAt'>;

/** The batched file system calls of the operation engine. No call overwrites an existing path. */
export interface FileWriter {
  /** An absent path gives `null`; any other failure rejects. */
  statPaths(paths: string[]): Promise<(FileInfo | null)[]>;
  /** Returns everything below `directoryPath`, each directory before its content. An unreadable directory rejects. */
  listTree(directoryPath: string): Promise<FileInfo[]>;
  /** Creates each directory in order, without its ancestors. */
  createDirectories(paths: string[]): Promise<BatchErrors>;
  /**
   * Copies content and mtime, then fsyncs. `sourcePath` may be a content:// URI. A failed or cancelled copy leaves its
   * target for the caller to remove.
   */
  copyFiles(copies: FileCopy[], options: TaskOptions): Promise<BatchErrors>;
  /** Creates and fsyncs each file. */
  createTextFiles(files: { path: string; text: string }[]): Promise<BatchErrors>;
  /** Creates a file that occupies `sizeBytes` on disk. */
  allocateFile(path: string, sizeBytes: number): Promise<void>;
  /** Renames within a volume, in order. It never falls back to a copy. */
  renamePaths(renames: PathPair[]): Promise<BatchErrors>;
  /** Deletes files and empty directories, in order. An absent path is an error. */
  deletePaths(paths: string[]): Promise<BatchErrors>;
  /** Deletes files, and directories with their content. An absent path is an error. */
  deleteTrees(paths: string[], options: TaskOptions): Promise<BatchErrors>;
  /** Sets the mtime of files or directories, without an fsync. */
  setModificationTimes(files: ModificationTime[]): Promise<BatchErrors>;
  /** Fsyncs files or directories. */
  syncPaths(paths: string[]): Promise<void>;
}
