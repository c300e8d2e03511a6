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
  const pages = useInfiniteQuery({
    queryKey: ['fileSearch', search, sort],
    queryFn: ({ pageParam }) =>
      fileIndex.searchFiles(search, { sort, cursor: pageParam, includesTotals: pageParam === null }),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => ({ files: data.pages.flatMap((page) => page.files), totals: data.pages[0].totals }),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
    // Only a change of the index makes the loaded pages stale, not a return to the screen.
    staleTime: Infinity,
    gcTime: 0,
  });
  return {
    files: pages.data?.files ?? [],
    totals: pages.data?.totals ?? null,
    isLoading: pages.isPending,
    isStale: pages.isPlaceholderData,
    error: pages.error,
    loadNextPage() {
      if (pages.hasNextPage) void pages.fetchNextPage({ cancelRefetch: false });
    },
    retry: () => void pages.refetch(),
    listAllFiles: () => fileIndex.listMatches(search, sort),
  };
}
