import type { Database } from '@/lib/database/database';
import type { FileInfo } from '@/lib/files/file-info';
import { getBaseName } from '@/lib/files/paths';
import { filterInSlices, mapInSlices } from '@/lib/time-slices';
import { getTrashedFile } from '@/lib/trash/trash-item';
import { listTrashItems } from '@/lib/trash/trash-records';

import { completeSteps, createDirectoryDraft } from './build-steps';
import { statFiles, type Disk } from './disk';
import { isCopyOf, isDirectoryStep, type Step, type StepDraft } from './step';

function reverseMove({ action, source, targetPath, fileCount }: Step, target: FileInfo | null): StepDraft {
  // FAT rounds the mtime of the moved file. Any other file differs from the planned stat, so its step is skipped.
  const isMovedFile = target && !source.isDirectory && isCopyOf(target, source);
  const movedFile = isMovedFile ? target : { ...source, path: targetPath, name: getBaseName(targetPath) };
  return { action, source: movedFile, targetPath: source.path, fileCount };
}

/** Returns the steps that reverse the done `steps` of an operation, then restore what it moved to the trash. */
export async function buildUndoSteps(
  disk: Disk,
  database: Database,
  operationId: string,
  steps: Step[],
): Promise<Step[]> {
  const moves = await filterInSlices(
    steps,
    ({ state, action }) => state === 'done' && (action === 'rename' || action === 'transfer'),
  );
  const targets = await statFiles(
    disk,
    moves.map((step) => step.targetPath),
  );
  const reversedMoves = await mapInSlices(moves, (step, moveIndex) => reverseMove(step, targets[moveIndex]));
  const directorySteps = await filterInSlices(steps, (step) => step.state === 'done' && isDirectoryStep(step));
  const originalPaths = new Map(directorySteps.map((step) => [step.movedToPath, step.source.path]));
  const reversedDirectories = directorySteps.map<StepDraft>(({ action, source, targetPath }) =>
    action === 'remove_directory'
      ? createDirectoryDraft('create_directory', targetPath, source.modifiedAt)
      : { ...createDirectoryDraft('remove_directory', targetPath), movedToPath: originalPaths.get(targetPath) },
  );
  const restores = await mapInSlices(await listTrashItems(database, { operationId }), (item): StepDraft => ({
    action: 'rename',
    source: getTrashedFile(item),
    targetPath: item.originalPath,
    fileCount: item.fileCount,
  }));
  return completeSteps(disk, reversedDirectories.concat(reversedMoves, restores));
}
