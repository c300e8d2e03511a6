import type { FileTotals } from '@/lib/file-index/file-search';
import type { ListedFile } from '@/lib/files/file-info';

import type { Removal } from './duplicate-review';

/** What could be freed on one volume. Nothing here lies in an excluded directory. */
export interface Suggestions {
  /** The duplicates on this volume that only the user can judge. */
  protectedCopies: Removal[];
  installedPackages: ListedFile[];
  largeFiles: ListedFile[];
  chatMedia: FileTotals & { largestFiles: ListedFile[] };
  trash: FileTotals;
  /** The files without a protection, largest first. A file that is both a duplicate and a package is listed once, as a package. */
  safeRemovals: { duplicates: Removal[]; packages: Removal[] };
}

/** Returns whether there are files that only the user can judge. */
export function hasFilesToReview({ protectedCopies, largeFiles, chatMedia }: Suggestions): boolean {
  return protectedCopies.length + largeFiles.length + chatMedia.fileCount > 0;
}

export function hasFilesToClean(suggestions: Suggestions): boolean {
  const { safeRemovals, installedPackages, trash } = suggestions;
  return (
    hasFilesToReview(suggestions) || safeRemovals.duplicates.length + installedPackages.length + trash.fileCount > 0
  );
}
