import fs from 'node:fs';
import { setImmediate } from 'node:timers/promises';

import { mapNodeErrors } from '@/dev/stand-ins/storage/node-errors';
import type { SimulatedStorage } from '@/dev/stand-ins/storage/simulated-storage';
import { throwIfCancelled } from '@/lib/errors';
import type {
  DirectoryEntry,
  DirectoryScanner,
  IdentifiedStat,
  PathStat,
} from '@/lib/services/file-index/directory-scanner';

function readHostStat(hostPath: string): fs.Stats | null {
  const stat = fs.lstatSync(hostPath, { throwIfNoEntry: false });
  return stat?.isFile() || stat?.isDirectory() ? stat : null;
}

function convertStat(stat: fs.Stats): PathStat {
  const isDirectory = stat.isDirectory();
  return { isDirectory, sizeBytes: isDirectory ? 0 : stat.size, modifiedAtMs: Math.floor(stat.mtimeMs) };
}

function readEntries(hostDirectory: string, names: string[]): DirectoryEntry[] {
  return names.flatMap((name) => {
    const stat = readHostStat(`${hostDirectory}/${name}`);
    return stat ? { name, ...convertStat(stat) } : [];
  });
}

export function createDirectoryScanner(storage: SimulatedStorage): DirectoryScanner {
  function readPathStat(path: string): IdentifiedStat | null {
    try {
      const stat = readHostStat(storage.resolveHostPath(path));
      return stat && { fileKey: `${stat.dev}:${stat.ino}`, ...convertStat(stat) };
    } catch {
      return null;
    }
  }

  return {
    async scanDirectory(path, pageSize, onPage, { signal }) {
      // libuv returns the names sorted by their bytes.
      const names = await mapNodeErrors(path, () => fs.promises.readdir(storage.resolveListableHostPath(path)));
      for (let offset = 0; offset === 0 || offset < names.length; offset += pageSize) {
        if (offset > 0) await setImmediate();
        throwIfCancelled(signal);
        const entries = await mapNodeErrors(path, () =>
          readEntries(storage.resolveListableHostPath(path), names.slice(offset, offset + pageSize)),
        );
        await onPage({ entries, isLastPage: offset + pageSize >= names.length });
      }
    },
    readStats: async (paths) => paths.map(readPathStat),
  };
}
