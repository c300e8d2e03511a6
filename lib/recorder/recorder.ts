import type { FileIndex } from '@/lib/file-index/file-index';
import type { OperationEngine } from '@/lib/operations/operation-engine';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';
import type { Speech } from '@/lib/speech/speech';

export type Recorder = object;

export function createRecorder(
  _dependencies: CoreRuntime & { fileIndex: FileIndex; operationEngine: OperationEngine; speech: Speech },
): Recorder {
  return {};
}
