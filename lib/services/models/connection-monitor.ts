import type { Unsubscribe } from '@/lib/emitter';

export type ConnectionType = 'none' | 'metered' | 'unmetered';

/** Reads Android's own network state, and sends nothing. */
export interface ConnectionMonitor {
  getConnectionType(): Promise<ConnectionType>;
  subscribeToConnectionChanges(listener: (connectionType: ConnectionType) => void): Unsubscribe;
}
