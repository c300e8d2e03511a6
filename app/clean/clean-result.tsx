import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CLEAN_ILLUSTRATION } from '@/components/clean/suggestion-card';
import { useOperationFeedback } from '@/components/operations/use-operation-feedback';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { usePrompts } from '@/components/ui/prompts';
import { Padded, Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/contexts/runtime';
import { useDuplicateScan, useTrashedBatch } from '@/hooks/use-cleaner';
import { useFormatters } from '@/hooks/use-locale';
import { useStackNavigation, type StackScreenProps } from '@/hooks/use-navigation';
import { useOperationDescriber, useOperations } from '@/hooks/use-operations';
import { useVolumes } from '@/hooks/use-storage';
import { getUsedBytes } from '@/lib/cleaner/storage-breakdown';
import { sumBy } from '@/lib/collections';
import { AppError } from '@/lib/errors';
import { getProgressRatio, isOperationActive, type FileOperation } from '@/lib/operations/operation';
import type { TrashItem } from '@/lib/trash/trash-item';

function getBatchBytes(items: readonly TrashItem[]): number {
  return sumBy(items, (item) => item.sizeBytes);
}

function Running({ operation }: { operation: FileOperation }): ReactElement {
  const { t } = useTranslation(['clean', 'common']);
  const { operationEngine } = useRuntime();
  const { verifiedRatio } = useDuplicateScan();
  const title = t(verifiedRatio === null ? 'cleaningTitle' : 'comparingFiles');
  return (
    <EmptyState icon="cleaning-services" accent="cyan" title={title} message={t('cleaningMessage')}>
      <Column gap="md" style={styles.fullWidth}>
        <ProgressBar ratio={verifiedRatio ?? getProgressRatio(operation)} label={title} />
        <Button
          label={t('common:cancel')}
          variant="outlined"
          onPress={() => operationEngine.cancelOperation(operation.id)}
        />
      </Column>
    </EmptyState>
  );
}

/** The free space that the system reports for the volumes of `operation`. */
function MeasuredSpace({ operation }: { operation: FileOperation }): ReactElement {
  const { t } = useTranslation('clean');
  const { formatBytes, formatVolumeName } = useFormatters();
  const volumes = useVolumes().filter((volume) => operation.rootPaths.includes(volume.rootPath));
  return (
    <Card variant="primary" style={styles.fullWidth}>
      {volumes.map((volume) => (
        <Column key={volume.id} gap="sm">
          <Row gap="sm" justify="space-between" wraps>
            <Text variant="label">{formatVolumeName(volume)}</Text>
            <Text variant="labelStrong">{t('freeSpace', { size: formatBytes(volume.freeBytes) })}</Text>
          </Row>
          <ProgressBar ratio={getUsedBytes(volume) / volume.totalBytes} label={formatVolumeName(volume)} />
        </Column>
      ))}
    </Card>
  );
}

function Finished({ operation, items }: { operation: FileOperation; items: TrashItem[] }): ReactElement {
  const { t } = useTranslation(['clean', 'common']);
  const { trash, storageMonitor } = useRuntime();
  const { formatBytes, formatError } = useFormatters();
  const { getProblem } = useOperationDescriber();
  const { requestConfirmation } = usePrompts();
  const { undoOperation } = useOperationFeedback();
  const navigation = useStackNavigation();
  const deletion = useMutation({
    async mutationFn(): Promise<number> {
      const { state, error } = await trash.deleteItems(items);
      await storageMonitor.refreshState();
      if (state !== 'done' || error) throw new AppError(error?.code ?? 'cancelled', error?.parameters);
      return getBatchBytes(items);
    },
  });
  const doneButton = { label: t('common:done'), variant: 'outlined', onPress: navigation.goBack } as const;

  async function confirmDeletion(): Promise<void> {
    const confirmation = {
      title: t('deleteBatchTitle', { count: items.length }),
      message: t('deleteBatchMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) deletion.mutate();
  }

  function undoBatch(): void {
    undoOperation(operation.id);
    navigation.goBack();
  }

  if (deletion.isSuccess) {
    return (
      <>
        <EmptyState
          {...CLEAN_ILLUSTRATION}
          title={t('freedTitle', { size: formatBytes(deletion.data) })}
          message={t('freedMessage')}
        >
          <MeasuredSpace operation={operation} />
        </EmptyState>
        <Padded>
          <Button {...doneButton} variant="primary" />
        </Padded>
      </>
    );
  }

  const problems = [
    operation.state === 'failed' && getProblem(operation),
    operation.skippedFileCount > 0 && t('skippedFiles', { count: operation.skippedFileCount }),
    deletion.error !== null && formatError(deletion.error),
  ].filter((problem) => problem !== false);
  const hasBatch = items.length > 0 || deletion.isPending;
  return (
    <>
      <EmptyState
        icon="delete"
        accent="orange"
        cornerIcon={hasBatch ? 'check' : 'priority-high'}
        cornerAccent={hasBatch ? 'green' : 'red'}
        title={hasBatch ? t('trashedTitle', { count: operation.doneFileCount }) : t('nothingTrashedTitle')}
        message={hasBatch ? t('trashedMessage', { size: formatBytes(getBatchBytes(items)) }) : t('common:filesAreSafe')}
      >
        <Column gap="sm" style={styles.fullWidth}>
          {problems.map((problem) => (
            <Notice key={problem} icon="info-outline" accent="yellow" text={problem} />
          ))}
        </Column>
      </EmptyState>
      <Padded>
        {hasBatch && (
          <Button label={t('deleteBatch')} isLoading={deletion.isPending} onPress={() => void confirmDeletion()} />
        )}
        <ButtonRow
          buttons={
            hasBatch && operation.canUndo
              ? [
                  { label: t('common:undo'), variant: 'outlined', isDisabled: deletion.isPending, onPress: undoBatch },
                  doneButton,
                ]
              : [doneButton]
          }
        />
      </Padded>
    </>
  );
}

function Outcome({ operation }: { operation: FileOperation }): ReactElement {
  const { data: items, error, refetch } = useTrashedBatch(operation.id);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return items ? <Finished operation={operation} items={items} /> : <SkeletonRows rowCount={3} />;
}

export function CleanResultScreen({ route }: StackScreenProps<'CleanResult'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { operations, isLoaded } = useOperations();
  const operation = operations.find(({ id }) => id === route.params.operationId);
  // Restored navigation state can name an operation that has left the journal.
  useEffect(() => {
    if (isLoaded && !operation) navigation.goBack();
  }, [isLoaded, operation, navigation]);

  function renderContent(): ReactElement {
    if (!operation) return <SkeletonRows rowCount={3} />;
    return isOperationActive(operation) ? <Running operation={operation} /> : <Outcome operation={operation} />;
  }

  return <Screen header={<Header title={t('tab_Clean')} />}>{renderContent()}</Screen>;
}

const styles = StyleSheet.create({ fullWidth: { alignSelf: 'stretch' } });
