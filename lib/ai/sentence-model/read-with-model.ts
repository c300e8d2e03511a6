import type { FileFilters } from '@/lib/files/file-filters';
import type { DeviceTopic } from '@/lib/intent/intent';
import { isDestructive } from '@/lib/intent/rules/destructive-guards';
import { describeDocuments } from '@/lib/intent/rules/document-question';
import { createCommandReading } from '@/lib/intent/rules/file-action';
import { createMessageReading } from '@/lib/intent/rules/message';
import { getMusicQuery } from '@/lib/intent/rules/music';
import type { Reading } from '@/lib/intent/rules/rule';
import { parseTimerSeconds } from '@/lib/intent/rules/scheduling';
import { describeSearch } from '@/lib/intent/rules/search';
import { getTypedText, hasConcept, mentionsConcept, type Sentence, type Term } from '@/lib/intent/sentence';
import { parseFileCommand } from '@/lib/intent/slots/file-command';
import { countConditions, type FileDescription } from '@/lib/intent/slots/file-description';
import { isRecurring } from '@/lib/intent/slots/recurrence';
import { parseScheduledTime } from '@/lib/intent/slots/scheduled-time';
import { findAmounts } from '@/lib/intent/slots/sizes';

import { getSentenceFeatures, getTermFeatures } from './features';
import { predictLabel } from './linear-classifier';
import type { SentenceClass, SentenceModel, TermTag } from './sentence-model';

const MIN_PROBABILITY = 0.6;
/** Classes in which a negation can belong to the free text or to the question itself. */
const NEGATABLE_CLASSES: SentenceClass[] = ['message', 'reminder', 'music', 'unused_apps', 'free_space', 'battery'];

type TaggedTerms = Record<Exclude<TermTag, 'other'>, Term[]>;

function tagTerms(model: SentenceModel, sentence: Sentence, sentenceClass: SentenceClass): TaggedTerms {
  const tags = getTermFeatures(sentence, sentenceClass).map(
    (features) => predictLabel(model.termTagger, features).label,
  );
  const nameStart = tags.indexOf('name');
  const nameEnd = [...tags, 'other'].findIndex((tag, index) => index > nameStart && tag !== 'name');
  const contentStart = tags.indexOf('content');
  return {
    name: nameStart < 0 ? [] : sentence.terms.slice(nameStart, nameEnd),
    content: contentStart < 0 ? [] : sentence.terms.slice(contentStart, tags.lastIndexOf('content') + 1),
  };
}

/** Keeps the name words that the lexicon knows or the tagger selects, and drops the rest of a wordy request. */
function selectFilters(sentence: Sentence, description: FileDescription, { content }: TaggedTerms): FileFilters | null {
  const contentStarts = new Set(content.map((term) => term.start));
  const nameTerms = description.nameTerms.filter(
    (term) => term.isLiteral || hasConcept(term, 'topic', 'paperwork') || contentStarts.has(term.start),
  );
  const filters = { ...description.filters, text: getTypedText(sentence, nameTerms) };
  const hasCondition = filters.text !== null || countConditions(filters) > 0;
  return description.isRepresentable && hasCondition ? filters : null;
}

function readFiles(
  sentence: Sentence,
  reading: Reading,
  description: FileDescription,
  taggedTerms: TaggedTerms,
): Reading | null {
  const filters = selectFilters(sentence, description, taggedTerms);
  return filters && { ...reading, filters, order: description.order, extension: description.extension };
}

function readFileAction(sentence: Sentence, taggedTerms: TaggedTerms): Reading | null {
  const command = parseFileCommand(sentence);
  if (!command || isDestructive(command.action)) return null;
  return readFiles(sentence, createCommandReading(command, sentence), command.description, taggedTerms);
}

/** Sizes, dates and times come from the same slot parsers as in the rules; free text comes from the tagger. */
function readSlots(
  sentence: Sentence,
  sentenceClass: Exclude<SentenceClass, 'rejected'>,
  taggedTerms: TaggedTerms,
): Reading | null {
  const name = getTypedText(sentence, taggedTerms.name);
  const content = getTypedText(sentence, taggedTerms.content);
  switch (sentenceClass) {
    case 'search':
      return readFiles(sentence, { kind: 'search' }, describeSearch(sentence), taggedTerms);
    case 'file_action':
      return readFileAction(sentence, taggedTerms);
    case 'free_space':
      return { kind: 'file_action', action: 'free_space', targetBytes: findAmounts(sentence.terms)[0]?.bytes ?? null };
    case 'summarise':
    case 'answer':
      return readFiles(sentence, { kind: sentenceClass }, describeDocuments(sentence), taggedTerms);
    case 'call':
      return { kind: 'contact', channel: 'call', contactQuery: name };
    case 'message':
      return { ...createMessageReading(sentence.terms), contactQuery: name, messageBody: content };
    case 'timer':
      return { kind: 'timer', durationSeconds: parseTimerSeconds(sentence) };
    case 'alarm':
    case 'reminder': {
      const { time, day } = parseScheduledTime(sentence);
      return { kind: sentenceClass, time, day, reminderText: sentenceClass === 'reminder' ? content : null };
    }
    case 'open_app':
      return content ? { kind: 'open_app', appQuery: content } : null;
    case 'directions':
      return { kind: 'directions', address: content };
    case 'music':
      return { kind: 'music', musicQuery: getMusicQuery(sentence, taggedTerms.content) };
    default:
      return { kind: 'device_info', action: sentenceClass satisfies DeviceTopic };
  }
}

/** Returns the model's reading of the sentence, or `null` when the model is unsure or rejects it. */
export function readWithModel(model: SentenceModel, sentence: Sentence): Reading | null {
  const { label, probability } = predictLabel(model.sentenceClassifier, getSentenceFeatures(sentence));
  if (label === 'rejected' || probability < MIN_PROBABILITY || isRecurring(sentence.terms)) return null;
  const firstTerm = sentence.terms.find((term) => !hasConcept(term, 'filler', 'polite'));
  const isNegated = NEGATABLE_CLASSES.includes(label)
    ? hasConcept(firstTerm, 'negation')
    : mentionsConcept(sentence, 'negation');
  const reading = isNegated ? null : readSlots(sentence, label, tagTerms(model, sentence, label));
  return reading && { ...reading, confidence: probability, isModelParsed: true };
}
