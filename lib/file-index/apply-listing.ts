import { groupBy } from '@/lib/collections';
import type { SqlExecutor } from '@/lib/database/database';
import { executeSql, listValues, selectJsonRows, sql, type SqlFragment } from '@/lib/database/sql-fragment';
import { truncateToSeconds } from '@/lib/files/file-info';
import { getRelativePath, joinPath } from '@/lib/files/paths';
import type { DirectoryPage, IdentifiedStat } from '@/lib/services/file-index/directory-scanner';
import type { Volume } from '@/lib/volumes/volume';

import { insertUnlistedDirectories, type DirectoryRow } from './directory-rows';
import { deleteFiles, hasSameStat, insertFiles, updateFileStat, type FileRow, type NewFile } from './file-rows';
import { selectValues } from './json-table';
import { isIndexedDirectory, isIndexedName } from './visibility';

/** A change within this time of a directory's last one may leave its mtime as it is (FAT counts in 2 seconds). */
const MTIME_RESOLUTION_MS = 2000;
/** Sorts after every name. */
const MAX_NAME = '\u{10ffff}';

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

interface ChildRow {
  pageIndex: number;
  id: number;
  name: string;
}

/** Leaves out the pages of a directory that was moved or removed since it was listed. */
async function filterCurrentPages(transaction: SqlExecutor, pages: readonly ListingPage[]): Promise<ListingPage[]> {
  const directoryIds = pages.map(({ listing }) => listing.directory.id);
  const pathsById = new Map(
    await selectJsonRows<[number, string]>(
      transaction,
      sql`SELECT json_array(id, path) AS row FROM directories WHERE id IN ${listValues(directoryIds)}`,
    ),
  );
  return pages.filter(({ listing: { directory } }) => pathsById.get(directory.id) === directory.path);
}

/** Pages are sorted by name, so each one speaks for a range of names: a row in the range but not on the page is gone. */
function selectNameRanges(pages: readonly ListingPage[]): SqlFragment {
  return selectValues(
    sql`page_index, listed_id, after_name, last_name`,
    pages.map(({ listing, afterName, entries, isLastPage }, pageIndex) => [
      pageIndex,
      listing.directory.id,
      afterName,
      isLastPage ? MAX_NAME : (entries.at(-1)?.name ?? afterName),
    ]),
  );
}

/** Runs `query`, and returns a function that gives the rows of one page by name. */
async function readChildRows<Row extends ChildRow>(
  transaction: SqlExecutor,
  query: SqlFragment,
): Promise<(pageIndex: number) => Map<string, Row>> {
  const rowsByPage = groupBy(await selectJsonRows<Row>(transaction, query), (row) => row.pageIndex);
  return (pageIndex) => new Map(rowsByPage.get(pageIndex)?.map((row) => [row.name, row]));
}

/** Returns the number of changed rows. */
async function applySubdirectories(transaction: SqlExecutor, pages: readonly ListingPage[]): Promise<number> {
  const getRows = await readChildRows(
    transaction,
    sql`SELECT json_object('pageIndex', page_index, 'id', id, 'name', name) AS row FROM ${selectNameRanges(pages)}
      CROSS JOIN directories ON parent_id = listed_id AND name > after_name AND name <= last_name AND NOT is_hidden`,
  );
  const newDirectories: { parentId: number; path: string }[] = [];
  const removedIds = pages.flatMap(({ listing: { directory, volume }, entries }, pageIndex) => {
    const unlistedRows = getRows(pageIndex);
    for (const { name, isDirectory } of entries) {
      if (!isDirectory || unlistedRows.delete(name)) continue;
      const path = joinPath(directory.path, name);
      if (isIndexedDirectory(getRelativePath(path, volume.rootPath)))
        newDirectories.push({ parentId: directory.id, path });
    }
    return [...unlistedRows.values()].map((row) => row.id);
  });
  await executeSql(transaction, sql`DELETE FROM directories WHERE id IN ${listValues(removedIds)}`);
  await insertUnlistedDirectories(transaction, newDirectories);
  return newDirectories.length + removedIds.length;
}

/** Returns the number of changed rows. */
async function applyFiles(transaction: SqlExecutor, pages: readonly ListingPage[]): Promise<number> {
  const getRows = await readChildRows<ChildRow & FileRow & { indexedAt: number }>(
    transaction,
    sql`SELECT json_object('pageIndex', page_index, 'id', id, 'name', name, 'sizeBytes', size_bytes,
        'modifiedAt', modified_at, 'indexedAt', indexed_at) AS row FROM ${selectNameRanges(pages)}
      CROSS JOIN files ON directory_id = listed_id AND name > after_name AND name <= last_name`,
  );
  const newFiles: NewFile[] = [];
  const removedIds: number[] = [];
  let updatedRowCount = 0;
  for (const [pageIndex, { listing, entries }] of pages.entries()) {
    const unlistedRows = getRows(pageIndex);
    for (const entry of entries) {
      if (entry.isDirectory || !isIndexedName(entry.name)) continue;
      const row = unlistedRows.get(entry.name);
      unlistedRows.delete(entry.name);
      if (!row) newFiles.push({ directoryId: listing.directory.id, entry });
      else if (!hasSameStat(row, entry)) {
        await updateFileStat(transaction, row.id, entry);
        updatedRowCount += 1;
      }
    }
    // A row that an operation wrote after the listing started is newer than the page.
    for (const row of unlistedRows.values()) if (row.indexedAt <= listing.startedAt) removedIds.push(row.id);
  }
  await deleteFiles(transaction, removedIds);
  await insertFiles(transaction, newFiles);
  return newFiles.length + updatedRowCount + removedIds.length;
}

async function completeListings(transaction: SqlExecutor, listings: readonly Listing[]): Promise<void> {
  const rows = listings.map(({ directory, stat, startedAt }) => [
    directory.id,
    Math.abs(startedAt - stat.modifiedAtMs) > MTIME_RESOLUTION_MS ? stat.modifiedAtMs : null,
    stat.fileKey,
    truncateToSeconds(stat.modifiedAtMs),
  ]);
  await executeSql(
    transaction,
    sql`UPDATE directories SET needs_listing = 0, listed_mtime = listed.listed_mtime, file_key = listed.file_key,
        modified_at = listed.modified_at
      FROM ${selectValues(sql`id, listed_mtime, file_key, modified_at`, rows)} AS listed WHERE directories.id = listed.id`,
  );
}

/**
 * Makes the rows of directories agree with pages of their listings, in a number of statements that does not depend on
 * the number of pages. Returns whether any row changed.
 */
export async function applyListingPages(
  transaction: SqlExecutor,
  listedPages: readonly ListingPage[],
): Promise<boolean> {
  const changedDirectoryCount = await applySubdirectories(
    transaction,
    await filterCurrentPages(transaction, listedPages),
  );
  // The page of a parent may have just removed the directory of another page.
  const pages = await filterCurrentPages(transaction, listedPages);
  const changedFileCount = await applyFiles(transaction, pages);
  await completeListings(
    transaction,
    pages.filter((page) => page.isLastPage).map((page) => page.listing),
  );
  return changedDirectoryCount + changedFileCount > 0;
}
