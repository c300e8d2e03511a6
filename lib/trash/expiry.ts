import { DAY_MS, TRASH_RETENTION_MS } from '@/constants/limits';
import type { Database } from '@/lib/database/database';
import { executeSql, sql } from '@/lib/database/sql-fragment';
import { isOperationActive, type FileOperation } from '@/lib/operations/operation';
import type { OperationEngine } from '@/lib/operations/operation-engine';
import { PathSet } from '@/lib/operations/path-set';
import { filterInSlices, forEachInSlices } from '@/lib/time-slices';

import type { TrashItem } from './trash-item';

/** An `expiresAt` farther than this from the present comes from a wrong clock, such as that of another phone. */
const MAX_EXPIRY_OFFSET_MS = 180 * DAY_MS;

/** Restarts the retention period of each item whose `expiresAt` is implausible. */
export async function resetImplausibleExpiry(database: Database): Promise<void> {
  const now = Date.now();
  await executeSql(
    database,
    sql`UPDATE trash_items SET item = json_set(item, '$.expiresAt', ${now + TRASH_RETENTION_MS})
      WHERE abs(item ->> 'expiresAt' - ${now}) > ${MAX_EXPIRY_OFFSET_MS}`,
  );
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
