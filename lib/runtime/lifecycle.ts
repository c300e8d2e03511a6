import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorDetails, type ErrorDetails } from '@/lib/errors';

export type BackgroundTask = () => Promise<unknown> | void;

/** Runs the work that no screen awaits: start-up tasks and reactions to system events. */
export interface Lifecycle {
  /** The latest failure of a background task; the app shows it. */
  store: StoreApi<{ backgroundError: ErrorDetails | null }>;
  /** Aborted by stopRuntime. Loops and timers end on it. */
  stopSignal: AbortSignal;
  /** Registers a task that startRuntime runs. The UI calls startRuntime after its first frame. */
  addStartupTask(task: BackgroundTask): void;
  runInBackground(task: BackgroundTask): void;
  startRuntime(): void;
  /** Resolves when no background task is running. */
  waitUntilIdle(): Promise<void>;
  stopRuntime(): Promise<void>;
}

export function createLifecycle(): Lifecycle {
  const store = createStore<{ backgroundError: ErrorDetails | null }>(() => ({ backgroundError: null }));
  const stopController = new AbortController();
  const startupTasks: BackgroundTask[] = [];
  const runningTasks = new Set<Promise<unknown>>();

  function runInBackground(task: BackgroundTask): void {
    if (stopController.signal.aborted) return;
    const runningTask = Promise.resolve()
      .then(task)
      .catch((error: unknown) => {
        const backgroundError = getErrorDetails(error);
        if (backgroundError.code !== 'cancelled') store.setState({ backgroundError });
      })
      .finally(() => runningTasks.delete(runningTask));
    runningTasks.add(runningTask);
  }

  async function waitUntilIdle(): Promise<void> {
    while (runningTasks.size > 0) await Promise.all(runningTasks);
  }

  return {
    store,
    stopSignal: stopController.signal,
    addStartupTask: (task) => void startupTasks.push(task),
    runInBackground,
    startRuntime: () => startupTasks.splice(0).forEach(runInBackground),
    waitUntilIdle,
    async stopRuntime() {
      stopController.abort();
      await waitUntilIdle();
    },
  };
}
