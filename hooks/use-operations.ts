import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useFormatters } from './use-locale';

import { useRuntime } from '@/contexts/runtime';
import { createOperationDescriber, type OperationDescriber } from '@/lib/operations/describe-operation';
import { isOperationActive, type FileOperation } from '@/lib/operations/operation';

/** Returns the active and recent operations, newest first. */
export function useOperations(): FileOperation[] {
  return useStore(useRuntime().operationEngine.store, (state) => state.operations);
}

/** Returns the queued, running and paused operations, newest first. */
export function useActiveOperations(): FileOperation[] {
  return useStore(
    useRuntime().operationEngine.store,
    useShallow((state) => state.operations.filter(isOperationActive)),
  );
}

export function useOperation(operationId: string | null | undefined): FileOperation | undefined {
  return useStore(useRuntime().operationEngine.store, (state) => state.operations.find(({ id }) => id === operationId));
}

export function useOperationDescriber(): OperationDescriber {
  return createOperationDescriber(useRuntime().localization.i18n, useFormatters());
}
