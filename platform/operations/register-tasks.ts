import notifee, { EventType } from '@notifee/react-native';
import { AppRegistry } from 'react-native';

import type { Runtime } from '@/lib/runtime/runtime';

import { runServiceTask } from './foreground-service';
import { dispatchNotifeeEvent } from './notifications';

/** Started by PurgeWorker.kt. */
const PURGE_TASK_NAME = 'AlmariPurgeTrash';

/** React Native never reports a headless task that rejects as finished, so none of these rejects. */
export function registerOperationsTasks(runtimePromise: Promise<Runtime>): void {
  // App shows a failure to create the runtime.
  const runWithRuntime = (task: (runtime: Runtime) => Promise<void> | void): Promise<void> =>
    runtimePromise.then(task, () => undefined);

  notifee.registerForegroundService(runServiceTask);

  // Features subscribe while the runtime is created, so an event waits for it.
  notifee.onForegroundEvent((event) => void runWithRuntime(() => dispatchNotifeeEvent(event)));
  notifee.onBackgroundEvent((event) =>
    runWithRuntime(async ({ lifecycle }) => {
      dispatchNotifeeEvent(event);
      // Each progress update is delivered too, and would otherwise hold a task for as long as its transfer runs.
      if (event.type === EventType.ACTION_PRESS) await lifecycle.waitUntilIdle();
    }),
  );

  AppRegistry.registerHeadlessTask(
    PURGE_TASK_NAME,
    () => () =>
      runWithRuntime(({ lifecycle, trash }) => {
        lifecycle.runInBackground(trash.purgeExpiredItems);
        return lifecycle.waitUntilIdle();
      }),
  );
}
