import type { LanguageModelServices } from '@/lib/services/language-model';

export function createLanguageModelAdapters(): LanguageModelServices {
  return {};
}
