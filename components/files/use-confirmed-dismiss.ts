import { useTranslation } from 'react-i18next';

import { usePrompts } from '@/components/ui/prompts';

/** Returns the `onDismiss` of a sheet with a form. While `hasChanges`, it asks before it calls `closeSheet`. */
export function useConfirmedDismiss(hasChanges: boolean, closeSheet: () => void): () => void {
  const { t } = useTranslation('fileActions');
  const { requestConfirmation } = usePrompts();

  async function dismissSheet(): Promise<void> {
    const confirmation = { title: t('discardTitle'), message: t('discardMessage'), confirmLabel: t('discard') };
    if (!hasChanges || (await requestConfirmation(confirmation))) closeSheet();
  }

  return () => void dismissSheet();
}
