import { KIB } from '@/constants/limits';
import type { FileSystem } from '@/lib/services/core/file-system';

/** The file library delivers base64, and decoding a longer chunk in JavaScript would delay a frame. */
const CHUNK_BYTES = 32 * KIB;

/** Like `readBytes`, in one JavaScript task for each CHUNK_BYTES. The result is shorter at the end of the file. */
export async function readFileRange(
  fileSystem: Pick<FileSystem, 'readBytes'>,
  path: string,
  offsetBytes: number,
  byteCount: number,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(byteCount);
  let readByteCount = 0;
  while (readByteCount < byteCount) {
    const chunkBytes = Math.min(CHUNK_BYTES, byteCount - readByteCount);
    const chunk = await fileSystem.readBytes(path, offsetBytes + readByteCount, chunkBytes);
    if (chunk.length === 0) break;
    bytes.set(chunk, readByteCount);
    readByteCount += chunk.length;
  }
  return bytes.subarray(0, readByteCount);
}
