import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { ArchivesServices } from '@/lib/services/archives';

export type ArchivesStandIns = ArchivesServices;

export function createArchivesStandIns(_context: StandInContext): ArchivesStandIns {
  return {};
}
