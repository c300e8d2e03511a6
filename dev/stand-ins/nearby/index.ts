import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { NearbyServices } from '@/lib/services/nearby';

export type NearbyStandIns = NearbyServices;

export function createNearbyStandIns(_context: StandInContext): NearbyStandIns {
  return {};
}
