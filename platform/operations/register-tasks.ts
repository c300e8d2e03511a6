import notifee, { EventType } from '@notifee/react-native';
import { AppRegistry } from 'react-native';

import type { Runtime } from '@/lib/runtime/runtime';

import { runServiceTask } from './foreground-service';
import { dispatchNotifeeEvent } from './notifications';

/** Started by PurgeWorker.kt. */
const PURGE_TASK_NAME = 'AlmariPurgeTrash';

export function registerOperationsTasks(runtimePromise: Promise<Runtime>): void {
  notifee.registerForegroundService(runServiceTask);

  // Features subscribe while the runtime is created, so an event waits for it.
  notifee.onForegroundEvent((event) => void runtimePromise.then(() => dispatchNotifeeEvent(event)));
  notifee.onBackgroundEvent(async (event) => {
    const { lifecycle } = await runtimePromise;
    dispatchNotifeeEvent(event);
    // Each progress update is delivered too, and would otherwise hold a task for as long as its transfer runs.
    if (event.type === EventType.ACTION_PRESS) await lifecycle.waitUntilIdle();
  });

  // A headless task that rejects is never reported as finished, so the purge runs as a background task.
  AppRegistry.registerHeadlessTask(PURGE_TASK_NAME, () => async () => {
    const { lifecycle, trash } = await runtimePromise;
    lifecycle.runInBackground(trash.purgeExpiredItems);
    await lifecycle.waitUntilIdle();
  });
}
