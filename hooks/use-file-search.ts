import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/runtime';
import {
  RELEVANCE_SORT,
  type FileSearch,
  type FileTotals,
  type PageCursor,
  type SearchSort,
} from '@/lib/file-index/file-search';
import type { ListedFile } from '@/lib/files/file-info';

import { useIndexQuery, useRefetchOnRevision } from './use-file-index';

export interface FileSearchResult {
  /** The pages loaded so far. They stay on show while a changed search loads. */
  files: ListedFile[];
  /** Of all matches; `null` until the first page arrives. */
  totals: FileTotals | null;
  /** True until the first page of the first search arrives. */
  isLoading: boolean;
  /** True while `files` belongs to the previous search. */
  isStale: boolean;
  error: Error | null;
  loadNextPage(): void;
  retry(): void;
  /** Returns every match, for select-all. */
  listAllFiles(): Promise<ListedFile[]>;
}

export function useFileTotals(search: FileSearch): FileTotals | null {
  const { fileIndex } = useRuntime();
  return useIndexQuery(['fileTotals', search], () => fileIndex.countFiles(search), useIsFocused()).data ?? null;
}

/** Reads only while the screen is focused: every earlier Result stays mounted below the current one. */
export function useFileSearch(search: FileSearch, sort: SearchSort = RELEVANCE_SORT): FileSearchResult {
  const { fileIndex } = useRuntime();
  useRefetchOnRevision('fileSearch');
  const { data, isPending, isPlaceholderData, error, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['fileSearch', search, sort],
    queryFn: ({ pageParam }) =>
      fileIndex.searchFiles(search, { sort, cursor: pageParam, includesTotals: pageParam === null }),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => ({ files: pages.flatMap((page) => page.files), totals: pages[0].totals }),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    // Only a change of the index makes the loaded pages stale, not a return to the screen.
    staleTime: Infinity,
    gcTime: 0,
  });

  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return {
    files: data?.files ?? [],
    totals: data?.totals ?? null,
    isLoading: isPending,
    isStale: isPlaceholderData,
    error,
    loadNextPage,
    retry: () => void refetch(),
    listAllFiles: () => fileIndex.listMatches(search, sort),
  };
}
