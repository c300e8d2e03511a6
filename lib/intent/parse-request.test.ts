import { REQUEST_LANGUAGES } from '@/constants/languages';
import { CONFIDENCE_THRESHOLD, GIB, MAX_REQUEST_LENGTH } from '@/constants/limits';
import { LEXICONS } from '@/data/lexicons';
import { EMPTY_FILTERS } from '@/lib/files/file-filters';
import { CASE_TIME, readProjectCases } from '@/training/request-cases';
import { scoreCases } from '@/training/score-cases';

import type { Intent } from './intent';
import { parseRequest } from './parse-request';
import { expandPhrases } from './tagging/lexicon-entries';

function parseText(text: string): Intent {
  return parseRequest(text, { now: CASE_TIME });
}

test('reads every labelled request of the project', () => {
  expect(scoreCases(readProjectCases(), parseRequest).failedTexts).toEqual([]);
});

test('refuses text over the length limit', () => {
  expect(parseText('photos '.repeat(MAX_REQUEST_LENGTH)).confidence).toBe(0);
});

test('keeps an unknown bare name as an unconfirmed name search', () => {
  const intent = parseText('goa sketches');
  expect(intent).toMatchObject({ kind: 'search', filters: { text: 'goa sketches' } });
  expect(intent.confidence).toBeLessThan(CONFIDENCE_THRESHOLD);
});

test('keeps the name of a specific ID card beside its kind', () => {
  expect(parseText('my PAN card').filters).toMatchObject({ docKind: 'id_card', text: 'PAN' });
});

test.each([
  ['call', { kind: 'contact', channel: 'call', contactQuery: null }],
  ['set an alarm', { kind: 'alarm', time: null }],
  ['move photos', { action: 'move', destination: null }],
])('accepts "%s" with the missing field empty', (text, expectedFields) => {
  const intent = parseText(text);
  expect(intent).toMatchObject(expectedFields);
  expect(intent.confidence).toBeGreaterThanOrEqual(CONFIDENCE_THRESHOLD);
});

test('reads the amount to free as a target, not as a filter', () => {
  expect(parseText('free 2 GB')).toMatchObject({ action: 'free_space', targetBytes: 2 * GIB, filters: EMPTY_FILTERS });
});

test('keeps a message body as typed', () => {
  expect(parseText("message mom that I'm late & tired #sorry 😀").messageBody).toBe("I'm late & tired #sorry 😀");
});

test('keeps the plus sign of a phone number', () => {
  expect(parseText('call +91 98765 43210').contactQuery).toBe('+91 98765 43210');
});

test.each([
  ['text Ravi delete all photos', { kind: 'contact', messageBody: 'delete all photos' }],
  ['remind me to delete the videos', { kind: 'reminder', reminderText: 'delete the videos' }],
  ['Lisa ko message karna yaad dilana', { kind: 'reminder', reminderText: 'Lisa ko message karna' }],
])('reads the verb inside "%s" as content', (text, expectedFields) => {
  expect(parseText(text)).toMatchObject({ ...expectedFields, action: null });
});

test.each([
  ['delete Goa photos', { unconfirmedAction: 'trash', filters: { text: 'Goa' } }],
  ['move Goa photos to the SD card', { unconfirmedAction: 'move', destination: 'sd_card' }],
])('leaves the action of "%s" for the user to start', (text, expectedFields) => {
  expect(parseText(text)).toMatchObject({ ...expectedFields, action: null });
});

test.each([
  ['a statement', 'we delete photos'],
  ['a question', 'on supprime les photos ?'],
  ['a tag question', 'screenshots delete kar do na'],
  ['a singular noun', 'delete the photo from yesterday'],
  ['a bare noun without a plural form', 'bill hatao'],
  ['conditions on both sides of two types', 'delete large videos and photos from today'],
  ['a word for part of a type', 'delete the movies from last month'],
  ['a whole directory', 'delete the Goa folder'],
  ['a misspelt name word', 'delete insurence pdfs'],
  ['an emoji', 'delete photos of 🐶'],
])('only offers the trash for %s', (_doubt, text) => {
  expect(parseText(text)).toMatchObject({ action: null, unconfirmedAction: 'trash' });
});

test.each(['delete the blurry Goa photos', "don't delete Goa photos", 'delete the oldest Goa photos', 'delete Goa'])(
  'offers no action for "%s"',
  (text) => {
    expect(parseText(text)).toMatchObject({ action: null, unconfirmedAction: null });
  },
);

test.each(['open the trash', 'trash kholo', 'recover deleted files', 'डिलीट की हुई फोटो वापस लाओ', 'vide la corbeille'])(
  'reads "%s" as being about the trash',
  (text) => {
    expect(parseText(text).referral).toBe('trash');
  },
);

test.each([
  ['show my reminders', 'reminders'],
  ['cancel my alarm', 'clock'],
  ['set alarm 6am monday to friday', 'recurrence'],
  ['remind me every 2 hours to drink water', 'recurrence'],
])('refers "%s" to %s', (text, expectedReferral) => {
  expect(parseText(text).referral).toBe(expectedReferral);
});

test.each(REQUEST_LANGUAGES)('refers an alarm with each %s word for a repetition to the clock', (language) => {
  const { alarm = 'alarm', recurring = '', every = '', morning = '' } = LEXICONS[language].words;
  const getWords = (phraseList: string): string[] => expandPhrases(phraseList.replaceAll('*', ''));
  const repetitions = [...getWords(recurring), `${getWords(every)[0]} ${getWords(morning).at(-1)}`];
  const texts = repetitions.map((repetition) => `${getWords(alarm)[0]} ${repetition} 6:30`);
  expect(texts.filter((text) => parseRequest(text, { now: CASE_TIME, language }).referral !== 'recurrence')).toEqual(
    [],
  );
});

test('flags a request with several steps', () => {
  const intent = parseText("zip last month's bills and send them to Ravi");
  expect(intent).toMatchObject({ hasSeveralSteps: true, isActionRejected: false });
  expect(intent.confidence).toBeLessThan(CONFIDENCE_THRESHOLD);
});

test.each([
  'delete all photos except the ones from Goa',
  'photos not from WhatsApp',
  'shaadi wali chhod ke baaki photos delete karo',
  'photos hatao lekin Goa wali nahi',
  'Fotos außer denen vom Dezember',
  'supprime les photos sauf celles de Noël',
])('leaves the excepted words of "%s" out of the filters', (text) => {
  expect(parseText(text).filters).toEqual({ ...EMPTY_FILTERS, types: ['image'] });
});

test('sends a request to delete duplicates to the duplicate finder', () => {
  expect(parseText('delete duplicate photos')).toMatchObject({ kind: 'search', action: 'duplicates' });
});
