import { createTestPhone, INTERNAL_ROOT } from '@/tests/utilities/test-phone';

import CONTRACT from './file-index.json';

test('scanDirectory pages are in UTF-8 byte order', async () => {
  const { services } = await createTestPhone(
    Object.fromEntries([...CONTRACT.sortedNames].reverse().map((name) => [`${INTERNAL_ROOT}/${name}`, ''])),
  );
  const names: string[] = [];
  await services.directoryScanner.scanDirectory(
    INTERNAL_ROOT,
    3,
    async ({ entries }) => void names.push(...entries.map(({ name }) => name)),
    {},
  );
  expect(names).toEqual(CONTRACT.sortedNames);
});

test('hashFiles returns hashes in the order of paths, and null for an unreadable file', async () => {
  const files = Object.fromEntries(
    CONTRACT.hashes.map(({ content, sha256 }) => [`${INTERNAL_ROOT}/${sha256}`, content]),
  );
  const { services } = await createTestPhone(files);
  const hashes = await services.fileHasher.hashFiles([...Object.keys(files), `${INTERNAL_ROOT}/missing`], {});
  expect(hashes).toEqual([...CONTRACT.hashes.map(({ sha256 }) => sha256), null]);
});
