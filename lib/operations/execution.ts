import type { Mutex } from 'async-mutex';

import type { Database } from '@/lib/database/database';
import type { PathChanges } from '@/lib/file-index/path-changes';
import type { FileInfo } from '@/lib/files/file-info';
import { joinPath } from '@/lib/files/paths';
import { forEachInSlices } from '@/lib/time-slices';
import { getTrashDirectory } from '@/lib/trash/trash-item';
import type { Volume } from '@/lib/volumes/volume';

import type { Disk } from './disk';
import type { FileOperation } from './operation';
import type { TaskRunner, VerifySources } from './operation-request';
import { PathSet } from './path-set';
import { isDirectoryStep, isStepFinished, isStepInDoubt, type Step } from './step';
import type { StepCounter } from './step-counter';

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
  stepCounter: StepCounter;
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

export function getStagingDirectory(destinationDirectory: string, operationId: string): string {
  // The leading dot hides half-written files from the gallery.
  return joinPath(destinationDirectory, `.almari-${operationId}.partial`);
}

/** Returns the paths that no other operation may change while `execution` runs. */
export async function collectLockedPaths({ steps, rootPaths, session, getOperation }: Execution): Promise<PathSet> {
  const { id, kind, task, destinationDirectory } = getOperation();
  // A path of its own inside each trash directory excludes reconcileTrash, but not another trash operation.
  const paths = new PathSet(
    kind === 'trash' ? rootPaths.map((rootPath) => joinPath(getTrashDirectory(rootPath), id)) : [],
  );
  if (task && destinationDirectory) paths.addPath(getStagingDirectory(destinationDirectory, id));
  await forEachInSlices(task?.sourcePaths ?? session.keptPaths ?? [], (path) => paths.addPath(path));
  await forEachInSlices(steps, (step) => {
    if (isStepFinished(step) || isDirectoryStep(step)) return;
    paths.addPath(step.source.path);
    paths.addPath(step.targetPath);
  });
  return paths;
}

/** Returns what `steps` have changed on disk, in the terms of the index. */
export function listPathChanges(steps: readonly Step[]): PathChanges {
  const removedPaths: string[] = [];
  const moves: { fromPath: string; toPath: string }[] = [];
  const addedPaths: string[] = [];
  for (const step of steps) {
    if (isStepInDoubt(step)) continue;
    const { action, state, source, targetPath, trashItem, movedToPath } = step;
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
