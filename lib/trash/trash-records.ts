import type { SqlExecutor } from '@/lib/database/database';

import type { TrashItem } from './trash-item';

/**
 * Items rebuilt from the disk have no `operationId`. One replaces a record only when its `trashPath` differs, as it does
 * after a card was copied to another.
 */
export async function saveTrashItems(sql: SqlExecutor, items: TrashItem[], operationId: string | null): Promise<void> {
  if (items.length === 0) return;
  await sql.executeStatement(
    `INSERT INTO trash_items (id, operation_id, item) SELECT value ->> 'id', ?, value FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET operation_id = excluded.operation_id, item = excluded.item
     WHERE excluded.operation_id IS NOT NULL OR excluded.item ->> 'trashPath' != trash_items.item ->> 'trashPath'`,
    [operationId, JSON.stringify(items)],
  );
}

export async function deleteTrashRecords(sql: SqlExecutor, itemIds: string[]): Promise<void> {
  if (itemIds.length === 0) return;
  await sql.executeStatement('DELETE FROM trash_items WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(itemIds),
  ]);
}

async function queryItems(sql: SqlExecutor, condition: string, parameters: string[]): Promise<TrashItem[]> {
  const rows = await sql.queryRows<{ item: string }>(
    `SELECT item FROM trash_items WHERE ${condition} ORDER BY item ->> 'deletedAt' DESC, rowid`,
    parameters,
  );
  return rows.map((row) => JSON.parse(row.item));
}

/** Returns the items that one operation trashed, or all items, newest first. */
export function listTrashItems(sql: SqlExecutor, operationId?: string): Promise<TrashItem[]> {
  return operationId ? queryItems(sql, 'operation_id = ?', [operationId]) : queryItems(sql, 'TRUE', []);
}

export function findTrashItems(sql: SqlExecutor, itemIds: string[]): Promise<TrashItem[]> {
  return queryItems(sql, 'id IN (SELECT value FROM json_each(?))', [JSON.stringify(itemIds)]);
}

export async function updateTrashItem(sql: SqlExecutor, item: TrashItem): Promise<void> {
  await sql.executeStatement('UPDATE trash_items SET item = ? WHERE id = ?', [JSON.stringify(item), item.id]);
}
