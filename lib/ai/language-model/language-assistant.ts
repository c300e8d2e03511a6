import type { ModelManager } from '@/lib/ai/models/model-manager';
import type { Recognition } from '@/lib/ai/recognition/recognition';
import type { FileIndex } from '@/lib/file-index/file-index';
import type { CoreRuntime } from '@/lib/runtime/core-runtime';

export type LanguageAssistant = object;

export function createLanguageAssistant(
  _dependencies: CoreRuntime & { fileIndex: FileIndex; modelManager: ModelManager; recognition: Recognition },
): LanguageAssistant {
  return {};
}
