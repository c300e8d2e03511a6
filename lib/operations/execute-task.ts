import { AppError, throwIfCancelled } from '@/lib/errors';
import { getParentPath, getPathKey, joinPath } from '@/lib/files/paths';
import { filterInSlices, forEachInSlices } from '@/lib/time-slices';
import { findVolumeOfPath } from '@/lib/volumes/volume';

import { buildSteps } from './build-steps';
import { findMissingAncestors, getParentPaths, statFiles, throwFirstError } from './disk';
import { getStagingDirectory, type Execution } from './execution';
import type { TaskRecord } from './operation';
import { createConflict, requireCapacity, type Conflict, type PlanItem } from './operation-plan';
import type { TaskRunner } from './operation-request';
import { createPlanItems } from './plan-items';
import { requireVolume } from './require-volume';

async function saveStagingDirectory(execution: Execution, task: TaskRecord, path: string | null): Promise<void> {
  execution.updateOperation({ task: { ...task, stagingDirectory: path } });
  await execution.saveSteps();
}

/** Checks the destination, then journals and creates the staging directory. */
async function createStagingDirectory(execution: Execution, task: TaskRecord, destination: string): Promise<string> {
  const { fileWriter } = execution;
  const stagingDirectory = getStagingDirectory(destination, execution.getOperation().id);
  const volumes = await execution.readVolumes();
  for (const rootPath of execution.rootPaths) requireVolume(volumes, rootPath, false);
  const volume = findVolumeOfPath(volumes, destination);
  if (volume?.readOnly) throw new AppError('read_only', { path: destination });
  requireCapacity(volume, { totalBytes: task.requiredBytes });

  await saveStagingDirectory(execution, task, stagingDirectory);
  const paths = [...(await findMissingAncestors(execution, [stagingDirectory])), stagingDirectory];
  throwFirstError(await fileWriter.createDirectories(paths), 'already_exists');
  await fileWriter.syncPaths(getParentPaths(paths));
  return stagingDirectory;
}

/** Flushes the staged output and journals the renames that move it into the destination. */
async function planCommit(execution: Execution, task: TaskRecord, stagingDirectory: string): Promise<void> {
  const { fileWriter } = execution;
  const destinationDirectory = getParentPath(stagingDirectory);
  const stagedFiles = await fileWriter.listTree(stagingDirectory);
  await fileWriter.syncPaths([...stagedFiles.map((file) => file.path), stagingDirectory]);
  const outputs = await filterInSlices(stagedFiles, (file) => getParentPath(file.path) === stagingDirectory);
  const allItems = await createPlanItems(execution, outputs, ({ name }) => ({
    targetPath: joinPath(destinationDirectory, name),
  }));
  const choices = new Map(task.conflicts.map((conflict) => [getPathKey(conflict.existing.path), conflict]));
  const items: PlanItem[] = [];
  const conflicts: Conflict[] = [];
  await forEachInSlices(allItems, (item) => {
    const choice = choices.get(getPathKey(item.targetPath));
    if (choice?.resolution !== 'skip') items.push(item);
    if (choice) conflicts.push(createConflict(item.source, choice.existing, choice.resolution));
  });
  const steps = await buildSteps(execution, { kind: 'move', items, conflicts });
  await execution.saveSteps(steps);
  execution.steps = steps;
}

/** Lets the runner produce the output of a task. Afterwards `execution.steps` holds the steps that commit it. */
export async function stageTask(execution: Execution, task: TaskRecord, runner: TaskRunner): Promise<void> {
  const { id, destinationDirectory } = execution.getOperation();
  const { secret, controller } = execution.session;
  await removeStagingDirectory(execution);
  const stagingDirectory =
    destinationDirectory && (await createStagingDirectory(execution, task, destinationDirectory));
  await runner.runTask({
    operationId: id,
    sourcePaths: task.sourcePaths,
    payload: task.payload,
    secret,
    stagingDirectory: stagingDirectory ?? '',
    signal: controller.signal,
    reportProgress(doneBytes, totalBytes) {
      if (totalBytes !== undefined) execution.updateOperation({ totalBytes });
      execution.reportProgress(doneBytes);
    },
    reportFileCounts: (doneFileCount, fileCount) => execution.updateOperation({ doneFileCount, fileCount }),
  });
  if (!stagingDirectory) return;
  throwIfCancelled(controller.signal);
  await planCommit(execution, task, stagingDirectory);
}

export async function removeStagingDirectory(execution: Execution): Promise<void> {
  const { task } = execution.getOperation();
  if (!task?.stagingDirectory) return;
  const { fileWriter } = execution;
  const [directory] = await statFiles(execution, [task.stagingDirectory]);
  if (directory) {
    throwFirstError(await fileWriter.deleteTrees([directory.path], {}));
    await fileWriter.syncPaths([getParentPath(directory.path)]);
  }
  // Files that were finished but never committed went with the directory.
  if (execution.steps.length === 0) execution.updateOperation({ doneFileCount: 0 });
  await saveStagingDirectory(execution, task, null);
}
