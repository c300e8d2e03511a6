import { getParentPath, getPathKey } from '@/lib/files/paths';

/** Returns the path keys of `path` and of each of its ancestors. */
export function listPrefixKeys(path: string): string[] {
  const keys: string[] = [];
  for (let key = getPathKey(path); key !== ''; key = getParentPath(key)) keys.push(key);
  return keys;
}

/** A set of paths that answers containment questions in time proportional to the depth of a path. */
export class PathSet {
  private readonly keys: Set<string>;

  constructor(paths: readonly string[]) {
    this.keys = new Set(paths.map(getPathKey));
  }

  /** Returns whether `path` is a member or lies below one. */
  coversPath(path: string): boolean {
    return this.keys.size > 0 && listPrefixKeys(path).some((key) => this.keys.has(key));
  }

  overlapsSet(other: PathSet): boolean {
    return [...this.keys].some((key) => other.coversPath(key)) || [...other.keys].some((key) => this.coversPath(key));
  }
}
