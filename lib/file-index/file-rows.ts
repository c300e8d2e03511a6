import type { SqlExecutor } from '@/lib/database/database';
import { bindValues, executeSql, listValues, selectRow, sql } from '@/lib/database/sql-fragment';
import { truncateToSeconds } from '@/lib/files/file-info';
import { getBaseName, getParentPath } from '@/lib/files/paths';
import type { DirectoryEntry, PathStat } from '@/lib/services/file-index/directory-scanner';

import { selectDirectoryId } from './directory-rows';
import { createNameRows, NAME_COLUMNS } from './name-rows';

export interface FileRow {
  id: number;
  name: string;
  sizeBytes: number;
  modifiedAt: number;
}

export const FILE_ROW_COLUMNS = sql`id, name, size_bytes AS sizeBytes, modified_at AS modifiedAt`;

export function findFile(executor: SqlExecutor, path: string): Promise<FileRow | undefined> {
  return selectRow(
    executor,
    sql`SELECT ${FILE_ROW_COLUMNS} FROM files WHERE name = ${getBaseName(path)}
      AND directory_id = ${selectDirectoryId(getParentPath(path))}`,
  );
}

/** Inserts all rows with one statement, since each statement is a call across the native bridge. */
export async function insertFiles(
  transaction: SqlExecutor,
  directoryId: number,
  entries: readonly DirectoryEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  const nameRows = await createNameRows(
    transaction,
    entries.map((entry) => entry.name),
  );
  const rows = entries.map((entry, index) => [
    ...nameRows[index],
    entry.sizeBytes,
    truncateToSeconds(entry.modifiedAtMs),
  ]);
  await executeSql(
    transaction,
    sql`INSERT OR FAIL INTO files (directory_id, indexed_at, ${NAME_COLUMNS}, size_bytes, modified_at)
      SELECT ${directoryId}, ${Date.now()}, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
        value ->> 5, value ->> 6, value ->> 7, value ->> 8
      FROM json_each(${JSON.stringify(rows)})`,
  );
}

export function hasSameStat(row: Pick<FileRow, 'sizeBytes' | 'modifiedAt'>, stat: PathStat): boolean {
  return row.sizeBytes === stat.sizeBytes && row.modifiedAt === truncateToSeconds(stat.modifiedAtMs);
}

/** A trigger discards the hashes and the recognised content of a file that was edited. */
export async function updateFileStat(transaction: SqlExecutor, id: number, stat: PathStat): Promise<void> {
  await executeSql(
    transaction,
    sql`UPDATE files SET size_bytes = ${stat.sizeBytes}, modified_at = ${truncateToSeconds(stat.modifiedAtMs)},
      indexed_at = ${Date.now()} WHERE id = ${id}`,
  );
}

/** Moves or renames a row. Its id, hashes, recognised content and mark stay. */
export async function relocateFile(
  transaction: SqlExecutor,
  id: number,
  directoryId: number,
  name: string,
): Promise<void> {
  const [nameRow] = await createNameRows(transaction, [name]);
  await executeSql(
    transaction,
    sql`UPDATE files SET (${NAME_COLUMNS}) = (${bindValues(nameRow)}), directory_id = ${directoryId},
      indexed_at = ${Date.now()} WHERE id = ${id}`,
  );
}

export async function deleteFiles(transaction: SqlExecutor, ids: readonly number[]): Promise<void> {
  if (ids.length > 0) await executeSql(transaction, sql`DELETE FROM files WHERE id IN ${listValues(ids)}`);
}
