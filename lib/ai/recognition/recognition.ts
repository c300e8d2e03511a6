import type { ModelManager } from '@/lib/ai/models/model-manager';
import type { FileIndex } from '@/lib/file-index/file-index';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';

export type Recognition = object;

export function createRecognition(
  _dependencies: CoreRuntime & { fileIndex: FileIndex; modelManager: ModelManager },
): Recognition {
  return {};
}
