import type { TaskOptions } from '@/lib/services/task-options';

export interface FileHasher {
  /** Returns the lower-case hex SHA-256 of each file, `null` for one that cannot be read. Files are read in parallel. */
  hashFiles(paths: string[], options: TaskOptions): Promise<(string | null)[]>;
  /** Returns the CRC-32 of the first 4 KiB of each file, `null` for one that cannot be read. */
  checksumFileHeads(paths: string[], options: TaskOptions): Promise<(number | null)[]>;
}
