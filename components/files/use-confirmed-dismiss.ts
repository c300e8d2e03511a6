import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '@/components/ui/prompts';
import { useStackNavigation } from '@/hooks/use-navigation';

/** Returns a function that asks whether to discard typed text, and calls `discardText` if the user agrees. */
function useConfirmDiscard(): (discardText: () => void) => Promise<void> {
  const { t } = useTranslation('fileActions');
  const { requestConfirmation } = usePrompts();
  return async (discardText) => {
    const confirmation = {
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepTyping'),
    };
    if (await requestConfirmation(confirmation)) discardText();
  };
}

/** Returns the `onDismiss` of a sheet with a form. While `hasChanges`, it asks before it calls `closeSheet`. */
export function useConfirmedDismiss(hasChanges: boolean, closeSheet: () => void): () => void {
  const confirmDiscard = useConfirmDiscard();
  return () => (hasChanges ? void confirmDiscard(closeSheet) : closeSheet());
}

/** While `hasChanges`, asks before the current screen is removed from the stack. */
export function useConfirmedScreenRemoval(hasChanges: boolean): void {
  const navigation = useStackNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(hasChanges, ({ data }) => void confirmDiscard(() => navigation.dispatch(data.action)));
}
