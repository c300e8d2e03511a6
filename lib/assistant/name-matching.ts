import { distance } from 'fastest-levenshtein';

import { getPhoneticKey, extractWords } from '@/lib/text/phonetic-key';

/** Lower is better. `phonetic` is the same name in another spelling or script. */
export const MATCH_QUALITY = { exact: 0, phonetic: 1, approximate: 2 } as const;
const NO_MATCH = Infinity;

const MIN_PREFIX_LENGTH = 3;
const MIN_CONSONANT_COUNT = 3;
const MIN_LENGTH_WITH_TYPO = 4;

export interface NameMatch {
  /** The worst MATCH_QUALITY among the words of the query. */
  quality: number;
  /** The index of the first name that matches the first word of the query. */
  nameIndex: number;
  /** True when the query is one of the names in full. */
  isWholeName: boolean;
}

/** Matches the query against the names of one item, most significant name first. */
export type NameMatcher = (names: readonly string[]) => NameMatch | null;

function removeVowels(phoneticKey: string): string {
  return phoneticKey.replace(/[aeiou]/g, '');
}

/** Returns a memoised function that gives the quality with which a word matches `queryWord`. */
function createWordMatcher(queryWord: string): (word: string) => number {
  const queryKey = getPhoneticKey(queryWord);
  const queryConsonants = removeVowels(queryKey);
  const qualities = new Map<string, number>([[queryWord, MATCH_QUALITY.exact]]);

  function computeQuality(word: string): number {
    const key = getPhoneticKey(word);
    if (key === queryKey) return MATCH_QUALITY.phonetic;
    const isApproximate =
      (queryWord.length >= MIN_PREFIX_LENGTH && word.startsWith(queryWord)) ||
      (queryConsonants.length >= MIN_CONSONANT_COUNT && removeVowels(key) === queryConsonants) ||
      (queryWord.length >= MIN_LENGTH_WITH_TYPO && distance(word, queryWord) <= 1) ||
      (queryKey.length >= MIN_LENGTH_WITH_TYPO && distance(key, queryKey) <= 1);
    return isApproximate ? MATCH_QUALITY.approximate : NO_MATCH;
  }

  return (word) => {
    const quality = qualities.get(word) ?? computeQuality(word);
    qualities.set(word, quality);
    return quality;
  };
}

/** `queryWords` are folded. Each must match a word of the names, or together they must match a name without spaces. */
export function createNameMatcher(queryWords: readonly string[]): NameMatcher {
  const wordMatchers = queryWords.map(createWordMatcher);
  const matchJoinedName = createWordMatcher(queryWords.join(''));

  return (names) => {
    if (queryWords.length === 0) return null;
    const wordsByName = names.map(extractWords);
    const joinedQualities = wordsByName.map((words) => matchJoinedName(words.join('')));
    const qualitiesByQueryWord = wordMatchers.map((matchWord) =>
      wordsByName.map((words) => Math.min(...words.map(matchWord))),
    );
    const wordQuality = Math.max(...qualitiesByQueryWord.map((qualities) => Math.min(...qualities)));
    const joinedQuality = Math.min(...joinedQualities);
    const quality = Math.min(wordQuality, joinedQuality);
    if (quality === NO_MATCH) return null;
    const qualitiesByName = wordQuality <= joinedQuality ? qualitiesByQueryWord[0] : joinedQualities;
    const nameIndex = qualitiesByName.indexOf(Math.min(...qualitiesByName));
    return { quality, nameIndex, isWholeName: joinedQualities[nameIndex] === quality };
  };
}

export function compareNameMatches(first: NameMatch, second: NameMatch): number {
  return (
    first.quality - second.quality ||
    first.nameIndex - second.nameIndex ||
    Number(second.isWholeName) - Number(first.isWholeName)
  );
}
