import { addToGroup } from '@/lib/collections';
import type { FileInfo } from '@/lib/files/file-info';
import { forEachInSlices } from '@/lib/time-slices';

import { getDaysLeft, getTrashedFile, type TrashItem } from './trash-item';

/** All that the Trash screen shows, so that rendering never loops over the items. */
export interface TrashListing {
  items: TrashItem[];
  /** Each item as a file, in the same order. */
  files: FileInfo[];
  /** A number is the header of the items that have that many days left. */
  rows: (number | TrashItem)[];
  sizeBytes: number;
}

export async function createTrashListing(items: TrashItem[], now: number): Promise<TrashListing> {
  const listing: TrashListing = { items, files: [], rows: [], sizeBytes: 0 };
  const itemsByDaysLeft = new Map<number, TrashItem[]>();
  await forEachInSlices(items, (item) => {
    listing.files.push(getTrashedFile(item));
    listing.sizeBytes += item.sizeBytes;
    addToGroup(itemsByDaysLeft, getDaysLeft(item, now), item);
  });
  for (const [dayCount, group] of [...itemsByDaysLeft].sort(([left], [right]) => right - left)) {
    listing.rows = listing.rows.concat(dayCount, group);
  }
  return listing;
}
