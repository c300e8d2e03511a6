import fs from 'node:fs';
import nodePath from 'node:path';

import { EMPTY_FILTERS } from '@/lib/files/file-filters';
import { createFiles, createIndexedPhone } from '@/tests/utilities/indexed-phone';
import { INTERNAL_ROOT } from '@/tests/utilities/test-phone';

import type { RecognizedContent } from './recognized-content';

const PHOTO_PATH = `${INTERNAL_ROOT}/Scan_1.jpg`;

async function createRecognizedPhone(content: Partial<RecognizedContent>, ...otherPaths: string[]) {
  const indexedPhone = await createIndexedPhone(createFiles(PHOTO_PATH, ...otherPaths));
  await indexedPhone.fileIndex.setRecognizedContent(PHOTO_PATH, { text: null, labels: [], docKind: null, ...content });
  return indexedPhone;
}

test('a match in a long text comes with its passage, as it was written', async () => {
  const text = `${'Große Straße. '.repeat(400)}Votre facture d’Électricité est prête`;
  const { fileIndex } = await createRecognizedPhone({ text });
  const { files } = await fileIndex.searchFiles({ filters: { ...EMPTY_FILTERS, text: 'electricite' } });
  expect(files[0].snippet).toBe('…Straße. Votre facture d’Électricité est prête');
});

test('one word may match the name and another the text', async () => {
  const { findNames } = await createRecognizedPhone({ text: 'Amount due 2340' }, 'Scan_2.jpg');
  expect(await findNames({ text: 'scan amount 2340' })).toEqual(['Scan_1.jpg']);
});

test('a match in the name ranks above a match in the text', async () => {
  const { findNames } = await createRecognizedPhone({ text: 'lease' }, 'Lease.pdf');
  expect(await findNames({ text: 'lease' })).toEqual(['Lease.pdf', 'Scan_1.jpg']);
});

test('a label is found', async () => {
  const { findNames } = await createRecognizedPhone({ labels: ['dog', 'कुत्ता'] });
  expect(await findNames({ text: 'कुत्ता' })).toEqual(['Scan_1.jpg']);
});

test.each([
  ['cat', 'certificate catalog'],
  ['बिल', 'बाल'],
])('%s does not match the text "%s"', async (word, text) => {
  const { findNames } = await createRecognizedPhone({ text });
  expect(await findNames({ text: word })).toEqual([]);
});

test('a year in a document request matches the text', async () => {
  const { findNames } = await createRecognizedPhone({ text: 'Bill date 05.03.2025', docKind: 'bill' }, 'Bill.pdf');
  expect(await findNames({ docKind: 'bill', after: '2025-01-01', before: '2026-01-01' })).toEqual(['Scan_1.jpg']);
});

test('an edit discards the text and the kind', async () => {
  const { fileIndex, phone, findNames } = await createRecognizedPhone({ text: 'lease', docKind: 'bill' });
  phone.writeFiles({ [PHOTO_PATH]: 'edited' });
  await fileIndex.rescan('full');
  expect([await findNames({ text: 'lease' }), await findNames({ docKind: 'bill' })]).toEqual([[], []]);
});

test('erased text is no longer in the database files', async () => {
  const { fileIndex, phone } = await createRecognizedPhone({ text: 'password mangolassi' });
  await fileIndex.clearRecognizedContent();
  const databaseText = ['almari.db', 'almari.db-wal'].map((name) =>
    fs.readFileSync(nodePath.join(phone.stateDirectory, name), 'latin1'),
  );
  expect(databaseText.join().includes('mangolassi')).toBe(false);
});
