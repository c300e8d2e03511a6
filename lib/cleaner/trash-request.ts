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
  const removalsByPath = new Map(removals.map((removal) => [removal.file.path, removal]));

  async function verifySources(sourcePaths: string[], signal: AbortSignal): Promise<string[]> {
    const removedPaths = new Set(sourcePaths);
    const pendingRemovals = sourcePaths.flatMap((path) => removalsByPath.get(path) ?? []);
    const pairs = pendingRemovals.flatMap(({ file: { path, sizeBytes }, keptPath }) =>
      keptPath && !removedPaths.has(keptPath) ? { path, keptPath, sizeBytes } : [],
    );
    const copyPaths = await duplicateFinder.verifyCopies(pairs, signal);
    await recordKeptCopies(
      database,
      copyPaths.flatMap((path) => removalsByPath.get(path)?.keptPath ?? []),
    );
    return [...pendingRemovals.filter(({ keptPath }) => !keptPath).map(({ file }) => file.path), ...copyPaths];
  }

  return {
    kind: 'trash',
    sourcePaths: [...removalsByPath.keys()],
    keptPaths: removals.flatMap(({ keptPath }) => keptPath ?? []),
    verifySources,
  };
}
