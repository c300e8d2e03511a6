import type { CoreRuntime } from '@/lib/runtime/core-runtime';

export type FileIndex = object;

export function createFileIndex(_dependencies: CoreRuntime): FileIndex {
  return {};
}
