import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ButtonProps } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime';
import { useFormatters } from '@/hooks/use-locale';
import { useOperationDescriber } from '@/hooks/use-operations';
import { useVolumes } from '@/hooks/use-storage';
import { canPauseOperation, getProgressRatio, type FileOperation } from '@/lib/operations/operation';

import { OperationTile } from './operation-tile';

function useButtons(operation: FileOperation): ButtonProps[] {
  const { t } = useTranslation();
  const { pauseOperation, resumeOperation, cancelOperation } = useRuntime().operationEngine;
  const { id, state } = operation;
  const cancelButton: ButtonProps = { label: t('cancel'), variant: 'outlined', onPress: () => cancelOperation(id) };
  if (state === 'paused') return [{ label: t('resume'), onPress: () => resumeOperation(id) }, cancelButton];
  if (!canPauseOperation(operation)) return [cancelButton];
  return [{ label: t('pause'), variant: 'outlined', onPress: () => pauseOperation(id) }, cancelButton];
}

/** A queued, running or paused operation, with its progress and controls. */
export function ActiveOperationCard({ operation }: { operation: FileOperation }): ReactElement {
  const { formatPercent } = useFormatters();
  const { getTitle, getDestination, getProgress } = useOperationDescriber();
  const destination = getDestination(operation, useVolumes());
  const buttons = useButtons(operation);
  const ratio = getProgressRatio(operation);
  return (
    <Card variant={operation.state === 'running' ? 'primary' : 'flat'}>
      <Row gap="ms">
        <OperationTile operation={operation} />
        <Column isFlexible>
          <Text variant="label" numberOfLines={3}>
            {getTitle(operation)}
          </Text>
          {destination !== '' && (
            <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
              {destination}
            </Text>
          )}
        </Column>
      </Row>
      <Column gap="xs">
        <Row gap="ms">
          <Column isFlexible>
            <ProgressBar
              ratio={ratio}
              label={getTitle(operation)}
              accent={operation.state === 'paused' ? 'grey' : undefined}
            />
          </Column>
          <Text variant="title" style={styles.percent}>
            {formatPercent(Math.floor(100 * ratio) / 100)}
          </Text>
        </Row>
        <Text variant="caption" color="onSurfaceVariant">
          {getProgress(operation)}
        </Text>
      </Column>
      <ButtonRow buttons={buttons} />
    </Card>
  );
}

// A fixed width keeps the bar from changing its length with each digit.
const styles = StyleSheet.create({ percent: { minWidth: 60, textAlign: 'right' } });
