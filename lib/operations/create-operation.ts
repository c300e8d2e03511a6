import { createId } from '@/lib/create-id';
import { getParentPath } from '@/lib/files/paths';

import type { FileOperation } from './operation';
import type { OperationPlan } from './operation-plan';
import { isCopyStep, isDirectoryStep, type Step } from './step';
import { StepCounter } from './step-counter';

type Description = Pick<FileOperation, 'kind' | 'subject' | 'itemCount' | 'destinationDirectory' | 'rootPaths'>;

async function createOperation(description: Description, steps: Step[]): Promise<FileOperation> {
  return {
    ...description,
    ...(await new StepCounter().countSteps(steps)),
    id: createId(),
    state: 'queued',
    peerName: null,
    bytesPerSecond: null,
    error: null,
    writesBytes: steps.some(isCopyStep),
    verifiesSources: false,
    canRetry: false,
    canUndo: false,
    task: null,
    createdAt: Date.now(),
    finishedAt: null,
  };
}

export async function createPlannedOperation(plan: OperationPlan, steps: Step[]): Promise<FileOperation> {
  const { kind, items, destinationDirectory, rootPaths, task } = plan;
  const subject = task?.subject ?? items[0].source;
  const operation = await createOperation(
    { kind, subject, itemCount: task ? (task.itemCount ?? 1) : items.length, destinationDirectory, rootPaths },
    steps,
  );
  if (!task) return { ...operation, verifiesSources: plan.verifySources !== undefined };
  const { sourcePaths, payload, totalBytes, fileCount, requiredBytes = totalBytes, peerName = null } = task;
  const conflicts = plan.conflicts.map(({ existing, resolution }) => ({ existing, resolution }));
  const taskRecord = { sourcePaths, payload, requiredBytes, conflicts, stagingDirectory: null };
  return { ...operation, totalBytes, fileCount, peerName, writesBytes: true, task: taskRecord };
}

export function createUndoOperation(
  { kind, subject, itemCount, rootPaths }: FileOperation,
  steps: Step[],
): Promise<FileOperation> {
  const description = { subject, itemCount, rootPaths, destinationDirectory: null };
  if (kind === 'trash') return createOperation({ ...description, kind: 'restore' }, steps);
  const renamedFile = kind === 'rename' ? steps.find((step) => !isDirectoryStep(step))?.source : undefined;
  const destinationDirectory = kind === 'move' ? getParentPath(subject.path) : null;
  return createOperation({ ...description, kind, subject: renamedFile ?? subject, destinationDirectory }, steps);
}
