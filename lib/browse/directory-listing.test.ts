import { createTestPhone, INTERNAL_ROOT } from '@/tests/utilities/test-phone';

import { FIRST_FILE_COUNT, listFirstEntries, PAGE_SIZE, readDirectory } from './directory-listing';
import { sortFiles, type SortOrder } from './sort-files';

const DIRECTORY = `${INTERNAL_ROOT}/Download`;

async function listLargeDirectory(order: SortOrder) {
  const files = Array.from({ length: FIRST_FILE_COUNT + 50 }, (_, index) => [
    `${DIRECTORY}/File ${index}.${index % 2 === 0 ? 'pdf' : 'jpg'}`,
    { sizeBytes: index % 7, ageDays: index % 11 },
  ]);
  const phone = await createTestPhone({ ...Object.fromEntries(files), [`${DIRECTORY}/Tax/`]: '' });
  const { fileIndex, services } = await phone.startTestRuntime();
  const listSortedNames = (entries: Parameters<typeof sortFiles>[0]) =>
    sortFiles(entries, order).map(({ name }) => name);
  return {
    firstNames: listSortedNames((await listFirstEntries(fileIndex, DIRECTORY, order)).entries),
    allNames: listSortedNames(await readDirectory(services, DIRECTORY)),
  };
}

test.each([
  ['name', false],
  ['date', true],
  ['size', true],
] as const)('the first rows by %s keep their positions when the disk answers', async (sortBy, sortDesc) => {
  const { firstNames, allNames } = await listLargeDirectory({ sortBy, sortDesc });
  expect(firstNames).toEqual(allNames.slice(0, 1 + FIRST_FILE_COUNT));
});

test('a large directory that is sorted by type starts with its subdirectories alone', async () => {
  expect((await listLargeDirectory({ sortBy: 'type', sortDesc: false })).firstNames).toEqual(['Tax']);
});

test('a directory that is read in pages gives the same entries as one listing', async () => {
  const files = Array.from({ length: PAGE_SIZE }, (_, index) => [`${DIRECTORY}/File ${index}.txt`, 'text']);
  const { services } = await createTestPhone({ ...Object.fromEntries(files), [`${DIRECTORY}/Tax/`]: '' });
  const order = { sortBy: 'name', sortDesc: false } as const;
  const expectedEntries = sortFiles(await services.fileSystem.listDirectory(DIRECTORY), order);
  expect(sortFiles(await readDirectory(services, DIRECTORY), order)).toMatchObject(expectedEntries);
});
