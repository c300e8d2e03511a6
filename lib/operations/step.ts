import type { ErrorDetails } from '@/lib/errors';
import { hasSameSizeAndMtime, type FileInfo } from '@/lib/files/file-info';
import { mapInSlices } from '@/lib/time-slices';
import type { TrashItem } from '@/lib/trash/trash-item';

/** `transfer` is a move between volumes: a copy, then the deletion of its source. */
export type StepAction = 'create_directory' | 'copy' | 'transfer' | 'rename' | 'trash' | 'delete' | 'remove_directory';

/**
 * - `started`: the step may have changed the disk.
 * - `written`: the partial file is complete and flushed, and may have been renamed.
 * - `copied`: the target of a transfer is in place, and its source may still exist.
 */
export type StepState = 'pending' | 'started' | 'written' | 'copied' | 'done' | 'skipped';

/** One journalled change to one path. */
export interface Step {
  index: number;
  action: StepAction;
  state: StepState;
  /** The stat at planning time. For a directory, `sizeBytes` is that of its content. */
  source: FileInfo;
  /** The number of files that the step accounts for. */
  fileCount: number;
  /** Equals `source.path` for an action without a target. */
  targetPath: string;
  /** Where the content of a removed directory went. Reporting that as a move lets favourites follow it. */
  movedToPath?: string;
  /** The stat of the file at `targetPath` that goes to the trash, unless it has changed since. */
  replacedFile?: FileInfo;
  /** The partial file of a copy, or the intermediate name of a rename that only changes letter case. */
  temporaryPath?: string;
  /** What this step moves to the trash: the source of a `trash` step, otherwise the replaced target. */
  trashItem?: TrashItem;
  /** Why a step is `skipped`, or why the last attempt at an unfinished one failed. */
  error?: ErrorDetails;
}

export type StepDraft = Pick<Step, 'action' | 'source' | 'fileCount' | 'targetPath' | 'movedToPath' | 'replacedFile'>;

export function numberSteps(drafts: readonly StepDraft[]): Promise<Step[]> {
  return mapInSlices(drafts, ({ action, source, fileCount, targetPath, movedToPath, replacedFile }, index) => ({
    index,
    action,
    state: 'pending',
    source,
    fileCount,
    targetPath,
    movedToPath,
    replacedFile,
  }));
}

export function isCopyStep({ action }: StepDraft): boolean {
  return action === 'copy' || action === 'transfer';
}

export function isDirectoryStep({ action }: StepDraft): boolean {
  return action === 'create_directory' || action === 'remove_directory';
}

export function isStepFinished({ state }: Step): boolean {
  return state === 'done' || state === 'skipped';
}

/** Returns whether only the disk can tell how far `step` got. */
export function isStepInDoubt({ state }: Step): boolean {
  return state === 'started' || state === 'written';
}

export function isDocumentUri(path: string): boolean {
  return path.startsWith('content://');
}

/** FAT stores an mtime in units of two seconds. */
const MTIME_RESOLUTION_MS = 2000;

/** Returns whether `target` has the size and mtime that copying `source` gives. */
export function isCopyOf(target: FileInfo | undefined, source: Pick<FileInfo, 'sizeBytes' | 'modifiedAt'>): boolean {
  return (
    target?.isDirectory === false &&
    target.sizeBytes === source.sizeBytes &&
    Math.abs(target.modifiedAt - source.modifiedAt) <= MTIME_RESOLUTION_MS
  );
}

/** Returns why `currentStat` is no longer the planned `source`, or `undefined` when it is. */
export function findSourceChange(source: FileInfo, currentStat: FileInfo | undefined): ErrorDetails | undefined {
  const parameters = { path: source.path };
  if (!currentStat) return { code: 'not_found', parameters };
  const isUnchanged =
    currentStat.isDirectory === source.isDirectory && (source.isDirectory || hasSameSizeAndMtime(currentStat, source));
  return isUnchanged ? undefined : { code: 'source_changed', parameters };
}
