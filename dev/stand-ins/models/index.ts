import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { ModelsServices } from '@/lib/services/models';

export type ModelsStandIns = ModelsServices;

export function createModelsStandIns(_context: StandInContext): ModelsStandIns {
  return {};
}
