import type { ResultOrder } from '@/lib/intent/intent';
import {
  createSpan,
  extendSpan,
  findConceptIndex,
  findConceptIndexes,
  getConcept,
  hasConcept,
  isUnknown,
  type Span,
  type Term,
} from '@/lib/intent/sentence';

import { getNumberValue } from './numbers';

export interface OrderSlot {
  order: ResultOrder | null;
  /** How many of the first files the request means. `null` when it only sorts them. */
  fileLimit: number | null;
  /** The words that pick the first files or sort them. A plain "old" or "small" is not among them. */
  spans: Span[];
}

const ADJECTIVES = ['large', 'small', 'older', 'newer', 'last'] as const;
const SORT_KEYS = ['bySize', 'byDate', 'byName', 'byType'] as const;
const ORDERS: Record<(typeof ADJECTIVES | typeof SORT_KEYS)[number], ResultOrder> = {
  large: 'largest',
  small: 'smallest',
  older: 'oldest',
  newer: 'newest',
  last: 'newest',
  bySize: 'largest',
  byDate: 'newest',
  byName: 'name',
  byType: 'type',
};

/** Finds the number of "5 biggest", "last 5" or "biggest one". "A" and "first" are numbers too, but no count. */
function findCountIndex(terms: Term[], adjectiveIndex: number): number {
  const isCount = (term: Term | undefined): boolean =>
    Number.isInteger(getNumberValue(term)) && !hasConcept(term, 'article', 'imprecise');
  return [adjectiveIndex - 1, adjectiveIndex + 1].find((termIndex) => isCount(terms[termIndex])) ?? -1;
}

/** Reads "the first one" and "the first 3 photos", which keep the order of the result. "First birthday" is a name. */
function parsePosition(terms: Term[]): OrderSlot {
  const firstIndex = findConceptIndex(terms, 'first');
  const nextTerm = terms[firstIndex + 1];
  if (firstIndex < 0 || isUnknown(nextTerm) || hasConcept(nextTerm, 'topic')) {
    return { order: null, fileLimit: null, spans: [] };
  }
  const countIndex = findCountIndex(terms, firstIndex);
  return {
    order: null,
    fileLimit: terms[countIndex]?.value ?? 1,
    spans: [extendSpan(createSpan(firstIndex), countIndex)],
  };
}

/** Reads "sorted by size", or an adjective that no size or date has consumed: "5 biggest videos", "my last bill". */
export function parseOrder(terms: Term[]): OrderSlot {
  const adjectiveIndex = findConceptIndex(terms, ...ADJECTIVES);
  const adjective = getConcept(terms[adjectiveIndex], ADJECTIVES);
  const sortKey = getConcept(terms[findConceptIndex(terms, ...SORT_KEYS)], SORT_KEYS);
  const concept = adjective ?? sortKey;
  if (!concept) return parsePosition(terms);
  const countIndex = adjective ? findCountIndex(terms, adjectiveIndex) : -1;
  const indexes = [...findConceptIndexes(terms, 'superlative', 'sort', ...SORT_KEYS), countIndex];
  return {
    order: ORDERS[concept],
    fileLimit: terms[countIndex]?.value ?? (sortKey ? null : 1),
    spans: indexes.filter((termIndex) => termIndex >= 0).map(createSpan),
  };
}
