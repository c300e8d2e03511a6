import type { FileInfo } from '@/lib/files/file-info';

export interface MediaPicker {
  /** Opens the system photo picker and returns copies in the app's cache; empty when it is dismissed. */
  pickMedia(): Promise<FileInfo[]>;
}
