import fs from 'node:fs';
import nodePath from 'node:path';

import { GIB } from '@/constants/limits';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';
import { AppError } from '@/lib/errors';
import { getRelativePath, isSameOrDescendant } from '@/lib/files/paths';
import type { Volume, VolumeKind } from '@/lib/volumes/volume';

import { CaseInsensitivePaths } from './case-insensitive-paths';

export const INTERNAL_ROOT = '/storage/emulated/0';
export const SD_ROOT = '/storage/1A2B-3C4D';
export const USB_ROOT = '/storage/5E6F-7A8B';
export const APP_ROOT = '/data/user/0/app.almari.files';
export const FAT32_MAX_FILE_BYTES = 4 * GIB - 1;

const FAT32_MTIME_RESOLUTION_MS = 2000;
const DOCUMENT_URI_PREFIX = 'content://app.almari.stand-in/';

/** A Volume backed by `hostDirectory`. Stand-ins that write or delete adjust `freeBytes`. */
export interface SimulatedVolume extends Volume {
  hostDirectory: string;
}

const VOLUME_DEFAULTS = {
  internal: { id: 'internal', label: 'Internal shared storage', rootPath: INTERNAL_ROOT, totalGib: 128, freeGib: 32 },
  sd: { id: '1A2B-3C4D', label: 'SD card', rootPath: SD_ROOT, totalGib: 64, freeGib: 42.8 },
  usb: { id: '5E6F-7A8B', label: '', rootPath: USB_ROOT, totalGib: 32, freeGib: 11 },
};

/** Maps Android paths onto host directories, with Android's case-insensitive names and volume states. */
export class SimulatedStorage {
  readonly volumes: SimulatedVolume[] = [];
  /** Directories that reject reads, as other apps' directories do on a phone. */
  readonly unreadablePaths = [`${INTERNAL_ROOT}/Android/data`, `${INTERNAL_ROOT}/Android/obb`];
  private readonly hostPaths = new CaseInsensitivePaths();
  private readonly volumeChanges = createEmitter();

  constructor(private readonly appHostDirectory: string) {
    for (const name of ['files', 'cache']) fs.mkdirSync(nodePath.join(appHostDirectory, name), { recursive: true });
  }

  addVolume(kind: VolumeKind, hostDirectory: string, overrides: Partial<Volume> = {}): void {
    const { totalGib, freeGib, ...identity } = VOLUME_DEFAULTS[kind];
    fs.mkdirSync(hostDirectory, { recursive: true });
    this.volumes.push({
      ...identity,
      kind,
      hostDirectory,
      totalBytes: totalGib * GIB,
      freeBytes: Math.round(freeGib * GIB),
      readOnly: false,
      mounted: true,
      isPathAccessible: true,
      maxFileBytes: null,
      ...overrides,
    });
    this.volumeChanges.emit();
  }

  /** Changes the volume at `rootPath`: `{ mounted: false }` ejects it. */
  updateVolume(rootPath: string, changes: Partial<Volume>): void {
    const volume = this.findVolume(rootPath);
    if (!volume) throw new Error(`No volume has rootPath ${rootPath}`);
    Object.assign(volume, changes);
    this.volumeChanges.emit();
  }

  findVolume(path: string): SimulatedVolume | undefined {
    return this.volumes.find((volume) => isSameOrDescendant(path, volume.rootPath));
  }

  subscribeToVolumeChanges(listener: () => void): Unsubscribe {
    return this.volumeChanges.subscribe(listener);
  }

  /** Throws the AppError that a phone gives when `path` is outside every volume, ejected or unreadable. */
  resolveHostPath(path: string): string {
    const isDenied = path.split('/').includes('..') || this.unreadablePaths.some((root) => path.startsWith(`${root}/`));
    if (isDenied) throw new AppError('permission_denied', { path });
    if (isSameOrDescendant(path, APP_ROOT))
      return nodePath.join(this.appHostDirectory, getRelativePath(path, APP_ROOT));
    const volume = this.findVolume(path);
    if (!volume?.isPathAccessible) throw new AppError('permission_denied', { path });
    if (!volume.mounted) throw new AppError('not_found', { path });
    return this.hostPaths.resolvePath(volume.hostDirectory, getRelativePath(path, volume.rootPath));
  }

  resolveListableHostPath(directoryPath: string): string {
    if (this.unreadablePaths.includes(directoryPath)) throw new AppError('permission_denied', { path: directoryPath });
    return this.resolveHostPath(directoryPath);
  }

  resolveWritableHostPath(path: string): string {
    const hostPath = this.resolveHostPath(path);
    if (this.findVolume(path)?.readOnly) throw new AppError('read_only', { path });
    return hostPath;
  }

  /** Returns the URI that the system picker would give for `path`, even on a drive that is not exposed by path. */
  createDocumentUri(path: string): string {
    return DOCUMENT_URI_PREFIX + encodeURIComponent(path);
  }

  /** Like resolveHostPath, but also accepts the result of createDocumentUri. */
  resolveSourceHostPath(pathOrUri: string): string {
    if (!pathOrUri.startsWith(DOCUMENT_URI_PREFIX)) return this.resolveHostPath(pathOrUri);
    const path = decodeURIComponent(pathOrUri.slice(DOCUMENT_URI_PREFIX.length));
    const volume = this.findVolume(path);
    if (!volume?.mounted || path.split('/').includes('..')) throw new AppError('not_found', { path });
    return nodePath.join(volume.hostDirectory, getRelativePath(path, volume.rootPath));
  }

  /** Returns the mtime that the volume of `path` stores for `modifiedAt`. A volume with `maxFileBytes` is FAT32. */
  roundModifiedAt(path: string, modifiedAt: number): number {
    return this.findVolume(path)?.maxFileBytes ? modifiedAt - (modifiedAt % FAT32_MTIME_RESOLUTION_MS) : modifiedAt;
  }

  /** Takes `byteCount` from the free space of the volume of `path`; a negative value returns it. */
  allocateBytes(path: string, byteCount: number): void {
    const volume = this.findVolume(isSameOrDescendant(path, APP_ROOT) ? INTERNAL_ROOT : path);
    if (!volume) return;
    if (byteCount > volume.freeBytes) throw new AppError('storage_full', { path });
    volume.freeBytes -= byteCount;
  }
}
