import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DAY_MS } from '@/constants/limits';
import { sumBy } from '@/lib/collections';
import type { FileOperation } from '@/lib/operations/operation';
import type { OperationEngine } from '@/lib/operations/operation-engine';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import { subscribeToMounts } from '@/lib/volumes/subscribe-to-mounts';
import { findVolumeOfPath, isVolumeReadable, type Volume } from '@/lib/volumes/volume';

import { findExpiredItems, resetImplausibleExpiry } from './expiry';
import { remindOfExpiry } from './expiry-reminder';
import { reconcileTrash } from './reconcile-trash';
import { getTrashDirectory, type TrashItem } from './trash-item';
import { listTrashItems } from './trash-records';

/** A process can live for days, and some phones never run background jobs. */
const RESUME_PURGE_INTERVAL_MS = DAY_MS / 4;

export interface TrashSummary {
  itemCount: number;
  sizeBytes: number;
}

/** Files enter and leave the trash through the operation engine. This reads it, and purges it. */
export interface Trash {
  /** `revision` changes whenever the items may have. */
  store: StoreApi<{ revision: number }>;
  /** Returns the items on mounted volumes, newest first: all, or those that one operation trashed. */
  listItems(operationId?: string): Promise<TrashItem[]>;
  getSummary(): Promise<TrashSummary>;
  /** Deletes `items` permanently. */
  deleteItems(items: readonly TrashItem[]): Promise<FileOperation>;
  /** Matches the records to the trash directories, then deletes the expired items. One that fails stays for the next run. */
  purgeExpiredItems(): Promise<void>;
}

export function createTrash(dependencies: CoreRuntime & { operationEngine: OperationEngine }): Trash {
  const { services, lifecycle, database, storageMonitor, operationEngine } = dependencies;
  const store = createStore(() => ({ revision: 0 }));
  const purgeMutex = new Mutex();
  let purgedAt = Date.now();

  function markChanged(): void {
    store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function getVolumes(): Volume[] {
    return storageMonitor.store.getState().volumes.filter(isVolumeReadable);
  }

  async function listItems(operationId?: string): Promise<TrashItem[]> {
    const volumes = getVolumes();
    return (await listTrashItems(database, operationId)).filter((item) => findVolumeOfPath(volumes, item.trashPath));
  }

  function deleteItems(items: readonly TrashItem[]): Promise<FileOperation> {
    return operationEngine.runOperation({ kind: 'delete', sourcePaths: items.map((item) => item.trashPath) });
  }

  function reconcileVolume(volume: Volume): Promise<void> {
    const lock = { paths: [getTrashDirectory(volume.rootPath)] };
    return operationEngine.runExclusive(lock, () => reconcileTrash(dependencies, volume));
  }

  async function purgeExpiredItems(): Promise<void> {
    if (!(await storageMonitor.refreshState()).hasAllFilesAccess) return;
    purgedAt = Date.now();
    await operationEngine.recoverOperations();
    // One failing drive must not stop the purge of the others.
    const results = await Promise.allSettled(getVolumes().map(reconcileVolume));
    await resetImplausibleExpiry(database, await listItems());
    markChanged();
    const writableVolumes = getVolumes().filter((volume) => !volume.readOnly);
    const deletableItems = (await listItems()).filter((item) => findVolumeOfPath(writableVolumes, item.trashPath));
    const expiredItems = await findExpiredItems(operationEngine, deletableItems);
    if (expiredItems.length > 0) await operationEngine.dismissOperation((await deleteItems(expiredItems)).id);
    await remindOfExpiry(dependencies, await listItems());
    for (const result of results) if (result.status === 'rejected') throw result.reason;
  }

  const purgeExclusively = (): Promise<void> => purgeMutex.runExclusive(purgeExpiredItems);

  lifecycle.addStartupTask(purgeExclusively);
  lifecycle.addStartupTask(() => services.purgeScheduler.scheduleDailyPurge());
  subscribeToMounts(storageMonitor, () => lifecycle.runInBackground(purgeExclusively));
  services.appEnvironment.subscribeToForegroundChanges((isInForeground) => {
    if (isInForeground && Date.now() - purgedAt >= RESUME_PURGE_INTERVAL_MS)
      lifecycle.runInBackground(purgeExclusively);
  });
  storageMonitor.store.subscribe((state, previousState) => {
    if (state.volumes.length !== previousState.volumes.length) markChanged();
  });
  operationEngine.store.subscribe(({ operations }, previousState) => {
    const hasStopped = (operation: FileOperation): boolean =>
      operation.finishedAt !== null && !previousState.operations.includes(operation);
    if (operations.some(hasStopped)) markChanged();
  });

  return {
    store,
    listItems,
    async getSummary() {
      const items = await listItems();
      return { itemCount: items.length, sizeBytes: sumBy(items, (item) => item.sizeBytes) };
    },
    deleteItems,
    purgeExpiredItems: purgeExclusively,
  };
}
