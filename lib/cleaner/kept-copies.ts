import type { Database } from '@/lib/database/database';
import { executeSql, selectJsonRows, sql } from '@/lib/database/sql-fragment';
import { getDirectoryKey } from '@/lib/file-index/directory-rows';
import { getBaseName, getParentPath } from '@/lib/files/paths';

/** The record belongs to the index row, so it follows a file that this app moves or renames. */
export async function recordKeptCopies(database: Database, paths: readonly string[]): Promise<void> {
  const keys = paths.map((path) => [getDirectoryKey(getParentPath(path)), getBaseName(path)]);
  await executeSql(
    database,
    sql`INSERT OR IGNORE INTO kept_copies (file_id) SELECT files.id FROM json_each(${JSON.stringify(keys)})
      CROSS JOIN directories ON path_key = value ->> 0
      CROSS JOIN files ON directory_id = directories.id AND files.name = value ->> 1`,
  );
}

export function listKeptCopies(database: Database): Promise<string[]> {
  return selectJsonRows(
    database,
    sql`SELECT json_quote(path) AS row FROM kept_copies CROSS JOIN file_entries ON id = file_id`,
  );
}
