import fc from 'fast-check';

import { splitAtMatches } from './highlight-matches';

function listMatches(text: string, searchText: string): string[] {
  return splitAtMatches(text, searchText).flatMap((segment) => (segment.isMatch ? [segment.text] : []));
}

test('each word is marked without regard to case', () => {
  expect(listMatches('Rent Agreement.pdf', 'agree rent')).toEqual(['Rent', 'Agree']);
});

test.each(['NFC', 'NFD'])('an accented letter in %s is marked whole', (form) => {
  expect(listMatches('Café menu'.normalize(form), 'cafe')).toEqual(['Café'.normalize(form)]);
});

test('a letter that folds to two does not shift later matches', () => {
  expect(listMatches('Straße Plan', 'plan')).toEqual(['Plan']);
});

test('a number with a separator is marked whole', () => {
  expect(listMatches('Rs 2,340 for 2027', '2,340')).toEqual(['2,340']);
});

test('a vowel sign stays with its consonant', () => {
  expect(listMatches('बिजली', 'बिजल')).toEqual(['बिजली']);
});

test('the segments spell the text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.string({ maxLength: 2 }), (text, searchText) => {
      expect(
        splitAtMatches(text, searchText)
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 1 },
  );
});
