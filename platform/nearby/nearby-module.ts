import { requireNativeModule, type NativeModule } from 'expo';

import type { FileRange, ReceiveResult } from '@/lib/services/nearby/peer-sockets';
import type { WifiDirectAvailability } from '@/lib/services/nearby/wifi-direct';
import type { NativeResult } from '@/platform/native-call';

declare class NearbyModule extends NativeModule {
  getAvailability(): Promise<WifiDirectAvailability>;
  /** The name that peers see. It can be empty until the first discovery has enabled Wi-Fi Direct. */
  getDeviceName(): Promise<string>;
  openConnection(taskId: string, ownerAddress: string, isOwner: boolean, timeoutMs: number): NativeResult<string>;
  closeConnection(connectionId: string): NativeResult<void>;
  writeMessage(connectionId: string, text: string): NativeResult<void>;
  readMessage(connectionId: string, timeoutMs: number): NativeResult<string>;
  sendRanges(connectionId: string, ranges: FileRange[]): NativeResult<void>;
  receiveRanges(
    taskId: string,
    connectionId: string,
    ranges: FileRange[],
    timeoutMs: number,
  ): NativeResult<ReceiveResult>;
}

export const nearbyModule = requireNativeModule<NearbyModule>('AlmariNearby');
