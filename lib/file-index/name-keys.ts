import { foldText } from '@/lib/text/fold-text';

const WORD_SEPARATORS = /[\s_\-.,;:!?'"“”„«»()[\]{}/।]+/;
const NUMBER = /\d+/g;
const LEADING_ZEROS_AND_NUMBER = /0*(\d+)/g;

export function splitIntoWords(text: string): string[] {
  return text.split(WORD_SEPARATORS).filter((word) => word !== '');
}

/** Returns the folded words of `name`, each between spaces, so that a substring test can also test word boundaries. */
export function foldName(name: string): string {
  return ` ${splitIntoWords(foldText(name)).join(' ')} `;
}

/** Returns a folded name with each number replaced by 0. A word without digits is in both or in neither. */
export function getNamePattern(foldedName: string): string {
  return foldedName.replace(NUMBER, '0');
}

/** Returns a key whose byte order is the natural order of names: each number is prefixed with its length. */
export function getSortKey(foldedName: string): string {
  return foldedName.replace(
    LEADING_ZEROS_AND_NUMBER,
    (_match, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );
}
