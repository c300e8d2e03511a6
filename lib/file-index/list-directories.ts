import { sumBy } from '@/lib/collections';
import { executeSql, listValues, selectRows, sql } from '@/lib/database/sql-fragment';
import { AppError, throwIfCancelled } from '@/lib/errors';
import type { IdentifiedStat } from '@/lib/services/file-index/directory-scanner';
import type { Volume } from '@/lib/volumes/volume';

import { applyListingPages, type Listing, type ListingPage } from './apply-listing';
import { matchSubtrees, type DirectoryRow } from './directory-rows';
import type { IndexContext } from './index-context';

const PAGE_SIZE = 1000;
/** Searches wait for a transaction, and each commit costs an fsync. */
const TRANSACTION_ENTRY_COUNT = 2000;
const DIRECTORY_BATCH_SIZE = 100;

export type OnPagesApplied = (fileCount: number, hasChangedRows: boolean) => void;

/** Gathers pages into transactions of at least TRANSACTION_ENTRY_COUNT entries. */
class PageWriter {
  private pages: ListingPage[] = [];

  constructor(
    private readonly context: IndexContext,
    private readonly onPagesApplied: OnPagesApplied,
  ) {}

  async addPage(page: ListingPage): Promise<void> {
    this.pages.push(page);
    if (sumBy(this.pages, ({ entries }) => entries.length) >= TRANSACTION_ENTRY_COUNT) await this.flushPages();
  }

  async flushPages(): Promise<void> {
    const pages = this.pages.splice(0);
    if (pages.length === 0) return;
    const hasChangedRows = await this.context.database.runTransaction((transaction) =>
      applyListingPages(transaction, pages),
    );
    const fileCount = sumBy(pages, ({ entries }) => entries.filter((entry) => !entry.isDirectory).length);
    this.onPagesApplied(fileCount, hasChangedRows);
  }
}

/** Returns false when the directory could not be read to its end. */
async function listDirectory(context: IndexContext, listing: Listing, writer: PageWriter): Promise<boolean> {
  const { path } = listing.directory;
  let afterName = '';
  try {
    await context.services.directoryScanner.scanDirectory(
      path,
      PAGE_SIZE,
      async (page) => {
        await writer.addPage({ ...page, listing, afterName });
        afterName = page.entries.at(-1)?.name ?? afterName;
      },
      { signal: context.stopSignal },
    );
    return true;
  } catch (error) {
    throwIfCancelled(context.stopSignal);
    if (error instanceof AppError && error.parameters.path === path) return false;
    throw error;
  }
}

/**
 * Returns, by fileKey, the row under which each directory is already indexed. A second path to it, through another
 * mount or a loop, is not listed.
 */
async function findOwnerIds(
  { database, services }: IndexContext,
  stats: (IdentifiedStat | null)[],
): Promise<Map<string, number>> {
  const rows = await selectRows<DirectoryRow & { fileKey: string }>(
    database,
    sql`SELECT id, path, file_key AS fileKey FROM directories
      WHERE file_key IN ${listValues(stats.map((stat) => stat?.fileKey ?? null))} AND NOT is_hidden`,
  );
  const currentStats = await services.directoryScanner.readStats(rows.map(({ path }) => path));
  return new Map(
    rows.filter((row, index) => currentStats[index]?.fileKey === row.fileKey).map((row) => [row.fileKey, row.id]),
  );
}

/**
 * Lists the directories in and below `rootPath` that are marked `needs_listing`, and the new ones that this finds.
 * The queue is that column, so memory does not grow with the tree and an interrupted scan resumes.
 */
export async function listMarkedDirectories(
  context: IndexContext,
  volume: Volume,
  rootPath: string,
  onPagesApplied: OnPagesApplied,
): Promise<void> {
  const { database, services } = context;
  const writer = new PageWriter(context, onPagesApplied);
  for (;;) {
    throwIfCancelled(context.stopSignal);
    const directories = await selectRows<DirectoryRow>(
      database,
      sql`SELECT id, path FROM directories INDEXED BY directories_to_list
        WHERE needs_listing AND ${matchSubtrees([rootPath])} LIMIT ${DIRECTORY_BATCH_SIZE}`,
    );
    if (directories.length === 0) return;
    const stats = await services.directoryScanner.readStats(directories.map(({ path }) => path));
    const ownerIds = await findOwnerIds(context, stats);
    const unlistedIds: number[] = [];
    for (const [index, directory] of directories.entries()) {
      const stat = stats[index];
      if (stat && !ownerIds.has(stat.fileKey)) ownerIds.set(stat.fileKey, directory.id);
      const isListed =
        stat !== null &&
        ownerIds.get(stat.fileKey) === directory.id &&
        (await listDirectory(context, { volume, directory, stat, startedAt: Date.now() }, writer));
      if (!isListed) unlistedIds.push(directory.id);
    }
    await writer.flushPages();
    // Their rows stay: the drive may only be ejected. A deleted directory goes when its parent is listed.
    await executeSql(
      database,
      sql`UPDATE directories SET needs_listing = 0, listed_mtime = NULL WHERE id IN ${listValues(unlistedIds)}`,
    );
  }
}
