import { foldText } from './fold-text';

export interface Token {
  /** The result of foldText, with ASCII digits. */
  folded: string;
  start: number;
  end: number;
  /** Punctuation that ends a clause precedes the token. */
  startsClause: boolean;
  /** The token is quoted, is a file name with an extension, or has an underscore. */
  isLiteral: boolean;
}

// The digits of the Indic scripts are at offsets 6 to 15 of a 16-character row; the Arabic ones at 0 to 9.
const INDIC_DIGITS = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const ARABIC_DIGITS = /[٠-٩۰-۹]/g;
// A negated class, because Hermes evaluates Unicode property escapes slowly.
const WORD_CHARACTER = String.raw`[^\s!-/:-@[-^\x60{-~¡«»¿‐-‧।॥،؟۔]`;
const FILE_NAME = String.raw`(?:${WORD_CHARACTER}|-){1,80}(?:\.[a-z][a-z0-9]{1,3})+(?!${WORD_CHARACTER})`;
const NUMERAL = String.raw`\d{4}-\d\d-\d\d|\d\d?-\d\d?-\d{4}|\+\d{2,}|\d+(?:[.,:/]\d+)*`;
const HOUR_SEPARATOR = String.raw`h(?=\d\d\b)`;
const TOKEN = new RegExp(`(${FILE_NAME})|${NUMERAL}|${HOUR_SEPARATOR}|${WORD_CHARACTER}+|[<>+&]`, 'gi');
// A single quote is also an apostrophe, so it opens and closes a quotation only at the edge of a word.
const QUOTATION = /["“„«][^"“”„«»]{1,200}["“”»]|(?<!\S)['‘][^'‘’]{1,200}['’](?![a-z])/g;
const EMOJI = /(?:[\u2190-\u2bff\u20e3\ufe0f]|[\ud83c-\ud83e][\udc00-\udfff])\u200d?/g;
const CLAUSE_PUNCTUATION = /[,.:;!?।،؟۔]/;

function convertDigitsToAscii(text: string): string {
  return text
    .replace(INDIC_DIGITS, (digit) => String((digit.charCodeAt(0) % 16) - 6))
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

function replaceWithSpaces(text: string, pattern: RegExp): string {
  return text.replace(pattern, (match) => ' '.repeat(match.length));
}

export function containsEmoji(text: string): boolean {
  return text.search(EMOJI) >= 0;
}

/** Splits at spaces, emoji, apostrophes and hyphens, and between a numeral and its unit. Offsets refer to `text`. */
export function tokenizeText(text: string): Token[] {
  const textWithoutQuotations = replaceWithSpaces(text, QUOTATION);
  const tokens: Token[] = [];
  let previousEnd = 0;
  for (const match of convertDigitsToAscii(replaceWithSpaces(text, EMOJI)).matchAll(TOKEN)) {
    const start = match.index;
    const isQuoted = textWithoutQuotations[start] === ' ';
    const end = start + match[0].length;
    tokens.push({
      folded: foldText(match[0]),
      start,
      end,
      startsClause: CLAUSE_PUNCTUATION.test(text.slice(previousEnd, start)),
      isLiteral: isQuoted || match[1] !== undefined || match[0].includes('_'),
    });
    previousEnd = end;
  }
  return tokens;
}
