import { getErrorDetails, type ErrorDetails } from '@/lib/errors';
import { updateTrashRecords } from '@/lib/trash/update-trash-records';

import { concludeSteps } from './conclude-steps';
import { executeSteps, removeEmptyDirectories } from './execute-steps';
import { removeStagingDirectory, stageTask } from './execute-task';
import type { Execution } from './execution';
import type { FileOperation, OperationKind } from './operation';
import type { TaskRunner } from './operation-request';
import { isDirectoryStep, isStepFinished, isStepInDoubt } from './step';

const UNDOABLE_KINDS: OperationKind[] = ['move', 'rename', 'trash'];

export type Outcome = Pick<FileOperation, 'state' | 'error' | 'canRetry' | 'canUndo'>;

/**
 * Removes what a stopped operation left behind: partial files, empty directories, and its staging directory unless a
 * retry can commit it. It runs after each run, and again in recovery if it rejects.
 */
export async function cleanUpOperation(execution: Execution, mayRetry: boolean): Promise<void> {
  const { steps, session, database } = execution;
  session.pausedPartial = undefined;
  execution.requireFileAccess();
  await concludeSteps(execution, steps.filter(isStepInDoubt));
  const isComplete = steps.every(isStepFinished);
  if (!isComplete) await removeEmptyDirectories(execution);
  if (isComplete || !mayRetry) await removeStagingDirectory(execution);
  await updateTrashRecords(execution, database, steps);
}

function getOutcome(execution: Execution, failure: ErrorDetails | undefined): Outcome {
  const { steps, runner } = execution;
  const hasDoneStep = steps.some((step) => step.state === 'done' && !isDirectoryStep(step));
  const canUndo = hasDoneStep && UNDOABLE_KINDS.includes(execution.getOperation().kind);
  if (failure?.code === 'cancelled') return { state: 'cancelled', error: null, canRetry: !runner, canUndo };
  if (!steps.every(isStepFinished) || (failure && steps.length === 0)) {
    const error = failure ?? steps.find((step) => step.error && !isStepFinished(step))?.error ?? null;
    return { state: 'failed', error, canRetry: true, canUndo };
  }
  const error = steps.find((step) => step.error)?.error ?? null;
  return { state: error && !hasDoneStep ? 'failed' : 'done', error, canRetry: false, canUndo };
}

/** Runs the unfinished part of an operation. Every failure becomes part of the outcome. */
export async function runUntilStopped(execution: Execution): Promise<Outcome> {
  const { task } = execution.getOperation();
  const { session } = execution;
  let failure: ErrorDetails | undefined;
  try {
    execution.requireFileAccess();
    if (task && execution.steps.length === 0) await stageTask(execution, task, execution.runner as TaskRunner);
    // A commit only renames, and stopping it would leave half of the output.
    await executeSteps(execution, task ? undefined : session.controller.signal);
  } catch (error) {
    failure = getErrorDetails(error);
  }
  if (failure?.code === 'cancelled' && session.isPausing) {
    return { state: 'paused', error: null, canRetry: false, canUndo: false };
  }
  try {
    await cleanUpOperation(execution, failure?.code !== 'cancelled');
  } catch (error) {
    // The journal still lists what is left, for recovery. An ejection explains the failure better than its symptom.
    const cleanUpFailure = getErrorDetails(error);
    if (failure && failure.code !== 'cancelled' && cleanUpFailure.code === 'volume_removed') failure = cleanUpFailure;
  }
  return getOutcome(execution, failure);
}
