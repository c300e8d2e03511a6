import { useTranslation } from 'react-i18next';

import { useRunOperation } from '@/components/operations/use-run-operation';
import { useRuntime } from '@/contexts/runtime';
import { useStackNavigation } from '@/hooks/use-navigation';
import type { Removal } from '@/lib/cleaner/duplicate-review';

/** Returns the flow of every cleaning action: Confirm, the move to the trash, and the result screen. */
export function useTrashRemovals(): (removals: readonly Removal[], onStart?: () => void) => void {
  const { t } = useTranslation('clean');
  const { cleaner } = useRuntime();
  const runOperation = useRunOperation();
  const navigation = useStackNavigation();
  return (removals, onStart) =>
    void runOperation(cleaner.createTrashRequest(removals), {
      isSilent: true,
      note: removals.some((removal) => removal.keptPath) ? t('duplicatesConfirmNote') : undefined,
      onStart(operationId) {
        onStart?.();
        navigation.navigate('CleanResult', { operationId });
      },
    });
}
