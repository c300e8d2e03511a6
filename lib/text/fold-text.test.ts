import { foldText } from './fold-text';

test('removes case and Latin accents', () => {
  expect(foldText('Électricité Führerschein')).toBe('electricite fuhrerschein');
});

test('gives NFC and NFD spellings one form', () => {
  expect(foldText('température'.normalize('NFD'))).toBe(foldText('température'.normalize('NFC')));
});

test('expands ligatures', () => {
  expect(foldText('Straße Œuvre')).toBe('strasse oeuvre');
});

test('keeps Hindi vowel signs distinct', () => {
  expect(foldText('बिल')).not.toBe(foldText('बाल'));
});

test('ignores the nukta', () => {
  expect(foldText('फ़ोटो')).toBe(foldText('फोटो'));
});
