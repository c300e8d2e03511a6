import type { FileFilters } from '@/lib/files/file-filters';
import type { ListedFile, SortField } from '@/lib/files/file-info';

export interface FileSearch {
  filters: FileFilters;
  /** Epoch milliseconds, inclusive. */
  modifiedAfter?: number;
  /** Limits the search to the subtrees of these directories. */
  directoryPaths?: string[];
  /** Leaves out the subtrees of these directories. */
  excludedDirectoryPaths?: string[];
  /** Matches files with any word of `filters.text` rather than with all. Files with more of them rank higher. */
  matchesAnyWord?: boolean;
}

/** `relevance` puts the best match first, then the newest, whatever `isDescending` is. */
export interface SearchSort {
  field: SortField | 'relevance';
  isDescending: boolean;
}

export const RELEVANCE_SORT: SearchSort = { field: 'relevance', isDescending: true };

/** The sort keys of the last row of a page. */
export type PageCursor = (string | number)[];

export interface PageOptions {
  sort?: SearchSort;
  limit?: number;
  cursor?: PageCursor | null;
  /** Quicker than a call of countFiles beside this one. */
  includesTotals?: boolean;
}

export interface FilePage {
  files: ListedFile[];
  nextCursor: PageCursor | null;
  /** Of all matches. `null` without `includesTotals`. */
  totals: FileTotals | null;
}

export interface FileTotals {
  fileCount: number;
  totalBytes: number;
}

export interface MonthTotals extends FileTotals {
  /** Local date as YYYY-MM-01. */
  firstDay: string;
}
