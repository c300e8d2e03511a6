import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGate } from '@/components/access-gate';
import { ErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime';
import { useAiModels } from '@/hooks/use-ai-models';

import { TierCard } from './tier-card';

function TierList(): ReactElement {
  const { t } = useTranslation('models');
  const { modelManager } = useRuntime();
  const { models, recommendedTier } = useAiModels();
  const { error, refetch } = useQuery({
    queryKey: ['ai-models'],
    queryFn: () => modelManager.refreshModels().then(() => null),
  });

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (models.length === 0) return <SkeletonRows />;
  return (
    <ScrollContent>
      <Text color="onSurfaceVariant">{t('intro')}</Text>
      {models.map((model) => (
        <TierCard key={model.tier} model={model} isRecommended={model.tier === recommendedTier} />
      ))}
      <Text variant="caption" color="onSurfaceVariant">
        {t('footnote')}
      </Text>
    </ScrollContent>
  );
}

export function AiModelsScreen(): ReactElement {
  const { t } = useTranslation('models');
  return (
    <Screen header={<Header title={t('title')} />}>
      <AccessGate>
        <TierList />
      </AccessGate>
    </Screen>
  );
}
