import { sumBy } from '@/lib/collections';
import { AppError, throwIfCancelled, type ErrorCode } from '@/lib/errors';
import type { BatchErrors, PathPair } from '@/lib/services/operations/file-writer';
import { getTrashDirectory } from '@/lib/trash/trash-item';
import { writeMetadata } from '@/lib/trash/trash-metadata';
import { findVolumeOfPath } from '@/lib/volumes/volume';

import { findExistingFiles, getParentPaths, throwFirstError } from './disk';
import type { Execution } from './execution';
import { findSourceChange, isDocumentUri, isStepFinished, type Step, type StepAction, type StepState } from './step';

/** Records each error on its step and returns the steps that have none. */
function keepSuccessful(steps: Step[], errors: BatchErrors): Step[] {
  errors.forEach((error, stepIndex) => {
    // The user knows a file by its own name, not by its partial or trash name.
    const { name } = steps[stepIndex].source;
    if (error) steps[stepIndex].error = { code: error.code, parameters: { ...error.parameters, name } };
  });
  return steps.filter((step) => !step.error);
}

function setState(steps: Step[], state: StepState): void {
  for (const step of steps) step.state = state;
}

function getTemporaryPath(step: Step): string {
  return step.temporaryPath as string;
}

/** Renames, then fsyncs the directories on both sides. Returns the steps that succeeded. */
async function renameDurably(
  execution: Execution,
  steps: Step[],
  getRename: (step: Step) => PathPair,
): Promise<Step[]> {
  if (steps.length === 0) return [];
  const renamedSteps = keepSuccessful(steps, await execution.fileWriter.renamePaths(steps.map(getRename)));
  const paths = renamedSteps.map(getRename).flatMap(({ sourcePath, targetPath }) => [targetPath, sourcePath]);
  await execution.fileWriter.syncPaths(getParentPaths(paths));
  return renamedSteps;
}

/** Moves the trashItem of each step that has one. Returns the steps that may continue. */
async function moveItemsToTrash(execution: Execution, steps: Step[]): Promise<Step[]> {
  const items = steps.flatMap((step) => step.trashItem ?? []);
  if (items.length === 0) return steps;
  const { fileWriter } = execution;
  const volume = findVolumeOfPath(await execution.readVolumes(), items[0].trashPath);
  if (!volume) throw new AppError('volume_removed', { path: items[0].originalPath });
  throwFirstError(await fileWriter.createDirectories([getTrashDirectory(volume.rootPath)]), 'already_exists');
  await fileWriter.syncPaths([volume.rootPath]);
  await writeMetadata(fileWriter, volume, items);
  await renameDurably(
    execution,
    steps.filter((step) => step.trashItem),
    ({ trashItem }) => ({ sourcePath: trashItem?.originalPath as string, targetPath: trashItem?.trashPath as string }),
  );
  return steps.filter((step) => !step.error);
}

/** Returns the steps whose partial file has the planned size and whose source did not change while it was read. */
async function verifyPartials(execution: Execution, steps: Step[]): Promise<Step[]> {
  const sourcePaths = steps.map((step) => step.source.path).filter((path) => !isDocumentUri(path));
  const files = await findExistingFiles(execution, [...steps.map(getTemporaryPath), ...sourcePaths]);
  for (const step of steps) {
    const { source } = step;
    const isDocument = isDocumentUri(source.path);
    const partialBytes = files.get(getTemporaryPath(step))?.sizeBytes;
    if (isDocument && source.sizeBytes === 0) source.sizeBytes = partialBytes ?? 0;
    if (!isDocument) step.error = findSourceChange(source, files.get(source.path));
    if (partialBytes !== source.sizeBytes) step.error ??= { code: 'io_error', parameters: { name: source.name } };
  }
  return steps.filter((step) => !step.error);
}

async function copyContent(execution: Execution, steps: Step[]): Promise<BatchErrors> {
  const { fileWriter, session } = execution;
  const { pausedPartial } = session;
  const startBytes = (pausedPartial ? execution.stepCounter.totals : execution.getOperation()).doneBytes;
  const resumedBytes = pausedPartial?.sizeBytes ?? 0;
  session.pausedPartial = undefined;
  const errors = await fileWriter.copyFiles(
    steps.map((step) => ({
      sourcePath: step.source.path,
      targetPath: getTemporaryPath(step),
      isResumed: step.temporaryPath === pausedPartial?.path,
    })),
    {
      signal: session.controller.signal,
      onProgress: (doneBytes) => execution.reportProgress(startBytes + resumedBytes + doneBytes),
    },
  );
  // Progress events are throttled, and the next batch counts on from here.
  const copiedSteps = steps.filter((_, stepIndex) => !errors[stepIndex]);
  execution.updateOperation({ doneBytes: startBytes + sumBy(copiedSteps, (step) => step.source.sizeBytes) });
  return errors;
}

async function writePartials(execution: Execution, steps: Step[]): Promise<Step[]> {
  const errors = await execution.copyMutex.runExclusive(() => copyContent(execution, steps));
  errors.forEach((error, stepIndex) => {
    // Something else took the name first, so the file there must not be removed as a partial.
    if (error?.code === 'already_exists') steps[stepIndex].temporaryPath = undefined;
  });
  return verifyPartials(execution, keepSuccessful(steps, errors));
}

async function copyFiles(execution: Execution, steps: Step[]): Promise<Step[]> {
  const writtenSteps = await writePartials(execution, steps);
  throwIfCancelled(execution.session.controller.signal);
  setState(writtenSteps, 'written');
  await execution.saveSteps(steps);
  return renameDurably(execution, await moveItemsToTrash(execution, writtenSteps), (step) => ({
    sourcePath: getTemporaryPath(step),
    targetPath: step.targetPath,
  }));
}

async function deleteDurably(execution: Execution, steps: Step[], deletion: Promise<BatchErrors>): Promise<void> {
  const deletedSteps = keepSuccessful(steps, await deletion);
  const deletedPaths = new Set(deletedSteps.map((step) => step.source.path));
  await execution.fileWriter.syncPaths(getParentPaths([...deletedPaths]).filter((path) => !deletedPaths.has(path)));
  setState(deletedSteps, 'done');
}

function getSourcePaths(steps: Step[]): string[] {
  return steps.map((step) => step.source.path);
}

/** Finishes `copied` steps. A source that changed since it was copied stays. */
export async function deleteCopiedSources(execution: Execution, steps: Step[]): Promise<void> {
  const sources = await findExistingFiles(execution, getSourcePaths(steps));
  // An earlier run may have deleted these and stopped before its fsync.
  const absentPaths = getSourcePaths(steps).filter((path) => !sources.has(path));
  const directories = await findExistingFiles(execution, getParentPaths(absentPaths));
  await execution.fileWriter.syncPaths([...directories.keys()]);
  for (const step of steps) {
    const currentSource = sources.get(step.source.path);
    step.error = currentSource && findSourceChange(step.source, currentSource);
    if (step.error) step.state = 'skipped';
    if (!currentSource) step.state = 'done';
  }
  const copiedSteps = steps.filter((step) => step.state === 'copied');
  await deleteDurably(execution, copiedSteps, execution.fileWriter.deletePaths(getSourcePaths(copiedSteps)));
}

async function renameFiles(execution: Execution, steps: Step[]): Promise<void> {
  await renameDurably(
    execution,
    steps.filter((step) => step.temporaryPath),
    (step) => ({ sourcePath: step.source.path, targetPath: getTemporaryPath(step) }),
  );
  const readySteps = await moveItemsToTrash(
    execution,
    steps.filter((step) => !step.error),
  );
  const renamedSteps = await renameDurably(execution, readySteps, ({ source, temporaryPath, targetPath }) => ({
    sourcePath: temporaryPath ?? source.path,
    targetPath,
  }));
  setState(renamedSteps, 'done');
}

/** Finishes, without an error, the steps whose goal already holds or no longer applies. */
function skipOnError(steps: Step[], code: ErrorCode): void {
  for (const step of steps) {
    if (step.error?.code === code) Object.assign(step, { state: 'skipped', error: undefined });
  }
}

async function createDirectories({ fileWriter }: Execution, steps: Step[]): Promise<void> {
  const createdSteps = keepSuccessful(steps, await fileWriter.createDirectories(getSourcePaths(steps)));
  await fileWriter.syncPaths(getParentPaths(getSourcePaths(createdSteps)));
  setState(createdSteps, 'done');
  skipOnError(steps, 'already_exists');
}

const BATCH_RUNNERS: Record<StepAction, (execution: Execution, steps: Step[]) => Promise<void>> = {
  create_directory: createDirectories,
  copy: async (execution, steps) => setState(await copyFiles(execution, steps), 'done'),
  async transfer(execution, steps) {
    const copiedSteps = await copyFiles(execution, steps);
    setState(copiedSteps, 'copied');
    await deleteCopiedSources(execution, copiedSteps);
  },
  rename: renameFiles,
  trash: async (execution, steps) => setState(await moveItemsToTrash(execution, steps), 'done'),
  delete(execution, steps) {
    const { signal } = execution.session.controller;
    return deleteDurably(execution, steps, execution.fileWriter.deleteTrees(getSourcePaths(steps), { signal }));
  },
  async remove_directory(execution, steps) {
    await deleteDurably(execution, steps, execution.fileWriter.deletePaths(getSourcePaths(steps)));
    // A directory that holds new or skipped files stays. One that holds a failed step is tried again.
    const hasFailure = execution.steps.some(
      (step) => !isStepFinished(step) && step.error && step.error.code !== 'directory_not_empty',
    );
    if (!hasFailure) skipOnError(steps, 'directory_not_empty');
  },
};

/** Performs started steps that share one action and one target volume. A step that fails stays in doubt. */
export async function runBatch(execution: Execution, steps: Step[]): Promise<void> {
  if (steps.length > 0) await BATCH_RUNNERS[steps[0].action](execution, steps);
}
