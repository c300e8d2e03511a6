import type { TaskOptions } from '@/lib/services/task-options';

export type ArchiveFormat = 'zip' | 'tar' | 'tar.gz' | 'tar.bz2' | 'tar.xz' | 'gz' | 'bz2' | 'xz';

export interface ZipDetails {
  /** The APPNOTE compression method; for an AES entry, the method inside the encryption. */
  method: number;
  compressedBytes: number;
  isEncrypted: boolean;
  /** True when the stored name is ASCII or flagged UTF-8, and no extra field replaces it. */
  isNameUtf8: boolean;
}

export interface ArchiveEntry {
  /** The stored name, which is untrusted. Empty for the content of a GZ, BZ2 or XZ file. */
  name: string;
  /** `special` is a symbolic link, a device or a pipe. */
  kind: 'file' | 'directory' | 'hard_link' | 'special';
  sizeBytes: number;
  modifiedAt: number;
  /** The stored name of the entry to which a hard link refers. */
  linkTarget?: string;
  zip?: ZipDetails;
}

export interface ArchiveListing {
  format: ArchiveFormat;
  /** True for a ZIP that follows other data, such as a self-extractor. */
  hasPrefix: boolean;
  entries: ArchiveEntry[];
}

export interface ArchiveLimits {
  maxEntryCount: number;
  maxTotalNameLength: number;
  /** Applies to the formats that must be decompressed to be listed. */
  maxExpandedBytes: number;
}

export interface ExtractionTarget {
  entryIndex: number;
  relativePath: string;
  /** Content of any other size is damage. */
  sizeBytes: number;
}

export interface ExtractionRequest {
  archivePath: string;
  outputDirectory: string;
  targets: ExtractionTarget[];
  password?: string;
}

export interface ZipSource {
  path: string;
  /** Ends with '/' for a directory. */
  entryName: string;
  isCompressible: boolean;
}

export interface ZipRequest {
  outputPath: string;
  sources: ZipSource[];
  password?: string;
}

/** Reads and writes archive bytes. It recognises a format by content, and leaves partial output to the caller. */
export interface ArchiveCodec {
  /** Progress counts the bytes read from a TAR or compressed file. */
  listArchive(path: string, limits: ArchiveLimits, options: TaskOptions): Promise<ArchiveListing>;
  /** Rejects with `archive_wrong_password` unless `password` decrypts the entry at `entryIndex`. */
  verifyPassword(path: string, entryIndex: number, password: string): Promise<void>;
  /** Creates each target and its ancestors. Progress counts the bytes written. */
  extractArchive(request: ExtractionRequest, options: TaskOptions): Promise<void>;
  /** Uses UTF-8 names, ZIP64 where needed, and AES-256 with a password. Progress counts the bytes read. */
  createZip(request: ZipRequest, options: TaskOptions): Promise<void>;
}
