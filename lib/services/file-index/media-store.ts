/** A position in the change log of one volume. Generations of different versions cannot be compared. */
export interface MediaGeneration {
  version: string;
  generation: number;
}

/** Android's own index of shared storage, which galleries and players read. */
export interface MediaStore {
  /** Resolves to `null` for a volume that MediaStore does not index. */
  getMediaGeneration(volumeId: string): Promise<MediaGeneration | null>;
  /** Returns the directories that hold a file added or modified after `generation`. */
  listChangedMediaDirectories(volumeId: string, generation: number): Promise<string[]>;
  /** Asks MediaStore to read `paths` again, whether or not they still exist. Does not wait for it. */
  scanMediaPaths(paths: string[]): Promise<void>;
}
