import { useRuntime } from '@/contexts/runtime';
import { useOpenSheet } from '@/contexts/sheets';
import { useShowSnackbar } from '@/contexts/snackbar';
import { useFormatters } from '@/hooks/use-locale';
import type { ConflictResolution, FileOperation } from '@/lib/operations/operation';
import { resolveConflicts, type OperationPlan } from '@/lib/operations/operation-plan';
import type { OperationRequest } from '@/lib/operations/operation-request';

import { ConflictSheet } from './conflict-sheet';
import { useConfirmPlan, type PlanPresentation } from './use-confirm-plan';
import { useOperationFeedback } from './use-operation-feedback';

export interface RunOptions extends PlanPresentation {
  /** The caller shows the progress and result instead of the snackbar. */
  isSilent?: boolean;
  onStart?(operationId: string): void;
  /** Called instead of onStart when the user skips every item. */
  onSkipAll?(): void;
}

/** Resolves when the operation has ended, or to `undefined` when it was dismissed or refused. It never rejects. */
export type RunOperation = (request: OperationRequest, options?: RunOptions) => Promise<FileOperation | undefined>;

/** Returns the whole flow of a change: plan, conflict sheet, Confirm sheet, execution and snackbar. */
export function useRunOperation(): RunOperation {
  const { operationEngine } = useRuntime();
  const openSheet = useOpenSheet();
  const showSnackbar = useShowSnackbar();
  const { formatError } = useFormatters();
  const confirmPlan = useConfirmPlan();
  const { followOperation, followPreparation } = useOperationFeedback();

  async function askAboutConflicts(plan: OperationPlan, options: RunOptions): Promise<OperationPlan | undefined> {
    if (plan.conflicts.length === 0) return plan;
    const resolutions = await openSheet<ConflictResolution[]>((closeSheet) => (
      <ConflictSheet conflicts={plan.conflicts} onClose={closeSheet} />
    ));
    if (!resolutions) return undefined;
    const itemCount = plan.task?.outputs?.length ?? plan.items.length;
    const isAllSkipped = resolutions.filter((resolution) => resolution === 'skip').length === itemCount;
    if (!isAllSkipped) return resolveConflicts(plan, resolutions);
    options.onSkipAll?.();
    return undefined;
  }

  async function runOperation(request: OperationRequest, options: RunOptions): Promise<FileOperation | undefined> {
    const resolvedPlan = await askAboutConflicts(
      await followPreparation(operationEngine.planOperation(request)),
      options,
    );
    // The system picker has already shown the documents of an import.
    const skipsConfirmation = options.skipsConfirmation || request.kind === 'import';
    const plan = resolvedPlan && (await confirmPlan(resolvedPlan, { ...options, skipsConfirmation }));
    if (!plan) return undefined;
    const operationId = await followPreparation(operationEngine.executePlan(plan));
    options.onStart?.(operationId);
    return options.isSilent ? operationEngine.waitForOperation(operationId) : followOperation(operationId);
  }

  return (request, options = {}) =>
    runOperation(request, options).catch((error: unknown) => {
      showSnackbar({ text: formatError(error) });
      return undefined;
    });
}
