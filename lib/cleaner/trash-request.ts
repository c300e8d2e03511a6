import type { Database } from '@/lib/database/database';
import type { DuplicateFinder } from '@/lib/duplicates/duplicate-finder';
import type { RemovalRequest } from '@/lib/operations/operation-request';

import type { Removal } from './duplicate-review';
import { recordKeptCopies } from './kept-copies';

export function createTrashRequest(
  database: Database,
  duplicateFinder: DuplicateFinder,
  removals: readonly Removal[],
): RemovalRequest {
  const keptPathsBySource = new Map(removals.map(({ file, keptPath }) => [file.path, keptPath]));

  async function verifySources(sourcePaths: string[], signal: AbortSignal): Promise<string[]> {
    const removedPaths = new Set(sourcePaths);
    const pairs = sourcePaths.flatMap((path) => {
      const keptPath = keptPathsBySource.get(path);
      return keptPath && !removedPaths.has(keptPath) ? { path, keptPath } : [];
    });
    const copyPaths = await duplicateFinder.verifyCopies(pairs, signal);
    await recordKeptCopies(
      database,
      copyPaths.flatMap((path) => keptPathsBySource.get(path) ?? []),
    );
    return [...sourcePaths.filter((path) => !keptPathsBySource.get(path)), ...copyPaths];
  }

  return {
    kind: 'trash',
    sourcePaths: [...keptPathsBySource.keys()],
    keptPaths: removals.flatMap(({ keptPath }) => keptPath ?? []),
    verifySources,
  };
}
