import type { PathChanges } from '@/lib/file-index/path-changes';
import { createPathFollower } from '@/lib/files/path-moves';
import { isInTrash } from '@/lib/files/storage-locations';

/** The files between which Preview can move, and the one on screen. */
export interface PreviewSequence {
  paths: string[];
  currentIndex: number;
}

/**
 * Follows moves, and drops removed and trashed files. When the current file is dropped, the next one replaces it, or
 * the last one when there is no next.
 */
export function applyPathChanges(sequence: PreviewSequence, changes: PathChanges): PreviewSequence {
  const changedPaths = sequence.paths
    .map(createPathFollower(changes))
    .map((path) => (path && isInTrash(path) ? null : path));
  if (changedPaths.every((path, pathIndex) => path === sequence.paths[pathIndex])) return sequence;
  const paths = changedPaths.filter((path) => path !== null);
  const precedingCount = changedPaths.slice(0, sequence.currentIndex).filter((path) => path !== null).length;
  return { paths, currentIndex: Math.min(precedingCount, paths.length - 1) };
}
