import type { PathChanges } from '@/lib/file-index/path-changes';

import { getParentPath, getPathKey } from './paths';

/** Returns a function that gives the path of a file after `changes`, or `null` when it was removed. */
export function createPathFollower({ removedPaths, moves }: PathChanges): (path: string) => string | null {
  const removedKeys = new Set(removedPaths.map(getPathKey));
  const targetsByKey = new Map(moves.map(({ fromPath, toPath }) => [getPathKey(fromPath), toPath]));
  return (path) => {
    let movedPath: string | undefined;
    for (let ancestorPath = path; ancestorPath !== ''; ancestorPath = getParentPath(ancestorPath)) {
      const key = getPathKey(ancestorPath);
      if (removedKeys.has(key)) return null;
      const targetPath = targetsByKey.get(key);
      // A file's own move outranks that of its directory: it may have received a numbered name.
      if (targetPath !== undefined) movedPath ??= targetPath + path.slice(ancestorPath.length);
    }
    return movedPath ?? path;
  };
}
