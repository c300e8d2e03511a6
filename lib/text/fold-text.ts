const ASCII_TEXT = /^[\x00-\x7f]*$/;
// Latin combining accents, the Devanagari nukta, and zero-width joiners. Indic vowel signs are not in this set.
const IGNORED_MARKS = /[\u0300-\u036f\u093c\u200b-\u200d\ufeff]/g;
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ł: 'l',
  ø: 'o',
  '’': "'",
  // Chandrabindu and anusvara are typed interchangeably.
  '\u0901': '\u0902',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Returns the case- and accent-insensitive form in which names, lexicon entries and requests are compared. */
export function foldText(text: string): string {
  if (ASCII_TEXT.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter]);
}
