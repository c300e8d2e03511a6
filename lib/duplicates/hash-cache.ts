import type { SqlExecutor } from '@/lib/database/database';
import { executeSql, sql } from '@/lib/database/sql-fragment';
import { findFile } from '@/lib/file-index/file-rows';

export interface HashCandidate {
  id: number;
  path: string;
  sizeBytes: number;
}

export interface HashedBatch {
  files: HashCandidate[];
  /** One per file, `null` for a file that could not be read. */
  hashes: (string | null)[];
  /** When the reading started. */
  readAt: number;
}

const HASH_COLUMNS = { sample: sql`sample_hash`, content: sql`content_hash` };

/** Caches hashes until the size or mtime of their file changes. A file whose row changed after `readAt` is skipped. */
export async function storeHashes(executor: SqlExecutor, kind: keyof typeof HASH_COLUMNS, { files, hashes, readAt }: HashedBatch): Promise<void> {
  if (files.length === 0) return;
  const column = HASH_COLUMNS[kind];
  const hashesById = Object.fromEntries(files.map((file, index) => [file.id, hashes[index]]));
  await executeSql(
    executor,
    sql`INSERT INTO file_hashes (size_bytes, file_id, ${column})
      SELECT size_bytes, files.id, value FROM json_each(${JSON.stringify(hashesById)}) CROSS JOIN files
      WHERE files.id = CAST(key AS INTEGER) AND indexed_at <= ${readAt}
      ON CONFLICT DO UPDATE SET ${column} = excluded.${column}`,
  );
}

export async function discardHashes(executor: SqlExecutor, paths: readonly string[]): Promise<void> {
  for (const path of paths) {
    const file = await findFile(executor, path);
    if (file) await executeSql(executor, sql`DELETE FROM file_hashes WHERE size_bytes = ${file.sizeBytes} AND file_id = ${file.id}`);
  }
}
