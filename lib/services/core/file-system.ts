import type { FileInfo } from '@/lib/files/file-info';

/** Reads, and the writes that need no journal. Methods reject with an AppError whose `path` parameter is set. */
export interface FileSystem {
  listDirectory(path: string): Promise<FileInfo[]>;
  /** Resolves to `null` when nothing exists at `path`. */
  getFileInfo(path: string): Promise<FileInfo | null>;
  /** Creates missing ancestors too. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  /** Returns up to `byteCount` bytes. `offsetBytes` must be below 2^31. */
  readBytes(path: string, offsetBytes: number, byteCount: number): Promise<Uint8Array>;
  readTextFile(path: string): Promise<string>;
  /** Overwrites `path` without an fsync. */
  writeTextFile(path: string, text: string): Promise<void>;
  /** Returns the directories that only this app can read. Android may clear `cachePath`. */
  getAppDirectories(): Promise<{ dataPath: string; cachePath: string }>;
}
