import type { FileIndex } from '@/lib/file-index/file-index';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';

export type Assistant = object;

export function createAssistant(_dependencies: CoreRuntime & { fileIndex: FileIndex }): Assistant {
  return {};
}
