import type { ErrorDetails } from '@/lib/errors';
import type { FileIndex } from '@/lib/file-index/file-index';
import { STORAGE_LOCATIONS } from '@/lib/files/file-filters';
import { getLocationDirectories } from '@/lib/files/storage-locations';
import { foldText } from '@/lib/text/fold-text';
import type { Volume } from '@/lib/volumes/volume';

const MAX_CANDIDATE_COUNT = 5;

/** Returns an error when `location` names a kind of removable volume that is not mounted. */
export function findAbsentVolumeError(location: string | null, volumes: readonly Volume[]): ErrorDetails | null {
  if (location !== 'sd_card' && location !== 'usb') return null;
  if (getLocationDirectories(location, volumes).length > 0) return null;
  return { code: location === 'sd_card' ? 'no_sd_card' : 'no_usb_drive', parameters: {} };
}

/** `isCertain` means that `directoryPaths` holds the one directory that `destination` can mean. */
export async function findDestinations(
  fileIndex: FileIndex,
  destination: string,
  volumes: readonly Volume[],
): Promise<{ directoryPaths: string[]; isCertain: boolean }> {
  const location = STORAGE_LOCATIONS.find((other) => other === destination);
  if (location) {
    const directoryPaths = getLocationDirectories(location, volumes);
    if (location === 'usb') return { directoryPaths, isCertain: directoryPaths.length === 1 };
    return { directoryPaths: directoryPaths.slice(0, 1), isCertain: true };
  }
  const directories = await fileIndex.findDirectories(destination);
  const exactMatches = directories.filter(({ name }) => foldText(name) === foldText(destination));
  const candidates = exactMatches.length > 0 ? exactMatches : directories;
  return {
    directoryPaths: candidates.slice(0, MAX_CANDIDATE_COUNT).map(({ path }) => path),
    isCertain: exactMatches.length === 1,
  };
}
