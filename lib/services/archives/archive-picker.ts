export interface PickedDocument {
  /** A content:// URI. */
  uri: string;
  name: string;
}

export interface ArchivePicker {
  /** Opens the system picker. Resolves to `null` when it is dismissed. */
  pickArchive(): Promise<PickedDocument | null>;
}
