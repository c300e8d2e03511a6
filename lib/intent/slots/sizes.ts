import { GIB, KIB, LARGE_FILE_BYTES, MIB } from '@/constants/limits';
import {
  createSpan,
  extendSpan,
  findConceptIndexes,
  findNearbyIndex,
  getConcept,
  hasConcept,
  type Span,
  type Term,
} from '@/lib/intent/sentence';

import { readNumberBefore } from './numbers';

export interface SizeSlot {
  minBytes: number | null;
  maxBytes: number | null;
  spans: Span[];
  /** False when a size has no comparison ("2 GB videos") or contradicts another. */
  isExact: boolean;
}

interface Amount extends Span {
  bytes: number;
  unitBytes: number;
}

const UNIT_BYTES = { kilobyte: KIB, megabyte: MIB, gigabyte: GIB, terabyte: 1024 * GIB };
const SIZE_UNITS = ['kilobyte', 'megabyte', 'gigabyte', 'terabyte'] as const;
const COMPARISONS = ['more', 'less', 'large', 'small'] as const;

export function findAmounts(terms: Term[]): Amount[] {
  return terms.flatMap((term, unitIndex) => {
    const unit = getConcept(term, SIZE_UNITS);
    const number = unit && readNumberBefore(terms, unitIndex);
    if (!number) return [];
    const unitBytes = UNIT_BYTES[unit];
    return [{ bytes: Math.round(number.value * unitBytes), unitBytes, start: number.start, end: unitIndex + 1 }];
  });
}

function findComparisonIndex(terms: Term[], { start, end }: Span): number {
  const nextIndex = findNearbyIndex(terms, end, 1, { target: COMPARISONS, skipped: ['than', 'from', 'of', 'and'] });
  const previousIndex = findNearbyIndex(terms, start - 1, -1, { target: COMPARISONS, skipped: ['than', 'of', 'to'] });
  return previousIndex < 0 || terms[nextIndex]?.isPostposition ? nextIndex : previousIndex;
}

/** Reads the lower bound of "20-50 MB" or "between 100 MB and 1 GB". */
function readLowerBound(terms: Term[], amounts: Amount[]): (Span & { bytes: number }) | null {
  const upperBound = amounts[amounts.length - 1];
  const hasConnector = hasConcept(terms[upperBound.start - 1], 'to', 'and', 'until', 'from');
  const end = hasConnector ? upperBound.start - 1 : upperBound.start;
  if (amounts.length === 2 && amounts[0].end === end) return amounts[0];
  const number = amounts.length === 1 ? readNumberBefore(terms, end) : null;
  if (!number || hasConcept(terms[number.start], 'article')) return null;
  const bytes = Math.round(number.value * upperBound.unitBytes);
  return bytes < upperBound.bytes ? { ...number, bytes } : null;
}

function parseRange(terms: Term[], amounts: Amount[]): SizeSlot | null {
  const lowerBound = readLowerBound(terms, amounts);
  if (!lowerBound) return null;
  const { bytes, end } = amounts[amounts.length - 1];
  const span = { start: lowerBound.start, end: hasConcept(terms[end], 'until') ? end + 1 : end };
  return { minBytes: lowerBound.bytes, maxBytes: bytes, spans: [span], isExact: lowerBound.bytes < bytes };
}

function parseComparisons(terms: Term[], amounts: Amount[]): SizeSlot {
  const slot: SizeSlot = { minBytes: null, maxBytes: null, spans: [], isExact: true };
  for (const amount of amounts) {
    const comparisonIndex = findComparisonIndex(terms, amount);
    const bound = hasConcept(terms[comparisonIndex], 'less', 'small') ? 'maxBytes' : 'minBytes';
    slot.isExact &&= comparisonIndex >= 0 && slot[bound] === null;
    slot[bound] = amount.bytes;
    slot.spans.push(extendSpan(amount, comparisonIndex));
  }
  return slot;
}

/** A superlative is an order, not a size. */
function findSizeAdjectives(terms: Term[], concept: 'large' | 'small'): Span[] {
  return findConceptIndexes(terms, concept)
    .filter((termIndex) => !hasConcept(terms[termIndex], 'superlative'))
    .map(createSpan);
}

export function parseSizes(terms: Term[]): SizeSlot {
  const amounts = findAmounts(terms);
  const slot = (amounts.length > 0 && parseRange(terms, amounts)) || parseComparisons(terms, amounts);
  const largeSpans = findSizeAdjectives(terms, 'large');
  // In "tiny images under 50 KB" the amount says how small.
  const smallSpans = slot.maxBytes === null ? [] : findSizeAdjectives(terms, 'small');
  return {
    ...slot,
    minBytes: slot.minBytes ?? (largeSpans.length > 0 ? LARGE_FILE_BYTES : null),
    spans: [...slot.spans, ...largeSpans, ...smallSpans],
  };
}
