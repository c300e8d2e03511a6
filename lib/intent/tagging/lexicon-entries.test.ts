import { REQUEST_LANGUAGES } from '@/constants/languages';
import { LEXICONS } from '@/data/lexicons';
import { tokenizeText } from '@/lib/text/tokenize';

import { createEntries, expandPhrases } from './lexicon-entries';

test('expands every combination of alternatives', () => {
  expect(expandPhrases("(Voice|audio) note(s|), l'écran")).toEqual([
    'voice notes',
    'voice note',
    'audio notes',
    'audio note',
    'l ecran',
  ]);
});

describe.each(REQUEST_LANGUAGES)('the %s lexicon', (language) => {
  const entries = createEntries(language);

  test('has twelve months', () => {
    expect(LEXICONS[language].months.split(';')).toHaveLength(12);
  });

  test('has only phrases that the tokenizer can produce', () => {
    const phrases = entries.map(({ words }) => words.join(' ').replaceAll('*', ''));
    const unreachablePhrases = phrases.filter(
      (phrase) =>
        tokenizeText(phrase)
          .map((token) => token.folded)
          .join(' ') !== phrase,
    );
    expect(unreachablePhrases).toEqual([]);
  });

  test('has no stem for a destructive verb', () => {
    const destructiveEntries = entries.filter(
      ({ concepts }) => concepts.includes('trash') || concepts.includes('move'),
    );
    expect(destructiveEntries.filter(({ words }) => words.join('').includes('*'))).toEqual([]);
  });
});
