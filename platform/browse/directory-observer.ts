import { requireNativeModule, type NativeModule } from 'expo';

import type { DirectoryObserver } from '@/lib/services/browse/directory-observer';
import { unwrapNativeResult, type NativeResult } from '@/platform/native-call';

declare class DirectoriesModule extends NativeModule<{ onDirectoryChange(event: { directoryPath: string }): void }> {
  countEntries(directoryPath: string, includesHidden: boolean): NativeResult<number>;
  startWatching(directoryPath: string): void;
  stopWatching(directoryPath: string): void;
}

const directoriesModule = requireNativeModule<DirectoriesModule>('AlmariDirectories');

/** One entry per subscriber. FileObservers of one path share an inotify watch, so stopping one would stop them all. */
const watchedPaths: string[] = [];

export const directoryObserver: DirectoryObserver = {
  countEntries: (directoryPath, includesHidden) =>
    unwrapNativeResult(directoriesModule.countEntries(directoryPath, includesHidden)),
  subscribeToDirectoryChanges(directoryPath, listener) {
    const subscription = directoriesModule.addListener('onDirectoryChange', (event) => {
      if (event.directoryPath === directoryPath) listener();
    });
    if (!watchedPaths.includes(directoryPath)) directoriesModule.startWatching(directoryPath);
    watchedPaths.push(directoryPath);
    return () => {
      subscription.remove();
      watchedPaths.splice(watchedPaths.indexOf(directoryPath), 1);
      if (!watchedPaths.includes(directoryPath)) directoriesModule.stopWatching(directoryPath);
    };
  },
};
