import { useTranslation } from 'react-i18next';

import { useEntryCount } from '@/hooks/use-directory';
import { useFormatters } from '@/hooks/use-locale';
import { useGetVolumes } from '@/hooks/use-storage';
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

/** Returns a function that gives the name of the directory that holds `path`, or of the volume at its root. */
export function useFormatParentName(): (path: string) => string {
  const { formatVolumeName } = useFormatters();
  const getVolumes = useGetVolumes();
  return (path) => {
    const parentPath = getParentPath(path);
    const parentVolume = getVolumes().find((volume) => volume.rootPath === parentPath);
    return parentVolume ? formatVolumeName(parentVolume) : getBaseName(parentPath);
  };
}

/** Returns "directory · size · date". */
export function useFileDescription(file: FileInfo, showsDirectory: boolean): string {
  const { formatRecentDate } = useFormatters();
  const formatParentName = useFormatParentName();
  const sizeLabel = useSizeLabel(file);
  return [showsDirectory && formatParentName(file.path), sizeLabel, formatRecentDate(file.modifiedAt)]
    .filter(Boolean)
    .join(' · ');
}
