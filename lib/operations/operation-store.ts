import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError } from '@/lib/errors';

import { isOperationActive, type FileOperation } from './operation';

export interface OperationsState {
  /** False until the journal has been read. */
  isLoaded: boolean;
  /** Newest first. */
  operations: FileOperation[];
}

export interface OperationStore {
  store: StoreApi<OperationsState>;
  getOperation(operationId: string): FileOperation;
  addOperation(operation: FileOperation): void;
  updateOperation(operationId: string, changes: Partial<FileOperation>): void;
  removeOperations(operationIds: string[]): void;
  waitForOperation(operationId: string): Promise<FileOperation>;
}

export function createOperationStore(): OperationStore {
  const store = createStore<OperationsState>(() => ({ isLoaded: false, operations: [] }));

  function getOperation(operationId: string): FileOperation {
    const operation = store.getState().operations.find(({ id }) => id === operationId);
    if (!operation) throw new AppError('unexpected', { detail: `No operation has operationId ${operationId}` });
    return operation;
  }

  function setOperations(getOperations: (operations: FileOperation[]) => FileOperation[]): void {
    store.setState(({ operations }) => ({ operations: getOperations(operations) }));
  }

  return {
    store,
    getOperation,
    addOperation: (operation) => setOperations((operations) => [operation, ...operations]),
    updateOperation: (operationId, changes) =>
      setOperations((operations) =>
        operations.map((operation) => (operation.id === operationId ? { ...operation, ...changes } : operation)),
      ),
    removeOperations: (operationIds) =>
      setOperations((operations) => operations.filter(({ id }) => !operationIds.includes(id))),
    waitForOperation: (operationId) =>
      new Promise((resolve) => {
        function resolveWhenFinished(): void {
          const operation = getOperation(operationId);
          if (isOperationActive(operation)) return;
          unsubscribe();
          resolve(operation);
        }
        const unsubscribe = store.subscribe(resolveWhenFinished);
        resolveWhenFinished();
      }),
  };
}
