import { chooseKeptFile, type DuplicateGroup, type KeepRule } from '@/lib/duplicates/duplicate-group';
import type { ListedFile } from '@/lib/files/file-info';

import { findFileProtection, findGroupProtection, type Protection, type ProtectionContext } from './protection';

/** What the user has changed. It is kept apart from the groups, which keep arriving during a scan. */
export interface DuplicateChoices {
  keepRule: KeepRule;
  /** By content hash. */
  keptPaths: ReadonlyMap<string, string>;
  /** By path: whether the user checked or unchecked the file. */
  checkedStates: ReadonlyMap<string, boolean>;
}

export const DEFAULT_CHOICES: DuplicateChoices = { keepRule: 'newest', keptPaths: new Map(), checkedStates: new Map() };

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

export function reviewGroup(
  group: DuplicateGroup,
  choices: DuplicateChoices,
  context: ProtectionContext,
): ReviewedGroup {
  const chosenPath = choices.keptPaths.get(group.contentHash);
  const keptFile = group.files.find((file) => file.path === chosenPath) ?? chooseKeptFile(group, choices.keepRule);
  const groupProtection = findGroupProtection(group, keptFile, context);
  const copies = group.files
    .filter((file) => file !== keptFile)
    .map((file) => {
      const protection = groupProtection ?? findFileProtection(file, context);
      const isSelected = choices.checkedStates.get(file.path) ?? protection === null;
      return { file, keptPath: keptFile.path, protection, isSelected };
    });
  return { contentHash: group.contentHash, keptFile, copies };
}
