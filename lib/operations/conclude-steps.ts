import { listPathChanges, type Execution } from './execution';
import { settleSteps } from './settle-steps';
import { isStepInDoubt, type Step } from './step';

async function updateTotals(execution: Execution, changedSteps: Step[]): Promise<void> {
  // The steps of a task only commit its output, and its runner has reported the totals.
  if (execution.getOperation().task) return;
  const totals = await execution.stepCounter.countSteps(changedSteps);
  // The totals leave out what a running batch has copied so far.
  const { doneBytes } = execution.runningBatchCount > 0 ? execution.getOperation() : totals;
  execution.updateOperation({ ...totals, doneBytes });
  execution.reportProgress(doneBytes);
}

/** Settles what is in doubt, then journals `steps` and reports their changes, even when settling fails. */
export async function concludeSteps(execution: Execution, steps: Step[]): Promise<void> {
  if (steps.length === 0) return;
  try {
    await settleSteps(execution, steps.filter(isStepInDoubt));
  } finally {
    execution.reportChanges(listPathChanges(steps));
    await updateTotals(execution, steps);
    await execution.saveSteps(steps);
  }
}
