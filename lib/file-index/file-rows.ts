import type { SqlExecutor } from '@/lib/database/database';
import { executeSql, listValues, selectJsonRows, selectRow, sql } from '@/lib/database/sql-fragment';
import { truncateToSeconds } from '@/lib/files/file-info';
import { getBaseName, getParentPath } from '@/lib/files/paths';
import type { DirectoryEntry, PathStat } from '@/lib/services/file-index/directory-scanner';

import { getDirectoryKey, selectDirectoryId } from './directory-rows';
import { selectValues } from './json-table';
import { createNameRows, NAME_COLUMNS } from './name-rows';

export interface FileRow {
  id: number;
  name: string;
  sizeBytes: number;
  modifiedAt: number;
}

export interface NewFile {
  directoryId: number;
  entry: DirectoryEntry;
}

export interface RelocatedFile {
  id: number;
  directoryId: number;
  name: string;
}

/** The ListedFile of a row of `file_entries AS files`, as JSON. */
export const LISTED_FILE_JSON = sql`json_object('path', files.path, 'name', files.name, 'isDirectory', json('false'),
  'sizeBytes', files.size_bytes, 'modifiedAt', files.modified_at, 'docKind', files.doc_kind)`;

export const FILE_ROW_COLUMNS = sql`id, name, size_bytes AS sizeBytes, modified_at AS modifiedAt`;

export function findFile(executor: SqlExecutor, path: string): Promise<FileRow | undefined> {
  return selectRow(
    executor,
    sql`SELECT ${FILE_ROW_COLUMNS} FROM files WHERE name = ${getBaseName(path)}
      AND directory_id = ${selectDirectoryId(getParentPath(path))}`,
  );
}

/** Returns the id of the row of each of `paths`, `null` where there is none. */
export function findFileIds(executor: SqlExecutor, paths: readonly string[]): Promise<(number | null)[]> {
  const keys = paths.map((path) => [getDirectoryKey(getParentPath(path)), getBaseName(path)]);
  return selectJsonRows(
    executor,
    sql`SELECT json_quote(files.id) AS row FROM ${selectValues(sql`path_key, name`, keys)} AS keys
      LEFT JOIN directories USING (path_key) LEFT JOIN files ON directory_id = directories.id AND files.name = keys.name`,
  );
}

export async function insertFiles(transaction: SqlExecutor, files: readonly NewFile[]): Promise<void> {
  if (files.length === 0) return;
  const nameRows = await createNameRows(
    transaction,
    files.map(({ entry }) => entry.name),
  );
  const columns = sql`${NAME_COLUMNS}, directory_id, size_bytes, modified_at`;
  const rows = files.map(({ directoryId, entry }, index) =>
    nameRows[index].concat(directoryId, entry.sizeBytes, truncateToSeconds(entry.modifiedAtMs)),
  );
  await executeSql(
    transaction,
    sql`INSERT OR FAIL INTO files (indexed_at, ${columns}) SELECT ${Date.now()}, * FROM ${selectValues(columns, rows)}`,
  );
  // Triggers keep the totals through updates and deletions. One for insertions would slow the first scan.
  await executeSql(
    transaction,
    sql`INSERT INTO file_totals SELECT pattern_id, directory_id, category, count(*), sum(size_bytes) FROM files NOT INDEXED
      WHERE id > (SELECT max(id) FROM files) - ${files.length} GROUP BY pattern_id, directory_id, category
      ON CONFLICT DO UPDATE SET file_count = file_count + excluded.file_count, size_bytes = size_bytes + excluded.size_bytes`,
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

/** Moves or renames rows. Their ids, hashes, recognised content and marks stay. */
export async function relocateFiles(transaction: SqlExecutor, files: readonly RelocatedFile[]): Promise<void> {
  if (files.length === 0) return;
  const nameRows = await createNameRows(
    transaction,
    files.map(({ name }) => name),
  );
  const rows = files.map(({ id, directoryId }, index) => [id, directoryId, ...nameRows[index]]);
  const targets = selectValues(sql`id, directory_id, ${NAME_COLUMNS}`, rows);
  await executeSql(
    transaction,
    sql`UPDATE files SET indexed_at = ${Date.now()}, directory_id = target.directory_id, name = target.name,
        folded_name = target.folded_name, pattern_id = target.pattern_id, sort_key = target.sort_key,
        category = target.category, name_doc_kind = target.name_doc_kind, name_periods = target.name_periods
      FROM ${targets} AS target WHERE files.id = target.id`,
  );
}

export async function deleteFiles(transaction: SqlExecutor, ids: readonly (number | null)[]): Promise<void> {
  if (ids.length > 0) await executeSql(transaction, sql`DELETE FROM files WHERE id IN ${listValues(ids)}`);
}
