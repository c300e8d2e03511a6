import type { PeerSockets } from '@/lib/services/nearby/peer-sockets';
import { runNativeTask, unwrapNativeResult } from '@/platform/native-call';

import { nearbyModule } from './nearby-module';

export const peerSockets: PeerSockets = {
  openConnection: ({ ownerAddress, isOwner }, timeoutMs, signal) =>
    runNativeTask({ signal }, (taskId) => nearbyModule.openConnection(taskId, ownerAddress, isOwner, timeoutMs)),
  closeConnection: (connectionId) => unwrapNativeResult(nearbyModule.closeConnection(connectionId)),
  writeMessage: (connectionId, text) => unwrapNativeResult(nearbyModule.writeMessage(connectionId, text)),
  readMessage: (connectionId, timeoutMs) => unwrapNativeResult(nearbyModule.readMessage(connectionId, timeoutMs)),
  sendRanges: (connectionId, ranges) => unwrapNativeResult(nearbyModule.sendRanges(connectionId, ranges)),
  receiveRanges: (connectionId, ranges, timeoutMs, onProgress) =>
    runNativeTask({ onProgress }, (taskId) => nearbyModule.receiveRanges(taskId, connectionId, ranges, timeoutMs)),
};
