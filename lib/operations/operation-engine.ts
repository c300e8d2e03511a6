import type { FileIndex } from '@/lib/file-index/file-index';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';

export type OperationEngine = object;

export function createOperationEngine(_dependencies: CoreRuntime & { fileIndex: FileIndex }): OperationEngine {
  return {};
}
