import type { FileIndexServices } from '@/lib/services/file-index';

export function createFileIndexAdapters(): FileIndexServices {
  return {};
}
