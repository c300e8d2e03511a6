import { MIB } from '@/constants/limits';
import { splitIntoChunks } from '@/lib/collections';
import { throwIfCancelled, type ErrorCode } from '@/lib/errors';
import { getPathKey } from '@/lib/files/paths';
import type { ModificationTime } from '@/lib/services/operations/file-writer';
import { collectInSlices, filterInSlices, forEachInSlices } from '@/lib/time-slices';

import { findExistingFiles, findRootPath, getParentPaths, setDirectoryTimes, statFiles, throwFirstError } from './disk';
import { listPathChanges, type Execution } from './execution';
import { addRequiredFile, requireCapacity, type SpaceRequirement } from './operation-plan';
import { prepareBatch } from './prepare-batch';
import { requireVolume } from './require-volume';
import { deleteCopiedSources, runBatch } from './run-batch';
import { settleSteps } from './settle-steps';
import { findSourceChange, isCopyOf, isCopyStep, isDirectoryStep, isDocumentUri } from './step';
import { isStepFinished, isStepInDoubt, type Step } from './step';
import { TaskGroup } from './task-group';

// A batch shares its journal commits and directory fsyncs. Its length doubles from 1, so the first file arrives at once.
const MAX_BATCH_LENGTH = 512;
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

async function updateTotals(execution: Execution, changedSteps: Step[]): Promise<void> {
  // The steps of a task only commit its output, and its runner has reported the totals.
  if (execution.getOperation().task) return;
  const totals = await execution.stepCounter.countSteps(changedSteps);
  // The totals leave out what a running batch has copied so far.
  const { doneBytes } = execution.runningBatchCount > 0 ? execution.getOperation() : totals;
  execution.updateOperation({ ...totals, doneBytes });
  execution.reportProgress(doneBytes);
}

/** Settles what is in doubt, then journals `steps` and reports their changes, even when settling fails. */
export async function concludeSteps(execution: Execution, steps: Step[]): Promise<void> {
  if (steps.length === 0) return;
  try {
    await settleSteps(execution, steps.filter(isStepInDoubt));
  } finally {
    execution.reportChanges(listPathChanges(steps));
    await updateTotals(execution, steps);
    await execution.saveSteps(steps);
  }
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
  await prepareBatch(execution, batch, reservedKeys);
  await execution.saveSteps(batch);
  try {
    await runBatch(execution, batch.filter(isStepInDoubt));
  } finally {
    await throwIfEjected(execution, batch);
  }
}

async function executeBatch(execution: Execution, batch: Step[], reservedKeys: Set<string>): Promise<void> {
  if (batch.length === 0) return;
  execution.runningBatchCount += 1;
  try {
    await performBatch(execution, batch, reservedKeys).finally(() => (execution.runningBatchCount -= 1));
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

/** Settles the steps that an earlier run left in doubt, except a paused copy whose partial file is as it was left. */
async function settleEarlierRun(execution: Execution): Promise<void> {
  const { session, steps } = execution;
  if (session.pausedPartial) {
    const [partial] = await statFiles(execution, [session.pausedPartial.path]);
    if (!findSourceChange(session.pausedPartial, partial ?? undefined)) return;
    session.pausedPartial = undefined;
  }
  await concludeSteps(execution, steps.filter(isStepInDoubt));
}

/** Deletes the sources of `steps`, which an earlier run copied. A target that was changed or removed since is copied again. */
async function finishCopiedSteps(execution: Execution, steps: Step[]): Promise<void> {
  const targets = await findExistingFiles(
    execution,
    steps.map((step) => step.targetPath),
  );
  for (const step of steps) {
    // The replaced file is already recorded, and may have left the trash since.
    Object.assign(step, { trashItem: undefined, replacedFile: undefined });
    if (!isCopyOf(targets.get(step.targetPath), step.source)) step.state = 'pending';
  }
  await deleteCopiedSources(
    execution,
    steps.filter((step) => step.state === 'copied'),
  );
  await concludeSteps(execution, steps);
}

async function checkVolumes(execution: Execution, steps: Step[]): Promise<void> {
  const requirementsByRoot = new Map<string, SpaceRequirement>();
  await forEachInSlices(steps, (step) => {
    const rootPath = findRootPath(execution, step.targetPath);
    if (!rootPath) return;
    const requirement = requirementsByRoot.get(rootPath) ?? { totalBytes: 0 };
    requirementsByRoot.set(rootPath, requirement);
    if (isCopyStep(step)) addRequiredFile(requirement, step.source);
  });
  const volumes = await execution.readVolumes();
  for (const rootPath of execution.rootPaths) requireVolume(volumes, rootPath, false);
  const writtenBytes = execution.session.pausedPartial?.sizeBytes ?? 0;
  for (const [rootPath, { totalBytes, largestFile }] of requirementsByRoot) {
    requireCapacity(requireVolume(volumes, rootPath, true), { totalBytes: totalBytes - writtenBytes, largestFile });
  }
}

async function verifyPendingSources(execution: Execution): Promise<void> {
  const { verifySources, controller } = execution.session;
  if (!verifySources) return;
  const steps = await filterInSlices(execution.steps, (step) => step.state === 'pending' && !isDirectoryStep(step));
  const sourcePaths = steps.map((step) => step.source.path);
  const approvedKeys = await collectInSlices(await verifySources(sourcePaths, controller.signal), getPathKey);
  const rejectedSteps = await filterInSlices(steps, (step) => !approvedKeys.has(getPathKey(step.source.path)));
  for (const step of rejectedSteps) {
    step.state = 'skipped';
    step.error = { code: 'source_changed', parameters: { path: step.source.path } };
  }
  await concludeSteps(execution, rejectedSteps);
}

function blocksDirectoryRemoval(step: Step): boolean {
  return step.action !== 'remove_directory' && !isStepFinished(step);
}

/** A lone copy can be paused midway, and a replaced file may be the source of another step, so those run alone. */
function canOverlap(batch: Step[]): boolean {
  return batch.length > 1 && batch.every((step) => isCopyStep(step) && !step.replacedFile);
}

async function executeBatches(execution: Execution, steps: Step[], signal?: AbortSignal): Promise<void> {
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

function listCopiedDirectories(steps: Step[]): ModificationTime[] {
  return steps
    .filter(({ action, state, source }) => action === 'create_directory' && state === 'done' && source.modifiedAt > 0)
    .map(({ source, targetPath }) => ({ path: targetPath, modifiedAt: source.modifiedAt }));
}

/** Runs every unfinished step. One that fails keeps its error and stays unfinished; a fatal error rejects. */
export async function executeSteps(execution: Execution, signal?: AbortSignal): Promise<void> {
  await settleEarlierRun(execution);
  const copiedSteps = execution.steps.filter((step) => step.state === 'copied');
  for (const batch of splitIntoChunks(copiedSteps, MAX_BATCH_LENGTH)) await finishCopiedSteps(execution, batch);
  await verifyPendingSources(execution);
  // The step of a paused partial file goes first, so that it is a batch of its own again.
  const steps = (await filterInSlices(execution.steps, (step) => step.state === 'started')).concat(
    await filterInSlices(execution.steps, (step) => step.state === 'pending'),
  );
  await checkVolumes(execution, steps);
  await executeBatches(execution, steps, signal);
  // Last, because each new entry changes the mtime of its directory.
  await setDirectoryTimes(execution.fileWriter, listCopiedDirectories(execution.steps));
}

/** Removes the directories that an unfinished operation created and left empty. A retry creates them again. */
export async function removeEmptyDirectories(execution: Execution): Promise<void> {
  const { steps, fileWriter } = execution;
  // Once sources are being removed, an empty target directory may be the only one left of its name.
  if (steps.some((step) => step.action === 'remove_directory' && step.state !== 'pending')) return;
  const createdSteps = steps.filter((step) => step.action === 'create_directory' && step.state === 'done').reverse();
  if (createdSteps.length === 0) return;
  // Marked first, so that a crash during the deletion cannot leave a missing directory journalled as done.
  for (const step of createdSteps) step.state = 'started';
  await execution.saveSteps(createdSteps);
  const paths = createdSteps.map((step) => step.targetPath);
  const directories = await findExistingFiles(execution, paths);
  const directoryPaths = paths.filter((path) => directories.get(path)?.isDirectory);
  const errors = await fileWriter.deletePaths(directoryPaths);
  execution.reportChanges({ removedPaths: directoryPaths.filter((_, pathIndex) => !errors[pathIndex]) });
  await settleSteps(execution, createdSteps);
  await execution.saveSteps(createdSteps);
}
