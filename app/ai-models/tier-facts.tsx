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

interface FactProps {
  label: string;
  spokenText: string;
  children: ReactNode;
}

/** A screen reader gets one phrase for the label and its value. */
function Fact({ label, spokenText, children }: FactProps): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible aria-label={spokenText} style={styles.fact}>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      {children}
    </Column>
  );
}

function SizeFact({ label, sizeBytes }: { label: string; sizeBytes: number }): ReactElement {
  const size = useFormatters().formatBytes(sizeBytes);
  return (
    <Fact label={label} spokenText={`${label}: ${size}`}>
      <Text variant="labelStrong">{size}</Text>
    </Fact>
  );
}

function RatingFact({ label, rating }: { label: string; rating: number }): ReactElement {
  const { t } = useTranslation('models');
  const styles = useStyles();
  return (
    <Fact label={label} spokenText={t('rating', { label, rating })}>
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
  const styles = useStyles();
  return (
    <Row gap="sm" align="flex-start" wraps>
      <Row gap="sm" align="flex-start" style={styles.pair}>
        <SizeFact label={t('downloadSize')} sizeBytes={model.sizeBytes} />
        <SizeFact label={t('memory')} sizeBytes={model.ramBytes} />
      </Row>
      <Row gap="sm" align="flex-start" style={styles.pair}>
        <RatingFact label={t('speed')} rating={model.speedRating} />
        <RatingFact label={t('batteryLife')} rating={model.batteryRating} />
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Large text wraps the facts two by two.
  pair: { flexGrow: 1 },
  fact: { flexGrow: 1, minWidth: '46%' },
  rating: { gap: 2, paddingTop: SPACING.xs + 1 },
  step: { width: 11, height: 11, borderWidth: BORDER_WIDTH.control, borderColor: colors.onSurface, borderRadius: 2 },
  filledStep: { backgroundColor: colors.outline },
}));
