import type { OperationEngine } from '@/lib/operations/operation-engine';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';

export type NearbyShare = object;

export function createNearbyShare(_dependencies: CoreRuntime & { operationEngine: OperationEngine }): NearbyShare {
  return {};
}
