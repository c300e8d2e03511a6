import type { Removal, ReviewedGroup } from './duplicate-review';

import type { FileTotals } from '@/lib/file-index/file-search';
import type { ListedFile } from '@/lib/files/file-info';

/** What could be freed on one volume. Nothing here lies in an excluded directory. */
export interface Suggestions {
  /** Under the default choices, each with only its copies on this volume. */
  duplicateGroups: ReviewedGroup[];
  installedPackages: ListedFile[];
  largeFiles: ListedFile[];
  chatMedia: FileTotals & { largestFiles: ListedFile[] };
  trash: FileTotals;
  /** The files without a protection. A file that is both a duplicate and a package is listed once, as a package. */
  safeRemovals: { duplicates: Removal[]; packages: Removal[] };
}
