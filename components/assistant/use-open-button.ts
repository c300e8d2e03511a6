import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';

import type { HandOff } from './use-hand-off';

/** Returns the button of a hand-off that is harmless to repeat. */
export function useOpenButton({ hasSucceeded, error, runHandOff }: HandOff, icon: IconName): ButtonProps {
  const { t } = useTranslation(['assistant', 'common']);
  if (error) return { label: t('common:retry'), variant: 'outlined', onPress: runHandOff };
  return { label: t(hasSucceeded ? 'openAgain' : 'common:open'), icon, onPress: runHandOff };
}
