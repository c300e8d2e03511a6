import { TRASH_RETENTION_MS } from '@/constants/limits';
import { truncateToSeconds } from '@/lib/files/file-info';
import { joinPath } from '@/lib/files/paths';
import { statFiles, type Disk } from '@/lib/operations/disk';
import { readContent } from '@/lib/operations/plan-items';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import type { DirectoryEntry, DirectoryPage } from '@/lib/services/file-index/directory-scanner';
import { collectInSlices, filterInSlices } from '@/lib/time-slices';
import type { Volume } from '@/lib/volumes/volume';

import {
  getMetadataName,
  getMetadataPath,
  getTrashDirectory,
  parseEntryName,
  parseMetadataName,
  type TrashItem,
} from './trash-item';
import { parseMetadata, writeMetadata } from './trash-metadata';
import { deleteTrashRecords, listTrashItems, saveTrashItems } from './trash-records';

const ENTRIES_PER_PAGE = 2000;

/** The content of a trash directory, by item id. */
interface Listing {
  entries: Map<string, DirectoryEntry>;
  metadataFiles: Map<string, DirectoryEntry>;
}

async function rebuildItem(
  { services }: CoreRuntime,
  disk: Disk,
  id: string,
  { name, isDirectory, sizeBytes, modifiedAtMs }: DirectoryEntry,
): Promise<TrashItem> {
  const [rootPath] = disk.rootPaths;
  const trashPath = joinPath(getTrashDirectory(rootPath), name);
  const modifiedAt = truncateToSeconds(modifiedAtMs);
  const { source, fileCount } = await readContent(disk, { path: trashPath, name, isDirectory, sizeBytes, modifiedAt });
  // Without readable metadata, the item restores to the volume root and gets the full retention period.
  const { originalPath, deletedAt } = await services.fileSystem
    .readTextFile(getMetadataPath({ id, trashPath }))
    .then((text) => parseMetadata(text, rootPath))
    .catch(() => ({
      originalPath: joinPath(rootPath, parseEntryName(name)?.originalName ?? name),
      deletedAt: Date.now(),
    }));
  const expiresAt = deletedAt + TRASH_RETENTION_MS;
  return {
    id,
    originalPath,
    trashPath,
    isDirectory,
    sizeBytes: source.sizeBytes,
    fileCount,
    modifiedAt,
    deletedAt,
    expiresAt,
  };
}

async function readListing({ services }: CoreRuntime, disk: Disk, volume: Volume): Promise<Listing> {
  const trashDirectory = getTrashDirectory(volume.rootPath);
  const [directory] = await statFiles(disk, [trashDirectory]);
  // Created in advance, because a card that is full has no room for it. Internal storage has the journal reserve.
  if (!directory && volume.kind !== 'internal' && !volume.readOnly) {
    await disk.fileWriter.createDirectories([trashDirectory]);
  }
  const listing: Listing = { entries: new Map(), metadataFiles: new Map() };

  async function addPage({ entries }: DirectoryPage): Promise<void> {
    for (const entry of entries) {
      const metadataId = parseMetadataName(entry.name);
      const itemId = !metadataId && parseEntryName(entry.name)?.id;
      if (metadataId) listing.metadataFiles.set(metadataId, entry);
      if (itemId) listing.entries.set(itemId, entry);
    }
  }

  if (directory) await services.directoryScanner.scanDirectory(trashDirectory, ENTRIES_PER_PAGE, addPage, {});
  return listing;
}

async function repairMetadata(disk: Disk, volume: Volume, listing: Listing, items: TrashItem[]): Promise<void> {
  const { entries, metadataFiles } = listing;
  const isDescribed = (id: string): boolean => entries.has(id) && (metadataFiles.get(id)?.sizeBytes ?? 0) > 0;
  const unusableIds = await filterInSlices([...metadataFiles.keys()], (id) => !isDescribed(id));
  await disk.fileWriter.deletePaths(
    unusableIds.map((id) => joinPath(getTrashDirectory(volume.rootPath), getMetadataName(id))),
  );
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
    rebuiltItems.push(await rebuildItem(runtime, disk, id, listing.entries.get(id) as DirectoryEntry));
  }
  rebuiltItems.sort((left, right) => left.deletedAt - right.deletedAt);
  await saveTrashItems(database, rebuiltItems, null);
  await deleteTrashRecords(database, await filterInSlices([...recordIds], (id) => !listing.entries.has(id)));
  if (!volume.readOnly) await repairMetadata(disk, volume, listing, records.concat(rebuiltItems));
}
