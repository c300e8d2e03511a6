import type { IconName } from '@/components/ui/icon';
import type { FileCommand } from '@/lib/browse/file-commands';

export const COMMAND_ICONS: Record<FileCommand, IconName> = {
  share: 'share',
  copy: 'content-copy',
  move: 'drive-file-move',
  trash: 'delete',
  rename: 'edit',
  openWith: 'open-in-new',
  extract: 'unarchive',
  addFavourite: 'star-border',
  removeFavourite: 'star',
  showInDirectory: 'folder-open',
  sendNearby: 'wifi-tethering',
  zip: 'folder-zip',
  summarise: 'auto-awesome',
  markAs: 'badge',
  play: 'play-circle-outline',
  convert: 'sync-alt',
  compress: 'compress',
  copyPath: 'link',
  properties: 'info-outline',
};
