import { createIntent, type Intent } from './intent';

import type { RequestLanguage } from '@/constants/languages';
import { MAX_REQUEST_LENGTH } from '@/constants/limits';
import { EMPTY_FILTERS } from '@/lib/files/file-filters';

export interface ParseOptions {
  now: Date;
  /** The language that the user selected. It breaks ties in language detection. */
  language?: RequestLanguage;
}

/** Reads `text` as a name search. */
export function parseRequest(text: string, { language = 'en' }: ParseOptions): Intent {
  if (text.length > MAX_REQUEST_LENGTH) return createIntent({ language, confidence: 0 });
  return createIntent({ language, filters: { ...EMPTY_FILTERS, text: text.trim() || null }, confidence: 0.5 });
}
