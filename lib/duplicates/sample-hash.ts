import { SHA256, WordArray } from 'crypto-es';

import { KIB } from '@/constants/limits';
import type { FileInfo } from '@/lib/files/file-info';
import type { FileSystem } from '@/lib/services/core/file-system';

const CHUNK_BYTES = 4 * KIB;
/** readBytes clamps offsets to a 32-bit integer. */
const MAX_OFFSET_BYTES = 2 ** 31 - 1;

/** Returns the SHA-256 of the first, middle and last chunk of a file. Unequal samples prove unequal content. */
export async function computeSampleHash(
  fileSystem: FileSystem,
  { path, sizeBytes }: Pick<FileInfo, 'path' | 'sizeBytes'>,
): Promise<string> {
  const lastOffset = Math.min(sizeBytes - CHUNK_BYTES, MAX_OFFSET_BYTES);
  const sample = WordArray.create();
  for (const offset of [0, Math.floor(lastOffset / 2), lastOffset]) {
    sample.concat(WordArray.create(await fileSystem.readBytes(path, offset, CHUNK_BYTES)));
  }
  return SHA256(sample).toString();
}
