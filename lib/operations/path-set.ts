import { getParentPath, getPathKey } from '@/lib/files/paths';

function haveCommonKey(left: ReadonlySet<string>, right: ReadonlySet<string>): boolean {
  if (left.size > right.size) return haveCommonKey(right, left);
  for (const key of left) if (right.has(key)) return true;
  return false;
}

/** A set of paths that answers containment questions in time proportional to the depth of a path. */
export class PathSet {
  private readonly keys = new Set<string>();
  private readonly ancestorKeys = new Set<string>();

  constructor(paths: Iterable<string> = []) {
    for (const path of paths) this.addPath(path);
  }

  addPath(path: string): void {
    let key = getPathKey(path);
    this.keys.add(key);
    for (key = getParentPath(key); key !== '' && !this.ancestorKeys.has(key); key = getParentPath(key)) {
      this.ancestorKeys.add(key);
    }
  }

  /** Returns whether `path` is a member or lies below one. */
  coversPath(path: string): boolean {
    if (this.keys.size === 0) return false;
    for (let key = getPathKey(path); key !== ''; key = getParentPath(key)) if (this.keys.has(key)) return true;
    return false;
  }

  /** Returns whether `path` is a member or an ancestor of one. */
  hasMemberWithin(path: string): boolean {
    const key = getPathKey(path);
    return this.keys.has(key) || this.ancestorKeys.has(key);
  }

  /** Takes time proportional to the smaller of the two sets. */
  overlapsSet(other: PathSet): boolean {
    return (
      haveCommonKey(this.keys, other.ancestorKeys) ||
      haveCommonKey(this.ancestorKeys, other.keys) ||
      haveCommonKey(this.keys, other.keys)
    );
  }
}
