import fs from 'node:fs';

import { DAY_MS, MIB } from '@/constants/limits';
import type { Scenario } from '@/dev/scenarios/scenario';
import type { SimulatedPhone } from '@/dev/stand-ins/simulated-phone';
import { INTERNAL_ROOT } from '@/dev/stand-ins/storage/simulated-storage';
import { throwFirstError } from '@/lib/operations/disk';
import { createTrashItem, getTrashDirectory } from '@/lib/trash/trash-item';
import { writeMetadata } from '@/lib/trash/trash-metadata';

const TRASH_AGES_DAYS = {
  'Pictures/Goa/Goa beach 7.jpg': 0,
  'Pictures/Goa/Goa beach 8.jpg': 0,
  'Download/Insurance renewal.pdf': 0,
  'Documents/Novel': 9,
  'Movies/Goa sunset.mp4': 9,
  'Music/Monsoon Raga.mp3': 28,
};

/** Fills the trash directory only. The app rebuilds its records from it, as it does after its data was cleared. */
async function fillTrash({ storage, services: { fileWriter } }: SimulatedPhone): Promise<void> {
  fs.mkdirSync(storage.resolveHostPath(getTrashDirectory(INTERNAL_ROOT)), { recursive: true });
  for (const [relativePath, ageDays] of Object.entries(TRASH_AGES_DAYS)) {
    const [file] = await fileWriter.statPaths([`${INTERNAL_ROOT}/${relativePath}`]);
    if (!file) throw new Error(`The sample phone has no ${relativePath}`);
    const item = { ...createTrashItem(file, 1, INTERNAL_ROOT), deletedAt: Date.now() - ageDays * DAY_MS };
    await writeMetadata(fileWriter, storage.volumes[0], [item]);
    throwFirstError(await fileWriter.renamePaths([{ sourcePath: file.path, targetPath: item.trashPath }]));
  }
}

export const SCENARIOS: Record<string, Scenario> = {
  'slow-copies': ({ services }) => {
    services.fileWriter.bytesPerSecond = 3 * MIB;
  },
  'notifications-denied': ({ services }) => {
    services.notifications.permissionStatus = 'blocked';
  },
  'filled-trash': fillTrash,
};
