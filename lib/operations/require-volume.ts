import { AppError } from '@/lib/errors';
import { findVolumeOfPath, type Volume } from '@/lib/volumes/volume';

/** Returns the volume of `path`, which must be mounted and, if `isWritten`, writable. */
export function requireVolume(volumes: readonly Volume[], path: string, isWritten: boolean): Volume {
  const volume = findVolumeOfPath(volumes, path);
  if (!volume) throw new AppError('volume_removed', { path });
  if (isWritten && volume.readOnly) throw new AppError('read_only', { path });
  return volume;
}
