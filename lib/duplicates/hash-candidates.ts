import { MIB } from '@/constants/limits';
import { sumBy } from '@/lib/collections';
import type { Database } from '@/lib/database/database';
import type { SqlFragment } from '@/lib/database/sql-fragment';
import { throwIfCancelled } from '@/lib/errors';
import type { Services } from '@/lib/services';

import {
  listCandidates,
  queueSizeGroups,
  storeBatch,
  type ComparedBatch,
  type HashCandidate,
  type SizeGroup,
  type SizeRange,
} from './hash-cache';
import { computeSampleHash } from './sample-hash';

/** A sample hashed in JavaScript pays off only from this size. Smaller files get a native checksum of their head. */
const MIN_SAMPLED_BYTES = 16 * MIB;
const MAX_BATCH_FILE_COUNT = 2000;
/** Bounds the work that a cancellation discards. */
const MAX_BATCH_BYTES = 128 * MIB;
/** While one batch is in the database or in JavaScript, the native threads read another. */
const CONCURRENT_BATCH_COUNT = 3;

export interface HashScan {
  database: Database;
  services: Pick<Services, 'fileHasher' | 'fileSystem'>;
  /** Selects the ids of the directories whose files are left out. */
  skippedDirectories: SqlFragment;
  signal: AbortSignal;
  onProgress(doneBytes: number, totalBytes: number): void;
  onHashesStored(): void;
}

interface Batch extends SizeRange {
  fileCount: number;
  totalBytes: number;
}

/** Unequal fingerprints prove unequal content. `null` stands for a file that could not be read. */
type Fingerprint = string | number | null;

/** Joins consecutive `groups`, given largest first, into batches. A group of sampled files is a batch of its own. */
function planBatches(groups: SizeGroup[]): Batch[] {
  const batches: Batch[] = [];
  for (const { sizeBytes, fileCount } of groups) {
    const totalBytes = sizeBytes * fileCount;
    const batch = batches.at(-1);
    if (
      batch &&
      batch.maxSizeBytes < MIN_SAMPLED_BYTES &&
      batch.fileCount + fileCount <= MAX_BATCH_FILE_COUNT &&
      batch.totalBytes + totalBytes <= MAX_BATCH_BYTES
    ) {
      batch.minSizeBytes = sizeBytes;
      batch.fileCount += fileCount;
      batch.totalBytes += totalBytes;
    } else {
      batches.push({ minSizeBytes: sizeBytes, maxSizeBytes: sizeBytes, fileCount, totalBytes });
    }
  }
  return batches;
}

async function readFingerprints(
  { services, signal }: HashScan,
  batch: Batch,
  files: HashCandidate[],
): Promise<Fingerprint[]> {
  if (batch.maxSizeBytes < MIN_SAMPLED_BYTES) {
    const paths = files.map((file) => file.path);
    return services.fileHasher.checksumFileHeads(paths, { signal });
  }
  const samples: Fingerprint[] = [];
  for (const file of files) {
    throwIfCancelled(signal);
    samples.push(await computeSampleHash(services.fileSystem, file).catch(() => null));
  }
  return samples;
}

/** Returns the files that share both their size and their fingerprint with another. */
function filterCollisions(files: HashCandidate[], fingerprints: Fingerprint[]): HashCandidate[] {
  const keys = files.map((file, index) =>
    fingerprints[index] === null ? null : `${file.sizeBytes} ${fingerprints[index]}`,
  );
  const keyCounts = new Map<string | null, number>();
  for (const key of keys) keyCounts.set(key, (keyCounts.get(key) ?? 0) + 1);
  return files.filter((_file, index) => keys[index] !== null && keyCounts.get(keys[index]) !== 1);
}

/** Hashes in full the files of `batch` that their fingerprint does not tell apart and that have no cached hash. */
async function compareBatch(
  scan: HashScan,
  batch: Batch,
  onProgress: (batchBytes: number) => void,
): Promise<ComparedBatch> {
  const files = await listCandidates(scan.database, batch);
  const fingerprints = await readFingerprints(scan, batch, files);
  const failedSizes = files.filter((_file, index) => fingerprints[index] === null).map((file) => file.sizeBytes);
  const unhashedFiles = filterCollisions(files, fingerprints).filter((file) => !file.isHashed);
  const paths = unhashedFiles.map((file) => file.path);
  const hashes = await scan.services.fileHasher.hashFiles(paths, { signal: scan.signal, onProgress });
  const hashesById: ComparedBatch['hashesById'] = {};
  unhashedFiles.forEach((file, index) => {
    const hash = hashes[index];
    if (hash === null) failedSizes.push(file.sizeBytes);
    else hashesById[file.id] = hash;
  });
  return { ...batch, hashesById, failedSizes };
}

/** Caches the full hash of every file that could have a duplicate, largest first. A second run reads no content. */
export async function hashCandidates(scan: HashScan): Promise<void> {
  const { database } = scan;
  const batches = planBatches(await queueSizeGroups(database, scan.skippedDirectories));
  const totalBytes = sumBy(batches, (batch) => batch.totalBytes);
  let doneBytes = 0;

  /** Stores its result after that of `previousRun`, so that the largest groups appear first. */
  async function runBatch(batch: Batch, previousRun?: Promise<void>): Promise<void> {
    let reportedBytes = 0;
    function reportProgress(batchBytes: number): void {
      doneBytes += batchBytes - reportedBytes;
      reportedBytes = batchBytes;
      scan.onProgress(doneBytes, totalBytes);
    }
    reportProgress(0);
    const comparison = compareBatch(scan, batch, reportProgress);
    // Even a failed run ends after the previous one, so no write of this scan can reach into the next scan.
    await Promise.allSettled([previousRun, comparison]);
    const [, comparedBatch] = await Promise.all([previousRun, comparison]);
    throwIfCancelled(scan.signal);
    await storeBatch(database, comparedBatch);
    reportProgress(batch.totalBytes);
    if (Object.keys(comparedBatch.hashesById).length > 0) scan.onHashesStored();
  }

  const runs: Promise<void>[] = [];
  for (const batch of batches) {
    runs.push(runBatch(batch, runs.at(-1)));
    if (runs.length >= CONCURRENT_BATCH_COUNT) await Promise.race(runs.slice(-CONCURRENT_BATCH_COUNT));
  }
  await runs.at(-1);
}
