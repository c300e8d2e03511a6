import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { ACCENT_COLORS, BORDER_WIDTH, ON_ACCENT_COLOR, RADIUS } from '@/constants/theme';
import { useFileTotals } from '@/hooks/use-file-search';
import { useLabelContext } from '@/hooks/use-filter-labels';
import { useFormatters } from '@/hooks/use-locale';
import type { PlanStep } from '@/lib/ai/language-model/plan-steps';
import { type FileFilters } from '@/lib/files/file-filters';
import { describeFilters } from '@/lib/filters/describe-filters';
import { NEARBY_DESTINATION } from '@/lib/intent/intent';
import { splitDestination } from '@/lib/requests/destinations';

export interface StepDescription {
  title: string;
  /** The files that the step takes. */
  subject: string;
}

export function useDescribeStep(): (step: PlanStep, stepIndex: number) => StepDescription {
  const { t } = useTranslation(['answers', 'filters']);
  const labelContext = useLabelContext();

  function describeDestination(destination: string | null): string | null {
    if (destination === null) return null;
    if (destination === NEARBY_DESTINATION) return t('nearbyPhone');
    const { location, directoryName } = splitDestination(destination);
    return [location && t(`filters:location_${location}`), directoryName].filter(Boolean).join(' › ');
  }

  return ({ intent, input }, stepIndex) => {
    const action = t(`step_${intent.action}`);
    const target = intent.contactQuery ?? describeDestination(intent.destination);
    const filterLabels = describeFilters(intent.filters, labelContext).map((chip) => chip.label);
    const previousFiles = t(input === 'result' ? 'resultOfStep' : 'filesOfStep', { stepNumber: stepIndex });
    return {
      title: target ? t('stepWithTarget', { action, target }) : action,
      subject: input === 'search' ? filterLabels.join(' · ') : previousFiles,
    };
  };
}

function MatchTotals({ filters }: { filters: FileFilters }): ReactElement | null {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const totals = useFileTotals({ filters });
  if (!totals) return null;
  return (
    <Text variant="captionStrong" color={totals.fileCount === 0 ? 'error' : 'onSurface'}>
      {t('fileCount', { count: totals.fileCount })} · {formatBytes(totals.totalBytes)}
    </Text>
  );
}

interface PlanStepRowProps {
  step: PlanStep;
  stepIndex: number;
  isDone: boolean;
}

export function PlanStepRow({ step, stepIndex, isDone }: PlanStepRowProps): ReactElement {
  const { t } = useTranslation();
  const { title, subject } = useDescribeStep()(step, stepIndex);
  return (
    <Row gap="ms" align="flex-start">
      <View accessible aria-label={isDone ? t('done') : undefined} style={[styles.marker, isDone && styles.doneMarker]}>
        {isDone ? (
          <Icon name="check" size={20} color="onAccent" />
        ) : (
          <Text variant="labelStrong" color="onAccent">
            {stepIndex + 1}
          </Text>
        )}
      </View>
      <Column isFlexible>
        <Text variant="leadStrong">{title}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {subject}
        </Text>
        {step.input === 'search' && !isDone && <MatchTotals filters={step.intent.filters} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH.control,
    borderColor: ON_ACCENT_COLOR,
    borderRadius: RADIUS.control,
    backgroundColor: ACCENT_COLORS.violet,
  },
  doneMarker: { backgroundColor: ACCENT_COLORS.green },
});
