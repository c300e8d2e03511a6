import type { CoreRuntime } from '@/lib/runtime/core-runtime';

export type ModelManager = object;

export function createModelManager(_dependencies: CoreRuntime): ModelManager {
  return {};
}
