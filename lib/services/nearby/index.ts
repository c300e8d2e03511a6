import type { PeerSockets } from './peer-sockets';
import type { ShareTarget } from './share-target';
import type { WifiDirect } from './wifi-direct';

export interface NearbyServices {
  peerSockets: PeerSockets;
  shareTarget: ShareTarget;
  wifiDirect: WifiDirect;
}
