import type { CoreRuntime } from '@/lib/runtime/core-runtime';

export type Speech = object;

export function createSpeech(_dependencies: CoreRuntime): Speech {
  return {};
}
