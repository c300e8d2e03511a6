import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnusedAppRow } from '@/components/device/app-rows';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { FullBleed, Screen, ScrollContent } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useFormatters } from '@/hooks/use-locale';
import { useSystemScreens, useUnusedApps } from '@/hooks/use-phone-status';
import { getAppBytes, UNUSED_APP_DAY_COUNT } from '@/lib/device/phone-status';
import { hasErrorCode } from '@/lib/errors';

import { ListHeading } from './list-heading';

function UnusedApps(): ReactElement {
  const { t } = useTranslation(['clean', 'common', 'phoneStatus']);
  const { formatBytes } = useFormatters();
  const { openSetting } = useSystemScreens();
  const { data: apps, error, refetch } = useUnusedApps();
  if (hasErrorCode(error, 'usage_access_denied')) {
    return (
      <EmptyState
        icon="android"
        accent="lime"
        cornerIcon="lock"
        cornerAccent="yellow"
        title={t('usageAccessTitle')}
        message={`${t('phoneStatus:access_unused_apps')} ${t('phoneStatus:staysOnPhone')}`}
        action={{ label: t('common:openSettings'), onPress: () => openSetting('usageAccess') }}
      />
    );
  }
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!apps) return <SkeletonRows />;
  if (apps.length === 0) {
    return (
      <EmptyState
        icon="android"
        accent="lime"
        cornerIcon="check"
        cornerAccent="green"
        title={t('noUnusedAppsTitle')}
        message={t('noUnusedAppsMessage', { dayCount: UNUSED_APP_DAY_COUNT })}
      />
    );
  }
  return (
    <ScrollContent>
      <ListHeading
        countLabel={t('appCount', { count: apps.length })}
        sizeLabel={formatBytes(getAppBytes(apps))}
        message={t('unusedAppsMessage', { dayCount: UNUSED_APP_DAY_COUNT })}
      />
      <FullBleed>
        {apps.map((app) => (
          <UnusedAppRow key={app.packageName} app={app} />
        ))}
      </FullBleed>
    </ScrollContent>
  );
}

export function UnusedAppsScreen(): ReactElement {
  const { t } = useTranslation('clean');
  return (
    <Screen header={<Header title={t('unusedApps')} />}>
      <UnusedApps />
    </Screen>
  );
}
