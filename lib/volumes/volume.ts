import { isSameOrDescendant } from '@/lib/files/paths';

export type VolumeKind = 'internal' | 'sd' | 'usb';

export interface Volume {
  /** `internal`, or the file system UUID of a removable volume. */
  id: string;
  kind: VolumeKind;
  /** The name that Android gives the volume. */
  label: string;
  rootPath: string;
  totalBytes: number;
  freeBytes: number;
  readOnly: boolean;
  mounted: boolean;
  /** False for a mounted drive that Android does not expose by path. */
  isPathAccessible: boolean;
  /** The file size limit of the file system (FAT32), or `null` when there is none or it is unknown. */
  maxFileBytes: number | null;
}

export function findVolumeOfPath(volumes: readonly Volume[], path: string): Volume | undefined {
  return volumes.find((volume) => isSameOrDescendant(path, volume.rootPath));
}

export function isVolumeReadable(volume: Volume): boolean {
  return volume.mounted && volume.isPathAccessible;
}
