import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { FileIndexServices } from '@/lib/services/file-index';

export type FileIndexStandIns = FileIndexServices;

export function createFileIndexStandIns(_context: StandInContext): FileIndexStandIns {
  return {};
}
