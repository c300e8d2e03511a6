import fs from 'node:fs';
import nodePath from 'node:path';

import { mapNodeErrors } from '@/dev/stand-ins/storage/node-errors';
import { APP_ROOT, type SimulatedStorage } from '@/dev/stand-ins/storage/simulated-storage';
import { truncateToSeconds, type FileInfo } from '@/lib/files/file-info';
import { getBaseName, joinPath } from '@/lib/files/paths';
import type { FileSystem } from '@/lib/services/core/file-system';

/** Returns `null` for a symbolic link too: Android's shared storage has none, and one could lead out of the root. */
export function readFileInfo(path: string, hostPath: string): FileInfo | null {
  const stat = fs.lstatSync(hostPath, { throwIfNoEntry: false });
  if (!stat?.isFile() && !stat?.isDirectory()) return null;
  const isDirectory = stat.isDirectory();
  return {
    path,
    name: getBaseName(path),
    isDirectory,
    sizeBytes: isDirectory ? 0 : stat.size,
    modifiedAt: truncateToSeconds(stat.mtimeMs),
  };
}

export function createFileSystem(storage: SimulatedStorage): FileSystem {
  return {
    listDirectory: (path) =>
      mapNodeErrors(path, () => {
        const hostDirectory = storage.resolveListableHostPath(path);
        return fs
          .readdirSync(hostDirectory)
          .flatMap((name) => readFileInfo(joinPath(path, name), nodePath.join(hostDirectory, name)) ?? []);
      }),
    getFileInfo: (path) =>
      mapNodeErrors(path, () => readFileInfo(path, storage.resolveHostPath(path))).catch(() => null),
    createDirectory: (path) =>
      mapNodeErrors(path, () => void fs.mkdirSync(storage.resolveWritableHostPath(path), { recursive: true })),
    readBytes: (path, offsetBytes, byteCount) =>
      mapNodeErrors(path, () => {
        const descriptor = fs.openSync(storage.resolveHostPath(path), 'r');
        try {
          const bytes = new Uint8Array(byteCount);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, byteCount, offsetBytes));
        } finally {
          fs.closeSync(descriptor);
        }
      }),
    readTextFile: (path) => mapNodeErrors(path, () => fs.readFileSync(storage.resolveHostPath(path), 'utf8')),
    writeTextFile: (path, text) =>
      mapNodeErrors(path, () => {
        const hostPath = storage.resolveWritableHostPath(path);
        storage.allocateBytes(path, Buffer.byteLength(text));
        fs.writeFileSync(hostPath, text);
      }),
    getAppDirectories: async () => ({ dataPath: `${APP_ROOT}/files`, cachePath: `${APP_ROOT}/cache` }),
  };
}
