import type { ErrorDetails } from '@/lib/errors';
import type { FileInfo } from '@/lib/files/file-info';
import { getBaseName, getParentPath, getPathKey, joinPath } from '@/lib/files/paths';
import { createTrashItem } from '@/lib/trash/trash-item';

import { findAvailablePaths, findExistingFiles, findRootPath } from './disk';
import type { Execution } from './execution';
import { getPartialName } from './names';
import { readContent } from './plan-items';
import { findSourceChange, isCopyStep, isDocumentUri, type Step } from './step';

function changesOnlyCase(step: Step): boolean {
  return step.action === 'rename' && getPathKey(step.source.path) === getPathKey(step.targetPath);
}

function removesTree({ action, source }: Step): boolean {
  return (action === 'trash' || action === 'delete') && source.isDirectory;
}

/** Trash and delete must not take files that were added to a directory after it was confirmed. */
async function findDirectoryGrowth(execution: Execution, step: Step): Promise<ErrorDetails | undefined> {
  const { source, fileCount } = await readContent(execution, step.source);
  const hasGrown = fileCount > step.fileCount || source.sizeBytes > step.source.sizeBytes;
  return hasGrown ? { code: 'source_changed', parameters: { path: step.source.path } } : undefined;
}

async function skipChangedSources(execution: Execution, steps: Step[]): Promise<void> {
  const checkedSteps = steps.filter((step) => step.action !== 'create_directory' && !isDocumentUri(step.source.path));
  const sources = await findExistingFiles(
    execution,
    checkedSteps.map((step) => step.source.path),
  );
  for (const step of checkedSteps) {
    const currentStat = sources.get(step.source.path);
    if (step.action === 'remove_directory') {
      // deletePaths would also delete a file that has taken the name of the directory.
      if (currentStat?.isDirectory === false) step.state = 'skipped';
      continue;
    }
    step.error = findSourceChange(step.source, currentStat);
    if (removesTree(step)) step.error ??= await findDirectoryGrowth(execution, step);
    if (step.error) step.state = 'skipped';
  }
}

function assignTrashItem(execution: Execution, step: Step, file: FileInfo): void {
  step.trashItem = createTrashItem(file, step.fileCount, findRootPath(execution, file.path) as string);
}

/** Decides what happens to a file at each target: the chosen `replacedFile` is replaced, and any other is kept. */
async function claimTargets(execution: Execution, steps: Step[], reservedKeys: Set<string>): Promise<void> {
  const existingFiles = await findExistingFiles(
    execution,
    steps.map((step) => step.targetPath),
  );
  const conflictingSteps: Step[] = [];
  for (const step of steps) {
    const existing = existingFiles.get(step.targetPath);
    if (!existing) continue;
    if (step.replacedFile && !findSourceChange(step.replacedFile, existing)) assignTrashItem(execution, step, existing);
    else conflictingSteps.push(step);
  }
  // The user typed the name of a rename, so that step fails on the existing file instead.
  if (execution.getOperation().kind === 'rename') return;
  const entries = conflictingSteps.map((step) => ({ path: step.targetPath, isDirectory: step.source.isDirectory }));
  (await findAvailablePaths(execution, entries, reservedKeys)).forEach((targetPath, stepIndex) =>
    Object.assign(conflictingSteps[stepIndex], { targetPath, replacedFile: undefined }),
  );
}

async function assignTemporaryPaths(execution: Execution, steps: Step[], reservedKeys: Set<string>): Promise<void> {
  const entries = steps.map(({ targetPath }) => ({
    path: joinPath(getParentPath(targetPath), getPartialName(getBaseName(targetPath))),
    isDirectory: false,
  }));
  (await findAvailablePaths(execution, entries, reservedKeys)).forEach((temporaryPath, stepIndex) => {
    steps[stepIndex].temporaryPath = temporaryPath;
  });
}

/**
 * Checks each pending step against the disk, and starts it with every path that it will touch, or skips it.
 * `reservedKeys` holds the paths that no partial or numbered name may take, and gains those that are assigned.
 */
export async function prepareBatch(execution: Execution, batch: Step[], reservedKeys: Set<string>): Promise<void> {
  const pendingSteps = batch.filter((step) => step.state === 'pending');
  for (const step of pendingSteps) Object.assign(step, { error: undefined, trashItem: undefined });
  await skipChangedSources(execution, pendingSteps);

  const steps = pendingSteps.filter((step) => step.state === 'pending');
  const claimingSteps = steps.filter(
    (step) => isCopyStep(step) || (step.action === 'rename' && !changesOnlyCase(step)),
  );
  const stagedSteps = steps.filter((step) => isCopyStep(step) || changesOnlyCase(step));
  try {
    await claimTargets(execution, claimingSteps, reservedKeys);
    await assignTemporaryPaths(execution, stagedSteps, reservedKeys);
  } catch (error) {
    // Outside a step in doubt, a trashItem means that the item is in the trash.
    for (const step of steps) step.trashItem = undefined;
    throw error;
  }
  for (const step of steps) {
    if (step.action === 'trash') assignTrashItem(execution, step, step.source);
    step.state = 'started';
  }
}
