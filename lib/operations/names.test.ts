import fc from 'fast-check';

import { findNameError, getNumberedName, getPartialName, makeNameValid } from './names';

test.each([
  ['', 'name_empty'],
  ['   ', 'name_empty'],
  ['..', 'name_reserved'],
  ['a/b', 'name_has_forbidden_character'],
  ['rec 10:30.wav', 'name_has_forbidden_character'],
  ['a\nb', 'name_has_forbidden_character'],
  ['ब'.repeat(86), 'name_too_long'],
  ['ब'.repeat(85), undefined],
  ['.hidden 100% & more.txt', undefined],
])('findNameError(%j) gives %s', (name, expectedCode) => {
  expect(findNameError(name)?.code).toBe(expectedCode);
});

test('makeNameValid replaces each forbidden character', () => {
  expect(makeNameValid('Part1:Test?.txt')).toBe('Part1_Test_.txt');
});

test('makeNameValid shortens the stem and keeps the extension', () => {
  expect(makeNameValid(`${'😀'.repeat(100)}.pdf`)).toBe(`${'😀'.repeat(62)}.pdf`);
});

test.each([
  ['a.txt', false, 'a (1).txt'],
  ['backup.tar.gz', false, 'backup (1).tar.gz'],
  ['.profile', false, '.profile (1)'],
  ['Tax 2026.old', true, 'Tax 2026.old (1)'],
])('getNumberedName(%j, 1, %s) gives %j', (name, isDirectory, expectedName) => {
  expect(getNumberedName(name, 1, isDirectory)).toBe(expectedName);
});

test('every derived name is valid', () => {
  const nameArbitrary = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
    fc.string({ unit: fc.constantFrom(...'. /a') }),
  );
  fc.assert(
    fc.property(nameArbitrary, (text) => {
      const name = makeNameValid(text);
      expect([name, getNumberedName(name, 12), getPartialName(name)].map(findNameError)).toEqual([null, null, null]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
