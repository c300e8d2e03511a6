import type { IconName } from '@/components/ui/icon';
import type { AccentName } from '@/constants/theme';
import type { FileInfo } from '@/lib/files/file-info';
import { getEntryCategory, type EntryCategory } from '@/lib/files/file-types';

export interface FileAppearance {
  icon: IconName;
  accent: AccentName;
}

export const FILE_APPEARANCES: Record<EntryCategory, FileAppearance> = {
  image: { icon: 'image', accent: 'cyan' },
  video: { icon: 'movie', accent: 'violet' },
  audio: { icon: 'music-note', accent: 'pink' },
  pdf: { icon: 'picture-as-pdf', accent: 'red' },
  document: { icon: 'description', accent: 'green' },
  archive: { icon: 'folder-zip', accent: 'orange' },
  app: { icon: 'android', accent: 'lime' },
  directory: { icon: 'folder', accent: 'yellow' },
  other: { icon: 'insert-drive-file', accent: 'grey' },
};

export function getFileAppearance(file: Pick<FileInfo, 'name' | 'isDirectory'>): FileAppearance {
  return FILE_APPEARANCES[getEntryCategory(file)];
}
