import { z } from 'zod';

import { KIB } from '@/constants/limits';
import { getParentPath, getRelativePath, joinPath } from '@/lib/files/paths';
import { RESERVE_BYTES } from '@/lib/operations/journal-reserve';
import type { FileWriter } from '@/lib/services/operations/file-writer';
import { mapInSlices } from '@/lib/time-slices';
import type { Volume } from '@/lib/volumes/volume';

import { getMetadataPath, type TrashItem } from './trash-item';

/** The largest cluster that a small file commonly occupies, on exFAT. */
const CLUSTER_BYTES = 128 * KIB;

// Any device can have written the file, so the path must stay inside the volume.
const metadataSchema = z.object({
  relativePath: z.string().refine((path) => path.split('/').every((segment) => !['', '.', '..'].includes(segment))),
  deletedAt: z.number(),
});

export function parseMetadata(text: string, rootPath: string): Pick<TrashItem, 'originalPath' | 'deletedAt'> {
  const { relativePath, deletedAt } = metadataSchema.parse(JSON.parse(text));
  return { originalPath: joinPath(rootPath, relativePath), deletedAt };
}

/**
 * Writes `.nomedia` and the metadata of `items`, which are all on `volume`. The database holds the same facts, so a
 * failure is tolerated and a nearly full volume is left alone; reconcileTrash writes what is missing later.
 */
export async function writeMetadata(fileWriter: FileWriter, volume: Volume, items: TrashItem[]): Promise<void> {
  if (items.length === 0) return;
  const hasSpace = volume.freeBytes > 2 * RESERVE_BYTES + items.length * CLUSTER_BYTES;
  const metadataFiles = await mapInSlices(hasSpace ? items : [], (item) => ({
    path: getMetadataPath(item),
    text: JSON.stringify({
      relativePath: getRelativePath(item.originalPath, volume.rootPath),
      deletedAt: item.deletedAt,
    }),
  }));
  const noMediaFile = { path: joinPath(getParentPath(items[0].trashPath), '.nomedia'), text: '' };
  await fileWriter.createTextFiles([noMediaFile, ...metadataFiles]);
}
