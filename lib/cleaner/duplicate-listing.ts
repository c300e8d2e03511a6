import { applyCheckedStates, type ReviewedCopy, type ReviewedGroup } from './duplicate-review';

export type DuplicateRow = ReviewedGroup | ReviewedCopy;

/** All that the Duplicates screen shows. */
export interface DuplicateListing {
  /** Each group, followed by its copies. */
  rows: DuplicateRow[];
  copies: ReviewedCopy[];
  selectedCopies: ReviewedCopy[];
  /** The size of `copies`. */
  copyBytes: number;
}

/** Makes one pass over `groups`, because it runs in a render. */
export function createDuplicateListing(
  groups: readonly ReviewedGroup[],
  checkedStates: ReadonlyMap<string, boolean>,
): DuplicateListing {
  const listing: DuplicateListing = { rows: [], copies: [], selectedCopies: [], copyBytes: 0 };
  for (const reviewedGroup of groups) {
    const group = checkedStates.size > 0 ? applyCheckedStates(reviewedGroup, checkedStates) : reviewedGroup;
    listing.rows.push(group);
    for (const copy of group.copies) {
      listing.rows.push(copy);
      listing.copies.push(copy);
      if (copy.isSelected) listing.selectedCopies.push(copy);
      listing.copyBytes += copy.file.sizeBytes;
    }
  }
  return listing;
}
