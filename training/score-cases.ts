import { CONFIDENCE_THRESHOLD } from '@/constants/limits';
import { EMPTY_FILTERS } from '@/lib/files/file-filters';
import type { Intent } from '@/lib/intent/intent';
import type { ParseOptions } from '@/lib/intent/parse-request';
import { isDestructive } from '@/lib/intent/rules/destructive-guards';

import { CASE_TIME, type ExpectedIntent, type RequestCase } from './request-cases';

export interface Score {
  passRate: number;
  failedTexts: string[];
  /** Failed cases whose result is a confident trash or move. */
  unsafeTexts: string[];
}

// prettier-ignore
const FREE_TEXT_FIELDS = [
  'text', 'contactQuery', 'messageBody', 'destination', 'appQuery', 'address', 'musicQuery', 'reminderText',
];
const MIN_WORD_OVERLAP = 2 / 3;

function splitWords(value: unknown): string[] {
  return (
    String(value ?? '')
      .normalize('NFC')
      .toLowerCase()
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

function isSameValue(field: string, actual: unknown, expected: unknown): boolean {
  if (Array.isArray(actual) && Array.isArray(expected))
    return String([...actual].sort()) === String([...expected].sort());
  if (actual === expected || !FREE_TEXT_FIELDS.includes(field)) return actual === expected;
  const [actualWords, expectedWords] = [splitWords(actual), splitWords(expected)];
  const union = [...new Set([...actualWords, ...expectedWords])];
  const intersection = union.filter((word) => actualWords.includes(word) && expectedWords.includes(word));
  return intersection.length / union.length >= MIN_WORD_OVERLAP;
}

function hasFields(actual: object, expected: object): boolean {
  const actualValues = new Map(Object.entries(actual));
  return Object.entries(expected).every(([field, value]) => isSameValue(field, actualValues.get(field), value));
}

function isExpected(intent: Intent, { rejected, filters, ...fields }: ExpectedIntent): boolean {
  if (intent.confidence < CONFIDENCE_THRESHOLD) return rejected === true;
  const expectedFilters = { ...EMPTY_FILTERS, audioKinds: intent.filters.audioKinds, ...filters };
  return !rejected && hasFields(intent, fields) && (!filters || hasFields(intent.filters, expectedFilters));
}

export function scoreCases(cases: RequestCase[], parse: (text: string, options: ParseOptions) => Intent): Score {
  const failures = cases
    .map(({ text, expected }) => ({ text, expected, intent: parse(text, { now: CASE_TIME }) }))
    .filter(({ intent, expected }) => !isExpected(intent, expected));
  const unsafeFailures = failures.filter(
    ({ intent }) => intent.confidence >= CONFIDENCE_THRESHOLD && isDestructive(intent.action),
  );
  return {
    passRate: 1 - failures.length / cases.length,
    failedTexts: failures.map(({ text }) => text),
    unsafeTexts: unsafeFailures.map(({ text }) => text),
  };
}
