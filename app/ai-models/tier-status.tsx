import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureRow } from '@/components/ai/failure-row';
import { ProgressRow, useDownloadProgress } from '@/components/ai/progress-row';
import { Button, type ButtonProps } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { useFormatters } from '@/hooks/use-locale';
import { useStackNavigation } from '@/hooks/use-navigation';
import type { AiModel } from '@/lib/ai/models/ai-model';
import type { ErrorCode, ErrorDetails } from '@/lib/errors';

import { ReadingStatus } from './reading-status';
import type { TierActions } from './use-tier-actions';

const ERROR_ICONS: Partial<Record<ErrorCode, IconName>> = {
  offline: 'wifi-off',
  metered_connection: 'signal-cellular-alt',
  storage_full: 'sd-card-alert',
};

function DownloadFailure({ error, onRetry }: { error: ErrorDetails; onRetry(): void }): ReactElement {
  const { t } = useTranslation('models');
  const { formatBytes, formatErrorDetails } = useFormatters();
  const navigation = useStackNavigation();
  const { missingBytes } = error.parameters;
  const advice = missingBytes ? ` ${t('missingSpace', { size: formatBytes(Number(missingBytes)) })}` : '';
  const cleanButton: ButtonProps = {
    variant: 'outlined',
    label: t('freeUpSpace'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Clean' }),
  };
  return (
    <FailureRow
      icon={ERROR_ICONS[error.code]}
      message={formatErrorDetails(error) + advice}
      onRetry={onRetry}
      otherButton={error.code === 'storage_full' ? cleanButton : undefined}
    />
  );
}

interface TierStatusProps {
  model: AiModel;
  actions: TierActions;
  isRecommended: boolean;
}

/** The progress of a tier, and its next action. */
export function TierStatus({ model, actions, isRecommended }: TierStatusProps): ReactElement | null {
  const { t } = useTranslation(['models', 'common']);
  const { tier, downloadedBytes, sizeBytes } = model;
  const progress = useDownloadProgress(model);

  switch (model.state) {
    case 'absent':
      if (model.incompatibility) return null;
      return (
        <Button
          variant={isRecommended ? 'primary' : 'outlined'}
          icon="download"
          label={t('getTier', { tier: t(`tier_${tier}`) })}
          onPress={actions.installTier}
        />
      );
    case 'downloading':
      return <ProgressRow {...progress} button={{ label: t('common:pause'), onPress: actions.pauseDownload }} />;
    case 'paused':
      return <ProgressRow {...progress} button={{ label: t('common:resume'), onPress: actions.installTier }} />;
    case 'verifying':
      return <ProgressRow {...progress} />;
    case 'failed':
      return (
        <>
          {downloadedBytes > 0 && downloadedBytes < sizeBytes && <ProgressRow {...progress} />}
          {model.error && <DownloadFailure error={model.error} onRetry={actions.installTier} />}
        </>
      );
    case 'ready':
      return tier === 'basic' ? <ReadingStatus /> : null;
  }
}
