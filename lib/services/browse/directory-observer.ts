import type { Unsubscribe } from '@/lib/emitter';

export interface DirectoryObserver {
  /** Counts the entries of a directory without a stat of each. */
  countEntries(directoryPath: string, includesHidden: boolean): Promise<number>;
  /** Notifies when an entry of the directory is created, written, renamed or deleted. Events can be frequent. */
  subscribeToDirectoryChanges(directoryPath: string, listener: () => void): Unsubscribe;
}
