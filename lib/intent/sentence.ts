import type { RequestLanguage } from '@/constants/languages';
import { LEXICONS } from '@/data/lexicons';
import type { Concept } from '@/data/lexicons/lexicon';
import type { Token } from '@/lib/text/tokenize';

/** `consumed` replaces the concepts of a term that a slot parser has explained. */
export type TermConcept = Concept | 'consumed';

/** A word or phrase of the request. A word that no lexicon lists has no concepts. */
export interface Term extends Token {
  concepts: readonly TermConcept[];
  /** The number, the ordinal, the month from 0 or the weekday from 0. */
  value: number | null;
  /** As an adposition, the term follows its noun. */
  isPostposition: boolean;
  /** The word of the lexicon that the term misspells. */
  correction?: string;
}

export interface Sentence {
  text: string;
  now: Date;
  language: RequestLanguage;
  terms: Term[];
  /** The concepts of all terms. */
  concepts: ReadonlySet<TermConcept>;
}

/** Term indexes; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export function isVerbFinal({ language }: Sentence): boolean {
  return LEXICONS[language].wordOrder === 'verb-final';
}

export function canEndWithVerb({ language }: Sentence): boolean {
  return LEXICONS[language].wordOrder !== 'verb-first';
}

export function createSpan(termIndex: number): Span {
  return { start: termIndex, end: termIndex + 1 };
}

export function hasConcept(term: Term | undefined, ...concepts: TermConcept[]): boolean {
  if (term === undefined) return false;
  for (let index = 0; index < term.concepts.length; index += 1) {
    if (concepts.includes(term.concepts[index])) return true;
  }
  return false;
}

/** Returns the first of `concepts` that the term has. */
export function getConcept<Selected extends TermConcept>(
  term: Term | undefined,
  concepts: readonly Selected[],
): Selected | undefined {
  return term?.concepts.find((concept): concept is Selected => concepts.includes(concept as Selected));
}

export function mentionsConcept(sentence: Sentence, ...concepts: TermConcept[]): boolean {
  return concepts.some((concept) => sentence.concepts.has(concept));
}

export function includesConcept(terms: Term[], ...concepts: TermConcept[]): boolean {
  return findConceptIndex(terms, ...concepts) >= 0;
}

export function findConceptIndex(terms: Term[], ...concepts: TermConcept[]): number {
  return terms.findIndex((term) => getConcept(term, concepts) !== undefined);
}

export function findConceptIndexes(terms: Term[], ...concepts: TermConcept[]): number[] {
  return terms.flatMap((term, termIndex) => (getConcept(term, concepts) ? [termIndex] : []));
}

export function isUnknown(term: Term | undefined): boolean {
  return term?.concepts.length === 0;
}

export function isNumeral(term: Term | undefined): boolean {
  return term !== undefined && /^\+?\d/.test(term.folded);
}

export function isFileName(term: Term): boolean {
  return term.isLiteral && /\.[a-z]/.test(term.folded);
}

export function isCapitalised({ text }: Sentence, term: Term): boolean {
  return text.charAt(term.start) !== text.charAt(term.start).toLowerCase();
}

// Bounds each look-around, which keeps parsing linear in the length of the request.
const MAX_SKIPPED_TERMS = 4;

/** Returns the nearest index from `termIndex`, in `direction`, with a `target` concept, or -1. */
export function findNearbyIndex(
  terms: Term[],
  termIndex: number,
  direction: 1 | -1,
  { target, skipped }: { target: readonly TermConcept[]; skipped: readonly TermConcept[] },
): number {
  for (let distance = 0; distance <= MAX_SKIPPED_TERMS; distance += 1) {
    const index = termIndex + direction * distance;
    if (getConcept(terms[index], target)) return index;
    if (!getConcept(terms[index], skipped)) break;
  }
  return -1;
}

/** Returns the index of the preposition before `span` or the postposition after it, or -1. */
export function findAdpositionIndex(terms: Term[], span: Span, ...target: TermConcept[]): number {
  const nextIndex = findNearbyIndex(terms, span.end, 1, { target, skipped: ['directory'] });
  if (terms[nextIndex]?.isPostposition) return nextIndex;
  const previousIndex = findNearbyIndex(terms, span.start - 1, -1, { target, skipped: ['article', 'directory'] });
  return previousIndex >= 0 && !terms[previousIndex].isPostposition ? previousIndex : -1;
}

export function hasAdposition(terms: Term[], span: Span, ...target: TermConcept[]): boolean {
  return findAdpositionIndex(terms, span, ...target) >= 0;
}

/** Returns `span` extended to `termIndex`. An index of -1 leaves it unchanged. */
export function extendSpan(span: Span, termIndex: number): Span {
  return termIndex < 0 ? span : { start: Math.min(span.start, termIndex), end: Math.max(span.end, termIndex + 1) };
}

/** Applies `readSlot` from left to right, continuing after each slot that it returns. */
export function findSlots<Slot extends Span>(terms: Term[], readSlot: (start: number) => Slot | null): Slot[] {
  const slots: Slot[] = [];
  for (let index = 0; index < terms.length; index += 1) {
    const slot = isUnknown(terms[index]) && !isNumeral(terms[index]) ? null : readSlot(index);
    if (!slot) continue;
    slots.push(slot);
    index = slot.end - 1;
  }
  return slots;
}

export function consumeSpans(terms: Term[], spans: Span[]): Term[] {
  const result = [...terms];
  for (const { start, end } of spans) {
    for (let index = start; index < end; index += 1) result[index] = { ...terms[index], concepts: ['consumed'] };
  }
  return result;
}

export function trimTerms(terms: Term[], leading: readonly TermConcept[], trailing: readonly TermConcept[]): Term[] {
  let start = 0;
  let end = terms.length;
  while (start < end && getConcept(terms[start], leading)) start += 1;
  while (end > start && getConcept(terms[end - 1], trailing)) end -= 1;
  return terms.slice(start, end);
}

const PUNCTUATION_ONLY = /^[\s!-/:-@‐-‧]*$/;

/** Returns the terms as typed. Punctuation between neighbours is kept; an omitted word becomes a space. */
export function getTypedText({ text }: Sentence, terms: Term[]): string | null {
  const parts = terms.map((term, index) => {
    const gap = index === 0 ? '' : text.slice(terms[index - 1].end, term.start);
    return (PUNCTUATION_ONLY.test(gap) ? gap : ' ') + text.slice(term.start, term.end);
  });
  return parts.join('').trim() || null;
}
