import { DEVICE_TOPICS } from '@/lib/intent/intent';

import type { LinearClassifier } from './linear-classifier';

/** `rejected` also covers every trash and move request, so that the model cannot produce one. */
// prettier-ignore
export const SENTENCE_CLASSES = [
  'rejected', 'search', 'file_action', 'free_space', 'call', 'message', 'alarm', 'timer', 'reminder',
  'open_app', 'directions', 'music', 'summarise', 'answer', ...DEVICE_TOPICS,
] as const;
export type SentenceClass = (typeof SENTENCE_CLASSES)[number];

/** `name` is a contact. `content` is the free text of the class: a message, a title, an address, name words. */
export const TERM_TAGS = ['other', 'name', 'content'] as const;
export type TermTag = (typeof TERM_TAGS)[number];

export interface SentenceModel {
  sentenceClassifier: LinearClassifier<SentenceClass>;
  termTagger: LinearClassifier<TermTag>;
}
