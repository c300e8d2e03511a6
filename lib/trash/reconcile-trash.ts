import { TRASH_RETENTION_MS } from '@/constants/limits';
import type { FileInfo } from '@/lib/files/file-info';
import { joinPath } from '@/lib/files/paths';
import { statFiles, type Disk } from '@/lib/operations/disk';
import { createPlanItems } from '@/lib/operations/plan-operation';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import type { Volume } from '@/lib/volumes/volume';

import { getMetadataPath, getTrashDirectory, parseEntryName, parseMetadataName, type TrashItem } from './trash-item';
import { parseMetadata, writeMetadata } from './trash-metadata';
import { deleteTrashRecords, listTrashItems, saveTrashItems } from './trash-records';

interface Entry {
  id: string;
  originalName: string;
  file: FileInfo;
}

async function rebuildItem(
  { services }: CoreRuntime,
  disk: Disk,
  { id, originalName, file }: Entry,
): Promise<TrashItem> {
  const [rootPath] = disk.rootPaths;
  const [{ source, fileCount }] = await createPlanItems(disk, [file], () => file.path);
  // Without readable metadata, the item restores to the volume root and gets the full retention period.
  const { originalPath, deletedAt } = await services.fileSystem
    .readTextFile(getMetadataPath({ id, trashPath: file.path }))
    .then((text) => parseMetadata(text, rootPath))
    .catch(() => ({ originalPath: joinPath(rootPath, originalName), deletedAt: Date.now() }));
  const { path: trashPath, isDirectory, sizeBytes, modifiedAt } = source;
  const expiresAt = deletedAt + TRASH_RETENTION_MS;
  return { id, originalPath, trashPath, isDirectory, sizeBytes, fileCount, modifiedAt, deletedAt, expiresAt };
}

async function repairMetadata(disk: Disk, volume: Volume, files: FileInfo[], items: TrashItem[]): Promise<void> {
  const itemIds = new Set(items.map((item) => item.id));
  const metadataFiles = files.flatMap((file) => {
    const id = parseMetadataName(file.name);
    return id ? { ...file, id, isUsable: itemIds.has(id) && file.sizeBytes > 0 } : [];
  });
  const describedIds = new Set(metadataFiles.filter((file) => file.isUsable).map((file) => file.id));
  await disk.fileWriter.deletePaths(metadataFiles.filter((file) => !file.isUsable).map((file) => file.path));
  await writeMetadata(
    disk.fileWriter,
    volume,
    items.filter((item) => !describedIds.has(item.id)),
  );
}

/**
 * Makes the records of one volume match its trash directory, which may have been filled on another phone, emptied on
 * a computer, or have outlived the app's data. It deletes no item.
 */
export async function reconcileTrash(runtime: CoreRuntime, volume: Volume): Promise<void> {
  const { database, services } = runtime;
  const disk = { fileWriter: services.fileWriter, rootPaths: [volume.rootPath] };
  const trashDirectory = getTrashDirectory(volume.rootPath);
  const records = (await listTrashItems(database)).filter((item) => item.trashPath.startsWith(`${trashDirectory}/`));
  const [directory] = await statFiles(disk, [trashDirectory]);
  const files = directory ? await services.fileSystem.listDirectory(trashDirectory) : [];
  // Created in advance, because a card that is full has no room for it. Internal storage has the journal reserve.
  if (!directory && volume.kind !== 'internal' && !volume.readOnly)
    await disk.fileWriter.createDirectories([trashDirectory]);

  const entries = files.flatMap((file) => {
    const parsedName = parseEntryName(file.name);
    return parsedName ? { ...parsedName, file } : [];
  });
  const entryIds = new Set(entries.map((entry) => entry.id));
  const recordIds = new Set(records.map((record) => record.id));
  const rebuiltItems: TrashItem[] = [];
  for (const entry of entries.filter(({ id }) => !recordIds.has(id))) {
    rebuiltItems.push(await rebuildItem(runtime, disk, entry));
  }
  await saveTrashItems(database, rebuiltItems, null);
  await deleteTrashRecords(
    database,
    [...recordIds].filter((id) => !entryIds.has(id)),
  );
  const items = [...records.filter(({ id }) => entryIds.has(id)), ...rebuiltItems];
  if (!volume.readOnly) await repairMetadata(disk, volume, files, items);
}
