import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useRuntime } from '@/contexts/runtime';
import { listIndexedEntries, mergeListings } from '@/lib/browse/directory-listing';
import { prepareForSorting } from '@/lib/browse/sort-files';
import { throttleRefresh } from '@/lib/browse/throttle-refresh';
import type { FileInfo, ListedFile } from '@/lib/files/file-info';

import { useSettings } from './use-settings';

export interface DirectoryListing {
  /** Unsorted, hidden entries included. `undefined` until the first rows are known. */
  entries: ListedFile[] | undefined;
  error: Error | null;
  refreshListing(): Promise<unknown>;
}

function useRefreshOnChange(directoryPath: string, isWatched: boolean): void {
  const { services, fileIndex } = useRuntime();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!isWatched) return;
    const { requestRefresh, cancelRefresh } = throttleRefresh(() =>
      queryClient.invalidateQueries({ queryKey: ['directory', directoryPath] }),
    );
    const unsubscribeFromDisk = services.directoryObserver.subscribeToDirectoryChanges(directoryPath, requestRefresh);
    // The index also knows of marks and of changes inside subdirectories.
    const unsubscribeFromIndex = fileIndex.store.subscribe(({ revision, isScanning }, previousState) => {
      if (revision !== previousState.revision && !isScanning) requestRefresh();
    });
    return () => {
      unsubscribeFromDisk();
      unsubscribeFromIndex();
      cancelRefresh();
    };
  }, [services, fileIndex, directoryPath, isWatched, queryClient]);
}

/** Lists `directoryPath` from the index at once, then from the disk, and keeps the listing current while `isWatched`. */
export function useDirectory(directoryPath: string, isWatched: boolean): DirectoryListing {
  const { services, fileIndex } = useRuntime();
  const indexed = useQuery({
    queryKey: ['directory', directoryPath, 'indexed'],
    queryFn: () => listIndexedEntries(fileIndex, directoryPath).then(prepareForSorting),
    enabled: isWatched,
  });
  const disk = useQuery({
    queryKey: ['directory', directoryPath, 'disk'],
    queryFn: () => services.fileSystem.listDirectory(directoryPath).then(prepareForSorting),
    enabled: isWatched,
  });
  useRefreshOnChange(directoryPath, isWatched);
  const entries = useMemo(() => mergeListings(disk.data, indexed.data), [disk.data, indexed.data]);
  return { entries: disk.error ? undefined : entries, error: disk.error, refreshListing: disk.refetch };
}

/** Returns the number of visible entries in `file`; `undefined` for a file, an unreadable directory or while loading. */
export function useEntryCount({ path, isDirectory, modifiedAt }: FileInfo): number | undefined {
  const { directoryObserver } = useRuntime().services;
  const { showHidden } = useSettings();
  return useQuery({
    queryKey: ['entryCount', path, modifiedAt, showHidden],
    queryFn: () => directoryObserver.countEntries(path, showHidden),
    enabled: isDirectory,
    gcTime: isDirectory ? undefined : 0,
  }).data;
}
