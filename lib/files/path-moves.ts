import type { PathMove } from '@/lib/file-index/path-changes';

import { getRelativePath, isSameOrDescendant, joinPath } from './paths';

/** Returns the new path of `path` when it or an ancestor is among `moves`, and otherwise `null`. */
export function findMovedPath(path: string, moves: readonly PathMove[]): string | null {
  const move = moves.find(({ fromPath }) => isSameOrDescendant(path, fromPath));
  return move ? joinPath(move.toPath, getRelativePath(path, move.fromPath)) : null;
}
