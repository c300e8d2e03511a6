const ASCII_TEXT = /^[\x00-\x7f]*$/;
// Latin combining accents, Arabic vowel marks, Indic nuktas, and zero-width joiners. Indic vowel signs are kept.
const IGNORED_MARKS = /[\u0300-\u036f\u064b-\u0652\u093c\u09bc\u0a3c\u0b3c\u200b-\u200d\ufeff]/g;
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ł: 'l',
  ø: 'o',
  '’': "'",
  // Chandrabindu and anusvara are typed interchangeably.
  '\u0901': '\u0902',
  // Malayalam chillu letters equal a consonant, a virama and a joiner.
  ൺ: 'ണ്',
  ൻ: 'ന്',
  ർ: 'ര്',
  ൽ: 'ല്',
  ൾ: 'ള്',
  // Arabic keyboards produce these forms of Urdu letters.
  ي: 'ی',
  ك: 'ک',
  ه: 'ہ',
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
