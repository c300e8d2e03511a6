import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DAY_MS } from '@/constants/limits';
import { AppError } from '@/lib/errors';
import type { FileOperation } from '@/lib/operations/operation';
import type { OperationEngine } from '@/lib/operations/operation-engine';
import { PathSet } from '@/lib/operations/path-set';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import { collectInSlices, filterInSlices } from '@/lib/time-slices';
import { subscribeToMounts } from '@/lib/volumes/subscribe-to-mounts';
import { isVolumeReadable, type Volume } from '@/lib/volumes/volume';

import { excludeRestoringItems, findExpiredItems } from './expiry';
import { remindOfExpiry } from './expiry-reminder';
import { reconcileTrash } from './reconcile-trash';
import { getTrashDirectory, type TrashItem } from './trash-item';
import { listTrashItems, summarizeTrashItems, type TrashSummary } from './trash-records';

/** A process can live for days, and some phones never run background jobs. */
const RESUME_PURGE_INTERVAL_MS = DAY_MS / 4;

/** Files enter and leave the trash through the operation engine. This reads it, and purges it. */
export interface Trash {
  /** `revision` changes whenever the items may have. */
  store: StoreApi<{ revision: number }>;
  /** Returns the items on mounted volumes, newest first: all, or those that one operation trashed. */
  listItems(operationId?: string): Promise<TrashItem[]>;
  /** Counts the items on `volume`, or on all mounted volumes. */
  getSummary(volume?: Volume): Promise<TrashSummary>;
  /** Protects `items` from deletion until `restore` settles: the engine knows of a restore only once it is planned. */
  reserveItems<Result>(items: readonly TrashItem[], restore: () => Promise<Result>): Promise<Result>;
  /** Returns `items` without the reserved ones. Rejects with `items_restoring` when that leaves none. */
  selectDeletableItems(items: readonly TrashItem[]): Promise<TrashItem[]>;
  /** Deletes the deletable ones of `items` permanently. */
  deleteItems(items: readonly TrashItem[]): Promise<FileOperation>;
  /** Matches the records to the trash directories, then deletes the expired items. One that fails stays for the next run. */
  purgeExpiredItems(): Promise<void>;
}

function getRootPaths(volumes: Volume[]): string[] {
  return volumes.map((volume) => volume.rootPath);
}

export function createTrash(dependencies: CoreRuntime & { operationEngine: OperationEngine }): Trash {
  const { services, lifecycle, database, storageMonitor, operationEngine } = dependencies;
  const store = createStore(() => ({ revision: 0 }));
  const purgeMutex = new Mutex();
  const reservations = new Set<{ items: readonly TrashItem[] }>();
  let purgedAt = Date.now();

  function markChanged(): void {
    store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  function getVolumes(): Volume[] {
    return storageMonitor.store.getState().volumes.filter(isVolumeReadable);
  }

  function reserveItems<Result>(items: readonly TrashItem[], restore: () => Promise<Result>): Promise<Result> {
    const reservation = { items };
    reservations.add(reservation);
    return restore().finally(() => reservations.delete(reservation));
  }

  async function excludeReservedItems(items: readonly TrashItem[]): Promise<TrashItem[]> {
    const reservedIds = await collectInSlices(
      [...reservations].flatMap((reservation) => reservation.items),
      (item) => item.id,
    );
    return filterInSlices(items, (item) => !reservedIds.has(item.id));
  }

  async function selectDeletableItems(items: readonly TrashItem[]): Promise<TrashItem[]> {
    const deletableItems = await excludeReservedItems(items);
    if (deletableItems.length === 0) throw new AppError('items_restoring');
    return deletableItems;
  }

  function runDeletion(items: readonly TrashItem[]): Promise<FileOperation> {
    return operationEngine.runOperation({ kind: 'delete', sourcePaths: items.map((item) => item.trashPath) });
  }

  function reconcileVolume(volume: Volume): Promise<void> {
    const lock = { paths: new PathSet([getTrashDirectory(volume.rootPath)]) };
    return operationEngine.runExclusive(lock, () => reconcileTrash(dependencies, volume));
  }

  async function purgeExpiredItems(): Promise<void> {
    if (!(await storageMonitor.refreshState()).hasAllFilesAccess) return;
    purgedAt = Date.now();
    await operationEngine.prepareRun();
    // One failing drive must not stop the purge of the others.
    const results = await Promise.allSettled(getVolumes().map(reconcileVolume));
    const rootPaths = getRootPaths(getVolumes().filter((volume) => !volume.readOnly));
    const unreservedItems = await excludeReservedItems(await findExpiredItems(dependencies, rootPaths));
    const expiredItems = await excludeRestoringItems(operationEngine, unreservedItems);
    markChanged();
    if (expiredItems.length > 0) await operationEngine.dismissOperation((await runDeletion(expiredItems)).id);
    await remindOfExpiry(dependencies, getRootPaths(getVolumes()));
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
    listItems: (operationId) => listTrashItems(database, { operationId, rootPaths: getRootPaths(getVolumes()) }),
    getSummary: (volume) =>
      summarizeTrashItems(database, { rootPaths: getRootPaths(volume ? [volume] : getVolumes()) }),
    reserveItems,
    selectDeletableItems,
    deleteItems: async (items) => runDeletion(await selectDeletableItems(items)),
    purgeExpiredItems: purgeExclusively,
  };
}
