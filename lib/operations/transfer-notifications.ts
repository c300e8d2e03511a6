import { MIB } from '@/constants/limits';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import type { NotificationContent } from '@/lib/services/operations/notifications';

import { createOperationDescriber, type OperationDescriber } from './describe-operation';
import { getProgressRatio, isOperationActive, type FileOperation } from './operation';
import type { OperationEngine } from './operation-engine';

const LARGE_OPERATION_BYTES = 20 * MIB;
const LARGE_OPERATION_FILE_COUNT = 100;
const UPDATE_INTERVAL_MS = 1000;
const CANCEL_ACTION_ID = 'cancel';
const PERMISSION_ASKED_KEY = 'transfers.wasNotificationPermissionRequested';

/** Returns whether `operation` may outlast the user's stay in the app. */
function needsService({ state, writesBytes, totalBytes, fileCount, itemCount, kind }: FileOperation): boolean {
  if (state !== 'queued' && state !== 'running') return false;
  if (writesBytes) return totalBytes >= LARGE_OPERATION_BYTES || fileCount >= LARGE_OPERATION_FILE_COUNT;
  return (kind === 'delete' ? fileCount : itemCount) >= LARGE_OPERATION_FILE_COUNT;
}

/** Holds the foreground service for each large operation, and reports one that ends in the background. */
export function connectTransferNotifications(runtime: CoreRuntime, engine: OperationEngine): void {
  const { lifecycle, localization } = runtime;
  const { notifications, foregroundService, appEnvironment, keyValueStore } = runtime.services;
  const { i18n } = localization;
  /** By the id of each operation that holds the service. */
  const updateTimestamps = new Map<string, number>();

  function createContent(
    operation: FileOperation,
    getBody: (describer: OperationDescriber) => string,
  ): NotificationContent {
    const describer = createOperationDescriber(i18n, localization.store.getState().formatters);
    return {
      id: operation.id,
      channel: { id: 'transfers', name: i18n.t('transfers:title'), importance: 'low' },
      title: describer.getTitle(operation),
      body: getBody(describer),
      screen: 'Transfers',
    };
  }

  function showProgress(operation: FileOperation): Promise<void> {
    return foregroundService.holdService({
      ...createContent(operation, ({ getProgress }) => getProgress(operation)),
      progressRatio: getProgressRatio(operation),
      actions: [{ id: CANCEL_ACTION_ID, label: i18n.t('cancel') }],
    });
  }

  async function showResult(operation: FileOperation): Promise<void> {
    await foregroundService.releaseService(operation.id);
    const isReported = !isOperationActive(operation) && operation.state !== 'cancelled';
    if (!isReported || (await appEnvironment.isInForeground())) return;
    const { volumes } = runtime.storageMonitor.store.getState();
    await notifications.showNotification(
      createContent(operation, ({ getProblem, getDestination }) =>
        operation.error ? getProblem(operation) : getDestination(operation, volumes),
      ),
    );
  }

  async function requestPermissionOnce(): Promise<void> {
    if (!(await appEnvironment.isInForeground()) || (await keyValueStore.getItem(PERMISSION_ASKED_KEY))) return;
    await keyValueStore.setItem(PERMISSION_ASKED_KEY, 'true');
    await notifications.requestPermission();
  }

  function updateNotification(operation: FileOperation): void {
    const updatedAt = updateTimestamps.get(operation.id);
    if (!needsService(operation)) {
      if (updateTimestamps.delete(operation.id)) lifecycle.runInBackground(() => showResult(operation));
    } else if (updatedAt === undefined || Date.now() - updatedAt >= UPDATE_INTERVAL_MS) {
      updateTimestamps.set(operation.id, Date.now());
      lifecycle.runInBackground(() => showProgress(operation));
      if (updatedAt === undefined) lifecycle.runInBackground(requestPermissionOnce);
    }
  }

  engine.store.subscribe(({ isLoaded, operations }, previousState) => {
    operations.forEach(updateNotification);
    if (!isLoaded || previousState.isLoaded) return;
    // A progress notification outside the service survives the death of its process.
    for (const { id, error } of operations) {
      if (error?.code === 'interrupted') lifecycle.runInBackground(() => notifications.cancelNotification(id));
    }
  });
  notifications.subscribeToNotificationEvents((event) => {
    const isCancel = event.type === 'action' && event.actionId === CANCEL_ACTION_ID;
    if (isCancel && updateTimestamps.has(event.notificationId)) engine.cancelOperation(event.notificationId);
  });
}
