import type { TaskOptions } from '@/lib/services/task-options';

/** The stat of a file or directory. Unlike FileInfo, `modifiedAtMs` keeps its milliseconds. */
export interface PathStat {
  isDirectory: boolean;
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface IdentifiedStat extends PathStat {
  /** The device and inode: equal for two paths to the same file. It can change when the volume is mounted again. */
  fileKey: string;
}

export interface DirectoryEntry extends PathStat {
  name: string;
}

export interface DirectoryPage {
  entries: DirectoryEntry[];
  isLastPage: boolean;
}

/** Bulk reads of file system metadata, off the JavaScript thread. Symbolic links and special files do not exist to it. */
export interface DirectoryScanner {
  /**
   * Lists one directory in pages of at most `pageSize` entries, in the byte order of their UTF-8 names, and awaits
   * `onPage` for each. An entry that vanishes is left out. Rejects when the directory cannot be read to its end.
   */
  scanDirectory(
    path: string,
    pageSize: number,
    onPage: (page: DirectoryPage) => Promise<void>,
    options: Pick<TaskOptions, 'signal'>,
  ): Promise<void>;
  /** Returns one stat per path, `null` where there is none to read. */
  readStats(paths: string[]): Promise<(IdentifiedStat | null)[]>;
}
