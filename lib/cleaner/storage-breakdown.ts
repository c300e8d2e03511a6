import { sumBy } from '@/lib/collections';
import type { CategoryTotals } from '@/lib/file-index/directory-queries';
import type { FileType } from '@/lib/files/file-types';
import type { Volume } from '@/lib/volumes/volume';

/** As in a filter, `document` includes `pdf`. */
const SEGMENT_TYPES = ['video', 'image', 'audio', 'document', 'archive', 'app'] as const satisfies FileType[];
export type SegmentType = (typeof SEGMENT_TYPES)[number];

export interface StorageSegment {
  /** `other` is the system, installed apps, hidden files, the trash and files of no known type. */
  type: SegmentType | 'other';
  sizeBytes: number;
}

export function getUsedBytes(volume: Volume): number {
  return volume.totalBytes - volume.freeBytes;
}

/** Returns the types that take space, largest first, and then the rest of what the system reports as used. */
export function listStorageSegments(volume: Volume, totals: readonly CategoryTotals[]): StorageSegment[] {
  const segments = SEGMENT_TYPES.map((type) => ({
    type,
    sizeBytes: sumBy(
      totals.filter(({ category }) => (category === 'pdf' ? 'document' : category) === type),
      ({ totalBytes }) => totalBytes,
    ),
  }))
    .filter(({ sizeBytes }) => sizeBytes > 0)
    .sort((left, right) => right.sizeBytes - left.sizeBytes);
  const otherBytes = Math.max(getUsedBytes(volume) - sumBy(segments, ({ sizeBytes }) => sizeBytes), 0);
  return [...segments, { type: 'other', sizeBytes: otherBytes }];
}
