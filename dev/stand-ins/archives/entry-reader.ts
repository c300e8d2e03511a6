import type { ArchiveEntry, ArchiveFormat } from '@/lib/services/archives/archive-codec';

export type Content = AsyncIterable<Uint8Array>;

/** The `sizeBytes` of the entry of a GZ, BZ2 or XZ file, which has to be read to be measured. */
export const UNKNOWN_SIZE = -1;

export interface EntryReader {
  format: ArchiveFormat;
  /** In stored order. Content can be opened only until the next entry is requested. */
  entries: AsyncIterable<{ entry: ArchiveEntry; openContent(): Content }>;
}
