import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { BORDER_WIDTH, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/contexts/theme';
import { useFormatters } from '@/hooks/use-locale';
import type { AiModel } from '@/lib/ai/models/ai-model';

const RATING_STEPS = [1, 2, 3, 4, 5];

function Fact({
  label,
  spokenLabel,
  children,
}: {
  label: string;
  spokenLabel?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible aria-label={spokenLabel} style={styles.fact}>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      {children}
    </Column>
  );
}

function RatingFact({ label, rating }: { label: string; rating: number }): ReactElement {
  const { t } = useTranslation('models');
  const styles = useStyles();
  return (
    <Fact label={label} spokenLabel={t('rating', { label, rating })}>
      <Row style={styles.rating}>
        {RATING_STEPS.map((step) => (
          <View key={step} style={[styles.step, step <= rating && styles.filledStep]} />
        ))}
      </Row>
    </Fact>
  );
}

export function TierFacts({ model }: { model: AiModel }): ReactElement {
  const { t } = useTranslation('models');
  const { formatBytes } = useFormatters();
  return (
    <Row gap="sm" align="flex-start" wraps>
      <Fact label={t('downloadSize')}>
        <Text variant="labelStrong">{formatBytes(model.sizeBytes)}</Text>
      </Fact>
      <Fact label={t('memory')}>
        <Text variant="labelStrong">{formatBytes(model.ramBytes)}</Text>
      </Fact>
      <RatingFact label={t('speed')} rating={model.speedRating} />
      <RatingFact label={t('batteryLife')} rating={model.batteryRating} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fact: { flexGrow: 1, minWidth: '22%' },
  rating: { gap: 2, paddingTop: SPACING.xs + 1 },
  step: { width: 11, height: 11, borderWidth: BORDER_WIDTH.control, borderColor: colors.onSurface, borderRadius: 2 },
  filledStep: { backgroundColor: colors.outline },
}));
