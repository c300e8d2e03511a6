import type { FileIndex } from '@/lib/file-index/file-index';

import type { FilterChip } from './describe-filters';

/**
 * For filters that match nothing, returns the last chip whose removal finds files: size, date and location are
 * misremembered more often than what the file is. Removing the only chip would list the whole phone.
 */
export async function findChipToRemove(
  fileIndex: FileIndex,
  chips: FilterChip[],
): Promise<(FilterChip & { fileCount: number }) | null> {
  if (chips.length < 2) return null;
  for (const chip of [...chips].reverse()) {
    const { fileCount } = await fileIndex.countFiles({ filters: chip.remainingFilters });
    if (fileCount > 0) return { ...chip, fileCount };
  }
  return null;
}
