import type { PhoneStatus } from '@/lib/device/phone-status';
import type { FileIndex } from '@/lib/file-index/file-index';
import type { OperationEngine } from '@/lib/operations/operation-engine';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import type { Trash } from '@/lib/trash/trash';

export type Cleaner = object;

export function createCleaner(
  _dependencies: CoreRuntime & {
    fileIndex: FileIndex;
    operationEngine: OperationEngine;
    trash: Trash;
    phoneStatus: PhoneStatus;
  },
): Cleaner {
  return {};
}
