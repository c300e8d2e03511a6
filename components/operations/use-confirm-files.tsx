import { useTranslation } from 'react-i18next';

import { useOpenSheet } from '@/contexts/sheets';
import { useFormatters } from '@/hooks/use-locale';
import { useVolumes } from '@/hooks/use-storage';
import type { FileInfo } from '@/lib/files/file-info';
import { getBaseName, getParentPath } from '@/lib/files/paths';

import { collectChosenFiles } from './chosen-files';
import { ConfirmSheet, type Confirmation } from './confirm-sheet';
import { groupFiles, type GroupAssignment } from './file-groups';

/** Returns a function that opens the Confirm sheet and resolves to the chosen files, or `undefined` on Cancel. */
export function useConfirmFiles(): (confirmation: Confirmation) => Promise<FileInfo[] | undefined> {
  const { t } = useTranslation('transfers');
  const { formatVolumeName } = useFormatters();
  const volumes = useVolumes();
  const openSheet = useOpenSheet();

  function getDirectoryGroup(file: FileInfo): GroupAssignment {
    const directoryPath = getParentPath(file.path);
    const volume = volumes.find(({ rootPath }) => rootPath === directoryPath);
    return { label: volume ? formatVolumeName(volume) : getBaseName(directoryPath) };
  }

  return async (confirmation) => {
    const { files, getGroup, getFacts } = confirmation;
    const grouping = await groupFiles(files, getGroup ?? getDirectoryGroup, t('otherDirectories'));
    const initialChoice = await collectChosenFiles(files, grouping.deselectedPaths, getFacts);
    return openSheet<FileInfo[]>((closeSheet) => (
      <ConfirmSheet {...confirmation} grouping={grouping} initialChoice={initialChoice} onClose={closeSheet} />
    ));
  };
}
