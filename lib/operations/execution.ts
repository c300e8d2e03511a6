import type { Mutex } from 'async-mutex';

import { sumBy } from '@/lib/collections';
import type { Database } from '@/lib/database/database';
import type { PathChanges } from '@/lib/file-index/path-changes';
import type { FileInfo } from '@/lib/files/file-info';
import { joinPath } from '@/lib/files/paths';
import { getTrashDirectory } from '@/lib/trash/trash-item';
import type { Volume } from '@/lib/volumes/volume';

import type { Disk } from './disk';
import type { FileOperation } from './operation';
import type { TaskRunner, VerifySources } from './operation-request';
import { isDirectoryStep, isStepFinished, isStepInDoubt, type Step } from './step';

/** What an operation keeps only in memory, and so loses with the process. */
export interface Session {
  controller: AbortController;
  isPausing: boolean;
  /** The flushed partial file from which a paused copy continues. */
  pausedPartial?: FileInfo;
  verifySources?: VerifySources;
  keptPaths?: readonly string[];
  secret?: string;
}

/** One run or recovery of an operation. Its functions change `steps` in place and then save them. */
export interface Execution extends Disk {
  database: Database;
  steps: Step[];
  session: Session;
  runner: TaskRunner | undefined;
  /** Of the batches that overlap, only the one that holds this writes file content. */
  copyMutex: Mutex;
  runningBatchCount: number;
  getOperation(): FileOperation;
  updateOperation(changes: Partial<FileOperation>): void;
  /** Journals the operation with `changedSteps`. */
  saveSteps(changedSteps?: readonly Step[]): Promise<void>;
  reportProgress(doneBytes: number): void;
  /** Queues `changes` for the index and the media store. */
  reportChanges(changes: Partial<PathChanges>): void;
  /** Returns the mounted volumes with their current free space. */
  readVolumes(): Promise<Volume[]>;
  /** Throws unless the files of the operation's volumes are visible. */
  requireFileAccess(): void;
}

type StepTotals = Pick<FileOperation, 'totalBytes' | 'doneBytes' | 'fileCount' | 'doneFileCount' | 'skippedFileCount'>;

export function getStepTotals(steps: readonly Step[]): StepTotals {
  const doneSteps = steps.filter(({ state }) => state === 'done' || state === 'copied');
  const skippedSteps = steps.filter(({ state }) => state === 'skipped');
  const getBytes = (step: Step): number => step.source.sizeBytes;
  const getFileCount = (step: Step): number => step.fileCount;
  return {
    totalBytes: sumBy(steps, getBytes) - sumBy(skippedSteps, getBytes),
    doneBytes: sumBy(doneSteps, getBytes),
    fileCount: sumBy(steps, getFileCount),
    doneFileCount: sumBy(doneSteps, getFileCount),
    skippedFileCount: sumBy(skippedSteps, getFileCount),
  };
}

export function getStagingDirectory(destinationDirectory: string, operationId: string): string {
  // The leading dot hides half-written files from the gallery.
  return joinPath(destinationDirectory, `.almari-${operationId}.partial`);
}

/** Returns the paths that no other operation may change while `execution` runs. */
export function listLockedPaths({ steps, rootPaths, session, getOperation }: Execution): string[] {
  const { id, kind, task, destinationDirectory } = getOperation();
  const openSteps = steps.filter((step) => !isStepFinished(step) && !isDirectoryStep(step));
  // A path of its own inside each trash directory excludes reconcileTrash, but not another trash operation.
  const trashPaths = kind === 'trash' ? rootPaths.map((rootPath) => joinPath(getTrashDirectory(rootPath), id)) : [];
  return [
    ...(task?.sourcePaths ?? []),
    ...(task && destinationDirectory ? [getStagingDirectory(destinationDirectory, id)] : []),
    ...(session.keptPaths ?? []),
    ...trashPaths,
    ...openSteps.flatMap((step) => [step.source.path, step.targetPath]),
  ];
}

/** Returns what `steps` have changed on disk, in the terms of the index. */
export function listPathChanges(steps: readonly Step[]): PathChanges {
  const removedPaths: string[] = [];
  const moves: { fromPath: string; toPath: string }[] = [];
  const addedPaths: string[] = [];
  for (const { action, state, source, targetPath, trashItem, movedToPath } of steps.filter(
    (step) => !isStepInDoubt(step),
  )) {
    if (trashItem) moves.push({ fromPath: trashItem.originalPath, toPath: trashItem.trashPath });
    if (state === 'copied') addedPaths.push(targetPath);
    if (state !== 'done') continue;
    if (action === 'copy' || action === 'create_directory') addedPaths.push(targetPath);
    if (action === 'rename' || action === 'transfer') moves.push({ fromPath: source.path, toPath: targetPath });
    if (movedToPath) moves.push({ fromPath: source.path, toPath: movedToPath });
    else if (action === 'delete' || action === 'remove_directory') removedPaths.push(source.path);
  }
  return { removedPaths, moves, addedPaths };
}
