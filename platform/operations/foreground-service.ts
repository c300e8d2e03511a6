import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import { AppState } from 'react-native';

import type { ForegroundService, NotificationContent } from '@/lib/services/operations/notifications';

import { backgroundWorkModule } from './background-work';
import { prepareNotification } from './notifications';

/** Notifee's service keeps the id with which it started, so the first holder is always shown under this one. */
const SERVICE_NOTIFICATION_ID = 'foreground-service';
/** Android 15 crashes an app whose dataSync service runs for six hours, and Notifee does not handle that timeout. */
const MAX_SERVICE_DURATION_MS = 5.5 * 60 * 60 * 1000;
/**
 * stopForegroundService resolves before the service has stopped itself, and Android crashes an app whose service stops
 * with a start pending.
 */
const RESTART_DELAY_MS = 1000;
const ONGOING_OPTIONS = { ongoing: true, autoCancel: false, onlyAlertOnce: true };

let serviceTask = Promise.resolve();
let finishServiceTask: (() => void) | undefined;

/**
 * The headless task of the service. JavaScript timers keep running in the background until it resolves. Notifee starts
 * it up to 500 ms after the service, which may have stopped by then.
 */
export function runServiceTask(): Promise<void> {
  return serviceTask;
}

export function createForegroundService(): ForegroundService {
  const holders = new Map<string, NotificationContent>();
  const mutex = new Mutex();
  /** Set while the service runs. */
  let stopTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopping = false;

  async function stopService(): Promise<void> {
    if (stopTimer === undefined) return;
    clearTimeout(stopTimer);
    stopTimer = undefined;
    backgroundWorkModule.releaseWakeLock();
    finishServiceTask?.();
    isStopping = true;
    // In the background this timer waits for the app's return, which a start needs anyway.
    setTimeout(() => void mutex.runExclusive(allowRestart), RESTART_DELAY_MS);
    await notifee.stopForegroundService();
  }

  async function allowRestart(): Promise<void> {
    isStopping = false;
    const [firstHolder] = holders.values();
    if (firstHolder) await showHolder(firstHolder);
  }

  async function showInService(content: NotificationContent): Promise<void> {
    const notification = await prepareNotification(content, {
      ...ONGOING_OPTIONS,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
    });
    await notifee.cancelDisplayedNotification(content.id);
    if (stopTimer === undefined) serviceTask = new Promise((resolve) => (finishServiceTask = resolve));
    await notifee.displayNotification({ ...notification, id: SERVICE_NOTIFICATION_ID });
    if (stopTimer !== undefined) return;
    backgroundWorkModule.acquireWakeLock(MAX_SERVICE_DURATION_MS);
    stopTimer = setTimeout(() => void mutex.runExclusive(stopService), MAX_SERVICE_DURATION_MS);
  }

  async function showHolder(content: NotificationContent): Promise<void> {
    const [firstHolderId] = holders.keys();
    // Android 12 and later refuse to start a foreground service from the background.
    const canUseService = stopTimer !== undefined || (AppState.currentState === 'active' && !isStopping);
    if (content.id === firstHolderId && canUseService) await showInService(content);
    else await notifee.displayNotification(await prepareNotification(content, ONGOING_OPTIONS));
  }

  return {
    holdService: (content) =>
      mutex.runExclusive(() => {
        holders.set(content.id, content);
        return showHolder(content);
      }),
    releaseService: (notificationId) =>
      mutex.runExclusive(async () => {
        if (!holders.delete(notificationId)) return;
        await notifee.cancelDisplayedNotification(notificationId);
        const [firstHolder] = holders.values();
        await (firstHolder ? showHolder(firstHolder) : stopService());
      }),
  };
}
