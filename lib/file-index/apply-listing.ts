import type { SqlExecutor } from '@/lib/database/database';
import { executeSql, listValues, selectRows, sql, type SqlFragment } from '@/lib/database/sql-fragment';
import { truncateToSeconds } from '@/lib/files/file-info';
import { getRelativePath, joinPath } from '@/lib/files/paths';
import type { DirectoryEntry, DirectoryPage, IdentifiedStat } from '@/lib/services/file-index/directory-scanner';
import type { Volume } from '@/lib/volumes/volume';

import { ensureDirectory, findDirectory, type DirectoryRow } from './directory-rows';
import { deleteFiles, FILE_ROW_COLUMNS, hasSameStat, insertFiles, updateFileStat, type FileRow } from './file-rows';
import { isIndexedDirectory, isIndexedName } from './visibility';

/** A change within this time of a directory's last one may leave its mtime as it is (FAT counts in 2 seconds). */
const MTIME_RESOLUTION_MS = 2000;

export interface Listing {
  volume: Volume;
  directory: DirectoryRow;
  /** The directory's stat, read before its entries. */
  stat: IdentifiedStat;
  startedAt: number;
}

export interface ListingPage extends DirectoryPage {
  listing: Listing;
  /** The last name of the previous page, or '' on the first page. */
  afterName: string;
}

/** Pages are sorted by name, so each one speaks for a range of names: a row in the range but not on the page is gone. */
function matchNameRange({ afterName, entries, isLastPage }: ListingPage): SqlFragment {
  return isLastPage
    ? sql`name > ${afterName}`
    : sql`name > ${afterName} AND name <= ${entries.at(-1)?.name ?? afterName}`;
}

async function applyFiles(transaction: SqlExecutor, page: ListingPage): Promise<boolean> {
  const { directory, startedAt } = page.listing;
  const rows = await selectRows<FileRow & { indexedAt: number }>(
    transaction,
    sql`SELECT ${FILE_ROW_COLUMNS}, indexed_at AS indexedAt FROM files
      WHERE directory_id = ${directory.id} AND ${matchNameRange(page)}`,
  );
  const unlistedRows = new Map(rows.map((row) => [row.name, row]));
  const newEntries: DirectoryEntry[] = [];
  let updatedRowCount = 0;
  for (const entry of page.entries) {
    if (entry.isDirectory || !isIndexedName(entry.name)) continue;
    const row = unlistedRows.get(entry.name);
    unlistedRows.delete(entry.name);
    if (!row) newEntries.push(entry);
    else if (!hasSameStat(row, entry)) {
      await updateFileStat(transaction, row.id, entry);
      updatedRowCount += 1;
    }
  }
  // A row that an operation wrote after the listing started is newer than the page.
  const removedIds = [...unlistedRows.values()].filter((row) => row.indexedAt <= startedAt).map((row) => row.id);
  await deleteFiles(transaction, removedIds);
  await insertFiles(transaction, directory.id, newEntries);
  return newEntries.length + updatedRowCount + removedIds.length > 0;
}

async function applySubdirectories(transaction: SqlExecutor, page: ListingPage): Promise<boolean> {
  const { directory, volume } = page.listing;
  const rows = await selectRows<{ id: number; name: string }>(
    transaction,
    sql`SELECT id, name FROM directories WHERE parent_id = ${directory.id} AND NOT is_hidden AND ${matchNameRange(page)}`,
  );
  const names = new Set(page.entries.filter((entry) => entry.isDirectory).map((entry) => entry.name));
  const removedIds = rows.filter((row) => !names.delete(row.name)).map((row) => row.id);
  if (removedIds.length > 0)
    await executeSql(transaction, sql`DELETE FROM directories WHERE id IN ${listValues(removedIds)}`);

  const newPaths = [...names]
    .map((name) => joinPath(directory.path, name))
    .filter((path) => isIndexedDirectory(getRelativePath(path, volume.rootPath)));
  for (const path of newPaths) {
    const { id } = await ensureDirectory(transaction, volume, path);
    await executeSql(transaction, sql`UPDATE directories SET needs_listing = 1 WHERE id = ${id}`);
  }
  return newPaths.length + removedIds.length > 0;
}

/** Makes the rows of a directory agree with one page of its listing. Returns whether any changed. */
export async function applyListingPage(transaction: SqlExecutor, page: ListingPage): Promise<boolean> {
  const { directory, stat, startedAt } = page.listing;
  // An operation may have moved or removed the directory since it was listed.
  if ((await findDirectory(transaction, directory.path))?.id !== directory.id) return false;
  const hasChangedFiles = await applyFiles(transaction, page);
  const hasChangedSubdirectories = await applySubdirectories(transaction, page);
  if (page.isLastPage) {
    const listedMtime = Math.abs(startedAt - stat.modifiedAtMs) > MTIME_RESOLUTION_MS ? stat.modifiedAtMs : null;
    await executeSql(
      transaction,
      sql`UPDATE directories SET needs_listing = 0, listed_mtime = ${listedMtime}, file_key = ${stat.fileKey},
        modified_at = ${truncateToSeconds(stat.modifiedAtMs)}
        WHERE id = ${directory.id}`,
    );
  }
  return hasChangedFiles || hasChangedSubdirectories;
}
