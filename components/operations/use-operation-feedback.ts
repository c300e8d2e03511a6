import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/runtime';
import { useShowSnackbar, type SnackbarMessage } from '@/contexts/snackbar';
import { useStackNavigation } from '@/hooks/use-navigation';
import { useOperationDescriber } from '@/hooks/use-operations';
import { useRunAction } from '@/hooks/use-run-action';
import type { FileOperation } from '@/lib/operations/operation';

/** Work that ends sooner than this shows only its result. */
const PROGRESS_DELAY_MS = 600;

interface OperationFeedback {
  /** Shows the progress and then the result of an operation in the snackbar. Resolves when it has ended. */
  followOperation(operationId: string): Promise<FileOperation>;
  /** Says that the files are being checked, if `work` takes long enough to be noticed. */
  followPreparation<Result>(work: Promise<Result>): Promise<Result>;
  undoOperation(operationId: string): void;
}

export function useOperationFeedback(): OperationFeedback {
  const { t } = useTranslation(['transfers', 'common']);
  const { operationEngine } = useRuntime();
  const navigation = useStackNavigation();
  const showSnackbar = useShowSnackbar();
  const runAction = useRunAction();
  const { getTitle, getOutcome, getProblem } = useOperationDescriber();
  const viewAction = { label: t('view'), onPress: () => navigation.navigate('Transfers') };

  function showResult(operation: FileOperation, offersUndo: boolean): void {
    if (operation.state === 'failed') showSnackbar({ text: getProblem(operation), action: viewAction });
    if (operation.state !== 'done') return;
    const undoAction = { label: t('common:undo'), onPress: () => undoOperation(operation.id) };
    showSnackbar({
      text: operation.skippedFileCount > 0 ? `${getTitle(operation)}. ${getOutcome(operation)}` : getTitle(operation),
      action: offersUndo && operation.canUndo ? undoAction : undefined,
    });
  }

  function showMessageWhenSlow<Result>(work: Promise<Result>, getMessage: () => SnackbarMessage): Promise<Result> {
    const timer = setTimeout(() => showSnackbar(getMessage()), PROGRESS_DELAY_MS);
    return work.finally(() => clearTimeout(timer));
  }

  async function followOperation(operationId: string, offersUndo = true): Promise<FileOperation> {
    const operation = await showMessageWhenSlow(operationEngine.waitForOperation(operationId), () => ({
      text: getTitle(operationEngine.getOperation(operationId)),
      action: viewAction,
    }));
    showResult(operation, offersUndo);
    return operation;
  }

  function undoOperation(operationId: string): void {
    runAction(async () => followOperation(await operationEngine.undoOperation(operationId), false));
  }

  return {
    followOperation,
    followPreparation: (work) => showMessageWhenSlow(work, () => ({ text: t('preparing') })),
    undoOperation,
  };
}
