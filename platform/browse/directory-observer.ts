import { requireNativeModule, type NativeModule } from 'expo';

import { createId } from '@/lib/create-id';
import type { DirectoryObserver } from '@/lib/services/browse/directory-observer';
import { unwrapNativeResult, type NativeResult } from '@/platform/native-call';

declare class DirectoriesModule extends NativeModule<{ onDirectoryChange(event: { observerId: string }): void }> {
  countEntries(directoryPath: string, includesHidden: boolean): NativeResult<number>;
  startWatching(observerId: string, directoryPath: string): void;
  stopWatching(observerId: string): void;
}

const directoriesModule = requireNativeModule<DirectoriesModule>('AlmariDirectories');

export const directoryObserver: DirectoryObserver = {
  countEntries: (directoryPath, includesHidden) =>
    unwrapNativeResult(directoriesModule.countEntries(directoryPath, includesHidden)),
  subscribeToDirectoryChanges(directoryPath, listener) {
    const observerId = createId();
    const subscription = directoriesModule.addListener('onDirectoryChange', (event) => {
      if (event.observerId === observerId) listener();
    });
    directoriesModule.startWatching(observerId, directoryPath);
    return () => {
      directoriesModule.stopWatching(observerId);
      subscription.remove();
    };
  },
};
