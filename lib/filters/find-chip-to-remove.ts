import type { FilterChip } from './describe-filters';

import type { FileIndex } from '@/lib/file-index/file-index';

/**
 * For filters that match nothing, returns the chip whose removal gives the fewest files above zero: that result is
 * the closest to the request. Removing the only chip would list the whole phone, so it is never proposed.
 */
export async function findChipToRemove(
  fileIndex: FileIndex,
  chips: FilterChip[],
): Promise<(FilterChip & { fileCount: number }) | null> {
  if (chips.length < 2) return null;
  const candidates = await Promise.all(
    chips.map(async (chip) => ({ ...chip, ...(await fileIndex.countFiles({ filters: chip.remainingFilters })) })),
  );
  return (
    candidates.filter(({ fileCount }) => fileCount > 0).sort((left, right) => left.fileCount - right.fileCount)[0] ??
    null
  );
}
