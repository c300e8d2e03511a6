import type { Database } from '@/lib/database/database';
import { getRelativePath } from '@/lib/files/paths';
import { findExistingFiles, type Disk } from '@/lib/operations/disk';
import { createPlanItems } from '@/lib/operations/plan-operation';

import { getMetadataPath, getTrashDirectory, getTrashedFile, parseEntryName } from './trash-item';
import { deleteTrashRecords, findTrashItems, updateTrashItem } from './trash-records';

/**
 * Updates the items out of which `takenPaths` were restored or deleted. An item keeps its record for as long as any of
 * it is on disk.
 */
export async function updateTrashRecords(disk: Disk, database: Database, takenPaths: string[]): Promise<void> {
  const itemIds = disk.rootPaths
    .map(getTrashDirectory)
    .flatMap((trashDirectory) =>
      takenPaths
        .filter((path) => path.startsWith(`${trashDirectory}/`))
        .flatMap((path) => parseEntryName(getRelativePath(path, trashDirectory))?.id ?? []),
    );
  if (itemIds.length === 0) return;
  const items = await findTrashItems(database, [...new Set(itemIds)]);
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
    const [{ source, fileCount }] = await createPlanItems(disk, [getTrashedFile(item)], () => item.originalPath);
    await updateTrashItem(database, { ...item, sizeBytes: source.sizeBytes, fileCount });
  }
}
