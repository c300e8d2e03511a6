import fs from 'node:fs';

import fc from 'fast-check';

import { LARGE_FILE_BYTES } from '@/constants/limits';
import { EMPTY_FILTERS } from '@/lib/files/file-filters';
import { createFiles, createIndexedPhone } from '@/tests/utilities/indexed-phone';
import { INTERNAL_ROOT, SD_ROOT } from '@/tests/utilities/test-phone';

import type { PageCursor } from './file-search';
import { foldName } from './name-keys';

describe('names', () => {
  test.each([
    ['rechnung', ['Stromrechnung.pdf'], 'Rechner.pdf'],
    ['temperature', ['température.pdf', 'b/tempe\u0301rature.pdf'], 'tempo.pdf'],
    ['बिल', ['बिल.pdf'], 'बाल.pdf'],
    ['घर', ['मेरा घर.jpg'], 'घोर.jpg'],
    ['fuehrerschein', ['Führerschein.pdf'], 'Schein.pdf'],
    ['Führerschein', ['Fuehrerschein.pdf'], 'Schein.pdf'],
    ['tickets', ['Train ticket.pdf'], 'Tick.pdf'],
    ['goa TRIP', ['trip_to_Goa.zip'], 'Goa.zip'],
    ['wa0003', ['DOC-WA0003.pdf'], 'DOC-WA0004.pdf'],
    ['chapter 12', ['Chapter 12.txt'], 'Chapter 13.txt'],
    ['0012', ['IMG-WA0012.jpg'], 'IMG-WA0120.jpg'],
    ['2026 12', ['Bill 2026-12.pdf'], 'Bill 2026-11.pdf'],
    ['100%', ['100% done.txt'], '1000.txt'],
    ['"this OR that"', ['this or that.txt'], 'this.txt'],
    ['NEAR(one)', ['near one.txt'], 'one.txt'],
  ])('%s finds %j but not %s', async (text, expectedPaths, otherPath) => {
    const { findNames } = await createIndexedPhone(createFiles(...expectedPaths, otherPath));
    expect((await findNames({ text })).sort()).toEqual(expectedPaths.map((path) => path.replace('b/', '')).sort());
  });

  test.each(['*', '%', '"', '...', 'rep*', "' OR 1=1 --"])('%s is plain text and matches nothing', async (text) => {
    const { findNames } = await createIndexedPhone(createFiles('report.pdf'));
    expect(await findNames({ text })).toEqual([]);
  });

  test('no text makes a search fail', async () => {
    const { findNames } = await createIndexedPhone({});
    const texts = fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }));
    await fc.assert(
      fc.asyncProperty(texts, async (text) => expect(await findNames({ text })).toEqual([])),
      { seed: 1, numRuns: 300 },
    );
  });

  test('any part of a word of a name finds that name', async () => {
    const names = ['IMG_20260101.jpg', 'Maße-v2.3.pdf', 'बिजली२०२६ बिल.pdf', 'a😀b.txt', 'r2d2.png'];
    const { findNames } = await createIndexedPhone(createFiles(...names));
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...names), fc.nat(20), fc.nat(8), async (name, start, length) => {
        const text = [...foldName(name)].slice(start, start + length + 1).join('');
        expect(await findNames({ text })).toContain(name);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  test('the best match comes first', async () => {
    const expectedNames = ['Tax.pdf', 'Income tax return.pdf', 'Taxi.pdf', 'Syntax.pdf'];
    const { findNames } = await createIndexedPhone(
      Object.fromEntries(expectedNames.map((name, index) => [name, { ageDays: 9 - index }])),
    );
    expect(await findNames({ text: 'tax' })).toEqual(expectedNames);
  });

  test('with matchesAnyWord, the file with more of the words comes first', async () => {
    const { findNames } = await createIndexedPhone(createFiles('rent.pdf', 'rent deposit.pdf', 'other.pdf'));
    expect(await findNames({ text: 'deposit rent' }, { matchesAnyWord: true })).toEqual([
      'rent deposit.pdf',
      'rent.pdf',
    ]);
  });
});

describe('documents', () => {
  test('the subject of a bill is found across languages', async () => {
    const expectedNames = ['Electricity bill Dec.pdf', 'Facture électricité.pdf', 'Stromrechnung.pdf'];
    const { findNames } = await createIndexedPhone(createFiles(...expectedNames, 'Water bill.pdf'));
    expect((await findNames({ docKind: 'bill', text: 'bijli' })).sort()).toEqual(expectedNames);
  });

  test('a synonym does not match inside another word', async () => {
    const { findNames } = await createIndexedPhone(createFiles('Flight invoice.pdf', 'Light bill.pdf'));
    expect(await findNames({ docKind: 'bill', text: 'electricity' })).toEqual(['Light bill.pdf']);
  });

  test('a photo marked as an ID card is found by the name of any card', async () => {
    const { fileIndex, findNames } = await createIndexedPhone(createFiles('IMG_1.jpg', 'आधार.pdf', 'PAN card.pdf'));
    await fileIndex.markDocKind(`${INTERNAL_ROOT}/IMG_1.jpg`, 'id_card');
    expect(await findNames({ docKind: 'id_card', text: 'aadhaar' })).toEqual(['आधार.pdf', 'IMG_1.jpg']);
  });

  test('a song is never a document', async () => {
    const { findNames } = await createIndexedPhone(createFiles('Bill Withers.mp3'));
    expect(await findNames({ docKind: 'bill' })).toEqual([]);
  });

  test('a month in a document request matches the date or the name', async () => {
    const { findNames } = await createIndexedPhone({
      ...createFiles('Bill Dec.pdf', 'Bill 2025-12.pdf', 'Bill Dec 2024.pdf', 'Bill Nov.pdf'),
      'Bill.pdf': { modifiedAt: new Date(2025, 11, 5) },
    });
    const names = await findNames({ docKind: 'bill', after: '2025-12-01', before: '2026-01-01' });
    expect(names.sort()).toEqual(['Bill 2025-12.pdf', 'Bill Dec.pdf', 'Bill.pdf']);
  });

  test('a marked file ranks first and survives a full rescan', async () => {
    const { fileIndex, findNames } = await createIndexedPhone({ 'IMG_1.jpg': { ageDays: 9 }, 'Passport.pdf': '' });
    await fileIndex.markDocKind(`${INTERNAL_ROOT}/IMG_1.jpg`, 'passport');
    await fileIndex.rescan('full');
    expect(await findNames({ docKind: 'passport' })).toEqual(['IMG_1.jpg', 'Passport.pdf']);
  });
});

describe('filters', () => {
  test('document includes pdf', async () => {
    const { findNames } = await createIndexedPhone(createFiles('a.pdf', 'b.docx', 'c.jpg'));
    expect((await findNames({ types: ['document'] })).sort()).toEqual(['a.pdf', 'b.docx']);
  });

  test('minBytes is exclusive', async () => {
    const { findNames } = await createIndexedPhone({
      at: { sizeBytes: LARGE_FILE_BYTES },
      over: { sizeBytes: LARGE_FILE_BYTES + 1 },
    });
    expect(await findNames({ minBytes: LARGE_FILE_BYTES })).toEqual(['over']);
  });

  test('after includes its local day and before does not', async () => {
    const { findNames } = await createIndexedPhone({
      early: { modifiedAt: new Date(2025, 2, 9, 23, 59, 59) },
      first: { modifiedAt: new Date(2025, 2, 10) },
      late: { modifiedAt: new Date(2025, 2, 11) },
    });
    expect(await findNames({ after: '2025-03-10', before: '2025-03-11' })).toEqual(['first']);
  });

  test('a location covers its subdirectories on every volume, but not a directory with a longer name', async () => {
    const { findNames } = await createIndexedPhone(createFiles('Download/x/a', `${SD_ROOT}/download/b`, 'Download2/c'));
    expect((await findNames({ storageLocation: 'downloads' })).sort()).toEqual(['a', 'b']);
  });

  test('a location on an absent volume matches nothing', async () => {
    const { findNames } = await createIndexedPhone(createFiles('a'));
    expect(await findNames({ storageLocation: 'usb' })).toEqual([]);
  });

  test('countFiles gives the number and size of all matches', async () => {
    const { fileIndex } = await createIndexedPhone({ 'a.jpg': '12', 'b.jpg': '345', 'c.txt': '6' });
    expect(await fileIndex.countFiles({ filters: { ...EMPTY_FILTERS, types: ['image'] } })).toEqual({
      fileCount: 2,
      totalBytes: 5,
    });
  });

  test.each([1, 2, 3])('a page of at most %d files has the totals of all matches', async (limit) => {
    const { fileIndex } = await createIndexedPhone({ 'note 1': '12', 'note 2': '345', other: '6' });
    const search = { filters: { ...EMPTY_FILTERS, text: 'note' } };
    const { totals } = await fileIndex.searchFiles(search, { limit, includesTotals: true });
    expect(totals).toEqual({ fileCount: 2, totalBytes: 5 });
  });

  test('countFiles includes a file that matches a word by its content', async () => {
    const { fileIndex } = await createIndexedPhone(createFiles('Lease.pdf', 'scan.jpg'));
    await fileIndex.setRecognizedContent(`${INTERNAL_ROOT}/scan.jpg`, { text: 'lease', labels: [], docKind: null });
    expect((await fileIndex.countFiles({ filters: { ...EMPTY_FILTERS, text: 'lease' } })).fileCount).toBe(2);
  });

  test('listVerifiedMatches drops the files that have vanished or no longer match', async () => {
    const { fileIndex, phone } = await createIndexedPhone({ gone: '123', shrunk: '123', same: '123' });
    fs.rmSync(phone.storage.resolveHostPath(`${INTERNAL_ROOT}/gone`));
    phone.writeFiles({ [`${INTERNAL_ROOT}/shrunk`]: '1' });
    const files = await fileIndex.listVerifiedMatches({ filters: { ...EMPTY_FILTERS, minBytes: 2 } });
    expect(files.map((file) => file.name)).toEqual(['same']);
  });
});

describe('order', () => {
  test('names sort naturally', async () => {
    const { findNames } = await createIndexedPhone(createFiles('Chapter 10', 'chapter 2', 'Chapter 1'));
    expect(await findNames({}, { sort: { field: 'name', isDescending: false } })).toEqual([
      'Chapter 1',
      'chapter 2',
      'Chapter 10',
    ]);
  });

  test('the first page holds the best matches when newer files of their pattern lie outside the search', async () => {
    const { fileIndex } = await createIndexedPhone({
      'note 1': { ageDays: 1 },
      'note 2': { ageDays: 2 },
      'Download/note 3': { ageDays: 3 },
    });
    const search = { filters: { ...EMPTY_FILTERS, text: 'note', storageLocation: 'downloads' as const } };
    expect((await fileIndex.searchFiles(search, { limit: 1 })).files).toMatchObject([{ name: 'note 3' }]);
  });

  test.each(['relevance', 'name', 'date', 'size', 'type'] as const)(
    'pages by %s hold each file once',
    async (field) => {
      const paths = Array.from(
        { length: 11 },
        (_, index) => `${index % 3}/note${index % 2 ? 's' : ''} ${index % 4}.txt`,
      );
      const { fileIndex } = await createIndexedPhone(createFiles(...paths));
      const search = { filters: { ...EMPTY_FILTERS, text: 'note' } };
      const sort = { field, isDescending: field === 'size' };
      const pagedPaths: string[] = [];
      let cursor: PageCursor | null = null;
      do {
        const page = await fileIndex.searchFiles(search, { sort, cursor, limit: 3 });
        pagedPaths.push(...page.files.map((file) => file.path));
        cursor = page.nextCursor;
      } while (cursor);
      expect(pagedPaths).toHaveLength(paths.length);
      expect(pagedPaths).toEqual((await fileIndex.listMatches(search, sort)).map((file) => file.path));
    },
  );
});

describe('directories', () => {
  test('findDirectories puts an equal name before a shallower one', async () => {
    const { fileIndex } = await createIndexedPhone(createFiles('Old trips/a', 'Pictures/Trips/b', 'Strips/c'));
    expect((await fileIndex.findDirectories('trips')).map(({ name }) => name)).toEqual(['Trips', 'Old trips']);
  });

  test('listFirstChildFiles returns the start of the order, without the files of subdirectories', async () => {
    const { fileIndex } = await createIndexedPhone({ a: '1', b: '123', c: '12', 'sub/d': '1234' });
    const files = await fileIndex.listFirstChildFiles(INTERNAL_ROOT, { field: 'size', isDescending: true }, 2);
    expect(files.map(({ name }) => name)).toEqual(['b', 'c']);
  });

  test('listChildDocKinds returns the documents of one directory', async () => {
    const { fileIndex } = await createIndexedPhone(createFiles('Passport.pdf', 'Menu.pdf', 'sub/Invoice.pdf'));
    expect(await fileIndex.listChildDocKinds(INTERNAL_ROOT)).toEqual([{ name: 'Passport.pdf', docKind: 'passport' }]);
  });

  test('listSubdirectories leaves out hidden directories and deeper ones', async () => {
    const { fileIndex } = await createIndexedPhone(createFiles('Trips/Goa/a', '.cache/b'));
    expect(await fileIndex.listSubdirectories(INTERNAL_ROOT)).toMatchObject([{ name: 'Trips' }]);
  });
});
