import { splitIntoChunks, sumBy } from '@/lib/collections';
import type { Database } from '@/lib/database/database';
import type { FileIndexServices } from '@/lib/services/file-index';

import { discardHashes } from './hash-cache';

const PAIRS_PER_BATCH = 200;

/** A file to remove, and the copy of it that stays. */
export interface CopyPair {
  path: string;
  keptPath: string;
  sizeBytes: number;
}

interface VerificationContext {
  database: Database;
  services: FileIndexServices;
}

function getPairBytes(pairs: readonly CopyPair[]): number {
  return sumBy(pairs, (pair) => 2 * pair.sizeBytes);
}

/**
 * Hashes both files of each pair again, and returns the paths that are still a copy of their `keptPath`.
 * The cached hashes of the other pairs are discarded, so that the next scan does not propose them again.
 */
export async function verifyCopies(
  { database, services }: VerificationContext,
  pairs: readonly CopyPair[],
  signal: AbortSignal,
  onProgress: (ratio: number) => void,
): Promise<string[]> {
  const verifiedPaths: string[] = [];
  const totalBytes = getPairBytes(pairs);
  let doneBytes = 0;
  for (const batch of splitIntoChunks(pairs, PAIRS_PER_BATCH)) {
    const paths = [...new Set(batch.flatMap((pair) => [pair.path, pair.keptPath]))];
    const hashes = await services.fileHasher.hashFiles(paths, {
      signal,
      onProgress: (batchBytes) => onProgress((doneBytes + batchBytes) / totalBytes),
    });
    doneBytes += getPairBytes(batch);
    const stats = await services.directoryScanner.readStats(paths);
    const readings = new Map(
      paths.map((path, index) => [path, { hash: hashes[index], fileKey: stats[index]?.fileKey }]),
    );
    for (const { path, keptPath } of batch) {
      const [copy, kept] = [readings.get(path), readings.get(keptPath)];
      // Equal file keys mean two paths to one file, of which no copy would stay.
      const isCopy = copy?.hash && copy.hash === kept?.hash && kept.fileKey && kept.fileKey !== copy.fileKey;
      if (isCopy) verifiedPaths.push(path);
      else await discardHashes(database, [path, keptPath]);
    }
  }
  return verifiedPaths;
}
