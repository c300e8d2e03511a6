import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/lib/emitter';
import { getErrorDetails } from '@/lib/errors';
import type { FileIndex } from '@/lib/file-index/file-index';
import type { OperationEngine } from '@/lib/operations/operation-engine';
import type { TaskContext } from '@/lib/operations/operation-request';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import type { WifiDirectStatus } from '@/lib/services/nearby/wifi-direct';

import { isSessionActive, type Session, type UpdateSession } from './session';

export type NearbyDependencies = CoreRuntime & { fileIndex: FileIndex; operationEngine: OperationEngine };

export interface NearbyState {
  /** `null` while sharing is closed, and until the first report. */
  status: WifiDirectStatus | null;
  /** The running session, or the last one until it is dismissed. */
  session: Session | null;
}

/** What the sending and the receiving side share. */
export interface NearbyContext extends NearbyDependencies {
  store: StoreApi<NearbyState>;
  /** Keeps the phone discoverable until the returned function is called. */
  holdSharing(): Unsubscribe;
  /** Runs `work` as the only user of Wi-Fi Direct, leaves the group, and ends a session that `work` started. */
  runSession(work: () => Promise<void>): Promise<void>;
  /** With `task`, also reports the session's progress to that operation. */
  createSessionUpdater(task?: TaskContext): UpdateSession;
}

export function createNearbyContext(dependencies: NearbyDependencies): NearbyContext {
  const { wifiDirect } = dependencies.services;
  const store = createStore<NearbyState>(() => ({ status: null, session: null }));
  const groupMutex = new Mutex();
  let holderCount = 0;
  let unsubscribeFromStatus: Unsubscribe | undefined;

  function holdSharing(): Unsubscribe {
    holderCount += 1;
    unsubscribeFromStatus ??= wifiDirect.subscribeToStatus((status) => {
      if (holderCount > 0) store.setState({ status });
    });
    return () => {
      holderCount -= 1;
      if (holderCount > 0) return;
      unsubscribeFromStatus?.();
      unsubscribeFromStatus = undefined;
      store.setState({ status: null });
    };
  }

  function createSessionUpdater(task?: TaskContext): UpdateSession {
    return (changes) => {
      const { session } = store.getState();
      if (!session || !isSessionActive(session)) return;
      const nextSession = { ...session, ...changes };
      store.setState({ session: nextSession });
      if (nextSession.phase !== 'transferring') return;
      task?.reportProgress(nextSession.doneBytes, nextSession.totalBytes);
      task?.reportFileCounts(nextSession.savedCount, nextSession.fileCount);
    };
  }

  async function runSession(work: () => Promise<void>): Promise<void> {
    const releaseSharing = holdSharing();
    const updateSession = createSessionUpdater();
    await groupMutex.runExclusive(async () => {
      try {
        await work().finally(() => wifiDirect.leaveGroup());
        updateSession({ phase: 'done' });
      } catch (error) {
        updateSession({ phase: 'failed', error: getErrorDetails(error) });
        throw error;
      } finally {
        releaseSharing();
      }
    });
  }

  return { ...dependencies, store, holdSharing, runSession, createSessionUpdater };
}
