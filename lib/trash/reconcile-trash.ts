import { TRASH_RETENTION_MS } from '@/constants/limits';
import type { FileInfo } from '@/lib/files/file-info';
import { joinPath } from '@/lib/files/paths';
import { statFiles, type Disk } from '@/lib/operations/disk';
import { readContent } from '@/lib/operations/plan-items';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import { collectInSlices, filterInSlices, forEachInSlices } from '@/lib/time-slices';
import type { Volume } from '@/lib/volumes/volume';

import { getMetadataPath, getTrashDirectory, parseEntryName, parseMetadataName, type TrashItem } from './trash-item';
import { parseMetadata, writeMetadata } from './trash-metadata';
import { deleteTrashRecords, listTrashItems, saveTrashItems } from './trash-records';

/** The content of a trash directory, by item id. */
interface Listing {
  entries: Map<string, FileInfo>;
  metadataFiles: Map<string, FileInfo>;
}

async function rebuildItem({ services }: CoreRuntime, disk: Disk, id: string, file: FileInfo): Promise<TrashItem> {
  const [rootPath] = disk.rootPaths;
  const originalName = parseEntryName(file.name)?.originalName ?? file.name;
  const { source, fileCount } = await readContent(disk, file);
  // Without readable metadata, the item restores to the volume root and gets the full retention period.
  const { originalPath, deletedAt } = await services.fileSystem
    .readTextFile(getMetadataPath({ id, trashPath: file.path }))
    .then((text) => parseMetadata(text, rootPath))
    .catch(() => ({ originalPath: joinPath(rootPath, originalName), deletedAt: Date.now() }));
  const { path: trashPath, isDirectory, sizeBytes, modifiedAt } = source;
  const expiresAt = deletedAt + TRASH_RETENTION_MS;
  return { id, originalPath, trashPath, isDirectory, sizeBytes, fileCount, modifiedAt, deletedAt, expiresAt };
}

async function readListing({ services }: CoreRuntime, disk: Disk, volume: Volume): Promise<Listing> {
  const trashDirectory = getTrashDirectory(volume.rootPath);
  const [directory] = await statFiles(disk, [trashDirectory]);
  // Created in advance, because a card that is full has no room for it. Internal storage has the journal reserve.
  if (!directory && volume.kind !== 'internal' && !volume.readOnly) {
    await disk.fileWriter.createDirectories([trashDirectory]);
  }
  const listing: Listing = { entries: new Map(), metadataFiles: new Map() };
  await forEachInSlices(directory ? await services.fileSystem.listDirectory(trashDirectory) : [], (file) => {
    const metadataId = parseMetadataName(file.name);
    const entry = !metadataId && parseEntryName(file.name);
    if (metadataId) listing.metadataFiles.set(metadataId, file);
    if (entry) listing.entries.set(entry.id, file);
  });
  return listing;
}

async function repairMetadata(disk: Disk, volume: Volume, listing: Listing, items: TrashItem[]): Promise<void> {
  const { entries, metadataFiles } = listing;
  const isDescribed = (id: string): boolean => entries.has(id) && (metadataFiles.get(id)?.sizeBytes ?? 0) > 0;
  const unusableIds = await filterInSlices([...metadataFiles.keys()], (id) => !isDescribed(id));
  await disk.fileWriter.deletePaths(unusableIds.map((id) => (metadataFiles.get(id) as FileInfo).path));
  await writeMetadata(
    disk.fileWriter,
    volume,
    await filterInSlices(items, ({ id }) => entries.has(id) && !isDescribed(id)),
  );
}

/**
 * Makes the records of one volume match its trash directory, which may have been filled on another phone, emptied on
 * a computer, or have outlived the app's data. It deletes no item.
 */
export async function reconcileTrash(runtime: CoreRuntime, volume: Volume): Promise<void> {
  const { database, services } = runtime;
  const disk = { fileWriter: services.fileWriter, rootPaths: [volume.rootPath] };
  const records = await listTrashItems(database, { rootPaths: disk.rootPaths });
  const listing = await readListing(runtime, disk, volume);
  const recordIds = await collectInSlices(records, (record) => record.id);
  const rebuiltItems: TrashItem[] = [];
  for (const id of await filterInSlices([...listing.entries.keys()], (entryId) => !recordIds.has(entryId))) {
    rebuiltItems.push(await rebuildItem(runtime, disk, id, listing.entries.get(id) as FileInfo));
  }
  rebuiltItems.sort((left, right) => left.deletedAt - right.deletedAt);
  await saveTrashItems(database, rebuiltItems, null);
  await deleteTrashRecords(database, await filterInSlices([...recordIds], (id) => !listing.entries.has(id)));
  if (!volume.readOnly) await repairMetadata(disk, volume, listing, records.concat(rebuiltItems));
}
