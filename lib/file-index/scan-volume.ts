import { DAY_MS } from '@/constants/limits';
import { splitIntoChunks } from '@/lib/collections';
import { FILE_SORT_INDEXES } from '@/lib/database/schema/file-index';
import { executeSql, listValues, selectRow, selectRows, sql } from '@/lib/database/sql-fragment';
import { throwIfCancelled } from '@/lib/errors';
import type { Volume } from '@/lib/volumes/volume';

import { ensureDirectory, getDirectoryKey, markSubtreeForListing, type DirectoryRow } from './directory-rows';
import { deleteFiles } from './file-rows';
import type { IndexContext } from './index-context';
import { listMarkedDirectories, type OnPagesApplied } from './list-directories';
import { deleteUnusedPatterns } from './name-rows';

const STAT_BATCH_SIZE = 500;

interface VolumeRow {
  mediaVersion: string | null;
  mediaGeneration: number | null;
  fullyScannedAt: number;
}

/** Marks the directories whose mtime changed since they were listed. */
async function markChangedDirectories({ database, services, stopSignal }: IndexContext, volume: Volume): Promise<void> {
  for (let afterId = 0; ;) {
    throwIfCancelled(stopSignal);
    const directories = await selectRows<DirectoryRow & { listedMtime: number | null }>(
      database,
      sql`SELECT id, path, listed_mtime AS listedMtime FROM directories
        WHERE volume_id = ${volume.id} AND is_hidden = 0 AND id > ${afterId} ORDER BY id LIMIT ${STAT_BATCH_SIZE}`,
    );
    if (directories.length === 0) return;
    const stats = await services.directoryScanner.readStats(directories.map(({ path }) => path));
    // The root directory of a FAT volume has no mtime.
    const changedIds = directories
      .filter(({ path, listedMtime }, index) => path === volume.rootPath || stats[index]?.modifiedAtMs !== listedMtime)
      .map(({ id }) => id);
    await executeSql(database, sql`UPDATE directories SET needs_listing = 1 WHERE id IN ${listValues(changedIds)}`);
    afterId = directories[directories.length - 1].id;
  }
}

/** Marks the directories of files edited in place, which leaves the mtime of a directory as it is. */
async function markEditedDirectories(
  { database, services }: IndexContext,
  volume: Volume,
  generation: number,
): Promise<void> {
  const paths = await services.mediaStore.listChangedMediaDirectories(volume.id, generation);
  await executeSql(
    database,
    sql`UPDATE directories SET needs_listing = 1 WHERE path_key IN ${listValues(paths.map(getDirectoryKey))} AND NOT is_hidden`,
  );
}

/** Deletes the rows, and so the recognised text, of trashed files that something else has removed. */
async function deleteMissingHiddenFiles({ database, services }: IndexContext, volume: Volume): Promise<void> {
  const files = await selectRows<{ id: number; path: string }>(
    database,
    sql`SELECT id, path FROM file_entries WHERE volume_id = ${volume.id} AND is_hidden = 1`,
  );
  for (const batch of splitIntoChunks(files, STAT_BATCH_SIZE)) {
    const stats = await services.directoryScanner.readStats(batch.map(({ path }) => path));
    await deleteFiles(
      database,
      batch.filter((_, index) => !stats[index]).map(({ id }) => id),
    );
  }
}

/** Brings the rows of `volume` up to date. Every directory is listed when `isFull`, and otherwise once a day. */
export async function scanVolume(
  context: IndexContext,
  volume: Volume,
  isFull: boolean,
  onPagesApplied: OnPagesApplied,
): Promise<void> {
  const { database, services } = context;
  const media = await services.mediaStore.getMediaGeneration(volume.id);
  const previous = await selectRow<VolumeRow>(
    database,
    sql`SELECT media_version AS mediaVersion, media_generation AS mediaGeneration, fully_scanned_at AS fullyScannedAt
      FROM indexed_volumes WHERE id = ${volume.id}`,
  );
  const isIncremental =
    !isFull &&
    previous !== undefined &&
    previous.mediaVersion === (media?.version ?? null) &&
    Math.abs(Date.now() - previous.fullyScannedAt) < DAY_MS;

  await database.runTransaction((transaction) => ensureDirectory(transaction, volume, volume.rootPath));
  if (isIncremental) {
    await markChangedDirectories(context, volume);
    if (previous.mediaGeneration !== null && previous.mediaGeneration !== media?.generation) {
      await markEditedDirectories(context, volume, previous.mediaGeneration);
    }
  } else {
    await markSubtreeForListing(database, volume.rootPath);
  }
  // The marks are stored, so from here an interrupted scan is completed by the next one.
  await executeSql(
    database,
    sql`INSERT OR REPLACE INTO indexed_volumes (id, media_version, media_generation, fully_scanned_at) VALUES (${volume.id},
      ${media?.version ?? null}, ${media?.generation ?? null}, ${isIncremental ? previous.fullyScannedAt : Date.now()})`,
  );
  await listMarkedDirectories(context, volume, volume.rootPath, onPagesApplied);
  for (const statement of FILE_SORT_INDEXES) await database.executeStatement(statement);
  if (isIncremental) return;
  await deleteMissingHiddenFiles(context, volume);
  await deleteUnusedPatterns(database);
}
