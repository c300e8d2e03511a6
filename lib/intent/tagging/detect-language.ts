import { REQUEST_LANGUAGES, type RequestLanguage } from '@/constants/languages';
import { LEXICONS } from '@/data/lexicons';
import { FUNCTION_CONCEPTS, LATIN_SCRIPT } from '@/data/lexicons/lexicon';

import type { LexiconEntry } from './lexicon-entries';

// The command is at the start. A message or a title after it may be in another language.
const LEADING_TOKEN_COUNT = 7;
const TRAILING_TOKEN_WEIGHT = 0.25;
// A name such as Dan or Mia is a function word in some language, so one of them does not outweigh an English verb.
const FUNCTION_WORD_SCORE = 0.7;
const CONTENT_WORD_SCORE = 2;
const LEADING_VERB_SCORE = 5;
const ENGLISH_WORD_SCORE = 1;
const HINGLISH_LOANWORD_SCORE = 0.9;
const LOANWORD_SCORE = 0.2;
const SCRIPT_SCORE = 3;
const PREFERENCE_SCORE = 0.05;
// prettier-ignore
const WEAK_CONCEPTS = new Set<string>([
  ...FUNCTION_CONCEPTS, 'number', 'imprecise', 'anaphor', 'this', 'question', 'kilobyte', 'megabyte', 'gigabyte', 'ago',
]);
/** Every language uses the English words for these. */
// prettier-ignore
const INTERNATIONAL_CONCEPTS = new Set<string>([
  'kilobyte', 'megabyte', 'gigabyte', 'pdf', 'whatsapp', 'telegram', 'bluetooth', 'downloads', 'usb',
  'singular',
]);
const LEADING_VERBS = new Set<string>(['play', 'start', 'remind', 'write', 'tell', 'share', 'find', 'show']);

function isInternational({ language, concepts }: LexiconEntry): boolean {
  return language === 'en' && concepts.every((concept) => INTERNATIONAL_CONCEPTS.has(concept));
}

function scoreEntry({ words, concepts }: LexiconEntry, tokenIndex: number): number {
  if (words.length > 1) return CONTENT_WORD_SCORE;
  if (concepts.some((concept) => WEAK_CONCEPTS.has(concept))) return FUNCTION_WORD_SCORE;
  const isLeadingVerb = tokenIndex === 0 && concepts.some((concept) => LEADING_VERBS.has(concept));
  return isLeadingVerb ? LEADING_VERB_SCORE : CONTENT_WORD_SCORE;
}

/** Returns, for each language that has a match, the score of each token that a phrase covers. */
function scoreTokens(entriesByToken: LexiconEntry[][]): Map<RequestLanguage, number[]> {
  const scoresByLanguage = new Map<RequestLanguage, number[]>();
  entriesByToken.forEach((entries, tokenIndex) => {
    const isEvidence = !entries.some(isInternational);
    for (const entry of isEvidence ? entries : entries.filter(({ words }) => words.length > 1)) {
      const { language, words } = entry;
      const scores = scoresByLanguage.get(language) ?? new Array<number>(entriesByToken.length).fill(0);
      scoresByLanguage.set(language, scores);
      const score = scoreEntry(entry, tokenIndex);
      for (let index = tokenIndex; index < tokenIndex + words.length; index += 1) {
        scores[index] = Math.max(scores[index], score);
      }
    }
  });
  return scoresByLanguage;
}

function sumScores(language: RequestLanguage, scores: number[], englishScores: number[]): number {
  const loanwordScore = language === 'hi-Latn' ? HINGLISH_LOANWORD_SCORE : LOANWORD_SCORE;
  return scores.reduce((sum, score, tokenIndex) => {
    const weight = tokenIndex < LEADING_TOKEN_COUNT ? 1 : TRAILING_TOKEN_WEIGHT;
    if (!englishScores[tokenIndex]) return sum + weight * score;
    return sum + weight * (score > 0 ? ENGLISH_WORD_SCORE : loanwordScore);
  }, 0);
}

/** `entriesByToken` holds the entries that start at each token. `preferredLanguage` breaks ties. */
export function detectLanguage(
  text: string,
  entriesByToken: LexiconEntry[][],
  preferredLanguage: RequestLanguage,
): RequestLanguage {
  const scoresByLanguage = scoreTokens(entriesByToken);
  const englishScores = scoresByLanguage.get('en') ?? [];
  let best = { language: preferredLanguage, score: 0 };
  for (const language of REQUEST_LANGUAGES) {
    const { script } = LEXICONS[language];
    const scores = scoresByLanguage.get(language);
    const score =
      (scores ? sumScores(language, scores, englishScores) : 0) +
      (script !== LATIN_SCRIPT && script.test(text) ? SCRIPT_SCORE : 0) +
      (language === preferredLanguage ? PREFERENCE_SCORE : 0);
    if (score > best.score) best = { language, score };
  }
  return best.language;
}
