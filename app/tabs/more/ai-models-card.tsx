import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useStackNavigation } from '@/hooks/use-navigation';

import { useAiModelsSummary } from './use-summaries';

/** A component of its own, so that each step of a download or of recognition renders this card alone. */
export function AiModelsCard(): ReactElement {
  const { t } = useTranslation('more');
  const { navigate } = useStackNavigation();
  const summary = useAiModelsSummary();
  return (
    <Card variant="ai" label={t('aiModels')} onPress={() => navigate('AiModels')}>
      <Row gap="ms">
        <IconTile icon="auto-awesome" accent="violet" />
        <Column isFlexible>
          <Text variant="subheading">{t('aiModels')}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {summary}
          </Text>
        </Column>
        <Icon name="chevron-right" color="onSurfaceVariant" />
      </Row>
    </Card>
  );
}
