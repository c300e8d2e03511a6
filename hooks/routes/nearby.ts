import type { FileInfo } from '@/lib/files/file-info';

export type NearbyRoutes = {
  /** With `paths`, or `documents` that another app shared, the screen opens ready to send them. */
  NearbyShare: { paths?: string[]; documents?: FileInfo[] } | undefined;
  NearbyFilePicker: undefined;
  SharedFiles: { documents: FileInfo[] };
};
