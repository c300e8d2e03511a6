import { useTranslation } from 'react-i18next';

import type { GroupAssignment } from '@/components/operations/file-groups';
import { useRunOperation } from '@/components/operations/use-run-operation';
import { useRuntime } from '@/contexts/runtime';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useRunAction } from '@/hooks/use-run-action';
import type { Removal } from '@/lib/cleaner/duplicate-review';
import { isWithheld, type Protection } from '@/lib/cleaner/protection';
import type { FileInfo } from '@/lib/files/file-info';
import { forEachInSlices } from '@/lib/time-slices';

/** Returns the flow of every cleaning action: Confirm, the move to the trash, and the result screen. */
export function useTrashRemovals(): (removals: readonly Removal[], onStart?: () => void) => void {
  const { t } = useTranslation('clean');
  const { cleaner } = useRuntime();
  const runAction = useRunAction();
  const runOperation = useRunOperation();
  const navigation = useStackNavigation();

  async function trashRemovals(removals: readonly Removal[], onStart?: () => void): Promise<void> {
    const findProtection = await cleaner.createProtectionFinder();
    const withheldFiles = new Map<string, Protection>();
    await forEachInSlices(removals, (removal) => {
      const protection = findProtection(removal);
      if (isWithheld(protection)) withheldFiles.set(removal.file.path, protection);
    });
    const notes = [
      withheldFiles.size > 0 && t('withheldNote'),
      [...withheldFiles.values()].includes('kept_copy') && t('keptCopyNote'),
      removals.some((removal) => removal.keptPath) && t('duplicatesConfirmNote'),
    ];

    function getGroup({ path }: FileInfo): GroupAssignment {
      const protection = withheldFiles.get(path);
      return protection ? { label: t(`protection_${protection}`), isSelected: false } : { label: t('otherFiles') };
    }

    await runOperation(cleaner.createTrashRequest(removals), {
      isSilent: true,
      getGroup: withheldFiles.size > 0 ? getGroup : undefined,
      note: notes.filter(Boolean).join(' ') || undefined,
      onStart(operationId) {
        onStart?.();
        navigation.navigate('CleanResult', { operationId });
      },
    });
  }

  return (removals, onStart) => runAction(() => trashRemovals(removals, onStart));
}
