import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { ConnectionMonitor, ConnectionType } from '@/lib/services/models/connection-monitor';

// The library would otherwise probe a Google URL to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

function getConnectionType({ isConnected, details }: NetInfoState): ConnectionType {
  if (!isConnected) return 'none';
  return details?.isConnectionExpensive ? 'metered' : 'unmetered';
}

export const connectionMonitor: ConnectionMonitor = {
  getConnectionType: async () => getConnectionType(await NetInfo.refresh()),
  subscribeToConnectionChanges: (listener) => NetInfo.addEventListener((state) => listener(getConnectionType(state))),
};
