import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { crc32 } from 'node:zlib';

import { KIB, MIB } from '@/constants/limits';
import type { SimulatedStorage } from '@/dev/stand-ins/storage/simulated-storage';
import { throwIfCancelled } from '@/lib/errors';
import type { FileHasher } from '@/lib/services/file-index/file-hasher';

const HEAD_BYTES = 4 * KIB;

export interface FileHasherStandIn extends FileHasher {
  /** The number of files that hashFiles has been asked to read. */
  hashedFileCount: number;
}

function readHead(hostPath: string): Buffer {
  const descriptor = fs.openSync(hostPath, 'r');
  try {
    const head = Buffer.alloc(HEAD_BYTES);
    return head.subarray(0, fs.readSync(descriptor, head));
  } finally {
    fs.closeSync(descriptor);
  }
}

async function readEachFile<Value>(
  paths: string[],
  signal: AbortSignal | undefined,
  readFile: (path: string) => Promise<Value>,
): Promise<(Value | null)[]> {
  const values: (Value | null)[] = [];
  for (const path of paths) {
    values.push(await readFile(path).catch(() => null));
    throwIfCancelled(signal);
  }
  return values;
}

export function createFileHasher(storage: SimulatedStorage): FileHasherStandIn {
  return {
    hashedFileCount: 0,
    async hashFiles(paths, { signal, onProgress }) {
      this.hashedFileCount += paths.length;
      let doneBytes = 0;

      async function hashFile(path: string): Promise<string> {
        const hash = createHash('sha256');
        for await (const chunk of fs.createReadStream(storage.resolveHostPath(path), { highWaterMark: MIB, signal })) {
          hash.update(chunk);
          doneBytes += chunk.length;
          onProgress?.(doneBytes);
        }
        return hash.digest('hex');
      }

      return readEachFile(paths, signal, hashFile);
    },
    checksumFileHeads: (paths, { signal }) =>
      readEachFile(paths, signal, async (path) => crc32(readHead(storage.resolveHostPath(path)))),
  };
}
