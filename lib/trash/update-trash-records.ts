import { splitIntoChunks } from '@/lib/collections';
import type { Database } from '@/lib/database/database';
import { getRelativePath } from '@/lib/files/paths';
import { findExistingFiles, type Disk } from '@/lib/operations/disk';
import { readContent } from '@/lib/operations/plan-items';
import type { Step } from '@/lib/operations/step';
import { forEachInSlices } from '@/lib/time-slices';

import { getMetadataPath, getTrashDirectory, getTrashedFile, parseEntryName } from './trash-item';
import { deleteTrashRecords, listTrashItems, updateTrashItemSize } from './trash-records';

const ITEMS_PER_UPDATE = 1000;

async function updateRecords(disk: Disk, database: Database, itemIds: string[]): Promise<void> {
  const items = await listTrashItems(database, { itemIds });
  const entries = await findExistingFiles(
    disk,
    items.map((item) => item.trashPath),
  );
  const goneItems = items.filter((item) => !entries.has(item.trashPath));
  await disk.fileWriter.deletePaths(goneItems.map(getMetadataPath));
  await deleteTrashRecords(
    database,
    goneItems.map((item) => item.id),
  );
  for (const item of items.filter(({ isDirectory, trashPath }) => isDirectory && entries.has(trashPath))) {
    const { source, fileCount } = await readContent(disk, getTrashedFile(item));
    await updateTrashItemSize(database, item.id, { sizeBytes: source.sizeBytes, fileCount });
  }
}

/** Updates the items out of which `steps` restore or delete. An item keeps its record while any of it is on disk. */
export async function updateTrashRecords(disk: Disk, database: Database, steps: readonly Step[]): Promise<void> {
  const itemIds = new Set<string>();
  for (const trashDirectory of disk.rootPaths.map(getTrashDirectory)) {
    const prefix = `${trashDirectory}/`;
    await forEachInSlices(steps, ({ source: { path } }) => {
      const entry = path.startsWith(prefix) && parseEntryName(getRelativePath(path, trashDirectory));
      if (entry) itemIds.add(entry.id);
    });
  }
  for (const chunk of splitIntoChunks([...itemIds], ITEMS_PER_UPDATE)) await updateRecords(disk, database, chunk);
}
