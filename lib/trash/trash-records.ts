import { splitIntoChunks } from '@/lib/collections';
import type { SqlExecutor } from '@/lib/database/database';
import { selectJsonPages } from '@/lib/database/select-json-pages';
import { executeSql, listValues, matchAll, matchAny, selectRows, sql } from '@/lib/database/sql-fragment';
import type { SqlFragment } from '@/lib/database/sql-fragment';

import { getTrashDirectory, type TrashItem } from './trash-item';

const ITEMS_PER_STATEMENT = 1000;

export interface TrashFilter {
  itemIds?: readonly string[];
  /** The operation that trashed the items. */
  operationId?: string;
  /** The roots of the items' volumes. */
  rootPaths?: readonly string[];
  maxExpiresAt?: number;
}

export interface TrashSummary {
  itemCount: number;
  sizeBytes: number;
}

function createCondition({ itemIds, operationId, rootPaths, maxExpiresAt }: TrashFilter): SqlFragment {
  const matchVolume = (rootPath: string) => sql`instr(item ->> 'trashPath', ${`${getTrashDirectory(rootPath)}/`}) = 1`;
  const conditions: SqlFragment[] = [];
  if (itemIds) conditions.push(sql`id IN ${listValues(itemIds)}`);
  if (operationId) conditions.push(sql`operation_id = ${operationId}`);
  if (rootPaths) conditions.push(matchAny(rootPaths.map(matchVolume)));
  if (maxExpiresAt !== undefined) conditions.push(sql`item ->> 'expiresAt' <= ${maxExpiresAt}`);
  return matchAll(conditions);
}

/**
 * Items rebuilt from the disk have no `operationId`. One replaces a record only when its `trashPath` differs, as it does
 * after a card was copied to another.
 */
export async function saveTrashItems(
  executor: SqlExecutor,
  items: readonly TrashItem[],
  operationId: string | null,
): Promise<void> {
  for (const chunk of splitIntoChunks(items, ITEMS_PER_STATEMENT)) {
    await executeSql(
      executor,
      sql`INSERT INTO trash_items (id, operation_id, item)
        SELECT value ->> 'id', ${operationId}, value FROM json_each(${JSON.stringify(chunk)}) WHERE TRUE
        ON CONFLICT DO UPDATE SET operation_id = excluded.operation_id, item = excluded.item
        WHERE excluded.operation_id IS NOT NULL OR excluded.item ->> 'trashPath' != trash_items.item ->> 'trashPath'`,
    );
  }
}

export async function updateTrashItemSize(
  executor: SqlExecutor,
  itemId: string,
  size: Pick<TrashItem, 'sizeBytes' | 'fileCount'>,
): Promise<void> {
  await executeSql(
    executor,
    sql`UPDATE trash_items SET item = json_patch(item, ${JSON.stringify(size)}) WHERE id = ${itemId}`,
  );
}

export async function deleteTrashRecords(executor: SqlExecutor, itemIds: readonly string[]): Promise<void> {
  if (itemIds.length > 0) await executeSql(executor, sql`DELETE FROM trash_items WHERE id IN ${listValues(itemIds)}`);
}

/** Newest first. */
export async function listTrashItems(executor: SqlExecutor, filter: TrashFilter): Promise<TrashItem[]> {
  const query = sql`SELECT rowid AS key, item AS value FROM trash_items WHERE ${createCondition(filter)}`;
  return (await selectJsonPages<TrashItem>(executor, query)).reverse();
}

export async function summarizeTrashItems(executor: SqlExecutor, filter: TrashFilter): Promise<TrashSummary> {
  const [summary] = await selectRows<TrashSummary>(
    executor,
    sql`SELECT count(*) AS itemCount, total(item ->> 'sizeBytes') AS sizeBytes
      FROM trash_items WHERE ${createCondition(filter)}`,
  );
  return summary;
}
