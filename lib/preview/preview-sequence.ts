import { TRASH_DIRECTORY_NAME } from '@/constants/storage';
import type { PathChanges } from '@/lib/file-index/path-changes';
import { getRelativePath, isSameOrDescendant, joinPath } from '@/lib/files/paths';

/** The files between which Preview can move, and the one on screen. */
export interface PreviewSequence {
  paths: string[];
  currentIndex: number;
}

function getPathAfterChanges(path: string, { removedPaths, moves }: PathChanges): string | null {
  if (removedPaths.some((removedPath) => isSameOrDescendant(path, removedPath))) return null;
  const move = moves.find(({ fromPath }) => isSameOrDescendant(path, fromPath));
  if (!move) return path;
  const isTrashed = move.toPath.split('/').includes(TRASH_DIRECTORY_NAME);
  return isTrashed ? null : joinPath(move.toPath, getRelativePath(path, move.fromPath));
}

/** Follows moves and drops removed and trashed files. When the current file is removed, the next one, or the last, replaces it. */
export function applyPathChanges(sequence: PreviewSequence, changes: PathChanges): PreviewSequence {
  const changedPaths = sequence.paths.map((path) => getPathAfterChanges(path, changes));
  if (changedPaths.every((path, pathIndex) => path === sequence.paths[pathIndex])) return sequence;
  const paths = changedPaths.filter((path) => path !== null);
  const precedingCount = changedPaths.slice(0, sequence.currentIndex).filter((path) => path !== null).length;
  return { paths, currentIndex: Math.min(precedingCount, paths.length - 1) };
}
