import { getRelativePath, joinPath } from '@/lib/files/paths';
import type { PathPair } from '@/lib/services/operations/file-writer';
import { forEachInSlices } from '@/lib/time-slices';

import { isDirectoryStep, type Step } from './step';

export async function getFinishedFiles(steps: readonly Step[]): Promise<PathPair[]> {
  const files: PathPair[] = [];
  await forEachInSlices(steps, (step) => {
    if (step.state !== 'done' || isDirectoryStep(step)) return;
    const trashPath = step.action === 'trash' ? step.trashItem?.trashPath : undefined;
    files.push({ sourcePath: step.source.path, targetPath: trashPath ?? step.targetPath });
  });
  return files;
}

/** Returns the children of `destinationDirectory` that `steps` wrote to; without one, the finished targets. */
export async function getOutputPaths(steps: readonly Step[], destinationDirectory: string | null): Promise<string[]> {
  if (!destinationDirectory) return (await getFinishedFiles(steps)).map((file) => file.targetPath);
  const paths = new Set<string>();
  await forEachInSlices(steps, ({ state, action, targetPath }) => {
    if (state !== 'done' || action === 'remove_directory' || !targetPath.startsWith(`${destinationDirectory}/`)) return;
    paths.add(joinPath(destinationDirectory, getRelativePath(targetPath, destinationDirectory).split('/')[0]));
  });
  return [...paths];
}
