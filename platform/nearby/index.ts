import type { NearbyServices } from '@/lib/services/nearby';

import { peerSockets } from './peer-sockets';
import { shareTarget } from './share-target';
import { wifiDirect } from './wifi-direct';

export function createNearbyAdapters(): NearbyServices {
  return { peerSockets, shareTarget, wifiDirect };
}
