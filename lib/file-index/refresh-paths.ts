import { groupBy, splitIntoChunks } from '@/lib/collections';
import type { SqlExecutor } from '@/lib/database/database';
import { listValues, selectRows, sql } from '@/lib/database/sql-fragment';
import { getBaseName, getParentPath, getRelativePath } from '@/lib/files/paths';
import type { DirectoryEntry } from '@/lib/services/file-index/directory-scanner';
import { findVolumeOfPath, type Volume } from '@/lib/volumes/volume';

import { ensureDirectory, markSubtreeForListing } from './directory-rows';
import { FILE_ROW_COLUMNS, hasSameStat, insertFiles, updateFileStat, type FileRow } from './file-rows';
import type { IndexContext } from './index-context';
import { listMarkedDirectories } from './list-directories';
import { isIndexedDirectory, isIndexedName } from './visibility';

export const PATHS_PER_TRANSACTION = 512;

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
  await insertFiles(
    transaction,
    [...entriesByName.values()].map((entry) => ({ directoryId, entry })),
  );
}

/** Reads `paths` from storage into the index, directories with their whole subtree. */
export async function refreshPaths(context: IndexContext, paths: readonly string[]): Promise<void> {
  for (const chunk of splitIntoChunks(paths, PATHS_PER_TRANSACTION)) {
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
