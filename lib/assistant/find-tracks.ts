import type { FileIndex } from '@/lib/file-index/file-index';
import { EMPTY_FILTERS } from '@/lib/files/file-filters';
import type { ListedFile } from '@/lib/files/file-info';
import { joinPath } from '@/lib/files/paths';
import type { Volume } from '@/lib/volumes/volume';

const MAX_TRACK_COUNT = 20;

/** Directories of each volume whose audio is not music: chat apps' voice notes, recordings and system sounds. */
const NON_MUSIC_DIRECTORIES = ['Android', 'WhatsApp', 'Recordings', 'Alarms', 'Notifications', 'Ringtones'];

export async function findTracks(
  fileIndex: FileIndex,
  volumes: readonly Volume[],
  musicQuery: string | null,
): Promise<ListedFile[]> {
  // Until the first scan ends, a local track would be missed and the music app opened instead.
  if (fileIndex.store.getState().isFirstScan) await fileIndex.waitForScan();
  const excludedDirectoryPaths = volumes.flatMap(({ rootPath }) =>
    NON_MUSIC_DIRECTORIES.map((name) => joinPath(rootPath, name)),
  );
  const { files } = await fileIndex.searchFiles(
    { filters: { ...EMPTY_FILTERS, types: ['audio'], text: musicQuery }, excludedDirectoryPaths },
    { limit: MAX_TRACK_COUNT },
  );
  return files;
}
