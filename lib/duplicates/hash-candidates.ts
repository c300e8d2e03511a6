import { MIB } from '@/constants/limits';
import { groupBy, sumBy } from '@/lib/collections';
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
  const readableIndexes = [...files.keys()].filter((index) => fingerprints[index] !== null);
  return [...groupBy(readableIndexes, (index) => `${files[index].sizeBytes} ${fingerprints[index]}`).values()]
    .filter((indexes) => indexes.length > 1)
    .flatMap((indexes) => indexes.map((index) => files[index]));
}

/** Hashes in full those of `files` that their fingerprint does not tell apart and that have no cached hash. */
async function compareBatch(
  scan: HashScan,
  batch: Batch,
  files: HashCandidate[],
  onProgress: (batchBytes: number) => void,
): Promise<ComparedBatch> {
  onProgress(0);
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

  const listFiles = async (batch?: Batch): Promise<HashCandidate[]> => (batch ? listCandidates(database, batch) : []);

  async function publishBatch(batch?: ComparedBatch): Promise<void> {
    if (!batch) return;
    await storeBatch(database, batch);
    if (Object.keys(batch.hashesById).length > 0) scan.onHashesStored();
  }

  let files = await listFiles(batches[0]);
  let comparedBatch: ComparedBatch | undefined;
  for (const [index, batch] of batches.entries()) {
    // The database stores the previous batch and lists the next while the native threads read this one.
    [comparedBatch, files] = await Promise.all([
      compareBatch(scan, batch, files, (batchBytes) => scan.onProgress(doneBytes + batchBytes, totalBytes)),
      listFiles(batches[index + 1]),
      publishBatch(comparedBatch),
    ]);
    doneBytes += batch.totalBytes;
  }
  await publishBatch(comparedBatch);
}
