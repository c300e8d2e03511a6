import type { Unsubscribe } from '@/lib/emitter';

import { createNearbyContext, type NearbyContext, type NearbyDependencies } from './nearby-context';
import { removeExpiredStaging } from './receive-record';
import { createReceiver, type Receiver } from './receiver';
import { createSender, type Sender } from './sender';
import { isSessionActive } from './session';

export interface NearbyShare extends Sender, Receiver, Pick<NearbyContext, 'store'> {
  /** Finds peers and takes offers until the returned function is called. A running transfer outlives that call. */
  openSharing(): Unsubscribe;
  /** Forgets a session that has ended. */
  dismissSession(): void;
}

export function createNearbyShare(dependencies: NearbyDependencies): NearbyShare {
  const { services, storageMonitor, lifecycle } = dependencies;
  const context = createNearbyContext(dependencies);
  const { store } = context;

  async function purgeStaging(): Promise<void> {
    const { hasAllFilesAccess, volumes } = storageMonitor.store.getState();
    if (hasAllFilesAccess && !isSessionActive(store.getState().session))
      await removeExpiredStaging(services, volumes[0].rootPath);
  }

  lifecycle.addStartupTask(purgeStaging);

  return {
    ...createSender(context),
    ...createReceiver(context),
    store,
    openSharing() {
      lifecycle.runInBackground(purgeStaging);
      return context.holdSharing();
    },
    dismissSession() {
      if (!isSessionActive(store.getState().session)) store.setState({ session: null });
    },
  };
}
