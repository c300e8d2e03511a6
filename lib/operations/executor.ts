import { Mutex } from 'async-mutex';

import { AppError, getErrorDetails, hasErrorCode } from '@/lib/errors';
import type { FileIndex } from '@/lib/file-index/file-index';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import { compensateClockChange } from '@/lib/trash/clock-changes';

import { concludeSteps } from './conclude-steps';
import { collectLockedPaths, type Execution, type Session } from './execution';
import type { Journal } from './journal';
import { createJournalReserve } from './journal-reserve';
import { isOperationActive, type FileOperation, type OperationKind } from './operation';
import type { TaskRunner } from './operation-request';
import type { OperationStore } from './operation-store';
import type { PathSet } from './path-set';
import { cleanUpOperation, runUntilStopped, type Outcome } from './run-operation';
import type { Scheduler } from './scheduler';
import { createSpeedMeter } from './speed-meter';
import { isStepInDoubt } from './step';
import { StepCounter } from './step-counter';

interface ExecutorDependencies extends CoreRuntime {
  fileIndex: FileIndex;
  journal: Journal;
  operationStore: OperationStore;
  scheduler: Scheduler;
  runners: Map<OperationKind, TaskRunner>;
}

/** Connects operations to the journal, the scheduler and the index. */
export interface Executor {
  /** Reads the journal once, and makes room for writing to it. */
  prepareJournal(): Promise<void>;
  prepareRun(): Promise<void>;
  getSession(operationId: string): Session;
  /** Throws `permission_denied` for an operation on a volume while all-files access is missing. */
  requireFileAccess(operationId: string): void;
  /** Queues the unfinished part of an operation, and runs it in the background. */
  enqueueOperation(operationId: string): void;
  /** Removes what a failed operation left behind, and marks it as cancelled. */
  abandonOperation(operationId: string): Promise<void>;
  /** Cleans up after every stopped operation whose volume is mounted. */
  recoverOperations(): Promise<void>;
  replenishReserve(): Promise<void>;
}

export function createExecutor(dependencies: ExecutorDependencies): Executor {
  const { services, lifecycle, database, storageMonitor, fileIndex, journal, scheduler, runners } = dependencies;
  const { store, getOperation, updateOperation } = dependencies.operationStore;
  const reserve = createJournalReserve(dependencies);
  const sessions = new Map<string, Session>();
  const recoveryMutex = new Mutex();
  const loadMutex = new Mutex();
  /** Operations reach the scheduler in the order in which they were queued, however long their steps take to load. */
  const admissionMutex = new Mutex();
  const interruptedIds = new Set<string>();
  let indexUpdates: Promise<unknown> = Promise.resolve();

  lifecycle.stopSignal.addEventListener('abort', () => sessions.forEach((session) => session.controller.abort()));

  function getSession(operationId: string): Session {
    const session = sessions.get(operationId) ?? { controller: new AbortController(), isPausing: false };
    sessions.set(operationId, session);
    return session;
  }

  async function loadOperations(): Promise<void> {
    if (store.getState().isLoaded) return;
    const operations = (await journal.loadOperations()).map((operation): FileOperation => {
      // verifySources is a function, so it did not survive the process that journalled the operation.
      const canRetry = !operation.verifiesSources && (operation.canRetry || isOperationActive(operation));
      if (!isOperationActive(operation)) return { ...operation, canRetry };
      interruptedIds.add(operation.id);
      const error = { code: 'interrupted', parameters: {} } as const;
      return { ...operation, state: 'failed', error, canRetry, bytesPerSecond: null, finishedAt: Date.now() };
    });
    store.setState({ isLoaded: true, operations });
  }

  async function prepareJournal(): Promise<void> {
    await loadMutex.runExclusive(loadOperations);
    await storageMonitor.refreshState();
    await reserve.releaseWhenFull();
  }

  function requireFileAccess(operationId: string): void {
    const { rootPaths, subject } = getOperation(operationId);
    // Without the permission, existing files look absent, and the journal would record them as gone.
    const isDenied = rootPaths.length > 0 && !storageMonitor.store.getState().hasAllFilesAccess;
    if (isDenied) throw new AppError('permission_denied', { name: subject.name });
  }

  async function loadExecution(operationId: string): Promise<Execution> {
    const steps = await journal.loadSteps(operationId);
    const { kind, rootPaths } = getOperation(operationId);
    const stepCounter = new StepCounter();
    await stepCounter.countSteps(steps);
    const measureSpeed = createSpeedMeter();
    return {
      fileWriter: services.fileWriter,
      rootPaths,
      database,
      steps,
      stepCounter,
      session: getSession(operationId),
      runner: runners.get(kind),
      copyMutex: new Mutex(),
      runningBatchCount: 0,
      getOperation: () => getOperation(operationId),
      updateOperation: (changes) => updateOperation(operationId, changes),
      saveSteps: (changedSteps) => journal.saveOperation(getOperation(operationId), changedSteps),
      reportProgress: (doneBytes) =>
        updateOperation(operationId, { doneBytes, bytesPerSecond: measureSpeed(doneBytes, Date.now()) }),
      reportChanges({ removedPaths = [], moves = [], addedPaths = [] }) {
        if (removedPaths.length + moves.length + addedPaths.length === 0) return;
        const update = indexUpdates.then(() => fileIndex.recordChanges({ removedPaths, moves, addedPaths }));
        // The index is a cache that the next scan corrects, so its failure does not fail the operation.
        indexUpdates = update.catch(() => undefined);
      },
      readVolumes: async () => (await storageMonitor.refreshState()).volumes,
      requireFileAccess: () => requireFileAccess(operationId),
    };
  }

  async function finishRun(operationId: string, outcome: Outcome): Promise<void> {
    const { task, totalBytes, fileCount } = getOperation(operationId);
    const isFinal = !outcome.canRetry && outcome.state !== 'paused';
    const changes: Partial<FileOperation> = {
      ...outcome,
      ...(task && outcome.state === 'done' && { doneBytes: totalBytes, doneFileCount: fileCount }),
      // The history is read at each start, so it keeps no list of sources that no retry needs.
      ...(task && isFinal && { task: { ...task, sourcePaths: [], payload: undefined } }),
      bytesPerSecond: null,
      finishedAt: outcome.state === 'paused' ? null : Date.now(),
    };
    try {
      await indexUpdates;
      await prepareJournal();
      await journal.saveOperation({ ...getOperation(operationId), ...changes });
    } finally {
      if (isFinal) sessions.delete(operationId);
      updateOperation(operationId, changes);
    }
  }

  /** A paused copy holds no lock, so its partial file is removed before another operation can take it along. */
  async function removePausedPartials(operationId: string, lockedPaths: PathSet): Promise<void> {
    for (const [otherId, session] of sessions) {
      const partialPath = otherId !== operationId && session.pausedPartial?.path;
      if (!partialPath || !lockedPaths.coversPath(partialPath)) continue;
      session.pausedPartial = undefined;
      const execution = await loadExecution(otherId);
      await concludeSteps(execution, execution.steps.filter(isStepInDoubt));
    }
  }

  async function prepareRun(): Promise<void> {
    await prepareJournal();
    await recoverOperations();
    await database.runTransaction((transaction) => compensateClockChange(transaction, services.uptimeClock));
  }

  async function prepareExecution(operationId: string): Promise<{ execution: Execution; paths: PathSet }> {
    await prepareRun();
    const execution = await loadExecution(operationId);
    return { execution, paths: await collectLockedPaths(execution) };
  }

  async function runWhenScheduled(operationId: string): Promise<Outcome> {
    const { kind, writesBytes } = getOperation(operationId);
    const { execution, paths } = await admissionMutex.runExclusive(() => prepareExecution(operationId));
    const isBulkWriter = writesBytes && !runners.get(kind)?.startsAtOnce;
    const { signal } = execution.session.controller;
    try {
      return await scheduler.runExclusive({ paths, isBulkWriter, signal }, async () => {
        updateOperation(operationId, { state: 'running' });
        await removePausedPartials(operationId, paths);
        return runUntilStopped(execution);
      });
    } catch (error) {
      if (!hasErrorCode(error, 'cancelled')) throw error;
      return cancelExecution(execution);
    }
  }

  async function cancelExecution(execution: Execution): Promise<Outcome> {
    // What cannot be removed now stays in the journal for recovery.
    await cleanUpOperation(execution, false).catch(() => undefined);
    const { task, canUndo } = execution.getOperation();
    return { state: 'cancelled', error: null, canRetry: !task, canUndo };
  }

  function enqueueOperation(operationId: string): void {
    const { kind } = getOperation(operationId);
    Object.assign(getSession(operationId), { controller: new AbortController(), isPausing: false });
    updateOperation(operationId, { state: 'queued', error: null, canRetry: false, finishedAt: null });
    lifecycle.runInBackground(async () => {
      const outcome = await runWhenScheduled(operationId).catch((error: unknown): Outcome => ({
        state: 'failed',
        error: getErrorDetails(error),
        canRetry: true,
        canUndo: false,
      }));
      await finishRun(operationId, outcome);
      if (kind === 'delete') await reserve.replenishReserve();
    });
  }

  async function recoverOperation(operationId: string): Promise<void> {
    await prepareJournal();
    const { state, task } = getOperation(operationId);
    const execution = await loadExecution(operationId);
    const hasUncommittedOutput = task !== null && execution.steps.length > 0;
    await cleanUpOperation(execution, state === 'failed');
    await indexUpdates;
    if (!interruptedIds.has(operationId)) return;
    await execution.saveSteps();
    interruptedIds.delete(operationId);
    if (hasUncommittedOutput && !isOperationActive(getOperation(operationId))) enqueueOperation(operationId);
  }

  function recoverOperations(): Promise<void> {
    return recoveryMutex.runExclusive(async () => {
      await loadMutex.runExclusive(loadOperations);
      for (const operationId of new Set([...interruptedIds, ...(await journal.listUnsettledIds())])) {
        const operation = store.getState().operations.find(({ id }) => id === operationId);
        // A volume that is absent, inaccessible or failing keeps its entries for the next start, mount or operation.
        if (operation && !isOperationActive(operation)) await recoverOperation(operationId).catch(() => undefined);
      }
    });
  }

  return {
    prepareJournal,
    prepareRun,
    getSession,
    requireFileAccess,
    enqueueOperation,
    abandonOperation: (operationId) =>
      recoveryMutex.runExclusive(async () => {
        const execution = await loadExecution(operationId);
        await finishRun(operationId, { ...(await cancelExecution(execution)), canRetry: false });
      }),
    recoverOperations,
    replenishReserve: reserve.replenishReserve,
  };
}
