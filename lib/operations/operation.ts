import type { ErrorDetails } from '@/lib/errors';
import type { FileInfo } from '@/lib/files/file-info';

import type { TaskKind, TaskRequest } from './operation-request';

export type OperationKind = 'copy' | 'move' | 'rename' | 'trash' | 'restore' | 'delete' | TaskKind;
export type OperationState = 'queued' | 'running' | 'paused' | 'done' | 'failed' | 'cancelled';
export type ConflictResolution = 'replace' | 'keep_both' | 'skip';

/** The journalled part of a TaskRequest. */
export interface TaskRecord extends Pick<TaskRequest, 'sourcePaths' | 'payload'> {
  requiredBytes: number;
  /** The existing entries as the conflict sheet showed them. */
  conflicts: { existing: FileInfo; resolution: ConflictResolution }[];
  /** Set before the directory is created, and cleared after it is removed. */
  stagingDirectory: string | null;
}

export interface FileOperation {
  id: string;
  kind: OperationKind;
  state: OperationState;
  /** The first selected item, or the subject of a task. */
  subject: FileInfo;
  /** The number of selected files and directories. */
  itemCount: number;
  destinationDirectory: string | null;
  peerName: string | null;
  /** The roots of the volumes that the operation uses. */
  rootPaths: string[];
  totalBytes: number;
  doneBytes: number;
  /** `null` until the current run has lasted long enough to measure. */
  bytesPerSecond: number | null;
  /** These counts include the files inside directories. */
  fileCount: number;
  doneFileCount: number;
  /** Files that were left alone because they changed, vanished or were rejected by verifySources. */
  skippedFileCount: number;
  /** The cause of a failure; in a `done` operation, the cause of the first skipped file. */
  error: ErrorDetails | null;
  /** True when it writes file content, false when it only renames or deletes. */
  writesBytes: boolean;
  verifiesSources: boolean;
  canRetry: boolean;
  canUndo: boolean;
  task: TaskRecord | null;
  createdAt: number;
  finishedAt: number | null;
}

export function isOperationActive({ state }: FileOperation): boolean {
  return state === 'queued' || state === 'running' || state === 'paused';
}

/** Returns whether every file was done. */
export function isOperationComplete({ state, skippedFileCount }: FileOperation): boolean {
  return state === 'done' && skippedFileCount === 0;
}

/** Returns whether the operation has put files somewhere that Browse can show. */
export function hasOutput({ kind, destinationDirectory, doneFileCount }: FileOperation): boolean {
  return (destinationDirectory !== null || kind === 'restore') && doneFileCount > 0;
}

export function canPauseOperation({ state, writesBytes, task }: FileOperation): boolean {
  return state === 'running' && writesBytes && task === null;
}

/** Returns a value from 0 to 1. */
export function getProgressRatio({ doneBytes, totalBytes, doneFileCount, fileCount }: FileOperation): number {
  return Math.min(totalBytes > 0 ? doneBytes / totalBytes : doneFileCount / Math.max(fileCount, 1), 1);
}
