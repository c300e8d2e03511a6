import { MIB } from '@/constants/limits';
import { joinPath } from '@/lib/files/paths';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';

export const RESERVE_BYTES = 16 * MIB;
/** The reserve is created only above this free space, so that it never takes the last of it. */
const REPLENISH_ABOVE_BYTES = 16 * RESERVE_BYTES;

/** A file in the app's storage that is given up when the phone is full, so that the journal can still be written. */
export interface JournalReserve {
  releaseWhenFull(): Promise<void>;
  replenishReserve(): Promise<void>;
}

export function createJournalReserve({ services, storageMonitor }: CoreRuntime): JournalReserve {
  const { fileSystem, fileWriter } = services;

  async function getReservePath(): Promise<string> {
    return joinPath((await fileSystem.getAppDirectories()).dataPath, 'journal-reserve');
  }

  function getInternalFreeBytes(): number {
    return storageMonitor.store.getState().volumes.find((volume) => volume.kind === 'internal')?.freeBytes ?? 0;
  }

  return {
    async releaseWhenFull() {
      if (getInternalFreeBytes() < RESERVE_BYTES) await fileWriter.deletePaths([await getReservePath()]);
    },
    async replenishReserve() {
      if (getInternalFreeBytes() < REPLENISH_ABOVE_BYTES) return;
      const reservePath = await getReservePath();
      const [reserve] = await fileWriter.statPaths([reservePath]);
      if (reserve?.sizeBytes === RESERVE_BYTES) return;
      if (reserve) await fileWriter.deletePaths([reservePath]);
      await fileWriter.allocateFile(reservePath, RESERVE_BYTES);
    },
  };
}
