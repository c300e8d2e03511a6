import type { Database } from '@/lib/database/database';
import { executeSql, selectRows, sql } from '@/lib/database/sql-fragment';
import type { PathChanges } from '@/lib/file-index/path-changes';
import { createPathFollower } from '@/lib/files/path-moves';
import { isInTrash } from '@/lib/files/storage-locations';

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

/**
 * Keeps a directory excluded when it, or one of its ancestors, is moved or renamed. The path of one that is trashed or
 * deleted stays excluded, since it can be restored or created again.
 */
export async function moveExclusions(database: Database, changes: PathChanges): Promise<void> {
  const followPath = createPathFollower(changes);
  for (const path of await listExclusions(database)) {
    const newPath = followPath(path);
    if (newPath === null || newPath === path || isInTrash(newPath)) continue;
    await executeSql(database, sql`UPDATE OR REPLACE excluded_directories SET path = ${newPath} WHERE path = ${path}`);
  }
}
