import { useTranslation } from 'react-i18next';

import type { GroupAssignment } from '@/components/operations/file-groups';
import { useRunOperation } from '@/components/operations/use-run-operation';
import { useRuntime } from '@/contexts/runtime';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useRunAction } from '@/hooks/use-run-action';
import type { Removal } from '@/lib/cleaner/duplicate-review';
import { WITHHELD_PROTECTIONS } from '@/lib/cleaner/protection';
import type { FileInfo } from '@/lib/files/file-info';

/** Returns the flow of every cleaning action: Confirm, the move to the trash, and the result screen. */
export function useTrashRemovals(): (removals: readonly Removal[], onStart?: () => void) => void {
  const { t } = useTranslation('clean');
  const { cleaner } = useRuntime();
  const runAction = useRunAction();
  const runOperation = useRunOperation();
  const navigation = useStackNavigation();

  async function trashRemovals(removals: readonly Removal[], onStart?: () => void): Promise<void> {
    const protections = await cleaner.findProtections(removals);
    const withheldFiles = new Map(
      [...protections].filter(([, protection]) => WITHHELD_PROTECTIONS.includes(protection)),
    );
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
