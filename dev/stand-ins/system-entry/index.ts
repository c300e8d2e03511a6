import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { SystemEntryServices } from '@/lib/services/system-entry';

export type SystemEntryStandIns = SystemEntryServices;

export function createSystemEntryStandIns(_context: StandInContext): SystemEntryStandIns {
  return {};
}
