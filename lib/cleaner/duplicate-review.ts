import { sumBy } from '@/lib/collections';
import { chooseKeptFile, type DuplicateGroup, type KeepRule } from '@/lib/duplicates/duplicate-group';
import type { ListedFile } from '@/lib/files/file-info';

import { findFileProtection, findGroupProtection, type Protection, type ProtectionContext } from './protection';

/** Which copy of each group stays. It is kept apart from the groups, which keep arriving during a scan. */
export interface DuplicateChoices {
  keepRule: KeepRule;
  /** By content hash. */
  keptPaths: Readonly<Record<string, string>>;
}

export const DEFAULT_CHOICES: DuplicateChoices = { keepRule: 'newest', keptPaths: {} };

/** A file that the cleaner may move to the trash. */
export interface Removal {
  file: ListedFile;
  /** For a duplicate, the copy that stays. */
  keptPath?: string;
}

export interface ReviewedCopy extends Removal {
  keptPath: string;
  protection: Protection | null;
  isSelected: boolean;
}

export interface ReviewedGroup {
  contentHash: string;
  keptFile: ListedFile;
  /** Every file but `keptFile`, which therefore cannot be selected. */
  copies: ReviewedCopy[];
}

export function getRemovalBytes(removals: readonly Removal[]): number {
  return sumBy(removals, ({ file }) => file.sizeBytes);
}

/** Preselects the copies that are in scope and have no protection. */
export function reviewGroup(
  group: DuplicateGroup,
  choices: DuplicateChoices,
  context: ProtectionContext,
  isInScope: (file: ListedFile) => boolean,
): ReviewedGroup {
  const chosenPath = choices.keptPaths[group.contentHash];
  const keptFile = group.files.find((file) => file.path === chosenPath) ?? chooseKeptFile(group, choices.keepRule);
  const groupProtection = findGroupProtection(group, keptFile, context);
  const copies = group.files
    .filter((file) => file !== keptFile)
    .map((file) => {
      const protection = groupProtection ?? findFileProtection(file, context);
      return { file, keptPath: keptFile.path, protection, isSelected: protection === null && isInScope(file) };
    });
  return { contentHash: group.contentHash, keptFile, copies };
}

/** Applies `checkedStates`, by path: whether the user checked or unchecked the file. Cheap enough for every toggle. */
export function applyCheckedStates(group: ReviewedGroup, checkedStates: ReadonlyMap<string, boolean>): ReviewedGroup {
  const isChecked = (copy: ReviewedCopy): boolean => checkedStates.get(copy.file.path) ?? copy.isSelected;
  if (group.copies.every((copy) => isChecked(copy) === copy.isSelected)) return group;
  return { ...group, copies: group.copies.map((copy) => ({ ...copy, isSelected: isChecked(copy) })) };
}
