import type { Database } from '@/lib/database/database';
import { executeSql, listValues, selectJsonRows, sql } from '@/lib/database/sql-fragment';
import { findFileIds } from '@/lib/file-index/file-rows';

/** The record belongs to the index row, so it follows a file that this app moves or renames. */
export async function recordKeptCopies(database: Database, paths: readonly string[]): Promise<void> {
  const fileIds = await findFileIds(database, paths);
  await executeSql(
    database,
    sql`INSERT OR IGNORE INTO kept_copies SELECT id FROM files WHERE id IN ${listValues(fileIds)}`,
  );
}

export function listKeptCopies(database: Database): Promise<string[]> {
  return selectJsonRows(
    database,
    sql`SELECT json_quote(path) AS row FROM kept_copies CROSS JOIN file_entries ON id = file_id`,
  );
}
