import { foldText } from '@/lib/text/fold-text';

const WORD_SEPARATORS = /[\s_\-.,;:!?'"“”„«»()[\]{}/।]+/;
const NON_LETTERS = /[\d ]+/g;
const LEADING_ZEROS_AND_NUMBER = /0*(\d+)/g;

export function splitIntoWords(text: string): string[] {
  return text.split(WORD_SEPARATORS).filter((word) => word !== '');
}

/** Returns the folded words of `name`, each between spaces, so that a substring test can also test word boundaries. */
export function foldName(name: string): string {
  return ` ${splitIntoWords(foldText(name)).join(' ')} `;
}

/**
 * Returns the part of a folded name that the trigram index holds. Most names are a prefix and a timestamp, so leaving
 * out the digits keeps that index several times smaller.
 */
export function getLetters(foldedName: string): string {
  return foldedName.replace(NON_LETTERS, ' ').trim();
}

/** Returns a key whose byte order is the natural order of names: each number is prefixed with its length. */
export function getSortKey(foldedName: string): string {
  return foldedName.replace(
    LEADING_ZEROS_AND_NUMBER,
    (_match, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );
}
