import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSettings } from './use-settings';

import { useRuntime } from '@/contexts/runtime';
import { throttleRefresh } from '@/lib/browse/throttle-refresh';
import type { FileInfo, ListedFile } from '@/lib/files/file-info';

export interface DirectoryListing {
  /** Unsorted, hidden entries included. `undefined` until the first rows are known. */
  entries: ListedFile[] | undefined;
  error: Error | null;
  refreshListing(): Promise<unknown>;
}

/** Lists `directoryPath`, and keeps the listing current while `isWatched`. */
export function useDirectory(directoryPath: string, isWatched: boolean): DirectoryListing {
  const { fileSystem, directoryObserver } = useRuntime().services;
  const queryClient = useQueryClient();
  const { data, error, refetch } = useQuery({
    queryKey: ['directory', directoryPath],
    queryFn: () => fileSystem.listDirectory(directoryPath),
    enabled: isWatched,
  });

  useEffect(() => {
    if (!isWatched) return;
    const { requestRefresh, cancelRefresh } = throttleRefresh(() =>
      queryClient.invalidateQueries({ queryKey: ['directory', directoryPath] }),
    );
    const unsubscribe = directoryObserver.subscribeToDirectoryChanges(directoryPath, requestRefresh);
    return () => {
      unsubscribe();
      cancelRefresh();
    };
  }, [directoryObserver, directoryPath, isWatched, queryClient]);

  return { entries: data, error, refreshListing: refetch };
}

/** Returns the number of visible entries in `file`; `undefined` for a file, an unreadable directory or while loading. */
export function useEntryCount({ path, isDirectory, modifiedAt }: FileInfo): number | undefined {
  const { directoryObserver } = useRuntime().services;
  const { showHidden } = useSettings();
  return useQuery({
    queryKey: ['directory', path, 'entryCount', modifiedAt, showHidden],
    queryFn: () => directoryObserver.countEntries(path, showHidden),
    enabled: isDirectory,
    gcTime: isDirectory ? undefined : 0,
  }).data;
}
