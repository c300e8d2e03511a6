import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import type { AiModel } from '@/lib/ai/models/ai-model';

import { TierFacts } from './tier-facts';
import { TierStatus } from './tier-status';
import { useTierActions } from './use-tier-actions';

interface TierCardProps {
  model: AiModel;
  isRecommended: boolean;
}

function TierBadge({ model, isRecommended }: TierCardProps): ReactElement | null {
  const { t } = useTranslation('models');
  if (model.state === 'ready') return <Badge label={t('ready')} accent="green" />;
  if (model.state === 'paused') return <Badge label={t('paused')} accent="grey" />;
  return isRecommended ? <Badge label={t('recommended')} /> : null;
}

function SiblingNote({ model }: { model: AiModel }): ReactElement {
  const { t } = useTranslation('models');
  const isOffered = model.state === 'absent' && model.downloadedBytes === model.sizeBytes;
  return (
    <Row gap="sm">
      <Icon name="apps" size={18} color="onSurfaceVariant" />
      <Text variant="caption" color="onSurfaceVariant" style={styles.note}>
        {t(isOffered ? 'offeredBySibling' : 'sharedWithSibling', { apps: model.siblingAppNames.join(', ') })}
      </Text>
    </Row>
  );
}

export function TierCard({ model, isRecommended }: TierCardProps): ReactElement {
  const { t } = useTranslation('models');
  const actions = useTierActions(model);
  const { tier, state, incompatibility } = model;
  const tierName = t(`tier_${tier}`);
  const isDeletable = state === 'ready' || state === 'paused' || (state === 'failed' && model.downloadedBytes > 0);
  const plainVariant = incompatibility ? 'dashed' : 'flat';

  return (
    <Card variant={isRecommended ? 'primary' : plainVariant}>
      <Column gap="xs">
        <Row gap="xs">
          <Row gap="xs" justify="space-between" isFlexible wraps>
            <Text role="heading" variant="subheading">
              {tierName}
            </Text>
            <TierBadge model={model} isRecommended={isRecommended} />
          </Row>
          {isDeletable && (
            <View style={styles.cornerControl}>
              <IconButton
                icon="delete-outline"
                color="onSurfaceVariant"
                label={t('deleteTier', { tier: tierName })}
                onPress={actions.deleteTier}
              />
            </View>
          )}
        </Row>
        <Text variant="caption" color="onSurfaceVariant">
          {incompatibility ? t(`incompatible_${incompatibility}`) : t(`description_${tier}`)}
        </Text>
      </Column>
      <TierFacts model={model} />
      {model.siblingAppNames.length > 0 && <SiblingNote model={model} />}
      <TierStatus model={model} actions={actions} isRecommended={isRecommended} />
    </Card>
  );
}

const styles = StyleSheet.create({
  cornerControl: { marginVertical: -SPACING.ms, marginRight: -SPACING.ms },
  note: { flex: 1 },
});
