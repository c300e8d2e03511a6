import type { Intent } from '@/lib/intent/intent';
import type { Sentence } from '@/lib/intent/sentence';

/** The fields that a rule sets. An omitted confidence is CERTAIN. */
export type Reading = Partial<Intent>;

/** Returns `null` when the sentence is not of the rule's kind. */
export type Rule = (sentence: Sentence) => Reading | null;

export const CONFIDENCE = {
  certain: 0.95,
  likely: 0.8,
  /** The rules recognise too little. A model may do better. */
  unsure: 0.5,
  /** The request has a word that contradicts the reading, or asks for what the app does not serve. */
  rejected: 0.2,
} as const;

export const UNSURE: Reading = { confidence: CONFIDENCE.unsure };
export const REJECTED: Reading = { confidence: CONFIDENCE.rejected };
/** A file action that is not offered, and that no model may read again. */
export const REJECTED_ACTION: Reading = { ...REJECTED, isActionRejected: true };
