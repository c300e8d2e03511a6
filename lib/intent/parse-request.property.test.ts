import fc from 'fast-check';

import { REQUEST_LANGUAGES, type RequestLanguage } from '@/constants/languages';
import { CONFIDENCE_THRESHOLD, MAX_REQUEST_LENGTH } from '@/constants/limits';
import { parseRequestWithModel } from '@/lib/ai/parse-request-with-model';
import { EMPTY_FILTERS } from '@/lib/files/file-filters';
import { CASE_TIME, readProjectCases } from '@/training/request-cases';

import { parseFollowUp } from './parse-follow-up';
import { parseRequest } from './parse-request';
import { isDestructive } from './rules/destructive-guards';
import { createEntries } from './tagging/lexicon-entries';

const OPTIONS = { now: CASE_TIME };
const SEED = 20270113;
const DAY_FORMAT = /^\d{4}-\d\d-\d\d$/;
/** Here "no" is part of a size condition, not a negation. */
const SIZE_LIMIT = /\bno (more|bigger|larger|less|smaller) than/;
const NUMERALS = ['0', '1', '31', '2026', '9'.repeat(400), '1,5', '99/99/9999', '24:00', '29.02.2024', '+', '"', ','];
const DESTRUCTIVE_CASES = readProjectCases().filter(({ expected }) => isDestructive(expected.action));
const NEGATIONS = new Map(REQUEST_LANGUAGES.map((language) => [language, getPhrases(language, 'negation')]));

function getPhrases(language: RequestLanguage, concept?: string): string[] {
  return createEntries(language)
    .filter(({ concepts }) => concept === undefined || concepts.some((candidate) => candidate === concept))
    .map(({ words }) => words.join(' ').replaceAll('*', ''));
}

function selectFrom<Item>(items: Item[]): fc.Arbitrary<Item> {
  return fc.nat(items.length - 1).map((index) => items[index]);
}

/** Random sequences of one language's phrases reach the rules, which random characters rarely do. */
const phraseSequences = fc.oneof(
  ...REQUEST_LANGUAGES.map((language) =>
    fc
      .array(fc.oneof({ arbitrary: selectFrom(getPhrases(language)), weight: 4 }, selectFrom(NUMERALS)), {
        maxLength: 12,
      })
      .map((phrases) => phrases.join(' ')),
  ),
);
const anyText = fc.oneof(phraseSequences, phraseSequences, fc.string({ unit: 'binary', maxLength: 200 }));

const negatedRequests = selectFrom(DESTRUCTIVE_CASES).chain(({ text, language = 'en' }) => {
  const words = text.split(' ');
  return fc
    .tuple(selectFrom(NEGATIONS.get(language) ?? []), fc.nat(words.length))
    .map(([negation, index]) => [...words.slice(0, index), negation, ...words.slice(index)].join(' '))
    .filter((negatedText) => !SIZE_LIMIT.test(negatedText));
});

test('any text gives a confidence from 0 to 1 and well-formed dates', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const { confidence, filters } = parseRequestWithModel(text, OPTIONS);
      const days = [filters.after, filters.before].filter((day) => day !== null);
      return confidence >= 0 && confidence <= 1 && days.every((day) => DAY_FORMAT.test(day));
    }),
    { seed: SEED, numRuns: 3000 },
  );
});

test('any text is a new request or a follow-up with a confidence', () => {
  fc.assert(
    fc.property(anyText, (text) => (parseFollowUp(text, EMPTY_FILTERS, OPTIONS)?.confidence ?? 0) >= 0),
    { seed: SEED, numRuns: 1000 },
  );
});

test('any text repeated up to the length limit is parsed', () => {
  fc.assert(
    fc.property(anyText, (text) => parseRequest(''.padEnd(MAX_REQUEST_LENGTH, `${text} `), OPTIONS).confidence > 0),
    { seed: SEED, numRuns: 100 },
  );
});

test('a negation or exception anywhere in a destructive request drops it below the threshold', () => {
  fc.assert(
    fc.property(negatedRequests, (text) => parseRequestWithModel(text, OPTIONS).confidence < CONFIDENCE_THRESHOLD),
    { seed: SEED, numRuns: 3000 },
  );
});

test('a negated destructive request is never a confident follow-up', () => {
  fc.assert(
    fc.property(
      negatedRequests,
      (text) => (parseFollowUp(text, EMPTY_FILTERS, OPTIONS)?.confidence ?? 0) < CONFIDENCE_THRESHOLD,
    ),
    { seed: SEED, numRuns: 1000 },
  );
});
