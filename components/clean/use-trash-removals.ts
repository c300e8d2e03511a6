import { useTranslation } from 'react-i18next';

import { useRunOperation } from '@/components/operations/use-run-operation';
import { useRuntime } from '@/contexts/runtime';
import { useStackNavigation } from '@/hooks/use-navigation';
import type { Removal } from '@/lib/cleaner/duplicate-review';
import { findFileProtection, type Protection } from '@/lib/cleaner/protection';

const WARNED_PROTECTIONS: readonly Protection[] = ['identity', 'favourite', 'chat_backup'];

/** Returns the flow of every cleaning action: Confirm, the move to the trash, and the result screen. */
export function useTrashRemovals(): (removals: readonly Removal[], onStart?: () => void) => void {
  const { t } = useTranslation('clean');
  const { cleaner } = useRuntime();
  const runOperation = useRunOperation();
  const navigation = useStackNavigation();

  /** Select all can take in a file whose name says nothing, such as a chat backup, so the note names it. */
  function getNote(removals: readonly Removal[]): string | undefined {
    const context = cleaner.getProtectionContext();
    const warnings = WARNED_PROTECTIONS.flatMap((protection) => {
      const removal = removals.find(({ file }) => findFileProtection(file, context) === protection);
      return removal ? t('includesProtected', { name: removal.file.name, reason: t(`protection_${protection}`) }) : [];
    });
    const notes = removals.some((removal) => removal.keptPath) ? [...warnings, t('duplicatesConfirmNote')] : warnings;
    return notes.join(' ') || undefined;
  }

  return (removals, onStart) =>
    void runOperation(cleaner.createTrashRequest(removals), {
      isSilent: true,
      note: getNote(removals),
      onStart(operationId) {
        onStart?.();
        navigation.navigate('CleanResult', { operationId });
      },
    });
}
