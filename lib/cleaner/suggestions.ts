import type { FileTotals } from '@/lib/file-index/file-search';
import type { ListedFile } from '@/lib/files/file-info';

import type { Removal, ReviewedGroup } from './duplicate-review';

/** What could be freed on one volume. Each list is largest first, and nothing in it lies in an excluded directory. */
export interface Suggestions {
  /** Under the default choices, those with a copy on this volume. */
  duplicateGroups: ReviewedGroup[];
  /** The copies on this volume that only the user can judge. */
  protectedCopies: Removal[];
  installedPackages: ListedFile[];
  largeFiles: ListedFile[];
  chatMedia: FileTotals & { largestFiles: ListedFile[] };
  trash: FileTotals;
  /** The files without a protection. A file that is both a duplicate and a package is listed once, as a package. */
  safeRemovals: { duplicates: Removal[]; packages: Removal[] };
}

/** Returns whether there are files that only the user can judge. */
export function hasFilesToReview({ protectedCopies, largeFiles, chatMedia }: Suggestions): boolean {
  return protectedCopies.length + largeFiles.length + chatMedia.fileCount > 0;
}

export function hasFilesToClean(suggestions: Suggestions): boolean {
  const { duplicateGroups, installedPackages, trash } = suggestions;
  return hasFilesToReview(suggestions) || duplicateGroups.length + installedPackages.length + trash.fileCount > 0;
}
