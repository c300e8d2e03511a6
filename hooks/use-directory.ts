import { queryOptions, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';

import { useRuntime } from '@/contexts/runtime';
import { addDocKinds, listFirstEntries, readDirectory } from '@/lib/browse/directory-listing';
import { listVisibleEntries, type SortOrder } from '@/lib/browse/sort-files';
import type { FileInfo, ListedFile } from '@/lib/files/file-info';
import { getParentPath } from '@/lib/files/paths';
import { throttleRefresh } from '@/lib/throttle-refresh';

import { useSettings } from './use-settings';

export interface DirectoryListing {
  /** The visible entries that are known so far, sorted. */
  files: ListedFile[];
  /** Unsorted, hidden entries included. `undefined` until the disk has answered. */
  allEntries: FileInfo[] | undefined;
  /** True while `files` is only the start of a large directory. */
  isPartial: boolean;
  error: Error | null;
  /** Waits for the disk, and returns what `files` then holds. */
  listAllFiles(): Promise<ListedFile[]>;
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

/** Shows the first rows from the index at once, then all from the disk, and keeps them current while `isWatched`. */
export function useDirectory(directoryPath: string, order: SortOrder, isWatched: boolean): DirectoryListing {
  const { services, fileIndex } = useRuntime();
  const queryClient = useQueryClient();
  const { showHidden } = useSettings();
  const { sortBy, sortDesc } = order;
  const diskOptions = queryOptions({
    queryKey: ['directory', directoryPath, 'disk'],
    queryFn: ({ signal }) => readDirectory(services, directoryPath, signal),
    // Comparing two large listings takes longer than comparing the files of the rows on screen.
    structuralSharing: false,
  });
  const docKinds = useQuery({
    queryKey: ['directory', directoryPath, 'docKinds'],
    queryFn: () => fileIndex.listChildDocKinds(directoryPath),
    enabled: isWatched,
  });
  // Unlike a render, `select` runs when the listing arrives, so sorting it and laying it out are two tasks.
  const sortListing = useCallback(
    (allEntries: FileInfo[]) => ({
      allEntries,
      files: listVisibleEntries(addDocKinds(allEntries, docKinds.data), { showHidden, sortBy, sortDesc }),
    }),
    [docKinds.data, showHidden, sortBy, sortDesc],
  );
  const disk = useQuery({ ...diskOptions, enabled: isWatched, select: sortListing });
  const first = useQuery({
    queryKey: ['directory', directoryPath, 'first', sortBy, sortDesc],
    queryFn: () => listFirstEntries(fileIndex, directoryPath, order),
    enabled: isWatched && disk.isPending,
    gcTime: 0,
  });
  useRefreshOnChange(directoryPath, isWatched);

  const firstEntries = first.data?.entries;
  const firstFiles = useMemo(
    () => listVisibleEntries(firstEntries ?? [], { showHidden, sortBy, sortDesc }),
    [firstEntries, showHidden, sortBy, sortDesc],
  );
  return {
    files: disk.error ? [] : (disk.data?.files ?? firstFiles),
    allEntries: disk.data?.allEntries,
    isPartial: disk.isPending && first.data?.isPartial === true,
    error: disk.error,
    listAllFiles: async () => listVisibleEntries(await queryClient.fetchQuery(diskOptions), { showHidden, ...order }),
    refreshListing: disk.refetch,
  };
}

/** Returns the number of visible entries in `file`; `undefined` for a file, an unreadable directory or while loading. */
export function useEntryCount({ path, isDirectory, modifiedAt }: FileInfo): number | undefined {
  const { directoryObserver } = useRuntime().services;
  const { showHidden } = useSettings();
  return useQuery({
    // A refresh of the parent counts again: two changes within one second, or any on FAT, can leave modifiedAt as it was.
    queryKey: isDirectory
      ? ['directory', getParentPath(path), 'entryCount', path, modifiedAt, showHidden]
      : ['noEntryCount'],
    queryFn: isDirectory ? () => directoryObserver.countEntries(path, showHidden) : skipToken,
    subscribed: isDirectory,
  }).data;
}
