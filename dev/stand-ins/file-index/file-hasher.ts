import { createHash } from 'node:crypto';
import fs from 'node:fs';

import { MIB } from '@/constants/limits';
import type { SimulatedStorage } from '@/dev/stand-ins/storage/simulated-storage';
import { throwIfCancelled } from '@/lib/errors';
import type { FileHasher } from '@/lib/services/file-index/file-hasher';

export interface FileHasherStandIn extends FileHasher {
  /** The number of files that hashFiles has been asked to read. */
  hashedFileCount: number;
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

      const hashes: (string | null)[] = [];
      for (const path of paths) {
        hashes.push(await hashFile(path).catch(() => null));
        throwIfCancelled(signal);
      }
      return hashes;
    },
  };
}
