import { TRASH_DIRECTORY_NAME } from '@/constants/storage';
import type { Volume, VolumeKind } from '@/lib/volumes/volume';

import type { StorageLocation } from './file-filters';
import { getPathKey, joinPath } from './paths';

const VOLUME_KINDS = { internal: 'internal', sd_card: 'sd', usb: 'usb' } as const satisfies Record<string, VolumeKind>;

type VolumeLocation = keyof typeof VOLUME_KINDS;
type DirectoryLocation = Exclude<StorageLocation, VolumeLocation>;

/** Relative to a volume's root. The first directory of each is where files are put. */
const RELATIVE_DIRECTORIES: Record<DirectoryLocation, string[]> = {
  downloads: ['Download', 'Downloads'],
  camera: ['DCIM/Camera', 'DCIM/100ANDRO', 'DCIM/100MEDIA', 'DCIM/OpenCamera'],
  screenshots: ['Pictures/Screenshots', 'DCIM/Screenshots', 'Screenshots'],
  whatsapp: [
    'Android/media/com.whatsapp/WhatsApp',
    'Android/media/com.whatsapp.w4b/WhatsApp Business',
    'WhatsApp',
    'WhatsApp Business',
    'Pictures/WhatsApp',
    'Movies/WhatsApp',
  ],
  telegram: [
    'Download/Telegram',
    'Pictures/Telegram',
    'Movies/Telegram',
    'Music/Telegram',
    'Documents/Telegram',
    'Android/media/org.telegram.messenger',
    'Telegram',
  ],
  bluetooth: ['Bluetooth', 'Download/Bluetooth'],
  documents: ['Documents'],
};

const CHAT_BACKUP_DIRECTORY = /\/whatsapp( business)?\/(accounts\/[^/]+\/)?(backups|databases)(\/|$)/;
const VOLUME_ROOT = /^\/(storage\/emulated|storage|mnt\/media_rw)\/[^/]+\//;

function isVolumeLocation(location: StorageLocation): location is VolumeLocation {
  return location in VOLUME_KINDS;
}

/** Returns the directories, existing or not, whose subtrees make up `location` on `volumes`. */
export function getLocationDirectories(location: StorageLocation, volumes: readonly Volume[]): string[] {
  if (isVolumeLocation(location)) {
    return volumes.filter((volume) => volume.kind === VOLUME_KINDS[location]).map((volume) => volume.rootPath);
  }
  return volumes.flatMap((volume) => RELATIVE_DIRECTORIES[location].map((path) => joinPath(volume.rootPath, path)));
}

/** Returns whether `path` is in or below a directory of `location`, on any volume. */
export function isInLocation(path: string, location: DirectoryLocation): boolean {
  const relativeKey = `${getPathKey(path).replace(VOLUME_ROOT, '')}/`;
  return RELATIVE_DIRECTORIES[location].some((directory) => relativeKey.startsWith(`${getPathKey(directory)}/`));
}

export function isChatBackup(path: string): boolean {
  return CHAT_BACKUP_DIRECTORY.test(getPathKey(path));
}

export function isChatMedia(path: string): boolean {
  return (isInLocation(path, 'whatsapp') || isInLocation(path, 'telegram')) && !isChatBackup(path);
}

/** Returns whether `path` is a trash directory or lies below one, on any volume. */
export function isInTrash(path: string): boolean {
  return path.split('/').includes(TRASH_DIRECTORY_NAME);
}
