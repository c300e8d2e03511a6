import type { LanguageModel } from './language-model';

export interface LanguageModelServices {
  languageModel: LanguageModel;
}
