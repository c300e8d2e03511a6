import type { Database, SqlExecutor } from '@/lib/database/database';
import { executeSql, listValues, selectJsonRows, sql, type SqlFragment } from '@/lib/database/sql-fragment';
import { findFileIds } from '@/lib/file-index/file-rows';

export interface SizeGroup {
  sizeBytes: number;
  fileCount: number;
}

export interface SizeRange {
  minSizeBytes: number;
  maxSizeBytes: number;
}

export interface HashCandidate {
  id: number;
  path: string;
  sizeBytes: number;
  isHashed: boolean;
}

/** The outcome of comparing every pending size group in a range. */
export interface ComparedBatch extends SizeRange {
  hashesById: Record<number, string>;
  /** The sizes of the files that could not be read. Their groups stay pending. */
  failedSizes: number[];
}

function matchSizes({ minSizeBytes, maxSizeBytes }: SizeRange): SqlFragment {
  return sql`size_bytes BETWEEN ${minSizeBytes} AND ${maxSizeBytes}`;
}

/** Marks as pending each size whose files are not those of its last comparison, and returns them, largest first. */
export function queueSizeGroups(database: Database, skippedDirectories: SqlFragment): Promise<SizeGroup[]> {
  return database.runTransaction(async (transaction) => {
    await executeSql(transaction, sql`DELETE FROM size_groups WHERE NOT is_compared`);
    await executeSql(
      transaction,
      sql`INSERT OR REPLACE INTO size_groups (size_bytes, file_ids)
        SELECT size_bytes, current_ids FROM (SELECT size_bytes, json_group_array(id) AS current_ids FROM files
          WHERE size_bytes > 0 AND directory_id NOT IN (${skippedDirectories}) GROUP BY size_bytes HAVING count(*) > 1)
        LEFT JOIN size_groups USING (size_bytes) WHERE current_ids IS NOT file_ids`,
    );
    return selectJsonRows<SizeGroup>(
      transaction,
      sql`SELECT json_object('sizeBytes', size_bytes, 'fileCount', json_array_length(file_ids)) AS row
        FROM size_groups WHERE NOT is_compared ORDER BY size_bytes DESC`,
    );
  });
}

/** Returns the files of the pending size groups in `range`. */
export async function listCandidates(executor: SqlExecutor, range: SizeRange): Promise<HashCandidate[]> {
  const [hashedIds, rows] = await Promise.all([
    selectJsonRows<number>(executor, sql`SELECT file_id AS row FROM file_hashes WHERE ${matchSizes(range)}`),
    selectJsonRows<[number, string, number]>(
      executor,
      sql`SELECT json_array(files.id, files.path, files.size_bytes) AS row
        FROM (SELECT file_ids FROM size_groups WHERE ${matchSizes(range)} AND NOT is_compared)
        CROSS JOIN json_each(file_ids) CROSS JOIN file_entries AS files ON files.id = value`,
    ),
  ]);
  const hashedIdSet = new Set(hashedIds);
  return rows.map(([id, path, sizeBytes]) => ({ id, path, sizeBytes, isHashed: hashedIdSet.has(id) }));
}

/**
 * Caches hashes until the size or mtime of their file changes. An edit during the comparison has deleted the file's
 * row in size_groups, so nothing is stored for that size and the next scan queues it again.
 */
export function storeBatch(database: Database, batch: ComparedBatch): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await executeSql(
      transaction,
      sql`INSERT OR REPLACE INTO file_hashes (size_bytes, file_id, content_hash)
        SELECT size_bytes, files.id, value FROM json_each(${JSON.stringify(batch.hashesById)})
        CROSS JOIN files ON files.id = CAST(key AS INTEGER) CROSS JOIN size_groups USING (size_bytes)`,
    );
    await executeSql(
      transaction,
      sql`UPDATE size_groups SET is_compared = TRUE
        WHERE ${matchSizes(batch)} AND size_bytes NOT IN ${listValues(batch.failedSizes)}`,
    );
  });
}

export async function discardHashes(executor: SqlExecutor, paths: readonly string[]): Promise<void> {
  const files = sql`files WHERE id IN ${listValues(await findFileIds(executor, paths))}`;
  await executeSql(executor, sql`DELETE FROM size_groups WHERE size_bytes IN (SELECT size_bytes FROM ${files})`);
  await executeSql(
    executor,
    sql`DELETE FROM file_hashes WHERE (size_bytes, file_id) IN (SELECT size_bytes, id FROM ${files})`,
  );
}
