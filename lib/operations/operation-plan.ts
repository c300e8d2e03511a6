import { AppError, type ErrorDetails } from '@/lib/errors';
import type { FileInfo } from '@/lib/files/file-info';
import { isSameOrDescendant } from '@/lib/files/paths';
import { filterInSlices, forEachInSlices, mapInSlices } from '@/lib/time-slices';
import type { Volume } from '@/lib/volumes/volume';

import type { ConflictResolution, OperationKind } from './operation';
import type { TaskRequest, VerifySources } from './operation-request';

/** One selected file or directory. */
export interface PlanItem {
  /** For a directory, `sizeBytes` is that of its content. */
  source: FileInfo;
  /** The content of a directory, each directory before its own content. */
  descendants: readonly FileInfo[];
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
  resolution: ConflictResolution;
}

/** Exactly what an operation will do. Making one changes nothing. */
export interface OperationPlan {
  kind: OperationKind;
  items: PlanItem[];
  destinationDirectory: string | null;
  rootPaths: string[];
  conflicts: Conflict[];
  /** Requested sources that no longer exist. */
  missingPaths: string[];
  verifySources?: VerifySources;
  keptPaths?: readonly string[];
  task?: TaskRequest;
}

export function createConflict(
  source: FileInfo,
  existing: FileInfo,
  resolution: ConflictResolution = 'keep_both',
): Conflict {
  const canReplace = source.isDirectory === existing.isDirectory && !isSameOrDescendant(source.path, existing.path);
  return { source, existing, canReplace, resolution };
}

/** `resolutions` follows the order of `plan.conflicts`. Skipped items leave the plan. */
export async function resolveConflicts(
  plan: OperationPlan,
  resolutions: readonly ConflictResolution[],
): Promise<OperationPlan> {
  const skippedSources = new Set<FileInfo>();
  const conflicts = await mapInSlices(plan.conflicts, (conflict, conflictIndex) => {
    if (resolutions[conflictIndex] === 'skip') skippedSources.add(conflict.source);
    return { ...conflict, resolution: resolutions[conflictIndex] };
  });
  return { ...plan, conflicts, items: await filterInSlices(plan.items, (item) => !skippedSources.has(item.source)) };
}

/** `sources` are some of the `source` objects of `plan.items`, in the same order. */
export function selectPlanItems(plan: OperationPlan, sources: readonly FileInfo[]): OperationPlan {
  const items: PlanItem[] = [];
  for (const item of plan.items) if (item.source === sources[items.length]) items.push(item);
  if (items.length < sources.length) throw new Error(`sources[${items.length}] is not the next source of plan.items`);
  return { ...plan, items };
}

/** What a volume needs room for. */
export interface SpaceRequirement {
  totalBytes: number;
  largestFile?: FileInfo;
}

export function addRequiredFile(requirement: SpaceRequirement, file: FileInfo): void {
  requirement.totalBytes += file.sizeBytes;
  if (file.sizeBytes > (requirement.largestFile?.sizeBytes ?? 0)) requirement.largestFile = file;
}

export async function measureRequiredSpace({ items, task }: OperationPlan): Promise<SpaceRequirement> {
  const requirement = { totalBytes: task?.requiredBytes ?? task?.totalBytes ?? 0 };
  await forEachInSlices(items, ({ isCopied, source, descendants }) => {
    if (isCopied && !source.isDirectory) addRequiredFile(requirement, source);
    else if (isCopied) for (const file of descendants) addRequiredFile(requirement, file);
  });
  return requirement;
}

/** Returns why `requirement` does not fit on `volume`, or `null` when it does. */
export function findCapacityError(
  { freeBytes, maxFileBytes }: Volume,
  { totalBytes, largestFile }: SpaceRequirement,
): ErrorDetails | null {
  if (largestFile && largestFile.sizeBytes > (maxFileBytes ?? Infinity)) {
    return { code: 'file_too_large', parameters: { name: largestFile.name } };
  }
  if (totalBytes <= freeBytes) return null;
  return { code: 'not_enough_space', parameters: { requiredBytes: totalBytes, freeBytes } };
}

export function requireCapacity(volume: Volume | undefined, requirement: SpaceRequirement): void {
  const error = volume && findCapacityError(volume, requirement);
  if (error) throw new AppError(error.code, error.parameters);
}
