import { storeHashes, type HashCandidate, type HashedBatch } from './hash-cache';
import { computeSampleHash } from './sample-hash';

import { MIB } from '@/constants/limits';
import { groupBy, sumBy } from '@/lib/collections';
import type { Database } from '@/lib/database/database';
import { selectJsonRows, selectRows, sql, type SqlFragment } from '@/lib/database/sql-fragment';
import { throwIfCancelled } from '@/lib/errors';
import type { Services } from '@/lib/services';

/** Below this size the native hash of a whole file is quicker than a sample hashed in JavaScript. */
const MIN_SAMPLED_BYTES = 16 * MIB;
const MAX_BATCH_FILE_COUNT = 2000;
/** Bounds the work that a cancellation discards. */
const MAX_BATCH_BYTES = 128 * MIB;

export interface HashScan {
  database: Database;
  services: Pick<Services, 'fileHasher' | 'fileSystem'>;
  /** Selects the ids of the directories whose files are left out. */
  skippedDirectories: SqlFragment;
  signal: AbortSignal;
  onProgress(doneBytes: number, totalBytes: number): void;
  onHashesStored(): void;
}

type LargeCandidate = HashCandidate & { sampleHash: string | null; contentHash: string | null };

/** Returns the condition on `files` that holds for a file that shares its size with another. */
function matchCandidates({ skippedDirectories }: HashScan): SqlFragment {
  return sql`files.directory_id NOT IN (${skippedDirectories}) AND EXISTS (SELECT 1 FROM files AS other
    WHERE other.size_bytes = files.size_bytes AND other.id != files.id AND other.directory_id NOT IN (${skippedDirectories}))`;
}

function matchUnhashedSmallFiles(scan: HashScan): SqlFragment {
  return sql`files.size_bytes > 0 AND NOT EXISTS (SELECT 1 FROM file_hashes
    WHERE file_hashes.size_bytes = files.size_bytes AND file_id = files.id AND content_hash IS NOT NULL) AND ${matchCandidates(scan)}`;
}

async function listLargeSizeGroups(scan: HashScan): Promise<LargeCandidate[][]> {
  const files = await selectRows<LargeCandidate>(
    scan.database,
    sql`SELECT files.id, path, files.size_bytes AS sizeBytes, sample_hash AS sampleHash,
        content_hash AS contentHash
      FROM file_entries AS files LEFT JOIN file_hashes ON file_hashes.size_bytes = files.size_bytes AND file_id = files.id
      WHERE files.size_bytes >= ${MIN_SAMPLED_BYTES} AND ${matchCandidates(scan)} ORDER BY files.size_bytes DESC`,
  );
  return [...groupBy(files, (file) => file.sizeBytes).values()];
}

/** Samples files of one size, and returns those that need a full hash because another has the same sample. */
async function prefilterBySample(
  { database, services, signal }: HashScan,
  files: LargeCandidate[],
): Promise<HashCandidate[]> {
  for (const file of files.filter(({ sampleHash }) => sampleHash === null)) {
    throwIfCancelled(signal);
    const readAt = Date.now();
    file.sampleHash = await computeSampleHash(services.fileSystem, file).catch(() => null);
    await storeHashes(database, 'sample', { files: [file], hashes: [file.sampleHash], readAt });
  }
  return [...groupBy(files, (file) => file.sampleHash)]
    .flatMap(([sampleHash, group]) => (sampleHash !== null && group.length > 1 ? group : []))
    .filter((file) => file.contentHash === null);
}

/** Returns the next files to hash, largest first, starting below `lastFile`. */
function listSmallBatch(scan: HashScan, lastFile: Pick<HashCandidate, 'id' | 'sizeBytes'>): Promise<HashCandidate[]> {
  const fileCount = Math.min(Math.ceil(MAX_BATCH_BYTES / lastFile.sizeBytes), MAX_BATCH_FILE_COUNT);
  return selectJsonRows<HashCandidate>(
    scan.database,
    sql`SELECT json_object('id', id, 'path', path, 'sizeBytes', size_bytes) AS row
      FROM file_entries AS files WHERE (size_bytes, id) < (${lastFile.sizeBytes}, ${lastFile.id})
        AND ${matchUnhashedSmallFiles(scan)} ORDER BY size_bytes DESC, id DESC LIMIT ${fileCount}`,
  );
}

/** Caches the full hash of every file that could have a duplicate, largest first. A second run reads no content. */
export async function hashCandidates(scan: HashScan): Promise<void> {
  const { database, services, signal } = scan;
  const sumSizes = (files: HashCandidate[]): number => sumBy(files, (file) => file.sizeBytes);
  const largeGroups = await listLargeSizeGroups(scan);
  const [{ smallBytes }] = await selectRows<{ smallBytes: number }>(
    database,
    sql`SELECT total(size_bytes) AS smallBytes FROM files WHERE size_bytes < ${MIN_SAMPLED_BYTES} AND ${matchUnhashedSmallFiles(scan)}`,
  );
  const totalBytes = sumBy(largeGroups, sumSizes) + smallBytes;
  let doneBytes = 0;

  async function hashBatch(files: HashCandidate[]): Promise<HashedBatch> {
    const onProgress = (batchBytes: number): void => scan.onProgress(doneBytes + batchBytes, totalBytes);
    onProgress(0);
    const paths = files.map((file) => file.path);
    const readAt = Date.now();
    return { files, readAt, hashes: await services.fileHasher.hashFiles(paths, { signal, onProgress }) };
  }

  async function storeBatch(batch: HashedBatch): Promise<void> {
    await storeHashes(database, 'content', batch);
    if (batch.hashes.some((hash) => hash !== null)) scan.onHashesStored();
  }

  for (const group of largeGroups) {
    const files = await prefilterBySample(scan, group);
    if (files.length > 0) await storeBatch(await hashBatch(files));
    doneBytes += sumSizes(group);
  }

  let files = smallBytes > 0 ? await listSmallBatch(scan, { id: 0, sizeBytes: MIN_SAMPLED_BYTES }) : [];
  let hashedBatch: HashedBatch = { files: [], hashes: [], readAt: 0 };
  while (files.length > 0) {
    // The database stores the previous batch and lists the next while the native threads hash this one.
    [hashedBatch, files] = await Promise.all([
      hashBatch(files),
      listSmallBatch(scan, files[files.length - 1]),
      storeBatch(hashedBatch),
    ]);
    doneBytes += sumSizes(hashedBatch.files);
  }
  await storeBatch(hashedBatch);
}
