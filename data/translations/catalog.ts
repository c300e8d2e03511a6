import type { UiLanguage } from '@/constants/languages';

/**
 * Messages by key, each in every interface language. A plural is a pair of keys ending in `_one` and `_other`.
 * `{{count, number}}` formats a number for the locale.
 */
export type Catalog = Record<string, Record<UiLanguage, string>>;
