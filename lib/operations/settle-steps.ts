import type { FileInfo } from '@/lib/files/file-info';
import type { PathPair } from '@/lib/services/operations/file-writer';
import { getMetadataPath } from '@/lib/trash/trash-item';

import { findExistingFiles, getParentPaths, throwFirstError } from './disk';
import type { Execution } from './execution';
import { isCopyOf, isCopyStep, type Step, type StepState } from './step';

type ExistingFiles = Map<string | undefined, FileInfo>;

/** What makes the disk consistent for one step, and the state that the step then has. */
interface Settlement {
  state: StepState;
  isItemInTrash: boolean;
  partialPath?: string;
  rename?: PathPair;
}

/** Every path is on the volume of the target, so a copy can be settled without its source. */
function listTouchedPaths(step: Step): string[] {
  const paths = [step.targetPath, step.temporaryPath, step.trashItem?.trashPath, !isCopyStep(step) && step.source.path];
  return paths.filter((path) => typeof path === 'string');
}

function hasTakenEffect(step: Step, files: ExistingFiles): boolean {
  const target = files.get(step.targetPath);
  const isTargetVacated = !step.trashItem || files.has(step.trashItem.trashPath);
  switch (step.action) {
    case 'copy':
    case 'transfer':
      return (
        step.state === 'written' && !files.has(step.temporaryPath) && isTargetVacated && isCopyOf(target, step.source)
      );
    case 'rename':
      return !files.has(step.source.path) && isTargetVacated && target !== undefined;
    case 'trash':
      return isTargetVacated;
    case 'create_directory':
      return target?.isDirectory === true;
    case 'delete':
    case 'remove_directory':
      return target === undefined;
  }
}

function decideSettlement(step: Step, files: ExistingFiles): Settlement {
  const { action, targetPath, temporaryPath, trashItem } = step;
  const isItemInTrash = files.has(trashItem?.trashPath);
  if (hasTakenEffect(step, files)) return { state: action === 'transfer' ? 'copied' : 'done', isItemInTrash };
  // The temporary path of a rename is the user's only copy, so that step goes forward.
  if (action === 'rename' && temporaryPath && files.has(temporaryPath)) {
    return { state: 'done', isItemInTrash, rename: { sourcePath: temporaryPath, targetPath } };
  }
  const state = step.error?.code === 'source_changed' ? 'skipped' : 'pending';
  const partialPath = files.has(temporaryPath) ? temporaryPath : undefined;
  if (trashItem && isItemInTrash && !files.has(targetPath)) {
    return { state, isItemInTrash: false, partialPath, rename: { sourcePath: trashItem.trashPath, targetPath } };
  }
  return { state, isItemInTrash, partialPath };
}

/**
 * Reads from the disk how far each step in doubt got, after a failure or a crash, and undoes the unfinished ones: it
 * removes their partial files and puts replaced files back. It never deletes a source. If it rejects, the steps stay
 * in doubt, and it can run again.
 */
export async function settleSteps(execution: Execution, steps: Step[]): Promise<void> {
  if (steps.length === 0) return;
  const { fileWriter } = execution;
  const touchedPaths = steps.flatMap(listTouchedPaths);
  const directoryPaths = getParentPaths(touchedPaths);
  const files: ExistingFiles = await findExistingFiles(execution, [...touchedPaths, ...directoryPaths]);
  const settlements = steps.map((step) => decideSettlement(step, files));
  const unusedMetadataPaths = steps.flatMap(({ trashItem }, stepIndex) =>
    trashItem && !settlements[stepIndex].isItemInTrash ? getMetadataPath(trashItem) : [],
  );

  throwFirstError(await fileWriter.deletePaths(settlements.flatMap(({ partialPath }) => partialPath ?? [])));
  throwFirstError(await fileWriter.renamePaths(settlements.flatMap(({ rename }) => rename ?? [])));
  await fileWriter.deletePaths(unusedMetadataPaths);
  await fileWriter.syncPaths(directoryPaths.filter((path) => files.has(path)));

  steps.forEach((step, stepIndex) => {
    const { state, isItemInTrash } = settlements[stepIndex];
    step.state = state;
    step.temporaryPath = undefined;
    if (!isItemInTrash) step.trashItem = undefined;
    if (state === 'done' || state === 'copied') step.error = undefined;
  });
}
