import type { FileTotals } from '@/lib/file-index/file-search';
import type { ListedFile } from '@/lib/files/file-info';

import type { Removal, ReviewedGroup } from './duplicate-review';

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

export function hasOnlyProtectedCopies({ duplicateGroups, safeRemovals }: Suggestions): boolean {
  return duplicateGroups.length > 0 && safeRemovals.duplicates.length === 0;
}

/** Returns whether there are files that only the user can judge. */
export function hasFilesToReview(suggestions: Suggestions): boolean {
  return hasOnlyProtectedCopies(suggestions) || suggestions.largeFiles.length + suggestions.chatMedia.fileCount > 0;
}

export function hasFilesToClean(suggestions: Suggestions): boolean {
  const { duplicateGroups, installedPackages, trash } = suggestions;
  return hasFilesToReview(suggestions) || duplicateGroups.length + installedPackages.length + trash.fileCount > 0;
}
