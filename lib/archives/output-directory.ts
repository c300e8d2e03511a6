import { getParentPath, joinPath } from '@/lib/files/paths';
import { findVolumeOfPath, type Volume } from '@/lib/volumes/volume';

/** Returns the directory of `sourcePath`, or Download when that is read-only or outside every volume. */
export function getDefaultOutputDirectory(sourcePath: string, volumes: readonly Volume[]): string {
  const volume = findVolumeOfPath(volumes, sourcePath);
  return volume && !volume.readOnly ? getParentPath(sourcePath) : joinPath(volumes[0].rootPath, 'Download');
}
