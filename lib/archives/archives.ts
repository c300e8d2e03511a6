import type { OperationEngine } from '@/lib/operations/operation-engine';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';

export type Archives = object;

export function createArchives(_dependencies: CoreRuntime & { operationEngine: OperationEngine }): Archives {
  return {};
}
