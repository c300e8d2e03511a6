export const UI_LANGUAGES = ['en', 'hi', 'de', 'fr'] as const;
export type UiLanguage = (typeof UI_LANGUAGES)[number];

/** Languages in which the parser reads full sentences. */
export const SENTENCE_LANGUAGES = ['en', 'hi', 'hi-Latn', 'de', 'fr'] as const;
export type SentenceLanguage = (typeof SENTENCE_LANGUAGES)[number];

// prettier-ignore
export const KEYWORD_LANGUAGES = [
  'bn', 'mr', 'te', 'ta', 'gu', 'ur', 'kn', 'ml', 'pa', 'or', 'es', 'pt', 'it', 'nl', 'pl', 'id',
] as const;

export const REQUEST_LANGUAGES = [...SENTENCE_LANGUAGES, ...KEYWORD_LANGUAGES] as const;
export type RequestLanguage = (typeof REQUEST_LANGUAGES)[number];

/** The endonym of each language. */
export const LANGUAGE_NAMES: Record<RequestLanguage, string> = {
  en: 'English',
  hi: 'हिन्दी',
  'hi-Latn': 'Hinglish',
  de: 'Deutsch',
  fr: 'Français',
  bn: 'বাংলা',
  mr: 'मराठी',
  te: 'తెలుగు',
  ta: 'தமிழ்',
  gu: 'ગુજરાતી',
  ur: 'اردو',
  kn: 'ಕನ್ನಡ',
  ml: 'മലയാളം',
  pa: 'ਪੰਜਾਬੀ',
  or: 'ଓଡ଼ିଆ',
  es: 'Español',
  pt: 'Português',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  id: 'Bahasa Indonesia',
};
