import { LARGE_FILE_BYTES } from '@/constants/limits';
import { EMPTY_FILTERS, type FileFilters } from '@/lib/files/file-filters';

import type { Intent } from './intent';
import { parseFollowUp } from './parse-follow-up';

const PREVIOUS_FILTERS: FileFilters = {
  ...EMPTY_FILTERS,
  types: ['video'],
  storageLocation: 'whatsapp',
  after: '2026-12-20',
};

function parseText(text: string): Intent | null {
  return parseFollowUp(text, PREVIOUS_FILTERS, { now: new Date(2027, 0, 13, 10) });
}

test.each(['only the big ones', 'sirf bade wale', 'सिर्फ़ बड़े वाले', 'nur die großen', 'seulement les grosses'])(
  '"%s" adds a size filter',
  (text) => {
    expect(parseText(text)).toMatchObject({
      kind: 'search',
      filters: { ...PREVIOUS_FILTERS, minBytes: LARGE_FILE_BYTES },
    });
  },
);

test.each(['from November', 'november wale', 'नवंबर वाले', 'vom November', 'de novembre'])(
  '"%s" replaces the dates',
  (text) => {
    expect(parseText(text)?.filters).toEqual({ ...PREVIOUS_FILTERS, after: '2026-11-01', before: '2026-12-01' });
  },
);

test.each([
  'sort by size',
  'size ke hisaab se',
  'साइज़ के हिसाब से क्रम में लगाओ',
  'nach Größe sortieren',
  'trie par taille',
])('"%s" sorts the result', (text) => {
  expect(parseText(text)).toMatchObject({ kind: 'search', order: 'largest', filters: PREVIOUS_FILTERS });
});

test('a doubtful action is offered for the result', () => {
  expect(parseText('delete them?')).toMatchObject({
    action: null,
    unconfirmedAction: 'trash',
    filters: PREVIOUS_FILTERS,
  });
});

test.each(['zip them', 'inko zip karo', 'इन्हें ज़िप करो', 'zippe sie', 'zippe-les'])('"%s" acts on the result', (text) => {
  expect(parseText(text)).toMatchObject({ kind: 'file_action', action: 'zip', filters: PREVIOUS_FILTERS });
});

test.each([
  ['send these to a nearby phone', { action: 'share', destination: 'nearby' }],
  ['send them to Ravi', { action: 'share', contactQuery: 'Ravi' }],
  ['déplace-les vers la carte SD', { action: 'move', destination: 'sd_card' }],
])('"%s" keeps its target', (text, expectedFields) => {
  expect(parseText(text)).toMatchObject({ ...expectedFields, filters: PREVIOUS_FILTERS });
});

test('an action with a wider date stays inside the result', () => {
  expect(parseText('delete the ones from December')).toMatchObject({
    action: 'trash',
    filters: { after: '2026-12-20', before: '2027-01-01' },
  });
});

test.each(["don't delete them", 'delete them except the last one', 'delete the ones from Telegram', 'इन्हें मत हटाओ'])(
  '"%s" is rejected and keeps the result',
  (text) => {
    expect(parseText(text)).toMatchObject({ action: null, isActionRejected: true, filters: PREVIOUS_FILTERS });
  },
);

test.each([
  'photos from yesterday',
  'delete screenshots',
  'delete whatsapp',
  'wipe my phone',
  'call mom',
  'goa trip',
  'free up space',
  'downloads',
])('"%s" is a new request', (text) => {
  expect(parseText(text)).toBeNull();
});

test.each(['send the first video', 'play the first one', 'pehla wala bhejo', 'schick das erste', 'envoie la première'])(
  '"%s" applies to the first file of the result',
  (text) => {
    expect(parseText(text)).toMatchObject({
      kind: 'file_action',
      order: null,
      fileLimit: 1,
      filters: PREVIOUS_FILTERS,
    });
  },
);

test.each<[string, Partial<FileFilters>]>([
  ['zip only the ones in the Work folder', { directoryName: 'Goa' }],
  ['zip only the songs', { types: ['audio'], audioKinds: ['voice_note'] }],
])('"%s" does not act outside the result', (text, filters) => {
  expect(parseFollowUp(text, { ...EMPTY_FILTERS, ...filters }, { now: new Date(2027, 0, 13) })?.action).toBeNull();
});

test.each<[string, Partial<Intent>]>([
  ['send the second one to Ravi', { action: 'share', rowIndex: 1, contactQuery: 'Ravi' }],
  ['open the first', { kind: 'search', rowIndex: 0 }],
  ['delete the last one', { action: 'trash', rowIndex: -1 }],
  ['delete the 2nd video', { action: 'trash', rowIndex: 1 }],
  ['zip the last two', { action: 'zip', rowIndex: -2, fileLimit: 2 }],
  ['dusra wala bhejo', { action: 'share', rowIndex: 1 }],
  ['pehla wala kholo', { kind: 'search', rowIndex: 0 }],
  ['aakhri wala hata do', { action: 'trash', rowIndex: -1 }],
  ['दूसरा वाला भेजो', { action: 'share', rowIndex: 1 }],
  ['पहली वाली खोलो', { kind: 'search', rowIndex: 0 }],
  ['आख़िरी वाली डिलीट करो', { action: 'trash', rowIndex: -1 }],
  ['schick das zweite', { action: 'share', rowIndex: 1 }],
  ['öffne das 3.', { kind: 'search', rowIndex: 2 }],
  ['lösche das letzte', { action: 'trash', rowIndex: -1 }],
  ['envoie la deuxième', { action: 'share', rowIndex: 1 }],
  ['ouvre le premier', { kind: 'search', rowIndex: 0 }],
  ['supprime les trois dernières', { action: 'trash', rowIndex: -3, fileLimit: 3 }],
])('"%s" names rows of the result', (text, expectedFields) => {
  expect(parseText(text)).toMatchObject({ fileLimit: 1, ...expectedFields, filters: PREVIOUS_FILTERS });
});

test.each([
  'delete the ones from last week',
  'delete the ones from 2nd December',
  'supprime celles du mois dernier',
  'zip them first',
  'pehle inko delete karo',
  '10th pdf',
])('the ordinal of "%s" is no row', (text) => {
  expect(parseText(text)?.rowIndex ?? null).toBeNull();
});

test.each([
  'delete all except the first one',
  'delete the first and last',
  'delete the second one?',
  'pehle wale ko chhod ke sab delete karo',
])('"%s" offers no action', (text) => {
  expect(parseText(text)).toMatchObject({ action: null, unconfirmedAction: null });
});
