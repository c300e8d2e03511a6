import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';

import { AppError } from '@/lib/errors';
import type { FileIndex } from '@/lib/file-index/file-index';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import type { PathPair } from '@/lib/services/operations/file-writer';
import { subscribeToMounts } from '@/lib/volumes/subscribe-to-mounts';
import { findVolumeOfPath } from '@/lib/volumes/volume';

import { buildSteps } from './build-steps';
import { createPlannedOperation, createUndoOperation } from './create-operation';
import { createDirectory, createTextFileRequest, createTextFileRunner } from './direct-writes';
import type { Session } from './execution';
import { createExecutor } from './executor';
import { createJournal } from './journal';
import { canPauseOperation, isOperationActive, type FileOperation, type OperationKind } from './operation';
import { measureRequiredSpace, requireCapacity, type OperationPlan } from './operation-plan';
import type { OperationRequest, TaskKind, TaskRunner } from './operation-request';
import { createOperationStore, type OperationsState } from './operation-store';
import { planOperation } from './plan-operation';
import { buildUndoSteps } from './plan-undo';
import { createScheduler, type Scheduler } from './scheduler';
import type { Step } from './step';
import { getFinishedFiles, getOutputPaths } from './step-results';
import { connectTransferNotifications } from './transfer-notifications';

/** The number of finished operations that the journal keeps. */
const HISTORY_LENGTH = 50;

/** Makes every change to the user's files. docs/data-safety.md describes its guarantees. */
export interface OperationEngine extends Scheduler {
  store: StoreApi<OperationsState>;
  /** Throws when the operation has left the history. */
  getOperation(operationId: string): FileOperation;
  /** Reads the disk and returns what `request` would do. Rejects a request that cannot succeed. */
  planOperation(request: OperationRequest): Promise<OperationPlan>;
  /** Journals and queues `plan`, and returns the operation id. Rejects, with no change, when it does not fit. */
  executePlan(plan: OperationPlan): Promise<string>;
  /** Resolves when the operation is done, failed or cancelled. */
  waitForOperation(operationId: string): Promise<FileOperation>;
  /** Plans, executes and waits, keeping both files in every conflict. */
  runOperation(request: OperationRequest): Promise<FileOperation>;
  pauseOperation(operationId: string): void;
  resumeOperation(operationId: string): void;
  /** Stops an active operation, or gives up a failed one. Finished files stay. */
  cancelOperation(operationId: string): void;
  /** Runs the unfinished part again. `secret` replaces that of a task. */
  retryOperation(operationId: string, secret?: string): void;
  /** Returns whether Transfers should offer Retry. */
  offersRetry(operation: FileOperation): boolean;
  /** Reverses a move, rename or trash as a new operation, and returns its id. */
  undoOperation(operationId: string): Promise<string>;
  /** Removes a finished operation from the history, unless an absent volume still holds its partial files. */
  dismissOperation(operationId: string): Promise<void>;
  listSteps(operationId: string): Promise<Step[]>;
  /** Returns the top-level files and directories that the operation wrote to. */
  listOutputPaths(operationId: string): Promise<string[]>;
  /** Returns what was copied, renamed or trashed, and where it is now. A directory that was renamed whole is one entry. */
  listFinishedFiles(operationId: string): Promise<PathPair[]>;
  /** Returns the new path. Rejects an invalid or taken name. */
  createDirectory(parentPath: string, name: string): Promise<string>;
  /** Writes `name`, or "name (1)" when it is taken, and returns the path. */
  createTextFile(directoryPath: string, name: string, text: string): Promise<string>;
  registerRunner(kind: TaskKind, runner: TaskRunner): void;
  /** Removes what stopped operations left on the mounted volumes. It runs at start and on each mount. */
  recoverOperations(): Promise<void>;
  /** What precedes each operation and purge: room for the journal, recovery, and the check for a changed date. */
  prepareRun(): Promise<void>;
}

export function createOperationEngine(dependencies: CoreRuntime & { fileIndex: FileIndex }): OperationEngine {
  const { services, lifecycle, database, storageMonitor } = dependencies;
  const { fileWriter } = services;
  const journal = createJournal(database);
  const scheduler = createScheduler();
  const operationStore = createOperationStore();
  const runners = new Map<OperationKind, TaskRunner>([['write', createTextFileRunner(fileWriter)]]);
  const executor = createExecutor({ ...dependencies, journal, operationStore, scheduler, runners });
  const { store, getOperation, updateOperation, waitForOperation } = operationStore;
  /** Operations are queued in the order in which they were confirmed, however long their steps take to build. */
  const submissionMutex = new Mutex();

  async function deleteSettledOperations(operationIds: string[]): Promise<void> {
    if (operationIds.length === 0) return;
    const unsettledIds = await journal.listUnsettledIds();
    const settledIds = operationIds.filter((id) => !unsettledIds.includes(id));
    await journal.deleteOperations(settledIds);
    operationStore.removeOperations(settledIds);
  }

  function startOperation(operation: FileOperation, session: Partial<Session> = {}): string {
    operationStore.addOperation(operation);
    Object.assign(executor.getSession(operation.id), session);
    executor.enqueueOperation(operation.id);
    return operation.id;
  }

  async function submitPlan(plan: OperationPlan): Promise<string> {
    if (plan.items.length === 0 && !plan.task) throw new AppError('nothing_selected');
    await executor.prepareJournal();
    const volume = findVolumeOfPath(storageMonitor.store.getState().volumes, plan.destinationDirectory ?? '');
    requireCapacity(volume, await measureRequiredSpace(plan));
    const steps = await buildSteps({ fileWriter, rootPaths: plan.rootPaths }, plan);
    const finishedOperations = store.getState().operations.filter((other) => !isOperationActive(other));
    await deleteSettledOperations(finishedOperations.slice(HISTORY_LENGTH).map(({ id }) => id));
    const operation = await createPlannedOperation(plan, steps);
    await journal.saveOperation(operation, steps);
    const { verifySources, keptPaths, task } = plan;
    return startOperation(operation, { verifySources, keptPaths, secret: task?.secret });
  }

  function executePlan(plan: OperationPlan): Promise<string> {
    return submissionMutex.runExclusive(() => submitPlan(plan));
  }

  async function runOperation(request: OperationRequest): Promise<FileOperation> {
    return waitForOperation(await executePlan(await planOperation(dependencies, request)));
  }

  function abortRun(operationId: string, isPausing: boolean): void {
    const session = executor.getSession(operationId);
    session.isPausing = isPausing;
    session.controller.abort();
  }

  function abandonFailure(operationId: string): Promise<void> {
    updateOperation(operationId, { canRetry: false });
    return executor.abandonOperation(operationId);
  }

  function cancelOperation(operationId: string): void {
    const operation = getOperation(operationId);
    // A paused operation is queued again, so that its run ends, and cleans up, like any other.
    if (operation.state === 'paused') executor.enqueueOperation(operationId);
    if (isOperationActive(operation)) abortRun(operationId, false);
    if (operation.state === 'failed') lifecycle.runInBackground(() => abandonFailure(operationId));
  }

  async function submitUndo(operation: FileOperation): Promise<string> {
    const { id, rootPaths } = operation;
    await executor.prepareJournal();
    executor.requireFileAccess(id);
    await executor.recoverOperations();
    const steps = await buildUndoSteps({ fileWriter, rootPaths }, database, id, await journal.loadSteps(id));
    if (steps.length === 0) throw new AppError('nothing_to_undo');
    const undo = await createUndoOperation(operation, steps);
    await journal.saveUndo(getOperation(id), undo, steps);
    return startOperation(undo);
  }

  async function undoOperation(operationId: string): Promise<string> {
    const operation = getOperation(operationId);
    if (!operation.canUndo || isOperationActive(operation)) throw new AppError('nothing_to_undo');
    updateOperation(operationId, { canUndo: false, canRetry: false });
    try {
      return await submissionMutex.runExclusive(() => submitUndo(operation));
    } catch (error) {
      updateOperation(operationId, { canUndo: true, canRetry: operation.canRetry });
      throw error;
    }
  }

  async function dismissOperation(operationId: string): Promise<void> {
    const operation = getOperation(operationId);
    if (isOperationActive(operation)) return;
    if (operation.state === 'failed') await abandonFailure(operationId);
    await deleteSettledOperations([operationId]);
  }

  async function listOutputPaths(operationId: string): Promise<string[]> {
    return getOutputPaths(await journal.loadSteps(operationId), getOperation(operationId).destinationDirectory);
  }

  async function createTextFile(directoryPath: string, name: string, text: string): Promise<string> {
    const { id, error } = await runOperation(createTextFileRequest(directoryPath, name, text));
    const [path] = await listOutputPaths(id);
    await dismissOperation(id);
    if (!path) throw new AppError(error?.code ?? 'cancelled', error?.parameters);
    return path;
  }

  lifecycle.addStartupTask(async () => {
    await executor.recoverOperations();
    await executor.replenishReserve();
  });
  subscribeToMounts(storageMonitor, () => lifecycle.runInBackground(executor.recoverOperations));

  const engine: OperationEngine = {
    store,
    getOperation,
    runExclusive: scheduler.runExclusive,
    planOperation: (request) => planOperation(dependencies, request),
    executePlan,
    waitForOperation,
    runOperation,
    pauseOperation(operationId) {
      if (canPauseOperation(getOperation(operationId))) abortRun(operationId, true);
    },
    resumeOperation(operationId) {
      if (getOperation(operationId).state === 'paused') executor.enqueueOperation(operationId);
    },
    cancelOperation,
    retryOperation(operationId, secret) {
      if (!getOperation(operationId).canRetry) return;
      if (secret !== undefined) executor.getSession(operationId).secret = secret;
      executor.enqueueOperation(operationId);
    },
    offersRetry: ({ canRetry, kind }) => canRetry && !runners.get(kind)?.hidesRetry,
    undoOperation,
    dismissOperation,
    listSteps: journal.loadSteps,
    listOutputPaths,
    listFinishedFiles: async (operationId) => getFinishedFiles(await journal.loadSteps(operationId)),
    createDirectory: (parentPath, name) => createDirectory(dependencies, parentPath, name),
    createTextFile,
    registerRunner: (kind, runner) => void runners.set(kind, runner),
    recoverOperations: executor.recoverOperations,
    prepareRun: executor.prepareRun,
  };
  connectTransferNotifications(dependencies, engine);
  return engine;
}
