export interface StorageAccess {
  hasAllFilesAccess(): Promise<boolean>;
  /** Opens the system setting. The outcome is read with hasAllFilesAccess when the app resumes. */
  openAllFilesAccessSetting(): Promise<void>;
}
