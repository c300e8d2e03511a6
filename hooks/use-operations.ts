import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '@/contexts/runtime';
import { createOperationDescriber, type OperationDescriber } from '@/lib/operations/describe-operation';
import { isOperationActive, type FileOperation } from '@/lib/operations/operation';
import type { OperationsState } from '@/lib/operations/operation-store';

import { useFormatters } from './use-locale';

/** Returns the active and recent operations, newest first, and the state of reading them from the journal. */
export function useOperations(): OperationsState & { loadError: Error | null; retryLoad(): void } {
  const { operationEngine } = useRuntime();
  const state = useStore(operationEngine.store);
  const { error, refetch } = useQuery({
    queryKey: ['operationJournal'],
    queryFn: () => operationEngine.recoverOperations().then(() => null),
    enabled: !state.isLoaded,
  });
  return { ...state, loadError: error, retryLoad: () => void refetch() };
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
