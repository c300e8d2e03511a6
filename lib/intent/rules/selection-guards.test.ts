import { parseRequestWithModel } from '@/lib/ai/parse-request-with-model';
import { EMPTY_FILTERS } from '@/lib/files/file-filters';
import type { Intent } from '@/lib/intent/intent';
import { parseFollowUp } from '@/lib/intent/parse-follow-up';
import { CASE_TIME } from '@/training/request-cases';

function parseText(text: string): Intent {
  return parseRequestWithModel(text, { now: CASE_TIME });
}

test.each([
  'share my screen recordings',
  'screen recording bhejo',
  'स्क्रीन रिकॉर्डिंग कॉपी करो',
  'lösche meine Bildschirmaufnahmen',
  "partage mes enregistrements d'écran",
])('"%s" selects screen recordings', (text) => {
  expect(parseText(text)).toMatchObject({
    kind: 'file_action',
    filters: { ...EMPTY_FILTERS, types: ['video'], videoKind: 'screen_recording' },
  });
});

test.each([
  ['zip my selfies', 'selfies'],
  ['meri selfies zip karo', 'selfies'],
  ['मेरी सेल्फी ज़िप करो', 'सेल्फी'],
  ['kopiere meine Selfies', 'Selfies'],
  ['zippe mes selfies', 'selfies'],
])('"%s" selects by name and photo label', (text, expectedWord) => {
  expect(parseText(text)).toMatchObject({ kind: 'file_action', filters: { types: ['image'], text: expectedWord } });
});

test('the trash of selfies is only offered, because the label is on every photo of a person', () => {
  expect(parseText('delete my selfies')).toMatchObject({ action: null, unconfirmedAction: 'trash' });
});

test.each([
  ['zip the spreadsheets', 'xls'],
  ['share the text files', 'txt'],
  ['copy the jpegs', 'jpg'],
  ['zippe die Präsentationen', 'ppt'],
  ['zippe les tableurs', 'xls'],
])('"%s" selects by extension', (text, extension) => {
  expect(parseText(text)).toMatchObject({ kind: 'file_action', extension });
});

test.each([
  'zip the edited photos',
  'copy my movies to the USB drive',
  'share the forwarded videos',
  'delete the photos I received',
  'clean up the other photos',
  'zip the png and gif files',
  'zip photos of me',
  'zip these photos',
  'copy the photos to edit to the sd card',
  'baaki photos zip karo',
  'bheji hui photos copy karo',
  'कुछ फोटो ज़िप करो',
  'kopiere die Hörbücher auf den Stick',
  'zippe die gesendeten Fotos',
  'copie les films sur la clé usb',
  'partage les autres vidéos',
])('"%s" offers no action on the whole type', (text) => {
  expect(parseText(text)).toMatchObject({ action: null, unconfirmedAction: null, isActionRejected: true });
});

test('an action on one unspecified file starts with one file', () => {
  expect(parseText('compress this video')).toMatchObject({ action: 'compress', fileLimit: 1 });
});

test.each(['zip some of them', 'share the edited ones'])(
  'the follow-up "%s" does not take the whole result',
  (text) => {
    expect(parseFollowUp(text, { ...EMPTY_FILTERS, types: ['image'] }, { now: CASE_TIME })?.action).toBeNull();
  },
);

test('a follow-up that names the type keeps the video kind of the result', () => {
  const { filters } = parseText('screen recordings');
  expect(parseFollowUp('zip these videos', filters, { now: CASE_TIME })?.filters).toEqual(filters);
});

test.each([
  'delete photos from my phone',
  'phone se videos delete karo',
  'फ़ोन से वीडियो हटाओ',
  'lösche die Videos vom Handy',
  'supprime les photos de mon téléphone',
])('"%s" leaves the copies on other volumes', (text) => {
  expect(parseText(text).filters.storageLocation).toBe('internal');
});

test('"from my phone" alone is no filter for a trash', () => {
  expect(parseText('delete everything from my phone')).toMatchObject({ action: null, isActionRejected: true });
});
