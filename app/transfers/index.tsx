import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveOperationCard } from '@/components/operations/active-operation-card';
import { NotificationNotice } from '@/components/operations/notification-notice';
import { useOperationFeedback } from '@/components/operations/use-operation-feedback';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { FadeIn } from '@/components/ui/motion';
import { FullBleed, Screen, ScrollContent } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useRuntime } from '@/contexts/runtime';
import { useOpenSheet } from '@/contexts/sheets';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useOperations } from '@/hooks/use-operations';
import { useRunAction } from '@/hooks/use-run-action';
import { isOperationActive, isOperationComplete, type FileOperation } from '@/lib/operations/operation';

import { FailedOperationCard, FinishedOperationRow } from './finished-operations';
import { OperationDetailsSheet, type OperationCommand } from './operation-details-sheet';

function useShowDetails(): (operation: FileOperation) => void {
  const { operationEngine } = useRuntime();
  const openSheet = useOpenSheet();
  const runAction = useRunAction();
  const { undoOperation, showOutput } = useOperationFeedback();

  return (operation) =>
    runAction(async () => {
      const { id } = operation;
      const steps = isOperationComplete(operation) ? [] : await operationEngine.listSteps(id);
      const command = await openSheet<OperationCommand>((closeSheet) => (
        <OperationDetailsSheet operation={operation} steps={steps} onClose={closeSheet} />
      ));
      if (command === 'retry') operationEngine.retryOperation(id);
      if (command === 'undo') undoOperation(id);
      if (command === 'dismiss') await operationEngine.dismissOperation(id);
      if (command === 'showDirectory') showOutput(operation);
    });
}

/** The cards are siblings across sections, so that one keeps TalkBack's focus when its state changes. */
function ActiveSections({ operations }: { operations: FileOperation[] }): ReactElement {
  const { t } = useTranslation('transfers');
  const titlesByState = { running: t('running'), paused: t('state_paused'), queued: t('state_queued') };
  return (
    <>
      <NotificationNotice text={t('notificationsOff')} />
      {Object.entries(titlesByState).flatMap(([state, title]) => {
        const cards = operations
          .filter((operation) => operation.state === state)
          .map((operation) => (
            <FadeIn key={operation.id}>
              <ActiveOperationCard operation={operation} />
            </FadeIn>
          ));
        return cards.length > 0 ? [<SectionHeader key={state} title={title} />, ...cards] : [];
      })}
    </>
  );
}

function FinishedSection({ operations }: { operations: FileOperation[] }): ReactElement {
  const { t } = useTranslation('transfers');
  const { operationEngine } = useRuntime();
  const runAction = useRunAction();
  const showDetails = useShowDetails();
  const failures = operations.filter(
    (operation) => operation.state === 'failed' && operationEngine.offersRetry(operation),
  );
  const others = operations.filter((operation) => !failures.includes(operation));

  async function dismissOthers(): Promise<void> {
    for (const { id } of others) await operationEngine.dismissOperation(id);
  }

  const clearAction = { label: t('clearFinished'), onPress: () => runAction(dismissOthers) };
  return (
    <>
      <SectionHeader title={t('finished')} action={others.length > 0 ? clearAction : undefined} />
      {failures.map((operation) => (
        <FadeIn key={operation.id}>
          <FailedOperationCard operation={operation} onShowDetails={showDetails} />
        </FadeIn>
      ))}
      <FullBleed>
        {others.map((operation) => (
          <FinishedOperationRow key={operation.id} operation={operation} onShowDetails={showDetails} />
        ))}
      </FullBleed>
    </>
  );
}

function TransfersContent(): ReactElement {
  const { t } = useTranslation('transfers');
  const navigation = useStackNavigation();
  const { isLoaded, operations, loadError, retryLoad } = useOperations();
  if (!isLoaded) return loadError ? <ErrorState error={loadError} onRetry={retryLoad} /> : <SkeletonRows />;
  if (operations.length === 0) {
    return (
      <EmptyState
        icon="swap-vert"
        accent="cyan"
        cornerIcon="folder"
        cornerAccent="yellow"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        action={{ label: t('browseFiles'), onPress: () => navigation.popTo('Tabs', { screen: 'Browse' }) }}
      />
    );
  }
  // Oldest first, which is the order in which they run.
  const activeOperations = operations.filter(isOperationActive).reverse();
  const finishedOperations = operations.filter((operation) => !isOperationActive(operation));
  return (
    <ScrollContent>
      {activeOperations.length > 0 && <ActiveSections operations={activeOperations} />}
      {finishedOperations.length > 0 && <FinishedSection operations={finishedOperations} />}
    </ScrollContent>
  );
}

export function TransfersScreen(): ReactElement {
  const { t } = useTranslation('transfers');
  return (
    <Screen header={<Header title={t('title')} />}>
      <TransfersContent />
    </Screen>
  );
}
