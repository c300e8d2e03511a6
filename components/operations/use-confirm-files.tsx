import { useTranslation } from 'react-i18next';

import { useFormatParentName } from '@/components/files/use-file-description';
import { useOpenSheet } from '@/contexts/sheets';
import type { FileInfo } from '@/lib/files/file-info';

import { collectChosenFiles } from './chosen-files';
import { ConfirmSheet, type Confirmation } from './confirm-sheet';
import { groupFiles, type GroupAssignment } from './file-groups';

/** Returns a function that opens the Confirm sheet and resolves to the chosen files, or `undefined` on Cancel. */
export function useConfirmFiles(): (confirmation: Confirmation) => Promise<FileInfo[] | undefined> {
  const { t } = useTranslation('transfers');
  const formatParentName = useFormatParentName();
  const openSheet = useOpenSheet();
  const getDirectoryGroup = (file: FileInfo): GroupAssignment => ({ label: formatParentName(file.path) });

  return async (confirmation) => {
    const { files, getGroup, getFacts } = confirmation;
    const grouping = await groupFiles(files, getGroup ?? getDirectoryGroup, t('otherDirectories'));
    const initialChoice = await collectChosenFiles(files, grouping, getFacts);
    return openSheet<FileInfo[]>((closeSheet) => (
      <ConfirmSheet {...confirmation} grouping={grouping} initialChoice={initialChoice} onClose={closeSheet} />
    ));
  };
}
