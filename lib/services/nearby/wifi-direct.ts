import type { Unsubscribe } from '@/lib/emitter';
import type { PermissionStatus } from '@/lib/services/core/app-environment';

/** Android 11 and 12 need the location permission and location switched on; later versions have their own permission. */
export type WifiDirectAvailability =
  'ready' | 'unsupported' | 'needs_permission' | 'needs_location_permission' | 'wifi_off' | 'location_off';

export interface Peer {
  address: string;
  name: string;
}

export interface Group {
  isOwner: boolean;
  ownerAddress: string;
}

export interface WifiDirectStatus {
  availability: WifiDirectAvailability;
  /** The name under which other phones list this one. */
  deviceName: string;
  peers: Peer[];
  group: Group | null;
}

export interface WifiDirect {
  /** Reports the status at once and after each change. The phone searches and can be found only while subscribed. */
  subscribeToStatus(listener: (status: WifiDirectStatus) => void): Unsubscribe;
  requestPermission(): Promise<PermissionStatus>;
  openSystemSetting(setting: 'wifi' | 'location'): Promise<void>;
  /** Resolves when the invitation is sent. The status has a group once the peer has accepted it. */
  invitePeer(address: string): Promise<void>;
  /** Withdraws an invitation and leaves the group. Having neither is not an error. */
  leaveGroup(): Promise<void>;
}
