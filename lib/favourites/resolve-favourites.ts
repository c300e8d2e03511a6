import { NAME_ORDER, sortFiles } from '@/lib/browse/sort-files';
import { convertStatToFileInfo, type FileInfo } from '@/lib/files/file-info';
import { getBaseName } from '@/lib/files/paths';
import { isInTrash } from '@/lib/files/storage-locations';
import type { DirectoryScanner } from '@/lib/services/file-index/directory-scanner';
import { findVolumeOfPath, type Volume } from '@/lib/volumes/volume';

import type { Favourite } from './favourites';

export interface UnavailableFavourite extends Favourite {
  name: string;
  isVolumeAbsent: boolean;
}

export interface ResolvedFavourites {
  files: FileInfo[];
  unavailable: UnavailableFavourite[];
}

/** Reads the current stat of each favourite that is not in the trash. */
export async function resolveFavourites(
  favourites: readonly Favourite[],
  volumes: readonly Volume[],
  directoryScanner: DirectoryScanner,
): Promise<ResolvedFavourites> {
  const listedFavourites = favourites.filter(({ path }) => !isInTrash(path));
  const stats = await directoryScanner.readStats(listedFavourites.map(({ path }) => path));
  const files: FileInfo[] = [];
  const unavailable: UnavailableFavourite[] = [];
  listedFavourites.forEach((favourite, favouriteIndex) => {
    const { path } = favourite;
    const name = getBaseName(path);
    const stat = stats[favouriteIndex];
    if (stat) files.push(convertStatToFileInfo(path, name, stat));
    else unavailable.push({ ...favourite, name, isVolumeAbsent: !findVolumeOfPath(volumes, path) });
  });
  return { files: sortFiles(files, NAME_ORDER), unavailable };
}
