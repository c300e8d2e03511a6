import { MIB } from '@/constants/limits';
import { throwIfCancelled, type ErrorCode } from '@/lib/errors';
import { getPathKey } from '@/lib/files/paths';
import { collectInSlices } from '@/lib/time-slices';

import { concludeSteps } from './conclude-steps';
import { findRootPath, getParentPaths, statFiles, throwFirstError } from './disk';
import type { Execution } from './execution';
import { prepareBatch } from './prepare-batch';
import { runBatch } from './run-batch';
import { isCopyStep, isDocumentUri, isStepFinished, isStepInDoubt, type Step } from './step';
import { TaskGroup } from './task-group';

// A batch shares its journal commits and directory fsyncs. Its length doubles from 1, so the first file arrives at once.
export const MAX_BATCH_LENGTH = 512;
const MAX_BATCH_BYTES = 64 * MIB;
/** While one batch copies, the next is prepared and the previous one is renamed and journalled. */
const MAX_OVERLAPPING_BATCHES = 3;
/** Errors that every later step would meet too. */
const FATAL_ERROR_CODES: ErrorCode[] = ['storage_full', 'read_only', 'volume_removed'];

/** Returns the steps from `startIndex` on that can run together. */
function takeBatch(execution: Execution, steps: Step[], startIndex: number, maxLength: number): Step[] {
  const { action, targetPath } = steps[startIndex];
  const rootPath = findRootPath(execution, targetPath);
  const batch: Step[] = [];
  const sourceKeys = new Set<string>();
  let batchBytes = 0;
  for (const step of steps.slice(startIndex, startIndex + maxLength)) {
    if (isCopyStep(step)) batchBytes += step.source.sizeBytes;
    const fits =
      step.action === action &&
      findRootPath(execution, step.targetPath) === rootPath &&
      batchBytes <= MAX_BATCH_BYTES &&
      !sourceKeys.has(getPathKey(step.targetPath));
    if (!fits && batch.length > 0) break;
    batch.push(step);
    sourceKeys.add(getPathKey(step.source.path));
  }
  return batch;
}

/** Flushes and keeps the partial file of a lone copy that is being paused. Returns whether it did. */
async function keepPausedPartial(execution: Execution, [step, ...otherSteps]: Step[]): Promise<boolean> {
  const { session, fileWriter } = execution;
  const isResumable = isCopyStep(step) && step.state === 'started' && !isDocumentUri(step.source.path);
  if (!session.isPausing || otherSteps.length > 0 || !isResumable || !step.temporaryPath) return false;
  const [partial] = await statFiles(execution, [step.temporaryPath]);
  if (!partial) return false;
  await fileWriter.syncPaths([partial.path, ...getParentPaths([partial.path])]);
  session.pausedPartial = partial;
  execution.updateOperation({ doneBytes: execution.stepCounter.totals.doneBytes + partial.sizeBytes });
  return true;
}

function throwFatalError(steps: Step[]): void {
  throwFirstError(steps.map(({ error }) => (error && FATAL_ERROR_CODES.includes(error.code) ? error : null)));
}

/** An ejection fails each file as if it were missing or damaged. Those errors would only mislead, so they are dropped. */
async function throwIfEjected(execution: Execution, batch: Step[]): Promise<void> {
  const failedSteps = batch.filter((step) => step.error && !isStepFinished(step));
  if (failedSteps.length === 0) return;
  await statFiles(execution, execution.rootPaths).catch((error: unknown) => {
    for (const step of failedSteps) step.error = undefined;
    throw error;
  });
}

async function performBatch(execution: Execution, batch: Step[], reservedKeys: Set<string>): Promise<void> {
  execution.runningBatchCount += 1;
  try {
    await prepareBatch(execution, batch, reservedKeys);
    await execution.saveSteps(batch);
    await runBatch(execution, batch.filter(isStepInDoubt)).finally(() => throwIfEjected(execution, batch));
  } finally {
    // Together, because the totals replace the reported progress whenever no batch is running.
    execution.runningBatchCount -= 1;
    for (const step of batch) execution.stepCounter.countStep(step);
  }
}

async function executeBatch(execution: Execution, batch: Step[], reservedKeys: Set<string>): Promise<void> {
  if (batch.length === 0) return;
  try {
    await performBatch(execution, batch, reservedKeys);
  } catch (error) {
    if (await keepPausedPartial(execution, batch)) throw error;
    await concludeSteps(execution, batch);
    // A copy that fills the phone also fails the next journal write, whose own error says less.
    throwFatalError(batch);
    throw error;
  }
  await concludeSteps(execution, batch);
  throwFatalError(batch);
}

function blocksDirectoryRemoval(step: Step): boolean {
  return step.action !== 'remove_directory' && !isStepFinished(step);
}

/** A lone copy can be paused midway, and a replaced file may be the source of another step, so those run alone. */
function canOverlap(batch: Step[]): boolean {
  return batch.length > 1 && batch.every((step) => isCopyStep(step) && !step.replacedFile);
}

/** Runs `steps` in their order, a batch at a time. */
export async function executeBatches(execution: Execution, steps: Step[], signal?: AbortSignal): Promise<void> {
  const reservedKeys = await collectInSlices(steps, (step) => getPathKey(step.targetPath));
  const occupiedKeys = new Set<string>();
  const taskGroup = new TaskGroup();

  async function executeUnblockedSteps(batch: Step[]): Promise<void> {
    // In an undo, a replaced file returns to the path that an earlier step vacates, so it waits if that step failed.
    const unblockedSteps = batch.filter((step) => !occupiedKeys.has(getPathKey(step.targetPath)));
    await executeBatch(execution, unblockedSteps, reservedKeys);
    for (const step of batch) if (!isStepFinished(step)) occupiedKeys.add(getPathKey(step.source.path));
  }

  for (let stepIndex = 0, maxLength = 1; stepIndex < steps.length;) {
    const batch = takeBatch(execution, steps, stepIndex, maxLength);
    await taskGroup.waitUntilAtMost(canOverlap(batch) ? MAX_OVERLAPPING_BATCHES - 1 : 0);
    if (signal?.aborted) {
      await taskGroup.waitUntilAtMost(0);
      throwIfCancelled(signal);
    }
    if (batch[0].action === 'remove_directory' && execution.steps.some(blocksDirectoryRemoval)) return;
    if (canOverlap(batch)) taskGroup.addTask(executeUnblockedSteps(batch));
    else await executeUnblockedSteps(batch);
    stepIndex += batch.length;
    maxLength = Math.min(2 * maxLength, MAX_BATCH_LENGTH);
  }
  await taskGroup.waitUntilAtMost(0);
}
