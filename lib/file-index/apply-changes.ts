import { groupBy, splitIntoChunks } from '@/lib/collections';
import type { SqlExecutor } from '@/lib/database/database';
import { executeSql, listValues, selectRows, sql } from '@/lib/database/sql-fragment';
import { getBaseName, getParentPath, getRelativePath, joinPath } from '@/lib/files/paths';
import type { DirectoryEntry } from '@/lib/services/file-index/directory-scanner';
import { findVolumeOfPath, type Volume } from '@/lib/volumes/volume';

import {
  ensureDirectory,
  findDirectory,
  markSubtreeForListing,
  relocateDirectory,
  type DirectoryRow,
} from './directory-rows';
import {
  deleteFiles,
  FILE_ROW_COLUMNS,
  findFile,
  hasSameStat,
  insertFiles,
  relocateFile,
  updateFileStat,
  type FileRow,
} from './file-rows';
import type { IndexContext } from './index-context';
import { listMarkedDirectories } from './list-directories';
import type { PathChanges, PathMove } from './path-changes';
import { isIndexedDirectory, isIndexedName } from './visibility';

const PATHS_PER_TRANSACTION = 100;
/** A refresh takes a few statements for each directory, where a move takes them for each path. */
const REFRESHED_PATHS_PER_TRANSACTION = 512;

async function removePath(transaction: SqlExecutor, path: string): Promise<void> {
  const file = await findFile(transaction, path);
  if (file) return deleteFiles(transaction, [file.id]);
  const directory = await findDirectory(transaction, path);
  if (directory) await executeSql(transaction, sql`DELETE FROM directories WHERE id = ${directory.id}`);
}

/** Moves the rows of a subtree, merging them into those of a directory that is already at `toPath`. */
async function moveDirectory(
  transaction: SqlExecutor,
  source: DirectoryRow,
  volume: Volume,
  toPath: string,
): Promise<void> {
  const target = await findDirectory(transaction, toPath);
  const isMerge = target !== undefined && target.id !== source.id;
  if (!isMerge) await relocateDirectory(transaction, source.id, volume, toPath);
  const children = await selectRows<DirectoryRow>(
    transaction,
    sql`SELECT id, path FROM directories WHERE parent_id = ${source.id}`,
  );
  for (const child of children)
    await moveDirectory(transaction, child, volume, joinPath(toPath, getBaseName(child.path)));
  if (!isMerge) return;
  await executeSql(
    transaction,
    sql`DELETE FROM files WHERE directory_id = ${target.id} AND name IN (SELECT name FROM files WHERE directory_id = ${source.id})`,
  );
  await executeSql(transaction, sql`UPDATE files SET directory_id = ${target.id} WHERE directory_id = ${source.id}`);
  await executeSql(transaction, sql`DELETE FROM directories WHERE id = ${source.id}`);
}

async function movePath(transaction: SqlExecutor, volumes: Volume[], { fromPath, toPath }: PathMove): Promise<void> {
  const volume = findVolumeOfPath(volumes, toPath);
  if (!volume) return removePath(transaction, fromPath);
  const file = await findFile(transaction, fromPath);
  if (!file) {
    const directory = await findDirectory(transaction, fromPath);
    return directory && moveDirectory(transaction, directory, volume, toPath);
  }
  const replacedFile = await findFile(transaction, toPath);
  if (replacedFile && replacedFile.id !== file.id) await deleteFiles(transaction, [replacedFile.id]);
  const name = getBaseName(toPath);
  if (!isIndexedName(name)) return deleteFiles(transaction, [file.id]);
  const directory = await ensureDirectory(transaction, volume, getParentPath(toPath));
  await relocateFile(transaction, file.id, directory.id, name);
}

/** Makes the rows of files in one directory agree with their stats. New files share one insert. */
async function refreshFiles(transaction: SqlExecutor, directoryId: number, entries: DirectoryEntry[]): Promise<void> {
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const rows = await selectRows<FileRow>(
    transaction,
    sql`SELECT ${FILE_ROW_COLUMNS} FROM files
      WHERE directory_id = ${directoryId} AND name IN ${listValues([...entriesByName.keys()])}`,
  );
  for (const row of rows) {
    const entry = entriesByName.get(row.name) as DirectoryEntry;
    if (!hasSameStat(row, entry)) await updateFileStat(transaction, row.id, entry);
    entriesByName.delete(row.name);
  }
  await insertFiles(transaction, directoryId, [...entriesByName.values()]);
}

/** Reads `paths` from storage into the index, directories with their whole subtree. */
export async function refreshPaths(context: IndexContext, paths: readonly string[]): Promise<void> {
  for (const chunk of splitIntoChunks(paths, REFRESHED_PATHS_PER_TRANSACTION)) {
    const stats = await context.services.directoryScanner.readStats(chunk);
    const entries = chunk.flatMap((path, index) => {
      const stat = stats[index];
      const name = getBaseName(path);
      return stat && isIndexedName(name) ? { ...stat, name, path } : [];
    });
    const entriesByDirectory = groupBy(entries, ({ path, isDirectory }) => (isDirectory ? path : getParentPath(path)));
    const markedDirectories: { volume: Volume; path: string }[] = [];
    await context.database.runTransaction(async (transaction) => {
      for (const [path, directoryEntries] of entriesByDirectory) {
        const volume = findVolumeOfPath(context.getVolumes(), path);
        if (!volume || !isIndexedDirectory(getRelativePath(path, volume.rootPath))) continue;
        const directory = await ensureDirectory(transaction, volume, path);
        const fileEntries = directoryEntries.filter((entry) => !entry.isDirectory);
        await refreshFiles(transaction, directory.id, fileEntries);
        if (fileEntries.length === directoryEntries.length) continue;
        await markSubtreeForListing(transaction, path);
        markedDirectories.push({ volume, path });
      }
    });
    for (const { volume, path } of markedDirectories) await listMarkedDirectories(context, volume, path, () => {});
  }
}

export async function applyChanges(
  context: IndexContext,
  { removedPaths, moves, addedPaths }: PathChanges,
): Promise<void> {
  for (const chunk of splitIntoChunks(removedPaths, PATHS_PER_TRANSACTION)) {
    await context.database.runTransaction(async (transaction) => {
      for (const path of chunk) await removePath(transaction, path);
    });
  }
  for (const chunk of splitIntoChunks(moves, PATHS_PER_TRANSACTION)) {
    await context.database.runTransaction(async (transaction) => {
      for (const move of chunk) await movePath(transaction, context.getVolumes(), move);
    });
  }
  await refreshPaths(context, [...moves.map((move) => move.toPath), ...addedPaths]);
}
