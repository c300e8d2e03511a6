import { format } from 'date-fns/format';

import { hasErrorCode } from '@/lib/errors';
import type { FileIndex } from '@/lib/file-index/file-index';
import { findFile } from '@/lib/file-index/file-rows';
import { joinPath } from '@/lib/files/paths';
import { getNumberedName } from '@/lib/operations/names';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';

import { WAV_HEADER_BYTES } from './wav-format';

const RECORDINGS_DIRECTORY = 'Recordings/Almari';

export type RecordingFileDependencies = CoreRuntime & { fileIndex: FileIndex };

/** Creates an empty WAV under a free name on internal storage, and journals it until finishRecordingFile. */
export async function createRecordingFile(dependencies: RecordingFileDependencies): Promise<string> {
  const { services, database, storageMonitor, localization } = dependencies;
  const directoryPath = joinPath(storageMonitor.store.getState().volumes[0].rootPath, RECORDINGS_DIRECTORY);
  const name = `${localization.i18n.t('recorder:fileName')} ${format(Date.now(), 'yyyy-MM-dd HH.mm')}.wav`;
  await services.fileSystem.createDirectory(directoryPath);
  for (let attemptIndex = 0; ; attemptIndex += 1) {
    const path = joinPath(directoryPath, attemptIndex === 0 ? name : getNumberedName(name, attemptIndex));
    try {
      await services.audioRecorder.createWav(path);
      await database.executeStatement('INSERT OR IGNORE INTO unfinished_recordings (path) VALUES (?)', [path]);
      return path;
    } catch (error) {
      if (!hasErrorCode(error, 'already_exists')) throw error;
    }
  }
}

/** Lists the file as a recording and returns its id. A file without samples is deleted, and gives `null`. */
export async function finishRecordingFile(
  dependencies: RecordingFileDependencies,
  path: string,
): Promise<number | null> {
  const { services, database, fileIndex } = dependencies;
  const [file] = await services.fileWriter.statPaths([path]);
  const hasSamples = file !== null && file.sizeBytes > WAV_HEADER_BYTES;
  if (file && !hasSamples) await services.fileWriter.deletePaths([path]);
  await fileIndex.recordChanges(hasSamples ? { addedPaths: [path] } : { removedPaths: [path] });
  return database.runTransaction(async (transaction) => {
    const fileId = (await findFile(transaction, path))?.id ?? null;
    if (fileId !== null)
      await transaction.executeStatement('INSERT OR IGNORE INTO recordings (file_id) VALUES (?)', [fileId]);
    await transaction.executeStatement('DELETE FROM unfinished_recordings WHERE path = ?', [path]);
    return fileId;
  });
}

export async function listUnfinishedPaths({ database }: RecordingFileDependencies): Promise<string[]> {
  const rows = await database.queryRows<{ path: string }>('SELECT path FROM unfinished_recordings');
  return rows.map((row) => row.path);
}
