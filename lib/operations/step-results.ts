import { getRelativePath, joinPath } from '@/lib/files/paths';
import type { PathPair } from '@/lib/services/operations/file-writer';

import { isDirectoryStep, type Step } from './step';

export function getFinishedFiles(steps: readonly Step[]): PathPair[] {
  return steps
    .filter((step) => step.state === 'done' && !isDirectoryStep(step))
    .map(({ action, source, targetPath, trashItem }) => ({
      sourcePath: source.path,
      targetPath: action === 'trash' && trashItem ? trashItem.trashPath : targetPath,
    }));
}

/** Returns the children of `destinationDirectory` that `steps` wrote to; without one, the finished targets. */
export function getOutputPaths(steps: readonly Step[], destinationDirectory: string | null): string[] {
  if (!destinationDirectory) return getFinishedFiles(steps).map((file) => file.targetPath);
  const names = steps
    .filter(({ state, action }) => state === 'done' && action !== 'remove_directory')
    .filter(({ targetPath }) => targetPath.startsWith(`${destinationDirectory}/`))
    .map(({ targetPath }) => getRelativePath(targetPath, destinationDirectory).split('/')[0]);
  return [...new Set(names)].map((name) => joinPath(destinationDirectory, name));
}
