import { splitIntoChunks } from '@/lib/collections';
import type { SqlExecutor } from '@/lib/database/database';
import { executeSql, listValues, selectRows, sql } from '@/lib/database/sql-fragment';
import { getBaseName, getParentPath, joinPath } from '@/lib/files/paths';
import { PathSet } from '@/lib/operations/path-set';
import { findVolumeOfPath, type Volume } from '@/lib/volumes/volume';

import {
  ensureDirectory,
  findDirectory,
  getDirectoryKey,
  relocateDirectory,
  type DirectoryRow,
} from './directory-rows';
import { deleteFiles, findFileIds, relocateFiles, type RelocatedFile } from './file-rows';
import type { IndexContext } from './index-context';
import type { PathChanges, PathMove } from './path-changes';
import { PATHS_PER_TRANSACTION, refreshPaths } from './refresh-paths';
import { isIndexedName } from './visibility';

async function removePaths(transaction: SqlExecutor, paths: readonly string[]): Promise<void> {
  await deleteFiles(transaction, await findFileIds(transaction, paths));
  await executeSql(
    transaction,
    sql`DELETE FROM directories WHERE path_key IN ${listValues(paths.map(getDirectoryKey))}`,
  );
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

/** Splits `moves` before each one with a path at, above or below an earlier one's. The order within a batch is free. */
function splitIntoIndependentBatches(moves: readonly PathMove[]): PathMove[][] {
  const batches: PathMove[][] = [[]];
  let batchPaths = new PathSet();
  for (const move of moves) {
    const paths = [move.fromPath, move.toPath];
    if (paths.some((path) => batchPaths.coversPath(path) || batchPaths.hasMemberWithin(path))) {
      batches.push([]);
      batchPaths = new PathSet();
    }
    batches[batches.length - 1].push(move);
    for (const path of paths) batchPaths.addPath(path);
  }
  return batches;
}

/** Applies independent `moves`. Those of files share their statements. */
async function movePaths(transaction: SqlExecutor, volumes: Volume[], moves: readonly PathMove[]): Promise<void> {
  const sourceIds = await findFileIds(
    transaction,
    moves.map((move) => move.fromPath),
  );
  const targetIds = await findFileIds(
    transaction,
    moves.map((move) => move.toPath),
  );
  const directoriesByPath = new Map<string, DirectoryRow>();
  const relocatedFiles: RelocatedFile[] = [];
  for (const [index, { fromPath, toPath }] of moves.entries()) {
    const [id, name, directoryPath] = [sourceIds[index], getBaseName(toPath), getParentPath(toPath)];
    const volume = findVolumeOfPath(volumes, toPath);
    if (!volume || (id !== null && !isIndexedName(name))) {
      await removePaths(transaction, [fromPath]);
    } else if (id === null) {
      const source = await findDirectory(transaction, fromPath);
      if (source) await moveDirectory(transaction, source, volume, toPath);
    } else {
      const directory =
        directoriesByPath.get(directoryPath) ?? (await ensureDirectory(transaction, volume, directoryPath));
      directoriesByPath.set(directoryPath, directory);
      relocatedFiles.push({ id, directoryId: directory.id, name });
    }
  }
  const replacedIds = targetIds.filter(
    (id, index) => id !== null && sourceIds[index] !== null && id !== sourceIds[index],
  );
  await deleteFiles(transaction, replacedIds);
  await relocateFiles(transaction, relocatedFiles);
}

export async function applyChanges(
  context: IndexContext,
  { removedPaths, moves, addedPaths }: PathChanges,
): Promise<void> {
  for (const chunk of splitIntoChunks(removedPaths, PATHS_PER_TRANSACTION)) {
    await context.database.runTransaction((transaction) => removePaths(transaction, chunk));
  }
  for (const chunk of splitIntoChunks(moves, PATHS_PER_TRANSACTION)) {
    await context.database.runTransaction(async (transaction) => {
      for (const batch of splitIntoIndependentBatches(chunk)) await movePaths(transaction, context.getVolumes(), batch);
    });
  }
  await refreshPaths(context, [...moves.map((move) => move.toPath), ...addedPaths]);
}
