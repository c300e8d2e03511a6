import type { RequestLanguage } from '@/constants/languages';
import { LEXICONS } from '@/data/lexicons';
import type { Concept, PhraseList } from '@/data/lexicons/lexicon';
import { foldText } from '@/lib/text/fold-text';

export interface LexiconEntry {
  language: RequestLanguage;
  /** Folded words, with the `*` of stems and compound heads. */
  words: string[];
  concepts: Concept[];
  /** The number, the ordinal, the month from 0 or the weekday from 0. */
  value: number | null;
}

/** Expands every `(a|b)` group: "photo(s|)" gives "photos" and "photo". */
export function expandAlternatives(phrase: string): string[] {
  const openIndex = phrase.indexOf('(');
  if (openIndex < 0) return [phrase];
  const closeIndex = phrase.indexOf(')', openIndex);
  const prefix = phrase.slice(0, openIndex);
  const suffixes = expandAlternatives(phrase.slice(closeIndex + 1));
  const alternatives = phrase.slice(openIndex + 1, closeIndex).split('|');
  return alternatives.flatMap((alternative) => suffixes.map((suffix) => prefix + alternative + suffix));
}

/** Returns the folded phrases of the list, with single spaces where the tokenizer splits. */
export function expandPhrases(phraseList: PhraseList): string[] {
  return foldText(phraseList)
    .split(',')
    .flatMap(expandAlternatives)
    .map((phrase) => phrase.replace(/[\s'-]+/g, ' ').trim())
    .filter((phrase) => phrase !== '');
}

/** Appends the other spelling of each phrase that has a key of `substitutions`. */
function addSubstitutions(phraseList: PhraseList, substitutions: Record<string, string>): PhraseList {
  const substitutedList = Object.entries(substitutions).reduce(
    (list, [character, substitute]) => list.replaceAll(character, substitute),
    phraseList,
  );
  return [...new Set(`${phraseList},${substitutedList}`.split(','))].join(',');
}

export function createEntries(language: RequestLanguage): LexiconEntry[] {
  const { words, numbers, ordinals = '', months, weekdays = '', substitutions = {} } = LEXICONS[language];
  const entriesByPhrase = new Map<string, LexiconEntry>();

  function addPhrases(phraseList: PhraseList, concept: Concept, value: number | null): void {
    for (const phrase of new Set(expandPhrases(addSubstitutions(phraseList, substitutions)))) {
      const entry = entriesByPhrase.get(phrase) ?? { language, words: phrase.split(' '), concepts: [], value };
      entry.concepts.push(concept);
      entry.value ??= value;
      entriesByPhrase.set(phrase, entry);
    }
  }

  function addValueGroups(groups: string, concept: Concept): void {
    for (const group of groups.split(';')) addPhrases(group.replace(/-?[\d.]+/, ''), concept, parseFloat(group));
  }

  for (const [concept, phraseList] of Object.entries(words)) addPhrases(phraseList, concept as Concept, null);
  addValueGroups(numbers, 'number');
  addValueGroups(ordinals, 'ordinal');
  months.split(';').forEach((phraseList, monthIndex) => addPhrases(phraseList, 'monthName', monthIndex));
  weekdays.split(';').forEach((phraseList, weekdayIndex) => addPhrases(phraseList, 'weekdayName', weekdayIndex));
  return [...entriesByPhrase.values()];
}
