import { sumBy } from '@/lib/collections';
import type { CategoryTotals } from '@/lib/file-index/directory-queries';
import type { FileType } from '@/lib/files/file-types';
import type { Volume } from '@/lib/volumes/volume';

/** As in a filter, `document` includes `pdf`. */
const SEGMENT_TYPES = ['video', 'image', 'audio', 'document', 'archive', 'app'] as const satisfies FileType[];
export type SegmentType = (typeof SEGMENT_TYPES)[number];

export interface StorageSegment {
  /** `other` is the system, hidden files, the trash, files of no known type, and apps whose size is unknown. */
  type: SegmentType | 'installedApps' | 'other';
  sizeBytes: number;
}

export function getUsedBytes(volume: Volume): number {
  return volume.totalBytes - volume.freeBytes;
}

/** Returns the types that take space, largest first, and then the rest of what the system reports as used. */
export function listStorageSegments(
  volume: Volume,
  totals: readonly CategoryTotals[],
  installedAppBytes = 0,
): StorageSegment[] {
  const fileSegments = SEGMENT_TYPES.map((type): StorageSegment => ({
    type,
    sizeBytes: sumBy(
      totals.filter(({ category }) => (category === 'pdf' ? 'document' : category) === type),
      ({ totalBytes }) => totalBytes,
    ),
  }));
  const remainingBytes = Math.max(getUsedBytes(volume) - sumBy(fileSegments, ({ sizeBytes }) => sizeBytes), 0);
  // Android counts Android/media in an app's size, and the index counts those files too.
  const appSegment: StorageSegment = { type: 'installedApps', sizeBytes: Math.min(installedAppBytes, remainingBytes) };
  const segments = [...fileSegments, appSegment]
    .filter(({ sizeBytes }) => sizeBytes > 0)
    .sort((left, right) => right.sizeBytes - left.sizeBytes);
  return [...segments, { type: 'other', sizeBytes: remainingBytes - appSegment.sizeBytes }];
}
