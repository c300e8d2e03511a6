import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { OperationsServices } from '@/lib/services/operations';

export type OperationsStandIns = OperationsServices;

export function createOperationsStandIns(_context: StandInContext): OperationsStandIns {
  return {};
}
