export type LanguageModelServices = object;
