import type { Database } from '@/lib/database/database';
import { executeSql, selectRows, sql } from '@/lib/database/sql-fragment';
import type { PathMove } from '@/lib/file-index/path-changes';
import { findMovedPath } from '@/lib/files/path-moves';

export async function listExclusions(database: Database): Promise<string[]> {
  const rows = await selectRows<{ path: string }>(database, sql`SELECT path FROM excluded_directories ORDER BY path`);
  return rows.map((row) => row.path);
}

export async function addExclusion(database: Database, path: string): Promise<void> {
  await executeSql(database, sql`INSERT OR IGNORE INTO excluded_directories (path) VALUES (${path})`);
}

export async function removeExclusion(database: Database, path: string): Promise<void> {
  await executeSql(database, sql`DELETE FROM excluded_directories WHERE path = ${path}`);
}

/** Keeps a directory excluded when it, or one of its ancestors, is moved or renamed. */
export async function moveExclusions(database: Database, moves: readonly PathMove[]): Promise<void> {
  for (const path of await listExclusions(database)) {
    const newPath = findMovedPath(path, moves);
    if (newPath === null) continue;
    await executeSql(database, sql`UPDATE OR REPLACE excluded_directories SET path = ${newPath} WHERE path = ${path}`);
  }
}
