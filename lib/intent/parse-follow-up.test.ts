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

function followUp(text: string): Intent | null {
  return parseFollowUp(text, PREVIOUS_FILTERS, { now: new Date(2027, 0, 13, 10) });
}

test.each(['only the big ones', 'sirf bade wale', 'सिर्फ़ बड़े वाले', 'nur die großen', 'seulement les grosses'])(
  '"%s" adds a size filter',
  (text) => {
    expect(followUp(text)).toMatchObject({
      kind: 'search',
      filters: { ...PREVIOUS_FILTERS, minBytes: LARGE_FILE_BYTES },
    });
  },
);

test.each(['from November', 'november wale', 'नवंबर वाले', 'vom November', 'de novembre'])(
  '"%s" replaces the dates',
  (text) => {
    expect(followUp(text)?.filters).toEqual({ ...PREVIOUS_FILTERS, after: '2026-11-01', before: '2026-12-01' });
  },
);

test.each(['zip them', 'inko zip karo', 'इन्हें ज़िप करो', 'zippe sie', 'zippe-les'])('"%s" acts on the result', (text) => {
  expect(followUp(text)).toMatchObject({ kind: 'file_action', action: 'zip', filters: PREVIOUS_FILTERS });
});

test.each([
  ['send these to a nearby phone', { action: 'share', destination: 'nearby' }],
  ['send them to Ravi', { action: 'share', contactQuery: 'Ravi' }],
  ['déplace-les vers la carte SD', { action: 'move', destination: 'sd_card' }],
])('"%s" keeps its target', (text, expectedFields) => {
  expect(followUp(text)).toMatchObject({ ...expectedFields, filters: PREVIOUS_FILTERS });
});

test('an action with a wider date stays inside the result', () => {
  expect(followUp('delete the ones from December')).toMatchObject({
    action: 'trash',
    filters: { after: '2026-12-20', before: '2027-01-01' },
  });
});

test.each(["don't delete them", 'delete them except the last one', 'delete the ones from Telegram', 'इन्हें मत हटाओ'])(
  '"%s" is rejected and keeps the result',
  (text) => {
    expect(followUp(text)).toMatchObject({ action: null, isDestructiveRejection: true, filters: PREVIOUS_FILTERS });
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
  expect(followUp(text)).toBeNull();
});
