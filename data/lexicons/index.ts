import type { RequestLanguage } from '@/constants/languages';

import { BENGALI } from './bengali';
import { DUTCH } from './dutch';
import { ENGLISH } from './english';
import { FRENCH } from './french';
import { GERMAN } from './german';
import { GUJARATI } from './gujarati';
import { HINDI } from './hindi';
import { HINGLISH } from './hinglish';
import { INDONESIAN } from './indonesian';
import { ITALIAN } from './italian';
import { KANNADA } from './kannada';
import type { Lexicon } from './lexicon';
import { MALAYALAM } from './malayalam';
import { MARATHI } from './marathi';
import { ODIA } from './odia';
import { POLISH } from './polish';
import { PORTUGUESE } from './portuguese';
import { PUNJABI } from './punjabi';
import { SPANISH } from './spanish';
import { TAMIL } from './tamil';
import { TELUGU } from './telugu';
import { URDU } from './urdu';

export const LEXICONS: Record<RequestLanguage, Lexicon> = {
  bn: BENGALI,
  nl: DUTCH,
  en: ENGLISH,
  fr: FRENCH,
  de: GERMAN,
  gu: GUJARATI,
  hi: HINDI,
  'hi-Latn': HINGLISH,
  id: INDONESIAN,
  it: ITALIAN,
  kn: KANNADA,
  ml: MALAYALAM,
  mr: MARATHI,
  or: ODIA,
  pl: POLISH,
  pt: PORTUGUESE,
  pa: PUNJABI,
  es: SPANISH,
  ta: TAMIL,
  te: TELUGU,
  ur: URDU,
};
