import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/runtime';
import { useShowSnackbar, type SnackbarMessage } from '@/contexts/snackbar';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useOperationDescriber } from '@/hooks/use-operations';
import { useRunAction } from '@/hooks/use-run-action';
import { hasOutput, type FileOperation } from '@/lib/operations/operation';

/** Work that ends sooner than this shows only its result. */
const PROGRESS_DELAY_MS = 600;

type GetAction = (operation: FileOperation) => SnackbarMessage['action'];

interface OperationFeedback {
  /** Shows the progress and then the result of an operation in the snackbar. Resolves when it has ended. */
  followOperation(operationId: string): Promise<FileOperation>;
  /** Says that the files are being checked, if `work` takes long enough to be noticed. */
  followPreparation<Result>(work: Promise<Result>): Promise<Result>;
  undoOperation(operationId: string): void;
  /** Opens Browse at the first file or directory that the operation wrote. */
  showOutput(operation: FileOperation): void;
}

export function useOperationFeedback(): OperationFeedback {
  const { t } = useTranslation(['transfers', 'common']);
  const { operationEngine } = useRuntime();
  const navigation = useStackNavigation();
  const showSnackbar = useShowSnackbar();
  const runAction = useRunAction();
  const { getTitle, getOutcome, getProblem } = useOperationDescriber();
  const viewAction = { label: t('view'), onPress: () => navigation.navigate('Transfers') };

  function showOutput({ id, destinationDirectory }: FileOperation): void {
    runAction(async () => {
      const [revealedPath] = await operationEngine.listOutputPaths(id);
      const params = revealedPath ? { revealedPath } : { directoryPath: destinationDirectory ?? undefined };
      navigation.popTo('Tabs', { screen: 'Browse', params });
    });
  }

  function showResult(operation: FileOperation, getAction?: GetAction): void {
    if (operation.state === 'failed') showSnackbar({ text: getProblem(operation), action: viewAction });
    if (operation.state !== 'done') return;
    showSnackbar({
      text: operation.skippedFileCount > 0 ? `${getTitle(operation)}. ${getOutcome(operation)}` : getTitle(operation),
      action: getAction?.(operation),
    });
  }

  function showMessageWhenSlow<Result>(work: Promise<Result>, getMessage: () => SnackbarMessage): Promise<Result> {
    const timer = setTimeout(() => showSnackbar(getMessage()), PROGRESS_DELAY_MS);
    return work.finally(() => clearTimeout(timer));
  }

  async function followOperation(operationId: string, getAction?: GetAction): Promise<FileOperation> {
    const operation = await showMessageWhenSlow(operationEngine.waitForOperation(operationId), () => ({
      text: getTitle(operationEngine.getOperation(operationId)),
      action: viewAction,
    }));
    showResult(operation, getAction);
    return operation;
  }

  function undoOperation(operationId: string): void {
    runAction(async () => followOperation(await operationEngine.undoOperation(operationId)));
  }

  function getResultAction(operation: FileOperation): SnackbarMessage['action'] {
    if (operation.canUndo) return { label: t('common:undo'), onPress: () => undoOperation(operation.id) };
    return hasOutput(operation) ? { label: t('showDirectory'), onPress: () => showOutput(operation) } : undefined;
  }

  return {
    followOperation: (operationId) => followOperation(operationId, getResultAction),
    followPreparation: (work) => showMessageWhenSlow(work, () => ({ text: t('preparing') })),
    undoOperation,
    showOutput,
  };
}
