import type { SqlExecutor } from '@/lib/database/database';
import { executeSql, sql } from '@/lib/database/sql-fragment';

/** An indexed file, with the stat under which its hashes are cached. */
export interface HashCandidate {
  id: number;
  path: string;
  sizeBytes: number;
  modifiedAt: number;
}

const HASH_COLUMNS = { sample: sql`sample_hash`, content: sql`content_hash` };

/** Caches one hash per file, `null` for none. A file whose row changed in the meantime is skipped. */
export async function storeHashes(
  executor: SqlExecutor,
  kind: keyof typeof HASH_COLUMNS,
  files: readonly HashCandidate[],
  hashes: readonly (string | null)[],
): Promise<void> {
  if (files.length === 0) return;
  const column = HASH_COLUMNS[kind];
  const rows = files.map((file, index) => [file.id, file.sizeBytes, file.modifiedAt, hashes[index]]);
  await executeSql(
    executor,
    sql`INSERT INTO file_hashes (size_bytes, file_id, ${column})
      SELECT size_bytes, files.id, value ->> 3 FROM json_each(${JSON.stringify(rows)}) CROSS JOIN files
      WHERE files.id = value ->> 0 AND size_bytes = value ->> 1 AND modified_at = value ->> 2
      ON CONFLICT DO UPDATE SET ${column} = excluded.${column}`,
  );
}
