import { extractWords, getPhoneticKey } from '@/lib/text/phonetic-key';

// "almari" alone is the Hindi word for a cupboard, so the greeting is required. "hai" is left out: it means "is".
const GREETINGS = new Set(extractWords('hey hay hei hej heh he hé eh ey hi ok okay हे हेय हाय ओके'));
/** The phonetic keys of "Almari", "all Mary", "El Marie", "almirah", "अलमारी" and the like. */
const NAME_KEY = /^[aeiou]+lm[eiou]*r[aei]+$/;
const MAX_NAME_WORD_COUNT = 3;
/** Each partial result is searched, so only its last characters can hold a new match. */
const SEARCHED_CHARACTER_COUNT = 200;

function startsWithName(words: string[]): boolean {
  return words.some((_word, wordIndex) => NAME_KEY.test(getPhoneticKey(words.slice(0, wordIndex + 1).join(''))));
}

export function hasWakePhrase(text: string): boolean {
  const words = extractWords(text.slice(-SEARCHED_CHARACTER_COUNT).replace(/\bhey(?=al)/gi, 'hey '));
  return words.some(
    (word, wordIndex) =>
      GREETINGS.has(word) && startsWithName(words.slice(wordIndex + 1, wordIndex + 1 + MAX_NAME_WORD_COUNT)),
  );
}
