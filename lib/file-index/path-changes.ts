export interface PathMove {
  fromPath: string;
  toPath: string;
}

/** Completed changes to storage, applied in the order of these fields. A directory stands for its whole subtree. */
export interface PathChanges {
  removedPaths: string[];
  moves: PathMove[];
  /** Created or overwritten. */
  addedPaths: string[];
}
