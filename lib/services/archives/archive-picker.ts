export interface ArchivePicker {
  /** Opens the system picker and returns the path of a copy in the app's cache, or `null` when it is dismissed. */
  pickArchive(): Promise<string | null>;
}
