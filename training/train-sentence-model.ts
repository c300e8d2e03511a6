import { getSentenceFeatures, getTermFeatures } from '@/lib/ai/sentence-model/features';
import {
  SENTENCE_CLASSES,
  TERM_TAGS,
  type SentenceClass,
  type SentenceModel,
  type TermTag,
} from '@/lib/ai/sentence-model/sentence-model';
import type { DeviceTopic } from '@/lib/intent/intent';
import { isDestructive } from '@/lib/intent/rules/destructive-guards';
import type { Sentence, Term } from '@/lib/intent/sentence';
import { tagSentence } from '@/lib/intent/tagging/tag-sentence';

import { CASE_TIME, readProjectCases, type ExpectedIntent, type RequestCase } from './request-cases';
import { createTemplateCases } from './request-templates';
import { trainClassifier, type Example } from './train-classifier';

// Primes, so that every bit of the hash affects the bucket.
const SENTENCE_BUCKET_COUNT = 65_521;
const TERM_BUCKET_COUNT = 65_521;

function getSentenceClass({ kind, action, channel }: ExpectedIntent): SentenceClass {
  if (kind === undefined || isDestructive(action)) return 'rejected';
  if (kind === 'contact') return channel === 'call' ? 'call' : 'message';
  if (kind === 'device_info') return action as DeviceTopic;
  return action === 'free_space' ? action : kind;
}

/** Returns the free text of the case: `null` when it has none, `undefined` when it is not labelled. */
function getContent(expected: ExpectedIntent): string | null | undefined {
  if (expected.channel === 'call') return null;
  if (expected.filters) return expected.filters.text ?? null;
  return expected.messageBody ?? expected.reminderText ?? expected.musicQuery ?? expected.address ?? expected.appQuery;
}

/** Returns the terms of the first occurrence of `value` in the sentence. */
function findTerms({ text, terms }: Sentence, value: string | null | undefined): Term[] {
  const start = value ? text.toLowerCase().indexOf(value.toLowerCase()) : -1;
  return value && start >= 0 ? terms.filter((term) => term.end > start && term.start < start + value.length) : [];
}

function createTermExamples(sentence: Sentence, expected: ExpectedIntent): Example<TermTag>[] {
  const content = getContent(expected);
  const contentTerms = findTerms(sentence, content);
  const nameTerms = findTerms(sentence, expected.contactQuery);
  const isFullyLabelled = content === null || contentTerms.length > 0;
  if (expected.kind === 'contact' ? nameTerms.length === 0 : !isFullyLabelled) return [];

  const examples = getTermFeatures(sentence, getSentenceClass(expected)).map((features, index): Example<TermTag> => {
    const term = sentence.terms[index];
    if (nameTerms.includes(term)) return { features, label: 'name' };
    return { features, label: contentTerms.includes(term) ? 'content' : 'other' };
  });
  // A message without a labelled body is known only up to the end of the name.
  return isFullyLabelled ? examples : examples.slice(0, sentence.terms.indexOf(nameTerms[nameTerms.length - 1]) + 1);
}

/** Trains on `corpusCases`, the project's cases and the templates. The same input gives the same weights. */
export function trainSentenceModel(corpusCases: RequestCase[]): SentenceModel {
  const cases = [...corpusCases, ...readProjectCases(), ...createTemplateCases()].map(({ text, expected }) => ({
    sentence: tagSentence(text, CASE_TIME),
    expected,
  }));
  const sentenceExamples = cases
    // Some contact cases do not state whether they are calls.
    .filter(
      ({ sentence, expected }) => expected.kind !== 'contact' || expected.channel || !sentence.concepts.has('call'),
    )
    .map(({ sentence, expected }) => ({ features: getSentenceFeatures(sentence), label: getSentenceClass(expected) }));
  const termExamples = cases.flatMap(({ sentence, expected }) => createTermExamples(sentence, expected));
  return {
    sentenceClassifier: trainClassifier(SENTENCE_CLASSES, sentenceExamples, SENTENCE_BUCKET_COUNT),
    termTagger: trainClassifier(TERM_TAGS, termExamples, TERM_BUCKET_COUNT),
  };
}
