import { DAY_MS, TRASH_RETENTION_MS } from '@/constants/limits';
import type { SqlExecutor } from '@/lib/database/database';
import { executeSql, sql } from '@/lib/database/sql-fragment';
import { isOperationActive, type FileOperation } from '@/lib/operations/operation';
import type { OperationEngine } from '@/lib/operations/operation-engine';
import { PathSet } from '@/lib/operations/path-set';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import { filterInSlices, forEachInSlices } from '@/lib/time-slices';

import { compensateClockChange } from './clock-changes';
import type { TrashItem } from './trash-item';
import { listTrashItems } from './trash-records';

/** An `expiresAt` farther than this from the present comes from a wrong clock, such as that of another phone. */
const MAX_EXPIRY_OFFSET_MS = 180 * DAY_MS;

/** Restarts the retention period of each item whose `expiresAt` is implausible. */
async function resetImplausibleExpiry(transaction: SqlExecutor, now: number): Promise<void> {
  await executeSql(
    transaction,
    sql`UPDATE trash_items SET item = json_set(item, '$.expiresAt', ${now + TRASH_RETENTION_MS})
      WHERE abs(item ->> 'expiresAt' - ${now}) > ${MAX_EXPIRY_OFFSET_MS}`,
  );
}

/** Uses one clock reading in one transaction, so that no change of the date can make an item expire early. */
export function findExpiredItems({ database, services }: CoreRuntime, rootPaths: string[]): Promise<TrashItem[]> {
  return database.runTransaction(async (transaction) => {
    const now = await compensateClockChange(transaction, services.uptimeClock);
    await resetImplausibleExpiry(transaction, now);
    return listTrashItems(transaction, { rootPaths, maxExpiresAt: now });
  });
}

function isUnfinishedRestore(operation: FileOperation): boolean {
  const { kind, state, canRetry } = operation;
  return kind === 'restore' && (isOperationActive(operation) || (state === 'failed' && canRetry));
}

/** Returns `items` without those of a restore that is active, or has failed and can be retried. */
export async function excludeRestoringItems(engine: OperationEngine, items: TrashItem[]): Promise<TrashItem[]> {
  if (items.length === 0) return items;
  const restoringPaths = new PathSet();
  for (const { id } of engine.store.getState().operations.filter(isUnfinishedRestore)) {
    await forEachInSlices(await engine.listSteps(id), (step) => restoringPaths.addPath(step.source.path));
  }
  return filterInSlices(items, (item) => !restoringPaths.hasMemberWithin(item.trashPath));
}
