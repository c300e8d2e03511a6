import { getDirectoryKey } from './directory-rows';
import { extractPeriods, findDocKind } from './document-names';
import { foldName, getLetters, getSortKey } from './name-keys';

import type { SqlExecutor } from '@/lib/database/database';
import { executeSql, listValues, selectRow, sql } from '@/lib/database/sql-fragment';
import { truncateToSeconds } from '@/lib/files/file-info';
import { getFileCategory, type FileCategory } from '@/lib/files/file-types';
import { getBaseName, getParentPath } from '@/lib/files/paths';
import type { DirectoryEntry, PathStat } from '@/lib/services/file-index/directory-scanner';

export interface FileRow {
  id: number;
  name: string;
  sizeBytes: number;
  modifiedAt: number;
}

export const FILE_ROW_COLUMNS = sql`id, name, size_bytes AS sizeBytes, modified_at AS modifiedAt`;

const DOCUMENT_CATEGORIES: readonly FileCategory[] = ['pdf', 'document'];
const NAME_COLUMNS = sql`name, folded_name, sort_key, category, name_doc_kind, name_periods`;

/** Returns the values of NAME_COLUMNS. */
function createNameValues(name: string): [string, string, string, FileCategory, string | null, string | null] {
  const foldedName = foldName(name);
  const category = getFileCategory(name);
  const isDocument = DOCUMENT_CATEGORIES.includes(category);
  const docKind = isDocument || category === 'image' ? findDocKind(foldedName) : null;
  const periods = isDocument || docKind ? extractPeriods(foldedName) : null;
  return [name, foldedName, getSortKey(foldedName), category, docKind, periods];
}

export async function findFile(executor: SqlExecutor, path: string): Promise<FileRow | undefined> {
  const selectByName = (nameCondition: ReturnType<typeof sql>) =>
    selectRow<FileRow>(
      executor,
      sql`SELECT ${FILE_ROW_COLUMNS} FROM files WHERE ${nameCondition}
        AND directory_id = (SELECT id FROM directories WHERE path_key = ${getDirectoryKey(getParentPath(path))})`,
    );
  const name = getBaseName(path);
  // Storage ignores case, so `path` may spell the name differently from its row. The sort key is the same for both.
  return selectByName(sql`sort_key = ${getSortKey(foldName(name))} AND name = ${name} COLLATE NOCASE`);
}

/** Inserts all rows with one statement, and their trigrams with another: a per-row trigger is several times slower. */
export async function insertFiles(
  transaction: SqlExecutor,
  directoryId: number,
  entries: readonly DirectoryEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  const sequence = await selectRow<{ seq: number }>(
    transaction,
    sql`SELECT seq FROM sqlite_sequence WHERE name = 'files'`,
  );
  const firstId = (sequence?.seq ?? 0) + 1;
  const rows = entries.map(
    (entry) => [...createNameValues(entry.name), entry.sizeBytes, truncateToSeconds(entry.modifiedAtMs)] as const,
  );
  await executeSql(
    transaction,
    sql`INSERT INTO files (id, directory_id, indexed_at, ${NAME_COLUMNS}, size_bytes, modified_at)
      SELECT ${firstId} + key, ${directoryId}, ${Date.now()},
        value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7
      FROM json_each(${JSON.stringify(rows)})`,
  );
  await executeSql(
    transaction,
    sql`INSERT INTO name_search (rowid, letters)
      SELECT ${firstId} + key, value FROM json_each(${JSON.stringify(rows.map(([, foldedName]) => getLetters(foldedName)))})`,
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
  const values = createNameValues(name);
  await transaction.executeStatement(
    `UPDATE files SET (${NAME_COLUMNS.text}) = (?, ?, ?, ?, ?, ?), directory_id = ?, indexed_at = ? WHERE id = ?`,
    [...values, directoryId, Date.now(), id],
  );
  await executeSql(
    transaction,
    sql`INSERT OR REPLACE INTO name_search (rowid, letters) VALUES (${id}, ${getLetters(values[1])})`,
  );
}

export async function deleteFiles(transaction: SqlExecutor, ids: readonly number[]): Promise<void> {
  if (ids.length > 0) await executeSql(transaction, sql`DELETE FROM files WHERE id IN ${listValues(ids)}`);
}
