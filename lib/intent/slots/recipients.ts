import type { ChatApp } from '@/lib/intent/intent';
import {
  createSpan,
  findConceptIndex,
  findConceptIndexes,
  getConcept,
  getTypedText,
  hasAdposition,
  hasConcept,
  isUnknown,
  type Sentence,
  type Span,
  type Term,
} from '@/lib/intent/sentence';

export interface RecipientSlot {
  contactQuery: string | null;
  chatApp: ChatApp | null;
  spans: Span[];
}

export const CHAT_APPS = ['whatsapp', 'telegram', 'signal'] as const;

function isNameWord(term: Term | undefined): boolean {
  return (isUnknown(term) && !term?.isLiteral) || hasConcept(term, 'relative');
}

function readName(terms: Term[], termIndex: number, direction: 1 | -1): Span | null {
  if (!isNameWord(terms[termIndex])) return null;
  let lastIndex = termIndex;
  while (isNameWord(terms[lastIndex + direction])) lastIndex += direction;
  return { start: Math.min(termIndex, lastIndex), end: Math.max(termIndex, lastIndex) + 1 };
}

function findMarkedName(terms: Term[]): Span | null {
  for (const markerIndex of findConceptIndexes(terms, 'dative', 'to', 'with').reverse()) {
    const direction = terms[markerIndex].isPostposition ? -1 : 1;
    const hasArticle = hasConcept(terms[markerIndex + direction], 'article');
    const name = readName(terms, markerIndex + direction * (hasArticle ? 2 : 1), direction);
    if (name) return name;
  }
  return null;
}

/** Finds the "Ravi" of "send Ravi my passport". */
function findIndirectObject(terms: Term[], verbIndex: number): Span | null {
  const name = readName(terms, verbIndex + (hasConcept(terms[verbIndex + 1], 'article') ? 2 : 1), 1);
  return name &&
    (hasConcept(terms[name.end], 'article', 'anaphor', 'this') || hasConcept(terms[name.start], 'relative'))
    ? name
    : null;
}

/** A chat app is the channel in "on WhatsApp" and "WhatsApp se bhejo", and the location in "WhatsApp photos". */
function isChannel(terms: Term[], termIndex: number): boolean {
  if (hasConcept(terms[termIndex], 'signal', 'share')) return true;
  const nextTerm = terms[termIndex + 1];
  if (nextTerm?.isPostposition && hasConcept(nextTerm, 'from')) return hasConcept(terms[termIndex + 2], 'share');
  return hasAdposition(terms, createSpan(termIndex), 'in', 'to', 'with');
}

/** Parses to whom, and through which app, files are sent. */
export function parseRecipient(sentence: Sentence): RecipientSlot {
  const { terms } = sentence;
  const name = findMarkedName(terms) ?? findIndirectObject(terms, findConceptIndex(terms, 'share'));
  const channelIndex = findConceptIndexes(terms, ...CHAT_APPS)
    .filter((index) => isChannel(terms, index))
    .pop();
  return {
    contactQuery: name && getTypedText(sentence, terms.slice(name.start, name.end)),
    chatApp: channelIndex === undefined ? null : (getConcept(terms[channelIndex], CHAT_APPS) ?? null),
    spans: [name ?? [], channelIndex === undefined ? [] : createSpan(channelIndex)].flat(),
  };
}
