import type { SqlExecutor } from '@/lib/database/database';
import {
  executeSql,
  bindValues,
  matchAny,
  selectRow,
  selectRows,
  sql,
  type SqlFragment,
} from '@/lib/database/sql-fragment';
import { getBaseName, getParentPath, getPathKey, getRelativePath, joinPath } from '@/lib/files/paths';
import type { Volume } from '@/lib/volumes/volume';

import { selectValues } from './json-table';
import { foldName } from './name-keys';
import { isIndexedDirectory } from './visibility';

export interface DirectoryRow {
  id: number;
  path: string;
}

const LOCATION_COLUMNS = sql`parent_id, volume_id, name, folded_name, path, path_key, is_hidden`;

export function getDirectoryKey(path: string): string {
  return `${getPathKey(path)}/`;
}

/** Returns the condition on `directories` that holds in and below each of `paths`. */
export function matchSubtrees(paths: readonly string[]): SqlFragment {
  // '0' is the character after '/'.
  return matchAny(
    paths.map((path) => sql`(path_key >= ${getDirectoryKey(path)} AND path_key < ${`${getPathKey(path)}0`})`),
  );
}

/** Returns the condition on `directories` that holds for those that can appear in results. */
export function matchVisibleDirectories(volumes: readonly Volume[]): SqlFragment {
  return sql`(volume_id IN (${bindValues(volumes.map((volume) => volume.id))}) AND NOT is_hidden)`;
}

export function selectDirectoryId(path: string): SqlFragment {
  return sql`(SELECT id FROM directories WHERE path_key = ${getDirectoryKey(path)})`;
}

export function findDirectory(executor: SqlExecutor, path: string): Promise<DirectoryRow | undefined> {
  return selectRow(executor, sql`SELECT id, path FROM directories WHERE path_key = ${getDirectoryKey(path)}`);
}

/** Returns the columns of the directory at `path`, in the order of LOCATION_COLUMNS, creating its ancestors' rows. */
async function createLocationValues(transaction: SqlExecutor, volume: Volume, path: string): Promise<SqlFragment> {
  const relativePath = getRelativePath(path, volume.rootPath);
  const parent = relativePath === '' ? null : await ensureDirectory(transaction, volume, getParentPath(path));
  const name = getBaseName(path);
  return sql`${parent?.id ?? null}, ${volume.id}, ${name}, ${foldName(name)}, ${parent ? joinPath(parent.path, name) : path},
    ${getDirectoryKey(path)}, ${Number(!isIndexedDirectory(relativePath))}`;
}

/** Returns the row of the directory at `path` on `volume`, creating it and its ancestors where they are missing. */
export async function ensureDirectory(transaction: SqlExecutor, volume: Volume, path: string): Promise<DirectoryRow> {
  const existingRow = await findDirectory(transaction, path);
  if (existingRow) return existingRow;
  const values = await createLocationValues(transaction, volume, path);
  const [row] = await selectRows<DirectoryRow>(
    transaction,
    sql`INSERT INTO directories (${LOCATION_COLUMNS}) VALUES (${values}) RETURNING id, path`,
  );
  return row;
}

/** Adds visible directories below those of their parents that still have a row, and marks them `needs_listing`. */
export async function insertUnlistedDirectories(
  transaction: SqlExecutor,
  directories: readonly { parentId: number; path: string }[],
): Promise<void> {
  if (directories.length === 0) return;
  const rows = directories.map(({ parentId, path }) => {
    const name = getBaseName(path);
    return [parentId, name, foldName(name), path, getDirectoryKey(path)];
  });
  await executeSql(
    transaction,
    sql`INSERT INTO directories (${LOCATION_COLUMNS}, needs_listing)
      SELECT parent.id, parent.volume_id, child.name, child.folded_name, child.path, child.path_key, FALSE, TRUE
      FROM ${selectValues(sql`parent_id, name, folded_name, path, path_key`, rows)} AS child
      CROSS JOIN directories AS parent WHERE parent.id = child.parent_id
      ON CONFLICT (path_key) DO UPDATE SET needs_listing = TRUE`,
  );
}

/** Gives one directory row a new path. The rows of its subdirectories keep theirs. */
export async function relocateDirectory(
  transaction: SqlExecutor,
  id: number,
  volume: Volume,
  path: string,
): Promise<void> {
  const values = await createLocationValues(transaction, volume, path);
  await executeSql(
    transaction,
    sql`UPDATE directories SET (${LOCATION_COLUMNS}) = (${values}), listed_mtime = NULL WHERE id = ${id}`,
  );
}

export async function markSubtreeForListing(executor: SqlExecutor, path: string): Promise<void> {
  await executeSql(
    executor,
    sql`UPDATE directories SET needs_listing = 1 WHERE ${matchSubtrees([path])} AND NOT is_hidden`,
  );
}
