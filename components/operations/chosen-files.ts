import { sumBy } from '@/lib/collections';
import type { ErrorDetails } from '@/lib/errors';
import type { FileInfo } from '@/lib/files/file-info';
import { getEntryCategory, type EntryCategory } from '@/lib/files/file-types';
import { getBaseName, getParentPath } from '@/lib/files/paths';
import { findNameError } from '@/lib/operations/names';
import { findCapacityError, measureRequiredSpace, type OperationPlan } from '@/lib/operations/operation-plan';
import { listDescendants } from '@/lib/operations/plan-items';
import { collectInSlices, filterInSlices, forEachInSlices } from '@/lib/time-slices';
import { findVolumeOfPath, type Volume } from '@/lib/volumes/volume';

import type { GroupedFiles } from './file-groups';

/** What the chosen files amount to, where the caller knows more than their stats. */
export interface SelectionFacts {
  /** The directories into which the files go. */
  targetDirectories?: string[];
  /** The bytes that the destination gains. Without it, the space left is not shown. */
  addedBytes?: number;
  /** The number of files, including those inside directories. */
  fileCount?: number;
  /** Returns why the files cannot be confirmed. */
  findError?(volumes: readonly Volume[]): ErrorDetails | null;
}

/** All that the Confirm sheet shows about the chosen files, so that rendering never loops over them. */
export interface ChosenFiles {
  files: FileInfo[];
  totalBytes: number;
  sourceDirectories: Set<string>;
  categories: Set<EntryCategory>;
  /** The number of chosen files in each group. */
  groupCounts: number[];
  facts?: SelectionFacts;
}

export async function collectChosenFiles(
  files: readonly FileInfo[],
  { groups, deselectedPaths }: GroupedFiles,
  getFacts?: (chosenFiles: FileInfo[]) => Promise<SelectionFacts>,
): Promise<ChosenFiles> {
  const chosen: ChosenFiles = {
    files: [],
    totalBytes: 0,
    sourceDirectories: new Set(),
    categories: new Set(),
    groupCounts: [],
  };
  await forEachInSlices(files, (file) => {
    if (deselectedPaths.has(file.path)) return;
    chosen.files.push(file);
    chosen.totalBytes += file.sizeBytes;
    chosen.sourceDirectories.add(getParentPath(file.path));
    chosen.categories.add(getEntryCategory(file));
  });
  for (const group of groups) {
    chosen.groupCounts.push((await filterInSlices(group.files, (file) => !deselectedPaths.has(file.path))).length);
  }
  return { ...chosen, facts: await getFacts?.(chosen.files) };
}

export async function getPlanFacts(plan: OperationPlan): Promise<SelectionFacts> {
  const { items, destinationDirectory } = plan;
  const placedItems = destinationDirectory ? items : [];
  const targetDirectories = await collectInSlices(placedItems, (item) => getParentPath(item.targetPath));
  const requirement = await measureRequiredSpace(plan);
  return {
    targetDirectories: [...targetDirectories],
    addedBytes: requirement.totalBytes,
    fileCount: sumBy(items, (item) => item.fileCount),
    findError(volumes) {
      const volume = findVolumeOfPath(volumes, destinationDirectory ?? '');
      return volume ? findCapacityError(volume, requirement) : null;
    },
  };
}

/** Returns the names that the plan has to change, because its destination does not allow them. */
export async function listInvalidNames({ items, destinationDirectory }: OperationPlan): Promise<string[]> {
  if (!destinationDirectory) return [];
  const names: string[] = [];
  // Planning has already checked the names of the items themselves.
  await forEachInSlices(items, ({ source, targetPath }) => {
    if (getBaseName(targetPath) !== source.name) names.push(source.name);
  });
  await forEachInSlices(listDescendants(items), ({ name }) => findNameError(name) && names.push(name));
  return names;
}
