import type { FileIndex } from '@/lib/file-index/file-index';
import type { OperationEngine } from '@/lib/operations/operation-engine';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';

export type Trash = object;

export function createTrash(
  _dependencies: CoreRuntime & { fileIndex: FileIndex; operationEngine: OperationEngine },
): Trash {
  return {};
}
