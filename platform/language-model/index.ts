import { supportedCpuArchitectures } from 'expo-device';
import { initLlama } from 'llama.rn';

import { createLlamaModel } from '@/lib/ai/language-model/llama-model';
import type { LanguageModelServices } from '@/lib/services/language-model';

export function createLanguageModelAdapters(): LanguageModelServices {
  return {
    languageModel: {
      ...createLlamaModel((options) => initLlama(options)),
      isSupported: async () => supportedCpuArchitectures?.some((abi) => abi.includes('64')) ?? false,
    },
  };
}
