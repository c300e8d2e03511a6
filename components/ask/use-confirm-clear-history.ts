import { useTranslation } from 'react-i18next';

import { usePrompts } from '@/components/ui/prompts';
import { useClearHistory } from '@/hooks/use-history';
import { useRunAction } from '@/hooks/use-run-action';

/** Returns a function that clears the request history once the user confirms. */
export function useConfirmClearHistory(): () => void {
  const { t } = useTranslation('ask');
  const { requestConfirmation } = usePrompts();
  const clearHistory = useClearHistory();
  const runAction = useRunAction();
  const confirmation = { title: t('clearTitle'), message: t('clearMessage'), confirmLabel: t('clear') };
  return () =>
    runAction(async () => {
      if (await requestConfirmation({ ...confirmation, isDestructive: true })) await clearHistory();
    });
}
