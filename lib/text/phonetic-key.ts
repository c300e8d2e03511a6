import { foldText } from './fold-text';
import { romanizeText } from './romanize-text';

const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

const SOUND_SPELLINGS: Record<string, string> = {
  sch: 's',
  chr: 'kr',
  ch: 'c',
  ce: 'se',
  ci: 'si',
  cy: 'si',
  c: 'k',
  ph: 'f',
  ee: 'i',
  oo: 'u',
  ou: 'u',
  ue: 'u',
  iy: 'i',
  mb: 'nb',
  mp: 'np',
  q: 'k',
  w: 'v',
  x: 'ks',
  you: 'u',
  yu: 'u',
  y: 'i',
  z: 'j',
};
const SOUND_PATTERN = new RegExp(Object.keys(SOUND_SPELLINGS).join('|'), 'g');
// Latin spellings disagree on aspiration, and Indic scripts do not write a medial "a".
const NON_INITIAL_H = /\Bh/g;
const MEDIAL_A = /\Ba\B/g;
const REPEATED_LETTER = /([a-z])\1+/g;

/** Returns the folded words of `text`, without punctuation and emoji. */
export function extractWords(text: string): string[] {
  return foldText(text).match(WORD) ?? [];
}

/** Returns a key that the spellings of a name share across scripts: "Pooja", "Puja" and "पूजा" give "puja". */
export function getPhoneticKey(foldedWord: string): string {
  return romanizeText(foldedWord)
    .replace(SOUND_PATTERN, (spelling) => SOUND_SPELLINGS[spelling])
    .replace(NON_INITIAL_H, '')
    .replace(MEDIAL_A, '')
    .replace(REPEATED_LETTER, '$1');
}

/**
 * Returns a looser key, for an English word and its spelling in another script, whose vowels differ: "Tax" and "टैक्स"
 * give "tks". It keeps only that the word starts with a vowel, and a last vowel that is not a silent "e".
 */
export function getConsonantKey(foldedWord: string): string {
  return getPhoneticKey(foldedWord.replace(/^sch/, 'sk'))
    .replace(/^[aeiou]/, 'a')
    .replace(/\B[aeiouv]\B|\Be$/g, '')
    .replace(/j/g, 'g');
}
