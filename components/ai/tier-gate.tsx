import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useAiModels } from '@/hooks/use-ai-models';
import { useFormatters } from '@/hooks/use-locale';
import { useStackNavigation } from '@/hooks/use-navigation';
import { findMissingModel, isInProgress, type AiModel } from '@/lib/ai/models/ai-model';

import { ProgressRow, useDownloadProgress } from './progress-row';

interface TierGateProps {
  feature: 'answer' | 'summary' | 'plan';
  /** Shown below the explanation while the tier is missing. */
  fallback?: ReactNode;
  /** Called before the AI models screen opens. */
  onLeave?(): void;
  children: ReactNode;
}

function MissingTierCard({
  model,
  feature,
  onLeave,
}: Pick<TierGateProps, 'feature' | 'onLeave'> & { model: AiModel }): ReactElement {
  const { t } = useTranslation(['answers', 'models']);
  const { formatBytes } = useFormatters();
  const navigation = useStackNavigation();
  const progress = useDownloadProgress(model);
  const { tier, sizeBytes, incompatibility } = model;
  const isDownloading = isInProgress(model);
  const explanation = isDownloading
    ? t('startsAfterDownload')
    : t(`needed_${feature}`, { size: formatBytes(sizeBytes) });

  function openModels(): void {
    onLeave?.();
    navigation.navigate('AiModels');
  }

  return (
    <Card variant="ai">
      <Row gap="ms" align="flex-start">
        <IconTile icon="auto-awesome" accent="violet" />
        <Column gap="xs" isFlexible>
          <Text role="heading" variant="subheading">
            {isDownloading ? progress.label : t('tierNeeded', { tier: t(`models:tier_${tier}`) })}
          </Text>
          <Text color="onSurfaceVariant">
            {incompatibility ? t(`models:incompatible_${incompatibility}`) : explanation}
          </Text>
        </Column>
      </Row>
      {isDownloading && <ProgressRow {...progress} />}
      <Button
        variant={incompatibility || isDownloading ? 'outlined' : 'primary'}
        label={t('seeModels')}
        onPress={openModels}
      />
    </Card>
  );
}

/** Renders `children` when a language model is ready, and otherwise names the tier that they need. */
export function TierGate({ fallback, children, ...cardProps }: TierGateProps): ReactElement {
  const { models } = useAiModels();
  if (models.length === 0) return <SkeletonRows />;
  const missingModel = findMissingModel(models);
  if (!missingModel) return <>{children}</>;
  return (
    <>
      <MissingTierCard model={missingModel} {...cardProps} />
      {fallback}
    </>
  );
}
