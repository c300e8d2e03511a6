import type { NearbyServices } from '@/lib/services/nearby';

export function createNearbyAdapters(): NearbyServices {
  return {};
}
