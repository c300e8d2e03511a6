import fs from 'node:fs';
import { setImmediate } from 'node:timers/promises';

import { MIB } from '@/constants/limits';
import { mapNodeErrors } from '@/dev/stand-ins/storage/node-errors';
import type { SimulatedStorage } from '@/dev/stand-ins/storage/simulated-storage';
import { AppError } from '@/lib/errors';
import type { FileCopy } from '@/lib/services/operations/file-writer';

const ZERO_CHUNK = Buffer.alloc(MIB);

type OnChunk = (byteCount: number, offsetBytes: number) => Promise<void>;

async function copyChunks(storage: SimulatedStorage, copy: FileCopy, source: number, target: number, onChunk: OnChunk) {
  const { sourcePath, targetPath } = copy;
  const buffer = Buffer.allocUnsafe(Math.min(MIB, fs.fstatSync(source).size + 1));
  let offsetBytes = fs.fstatSync(target).size;
  for (;;) {
    // Each throws once its volume has been ejected.
    storage.resolveSourceHostPath(sourcePath);
    storage.resolveWritableHostPath(targetPath);
    const chunk = buffer.subarray(0, fs.readSync(source, buffer, 0, buffer.length, offsetBytes));
    if (chunk.length === 0) return;
    if (offsetBytes + chunk.length > (storage.findVolume(targetPath)?.maxFileBytes ?? Infinity)) {
      throw new AppError('file_too_large', { path: targetPath });
    }
    storage.allocateBytes(targetPath, chunk.length);
    // The large sample files are sparse, and so are their copies.
    if (chunk.equals(ZERO_CHUNK)) fs.ftruncateSync(target, offsetBytes + chunk.length);
    else fs.writeSync(target, chunk, 0, chunk.length, offsetBytes);
    offsetBytes += chunk.length;
    await onChunk(chunk.length, offsetBytes);
    if (chunk.length === MIB) await setImmediate();
  }
}

async function withOpenFile(path: string, open: () => number, work: (descriptor: number) => Promise<void>) {
  const descriptor = await mapNodeErrors(path, open);
  try {
    await mapNodeErrors(path, () => work(descriptor));
  } finally {
    fs.closeSync(descriptor);
  }
}

export function copyFile(storage: SimulatedStorage, copy: FileCopy, onChunk: OnChunk): Promise<void> {
  const { sourcePath, targetPath, isResumed } = copy;
  const openSource = (): number => fs.openSync(storage.resolveSourceHostPath(sourcePath), 'r');
  const openTarget = (): number => fs.openSync(storage.resolveWritableHostPath(targetPath), isResumed ? 'r+' : 'wx');
  return withOpenFile(sourcePath, openSource, (source) =>
    withOpenFile(targetPath, openTarget, async (target) => {
      await copyChunks(storage, copy, source, target, onChunk);
      const mtime = new Date(storage.roundModifiedAt(targetPath, Math.floor(fs.fstatSync(source).mtimeMs)));
      fs.futimesSync(target, mtime, mtime);
      fs.fsyncSync(target);
    }),
  );
}
