import fs from 'node:fs';

import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import { mapNodeErrors } from '@/dev/stand-ins/storage/node-errors';
import { isHiddenName } from '@/lib/files/paths';
import type { DirectoryObserver } from '@/lib/services/browse/directory-observer';

export function createDirectoryObserver({ storage, addDisposer }: StandInContext): DirectoryObserver {
  return {
    countEntries: (directoryPath, includesHidden) =>
      mapNodeErrors(directoryPath, () => {
        const names = fs.readdirSync(storage.resolveListableHostPath(directoryPath));
        return names.filter((name) => includesHidden || !isHiddenName(name)).length;
      }),
    subscribeToDirectoryChanges(directoryPath, listener) {
      try {
        const watcher = fs.watch(storage.resolveListableHostPath(directoryPath), () => listener());
        addDisposer(() => watcher.close());
        return () => watcher.close();
      } catch {
        // Android's FileObserver reports nothing for a directory that it cannot watch.
        return () => undefined;
      }
    },
  };
}
