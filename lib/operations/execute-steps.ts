import { splitIntoChunks } from '@/lib/collections';
import { getPathKey } from '@/lib/files/paths';
import type { ModificationTime } from '@/lib/services/operations/file-writer';
import { collectInSlices, filterInSlices, forEachInSlices } from '@/lib/time-slices';

import { concludeSteps } from './conclude-steps';
import { findExistingFiles, findRootPath, setDirectoryTimes, statFiles } from './disk';
import { executeBatches, MAX_BATCH_LENGTH } from './execute-batches';
import type { Execution } from './execution';
import { addRequiredFile, requireCapacity, type SpaceRequirement } from './operation-plan';
import { requireVolume } from './require-volume';
import { deleteCopiedSources } from './run-batch';
import { settleSteps } from './settle-steps';
import { findSourceChange, isCopyOf, isCopyStep, isDirectoryStep, isStepInDoubt, type Step } from './step';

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
