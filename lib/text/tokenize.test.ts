import { tokenizeText } from './tokenize';

function getFoldedTokens(text: string): string[] {
  return tokenizeText(text).map((token) => token.folded);
}

test.each([
  ["l'écran d'hier", ['l', 'ecran', 'd', 'hier']],
  ['2gb 17h30 mp3', ['2', 'gb', '17', 'h', '30', 'mp3']],
  ['20-50 MB', ['20', '50', 'mb']],
  ['1,5 6:30 24/12/2026 2026-12-24', ['1,5', '6:30', '24/12/2026', '2026-12-24']],
  ['+91 98765', ['+91', '98765']],
  ['videos😩 ❤️ 👨‍👩‍👧from', ['videos', 'from']],
  ['फ़ोटो दिखाओ।', ['फोटो', 'दिखाओ']],
])('splits %s', (text, expectedTokens) => {
  expect(getFoldedTokens(text)).toEqual(expectedTokens);
});

test('converts native digits', () => {
  expect(getFoldedTokens('१२ ৩৪ ௫ ۶۷')).toEqual(['12', '34', '5', '67']);
});

test('gives offsets in the original text', () => {
  expect(tokenizeText(' Große  Datei')).toMatchObject([
    { start: 1, end: 6 },
    { start: 8, end: 13 },
  ]);
});

test('keeps a file name as one literal token', () => {
  expect(tokenizeText('my-notes_2.tar.gz')).toMatchObject([{ folded: 'my-notes_2.tar.gz', isLiteral: true }]);
});

test.each(['find "old photos" now', 'find ‘old photos’ now', "find 'old photos' now"])(
  'marks the quoted words of %s as literal',
  (text) => {
    expect(tokenizeText(text).map((token) => token.isLiteral)).toEqual([false, true, true, false]);
  },
);

test('does not read two apostrophes as a quotation', () => {
  expect(tokenizeText("mom's and dad's photos").some((token) => token.isLiteral)).toBe(false);
});

test('marks the token after a comma as the start of a clause', () => {
  expect(tokenizeText('Sue, come home').map((token) => token.startsClause)).toEqual([false, true, false]);
});
