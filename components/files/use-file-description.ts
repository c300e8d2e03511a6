import { useTranslation } from 'react-i18next';

import { useEntryCount } from '@/hooks/use-directory';
import { useFormatters } from '@/hooks/use-locale';
import { useVolumes } from '@/hooks/use-storage';
import type { FileInfo } from '@/lib/files/file-info';
import { getBaseName, getParentPath } from '@/lib/files/paths';

/** Returns the size of a file, or the entry count of a directory. */
export function useSizeLabel(file: FileInfo): string {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const entryCount = useEntryCount(file);
  if (!file.isDirectory) return formatBytes(file.sizeBytes);
  return entryCount === undefined ? t('directory') : t('itemCount', { count: entryCount });
}

/** Returns "directory · size · date". */
export function useFileDescription(file: FileInfo, showsDirectory: boolean): string {
  const { formatRecentDate, formatVolumeName } = useFormatters();
  const parentPath = getParentPath(file.path);
  const parentVolume = useVolumes().find((volume) => volume.rootPath === parentPath);
  const directoryName = parentVolume ? formatVolumeName(parentVolume) : getBaseName(parentPath);
  const sizeLabel = useSizeLabel(file);
  return [showsDirectory && directoryName, sizeLabel, formatRecentDate(file.modifiedAt)].filter(Boolean).join(' · ');
}
