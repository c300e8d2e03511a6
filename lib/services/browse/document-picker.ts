import type { FileInfo } from '@/lib/files/file-info';

export interface DocumentPicker {
  /** Opens the system file picker. Each `path` is a content:// URI. Empty when the picker is dismissed. */
  pickDocuments(): Promise<FileInfo[]>;
}
