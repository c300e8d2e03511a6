import type { Database } from '@/lib/database/database';
import { getBaseName } from '@/lib/files/paths';
import { getTrashedFile } from '@/lib/trash/trash-item';
import { listTrashItems } from '@/lib/trash/trash-records';

import { completeSteps, createDirectoryDraft } from './build-steps';
import { findExistingFiles, type Disk } from './disk';
import { isCopyOf, isDirectoryStep, type Step, type StepDraft } from './step';

/** Returns the steps that reverse the done `steps` of an operation, then restore what it moved to the trash. */
export async function buildUndoSteps(
  disk: Disk,
  database: Database,
  operationId: string,
  steps: Step[],
): Promise<Step[]> {
  const doneSteps = steps.filter((step) => step.state === 'done');
  const moves = doneSteps.filter((step) => step.action === 'rename' || step.action === 'transfer');
  const targets = await findExistingFiles(
    disk,
    moves.map((step) => step.targetPath),
  );
  const reversedMoves = moves.map<StepDraft>(({ action, source, targetPath, fileCount }) => {
    const plannedTarget = { ...source, path: targetPath, name: getBaseName(targetPath) };
    const target = targets.get(targetPath);
    // FAT rounds the mtime of the moved file. Any other file differs from plannedTarget, so its step is skipped.
    const movedFile = target && !source.isDirectory && isCopyOf(target, source) ? target : plannedTarget;
    return { action, source: movedFile, targetPath: source.path, fileCount };
  });
  const originalPaths = new Map(doneSteps.map((step) => [step.movedToPath, step.source.path]));
  const reversedDirectories = doneSteps
    .filter(isDirectoryStep)
    .map<StepDraft>(({ action, source, targetPath }) =>
      action === 'remove_directory'
        ? createDirectoryDraft('create_directory', targetPath, source.modifiedAt)
        : { ...createDirectoryDraft('remove_directory', targetPath), movedToPath: originalPaths.get(targetPath) },
    );
  const restores = (await listTrashItems(database, operationId)).map<StepDraft>((item) => ({
    action: 'rename',
    source: getTrashedFile(item),
    targetPath: item.originalPath,
    fileCount: item.fileCount,
  }));
  return completeSteps(disk, [...reversedDirectories, ...reversedMoves, ...restores]);
}
