import { tagSentence } from './tag-sentence';

const NOW = new Date(2027, 0, 13, 10);

function getFirstConcepts(text: string): (string | undefined)[] {
  return tagSentence(text, NOW).terms.map((term) => term.concepts[0]);
}

test.each([
  ['show my photos', 'en'],
  ['pichle hafte ki photos', 'hi-Latn'],
  ['पिछले हफ़्ते की फोटो', 'hi'],
  ['मागच्या आठवड्यातले फोटो दाखवा', 'mr'],
  ['Videos von gestern', 'de'],
  ['pdf pelo whatsapp', 'pt'],
  ['call Dan', 'en'],
  ['John ko message karo ki I will be there in ten minutes', 'hi-Latn'],
  ['Spiel den Song Wake Me Up', 'de'],
])('detects the language of "%s" as %s', (text, expectedLanguage) => {
  expect(tagSentence(text, NOW).language).toBe(expectedLanguage);
});

test('takes the preferred language when the words fit several', () => {
  expect(tagSentence('videos', NOW, 'de').language).toBe('de');
});

test('prefers the longest phrase', () => {
  expect(getFirstConcepts('memory card')).toEqual(['sd_card']);
});

test('splits a German compound and drops its linking letter', () => {
  expect(tagSentence('Urlaubsfotos', NOW).terms.map((term) => term.folded)).toEqual(['urlaub', 'fotos']);
});

test('gives a case ending its own term', () => {
  expect(getFirstConcepts('एसडी कार्डमध्ये हलवा')).toEqual(['sd_card', 'to', 'move']);
});

test('corrects a typo in a noun', () => {
  expect(getFirstConcepts('documnets')).toEqual(['document']);
});

test('does not correct a word to a destructive verb', () => {
  expect(getFirstConcepts('deletr')).toEqual([undefined]);
});

test('gives quoted words no concept', () => {
  expect(getFirstConcepts('"delete photos"')).toEqual([undefined, undefined]);
});
