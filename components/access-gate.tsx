import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasAllFilesAccess, useRequestAllFilesAccess } from '@/hooks/use-storage';

import { EmptyState } from './ui/empty-state';

/** Renders `children` with all-files access, and otherwise explains and offers it. */
export function AccessGate({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('onboarding');
  const requestAllFilesAccess = useRequestAllFilesAccess();
  if (useHasAllFilesAccess()) return <>{children}</>;
  return (
    <EmptyState
      icon="folder"
      accent="yellow"
      cornerIcon="lock"
      cornerAccent="green"
      title={t('accessNeededTitle')}
      message={t('accessNeededMessage')}
      action={{ label: t('allowAccess'), onPress: requestAllFilesAccess }}
    />
  );
}
