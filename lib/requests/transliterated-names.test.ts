import type { Intent } from '@/lib/intent/intent';
import { parseRequest } from '@/lib/intent/parse-request';
import { createFiles, createIndexedPhone } from '@/tests/utilities/indexed-phone';
import { INTERNAL_ROOT } from '@/tests/utilities/test-phone';

import { findDestinations } from './destinations';
import { resolveSourceDirectory } from './source-directories';
import { findTransliteratedNames } from './transliterated-names';

const DIRECTORY_NAMES = ['Tax', 'Goa', 'Office', 'School', 'College', 'Bali', 'Work 2025', 'Pan', 'Pune', 'शादी'];
const FILES = createFiles(...DIRECTORY_NAMES.map((name) => `Documents/${name}/a.pdf`));

async function resolveRequest(text: string): Promise<Intent> {
  const { fileIndex } = await createIndexedPhone(FILES);
  return resolveSourceDirectory(fileIndex, parseRequest(text, { now: new Date(2027, 0, 13) }));
}

test.each([
  ['टैक्स', ['Tax']],
  ['गोवा', ['Goa']],
  ['ऑफ़िस', ['Office']],
  ['स्कूल', ['School']],
  ['कॉलेज', ['College']],
  ['वर्क २०२५', ['Work 2025']],
  ['पुणे', ['Pune']],
  ['Shaadi', ['शादी']],
  ['बिल', []],
  ['Tex', []],
])('"%s" is transliterated to %j', async (name, expectedNames) => {
  const { fileIndex } = await createIndexedPhone(FILES);
  expect(await findTransliteratedNames(fileIndex, name)).toEqual(expectedNames);
});

test('an action takes the directory in the other script', async () => {
  expect(await resolveRequest('टैक्स फ़ोल्डर की पीडीएफ ज़िप करो')).toMatchObject({
    action: 'zip',
    filters: { directoryName: 'Tax' },
  });
});

test('a trash in a transliterated directory is only offered', async () => {
  expect(await resolveRequest('टैक्स फ़ोल्डर की सारी पीडीएफ हटाओ')).toMatchObject({
    action: null,
    unconfirmedAction: 'trash',
    filters: { directoryName: 'Tax' },
  });
});

test.each(['केरल', 'पेन'])('the name "%s", with no match or several, stays as a filter', async (name) => {
  expect((await resolveRequest(`${name} फ़ोल्डर की सारी पीडीएफ हटाओ`)).filters.directoryName).toBe(name);
});

test('a destination in the other script is a candidate, not a certainty', async () => {
  const { fileIndex, storageMonitor } = await createIndexedPhone(FILES);
  const { volumes } = storageMonitor.store.getState();
  expect(await findDestinations(fileIndex, 'टैक्स', volumes)).toEqual({
    directoryPaths: [`${INTERNAL_ROOT}/Documents/Tax`],
    isCertain: false,
  });
});
