import type { RequestLanguage } from '@/constants/languages';
import { CONFIDENCE_THRESHOLD, MAX_REQUEST_LENGTH } from '@/constants/limits';

import { createIntent, type Intent } from './intent';
import { readContact } from './rules/contact';
import { readDeviceInfo } from './rules/device-info';
import { readDirections } from './rules/directions';
import { readDocumentQuestion, readSummary } from './rules/document-question';
import { readFileAction } from './rules/file-action';
import { readMusic } from './rules/music';
import { readOpenApp } from './rules/open-app';
import { CONFIDENCE, type Reading, type Rule } from './rules/rule';
import { readAlarm, readReminder, readTimer } from './rules/scheduling';
import { describeSearch, readSearch } from './rules/search';
import { readTrashRequest } from './rules/trash-request';
import { hasConcept, mentionsConcept, type Sentence, type Term } from './sentence';
import { countConditions } from './slots/file-description';
import { tagSentence } from './tagging/tag-sentence';

export interface ParseOptions {
  now: Date;
  /** The language that the user selected. It breaks ties in language detection. */
  language?: RequestLanguage;
}

// The first rule that reads the sentence decides. Messages and reminders come first, because their content may
// hold the words of any other rule.
const RULES: Rule[] = [
  readContact,
  readReminder,
  readTimer,
  readAlarm,
  readDirections,
  readTrashRequest,
  readSummary,
  readDeviceInfo,
  readMusic,
  readDocumentQuestion,
  readOpenApp,
  readFileAction,
];

function applyRules(sentence: Sentence): Reading {
  for (const rule of RULES) {
    const reading = rule(sentence);
    if (reading) return reading;
  }
  return readSearch(sentence);
}

/** Below the threshold, every request becomes a search that the user can refine. */
function createUnconfirmedSearch(sentence: Sentence, reading: Reading): Intent {
  const filters = reading.filters ?? describeSearch(sentence).filters;
  const isEmpty = filters.text === null && countConditions(filters) === 0;
  return createIntent({
    language: sentence.language,
    filters: isEmpty ? { ...filters, text: sentence.text.trim() || null } : filters,
    order: reading.order ?? null,
    isWholeDirectory: reading.isWholeDirectory ?? false,
    extension: reading.extension ?? null,
    destination: reading.unconfirmedAction ? (reading.destination ?? null) : null,
    unconfirmedAction: reading.unconfirmedAction ?? null,
    referral: reading.referral ?? null,
    confidence: reading.confidence ?? CONFIDENCE.unsure,
    hasSeveralSteps: reading.hasSeveralSteps ?? false,
    isActionRejected: reading.isActionRejected ?? isDestructiveRejection(sentence, reading),
  });
}

function isDestructiveRejection(sentence: Sentence, { hasSeveralSteps }: Reading): boolean {
  // French "mets" means "move" only beside files.
  const isDestructiveTerm = (term: Term): boolean =>
    hasConcept(term, 'trash', 'move', 'destructiveMention') &&
    (!hasConcept(term, 'create') ||
      mentionsConcept(sentence, 'image', 'video', 'document', 'pdf', 'file', 'sd_card', 'usb'));
  if (!sentence.terms.some(isDestructiveTerm)) return false;
  return !hasSeveralSteps || mentionsConcept(sentence, 'negation', 'qualifier');
}

/** Turns a reading of `sentence` into a complete Intent. */
export function completeReading(sentence: Sentence, reading: Reading): Intent {
  const { confidence = CONFIDENCE.certain } = reading;
  if (confidence < CONFIDENCE_THRESHOLD) return createUnconfirmedSearch(sentence, reading);
  return createIntent({ ...reading, language: sentence.language, confidence });
}

export function parseRequest(text: string, { now, language = 'en' }: ParseOptions): Intent {
  if (text.length > MAX_REQUEST_LENGTH) return createIntent({ language, confidence: 0 });
  const sentence = tagSentence(text, now, language);
  return completeReading(sentence, applyRules(sentence));
}
