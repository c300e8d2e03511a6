import { DAY_MS, TRASH_RETENTION_MS } from '@/constants/limits';
import type { Database } from '@/lib/database/database';
import { getPathKey } from '@/lib/files/paths';
import { isOperationActive } from '@/lib/operations/operation';
import type { OperationEngine } from '@/lib/operations/operation-engine';
import { listPrefixKeys } from '@/lib/operations/path-set';

import type { TrashItem } from './trash-item';
import { updateTrashItem } from './trash-records';

/** An `expiresAt` farther than this from the present suggests a wrong clock, now or when the item was trashed. */
const MAX_EXPIRY_OFFSET_MS = 180 * DAY_MS;

/** Restarts the retention period of each item whose `expiresAt` is implausible. */
export async function resetImplausibleExpiry(database: Database, items: readonly TrashItem[]): Promise<void> {
  const now = Date.now();
  const implausibleItems = items.filter((item) => Math.abs(item.expiresAt - now) > MAX_EXPIRY_OFFSET_MS);
  if (implausibleItems.length === 0) return;
  await database.runTransaction(async (transaction) => {
    for (const item of implausibleItems) {
      await updateTrashItem(transaction, { ...item, expiresAt: now + TRASH_RETENTION_MS });
    }
  });
}

/** Returns the expired `items`, except those of a restore that is active or has failed and can be retried. */
export async function findExpiredItems(engine: OperationEngine, items: readonly TrashItem[]): Promise<TrashItem[]> {
  const restoringKeys = new Set<string>();
  for (const operation of engine.store.getState().operations.filter(({ kind }) => kind === 'restore')) {
    const isUnfinished = isOperationActive(operation) || (operation.state === 'failed' && operation.canRetry);
    const steps = isUnfinished ? await engine.listSteps(operation.id) : [];
    for (const key of steps.flatMap((step) => listPrefixKeys(step.source.path))) restoringKeys.add(key);
  }
  return items.filter((item) => item.expiresAt <= Date.now() && !restoringKeys.has(getPathKey(item.trashPath)));
}
