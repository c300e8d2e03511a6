import { sumBy } from '@/lib/collections';
import type { ErrorDetails } from '@/lib/errors';
import type { FileInfo } from '@/lib/files/file-info';
import { getPathKey, isSameOrDescendant } from '@/lib/files/paths';
import { collectInSlices, filterInSlices } from '@/lib/time-slices';
import { findVolumeOfPath, type Volume } from '@/lib/volumes/volume';

import type { ConflictResolution, OperationKind } from './operation';
import type { TaskRequest, VerifySources } from './operation-request';

/** One selected file or directory. */
export interface PlanItem {
  /** For a directory, `sizeBytes` is that of its content. */
  source: FileInfo;
  /** The content of a directory, each directory before its own content. */
  descendants: FileInfo[];
  fileCount: number;
  /** Equals `source.path` for trash and delete. */
  targetPath: string;
  /** The content must be written again, as opposed to renamed or deleted. */
  isCopied?: boolean;
}

export interface Conflict {
  source: FileInfo;
  existing: FileInfo;
  /** False when one is a file and the other a directory, or when `existing` contains `source`. */
  canReplace: boolean;
}

/** Exactly what an operation will do. Making one changes nothing. */
export interface OperationPlan {
  kind: OperationKind;
  items: PlanItem[];
  destinationDirectory: string | null;
  rootPaths: string[];
  conflicts: Conflict[];
  /** By the path key of `existing`. An unresolved conflict keeps both. */
  resolutions: Record<string, ConflictResolution>;
  /** Requested sources that no longer exist. */
  missingPaths: string[];
  verifySources?: VerifySources;
  keptPaths?: readonly string[];
  task?: TaskRequest;
}

export function createConflict(source: FileInfo, existing: FileInfo): Conflict {
  const canReplace = source.isDirectory === existing.isDirectory && !isSameOrDescendant(source.path, existing.path);
  return { source, existing, canReplace };
}

/** `resolutions` follows the order of `plan.conflicts`. Skipped items leave the plan. */
export function resolveConflicts(plan: OperationPlan, resolutions: readonly ConflictResolution[]): OperationPlan {
  const skippedPaths = new Set<string>();
  const resolutionsByKey: OperationPlan['resolutions'] = {};
  plan.conflicts.forEach(({ source, existing }, conflictIndex) => {
    resolutionsByKey[getPathKey(existing.path)] = resolutions[conflictIndex];
    if (resolutions[conflictIndex] === 'skip') skippedPaths.add(source.path);
  });
  const items = plan.items.filter((item) => !skippedPaths.has(item.source.path));
  return { ...plan, items, resolutions: resolutionsByKey };
}

export async function selectPlanItems(plan: OperationPlan, sources: readonly FileInfo[]): Promise<OperationPlan> {
  const selectedPaths = await collectInSlices(sources, (source) => source.path);
  return { ...plan, items: await filterInSlices(plan.items, (item) => selectedPaths.has(item.source.path)) };
}

/** Returns why `files` and `extraBytes` do not fit on `volume`, or `null` when they do. */
export function findCapacityError(volume: Volume, files: readonly FileInfo[], extraBytes = 0): ErrorDetails | null {
  const oversizedFile = files.find((file) => file.sizeBytes > (volume.maxFileBytes ?? Infinity));
  if (oversizedFile) return { code: 'file_too_large', parameters: { name: oversizedFile.name } };
  const requiredBytes = sumBy(files, (file) => file.sizeBytes) + extraBytes;
  if (requiredBytes <= volume.freeBytes) return null;
  return { code: 'not_enough_space', parameters: { requiredBytes, freeBytes: volume.freeBytes } };
}

/** Returns the files whose content the plan writes. */
export function listCopiedFiles(plan: OperationPlan): FileInfo[] {
  const files: FileInfo[] = [];
  for (const { isCopied, source, descendants } of plan.items) {
    if (isCopied && !source.isDirectory) files.push(source);
    else if (isCopied) for (const file of descendants) files.push(file);
  }
  return files;
}

export function findPlanCapacityError(plan: OperationPlan, volumes: readonly Volume[]): ErrorDetails | null {
  const volume = findVolumeOfPath(volumes, plan.destinationDirectory ?? '');
  if (!volume) return null;
  return findCapacityError(volume, listCopiedFiles(plan), plan.task?.requiredBytes ?? plan.task?.totalBytes);
}
