// The Unicode blocks from Devanagari to Malayalam share one layout, so a letter is looked up by its offset in its block.
const INDIC_START = 0x0900;
const INDIC_END = 0x0d7f;
const INDIC_BLOCK_SIZE = 0x80;

function createOffsetEntries(firstOffset: number, spellings: string): [number, string][] {
  return spellings.split(' ').map((spelling, index) => [firstOffset + index, spelling]);
}

const LATIN_BY_INDIC_OFFSET = new Map([
  ...createOffsetEntries(0x01, 'n n h a a a i i u u ri li e e e ai o o o au'),
  ...createOffsetEntries(
    0x15,
    'k kh g gh n ch chh j jh n t th d dh n t th d dh n n p ph b bh m y r r l l l v sh sh s h',
  ),
  ...createOffsetEntries(0x3e, 'a i i u u ri ri e e e ai o o o au'),
  ...createOffsetEntries(0x66, '0 1 2 3 4 5 6 7 8 9 n'),
  // Malayalam's word-final consonants.
  ...createOffsetEntries(0x7a, 'n n r l l k'),
]);

const URDU_LETTERS = 'اآبپتٹثجچحخدڈذرڑزژسشصضطظعغفقکكگلمنںوہھهیيے';
const URDU_SPELLINGS = 'a a b p t t s j ch h kh d d z r r z z s sh s z t z a gh f k k k g l m n n u a h a i i e'.split(
  ' ',
);
const LATIN_BY_URDU_LETTER = new Map([...URDU_LETTERS].map((letter, index) => [letter, URDU_SPELLINGS[index]]));

const ROMANIZED_LETTERS = /[\u0600-\u06ff\u0900-\u0d7f]/g;

function romanizeLetter(letter: string): string {
  const codePoint = letter.charCodeAt(0);
  const isIndic = codePoint >= INDIC_START && codePoint <= INDIC_END;
  return (isIndic ? LATIN_BY_INDIC_OFFSET.get(codePoint % INDIC_BLOCK_SIZE) : LATIN_BY_URDU_LETTER.get(letter)) ?? '';
}

/** Spells the Indic and Urdu letters of folded text in Latin letters, without the inherent vowel: रवि is "rvi". */
export function romanizeText(foldedText: string): string {
  return foldedText.replace(ROMANIZED_LETTERS, romanizeLetter);
}

export function hasRomanizableLetters(text: string): boolean {
  return text.search(ROMANIZED_LETTERS) >= 0;
}
