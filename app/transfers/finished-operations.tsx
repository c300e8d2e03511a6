import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OperationTile } from '@/components/operations/operation-tile';
import { Badge } from '@/components/ui/badge';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime';
import { useFormatters } from '@/hooks/use-locale';
import { useOperationDescriber } from '@/hooks/use-operations';
import type { FileOperation } from '@/lib/operations/operation';

const STATUS_ACCENTS = { done: 'green', partial: 'yellow', failed: 'red', cancelled: 'grey' } as const;

interface FinishedOperationProps {
  operation: FileOperation;
  onShowDetails(operation: FileOperation): void;
}

function getStatus({ state, skippedFileCount }: FileOperation): keyof typeof STATUS_ACCENTS {
  if (state === 'done') return skippedFileCount > 0 ? 'partial' : 'done';
  return state === 'cancelled' ? 'cancelled' : 'failed';
}

/** A failure that Retry can finish: its cause, what was done and what is untouched. */
export function FailedOperationCard({ operation, onShowDetails }: FinishedOperationProps): ReactElement {
  const { t } = useTranslation(['transfers', 'common']);
  const { operationEngine } = useRuntime();
  const { formatErrorDetails } = useFormatters();
  const { getTitle, getOutcome } = useOperationDescriber();
  return (
    <Card variant="error">
      <Row gap="ms" accessible>
        <OperationTile operation={operation} />
        <Column isFlexible>
          {operation.error && <Text variant="label">{formatErrorDetails(operation.error)}</Text>}
          <Text variant="captionStrong" numberOfLines={2}>
            {getTitle(operation)}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {getOutcome(operation)}
          </Text>
        </Column>
      </Row>
      <ButtonRow
        buttons={[
          { label: t('details'), variant: 'outlined', onPress: () => onShowDetails(operation) },
          { label: t('common:retry'), onPress: () => operationEngine.retryOperation(operation.id) },
        ]}
      />
    </Card>
  );
}

export function FinishedOperationRow({ operation, onShowDetails }: FinishedOperationProps): ReactElement {
  const { t } = useTranslation('transfers');
  const { getTitle, getSummary, getProblem } = useOperationDescriber();
  const status = getStatus(operation);
  return (
    <ListRow
      title={getTitle(operation)}
      subtitle={status === 'done' ? getSummary(operation) : getProblem(operation)}
      lineCount={2}
      leading={<OperationTile operation={operation} />}
      trailing={<Badge label={t(`state_${status}`)} accent={STATUS_ACCENTS[status]} />}
      onPress={() => onShowDetails(operation)}
    />
  );
}
