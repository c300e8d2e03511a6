import { foldText } from './fold-text';
import { romanizeText } from './romanize-text';

const WORD = /[\p{L}\p{M}\p{N}]+/gu;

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
  y: 'i',
  z: 'j',
};
const SOUND_PATTERN = new RegExp(Object.keys(SOUND_SPELLINGS).join('|'), 'g');
// Indic scripts do not write a medial "a", and Latin spellings disagree on aspiration.
const MEDIAL_A_OR_LATER_H = /\Ba\B|\Bh/g;
const REPEATED_LETTER = /([a-z])\1+/g;

/** Returns the folded words of `text`. */
export function splitIntoWords(text: string): string[] {
  return foldText(text).match(WORD) ?? [];
}

/** Returns a key that the spellings of a name share across scripts: "Pooja", "Puja" and "पूजा" give "puja". */
export function getPhoneticKey(foldedWord: string): string {
  return romanizeText(foldedWord)
    .replace(SOUND_PATTERN, (spelling) => SOUND_SPELLINGS[spelling])
    .replace(MEDIAL_A_OR_LATER_H, '')
    .replace(REPEATED_LETTER, '$1');
}
