import type { ErrorDetails } from '@/lib/errors';
import type { FileIndex } from '@/lib/file-index/file-index';
import { STORAGE_LOCATIONS, type StorageLocation } from '@/lib/files/file-filters';
import type { FileInfo } from '@/lib/files/file-info';
import { isSameOrDescendant } from '@/lib/files/paths';
import { getLocationDirectories } from '@/lib/files/storage-locations';
import { foldText } from '@/lib/text/fold-text';
import type { Volume } from '@/lib/volumes/volume';

import { findTransliteratedNames } from './transliterated-names';

const MAX_CANDIDATE_COUNT = 5;

/** Splits the `destination` of an Intent. At least one of the parts is present. */
export function splitDestination(destination: string): { location?: StorageLocation; directoryName?: string } {
  const location = STORAGE_LOCATIONS.find((other) => `${destination}/`.startsWith(`${other}/`));
  return { location, directoryName: location ? destination.slice(location.length + 1) || undefined : destination };
}

/** Returns an error when `destination` names a kind of removable volume that is not mounted. */
export function findAbsentVolumeError(destination: string | null, volumes: readonly Volume[]): ErrorDetails | null {
  const { location } = splitDestination(destination ?? '');
  if (location !== 'sd_card' && location !== 'usb') return null;
  if (getLocationDirectories(location, volumes).length > 0) return null;
  return { code: location === 'sd_card' ? 'no_sd_card' : 'no_usb_drive', parameters: {} };
}

/** Returns the directories of the location in `destination`, or all volumes' roots when it has only a name. */
export function listDestinationRoots(destination: string, volumes: readonly Volume[]): string[] {
  const { location } = splitDestination(destination);
  return location ? getLocationDirectories(location, volumes) : volumes.map(({ rootPath }) => rootPath);
}

async function findNamedDirectories(fileIndex: FileIndex, directoryName: string): Promise<FileInfo[]> {
  const directories = await fileIndex.findDirectories(directoryName);
  if (directories.length > 0) return directories;
  const names = await findTransliteratedNames(fileIndex, directoryName);
  return (await Promise.all(names.map((name) => fileIndex.findDirectories(name)))).flat();
}

/** `isCertain` means that `directoryPaths` holds the one directory that `destination` can mean. */
export async function findDestinations(
  fileIndex: FileIndex,
  destination: string,
  volumes: readonly Volume[],
): Promise<{ directoryPaths: string[]; isCertain: boolean }> {
  const { directoryName, location } = splitDestination(destination);
  const rootPaths = listDestinationRoots(destination, volumes);
  if (directoryName === undefined) {
    if (location === 'usb') return { directoryPaths: rootPaths, isCertain: rootPaths.length === 1 };
    return { directoryPaths: rootPaths.slice(0, 1), isCertain: true };
  }
  const directories = (await findNamedDirectories(fileIndex, directoryName)).filter(({ path }) =>
    rootPaths.some((rootPath) => isSameOrDescendant(path, rootPath)),
  );
  const exactMatches = directories.filter(({ name }) => foldText(name) === foldText(directoryName));
  const candidates = exactMatches.length > 0 ? exactMatches : directories;
  return {
    directoryPaths: candidates.slice(0, MAX_CANDIDATE_COUNT).map(({ path }) => path),
    isCertain: exactMatches.length === 1,
  };
}
