import { useTranslation } from 'react-i18next';

import type { Intent } from '@/lib/intent/intent';
import { getListAction } from '@/lib/requests/file-actions';

/** Returns a function that names what a request asks for: "Alarm", "Move", "Free up space". */
export function useFormatIntent(): (intent: Intent) => string {
  const { t } = useTranslation(['ask', 'result', 'answers']);
  return (intent) => {
    const { kind, action, referral, hasSeveralSteps } = intent;
    if (hasSeveralSteps) return t('answers:planTitle');
    if (referral) return t(`referral_${referral}`);
    if (action === 'free_space') return t('result:freeSpaceTitle');
    const listAction = getListAction(intent);
    // "Move to trash" is too long beside a request.
    if (listAction === 'trash') return t('referral_trash');
    return listAction ? t(`result:action_${listAction}`) : t(`kind_${kind}`);
  };
}
