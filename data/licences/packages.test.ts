import fs from 'node:fs';

import { PACKAGES_BY_LICENCE } from './packages';

function readManifest(directory: string): { license: string; dependencies: Record<string, string> } {
  return JSON.parse(fs.readFileSync(`${directory}/package.json`, 'utf8'));
}

test('the licences page lists every dependency with the licence that it declares', () => {
  const expectedEntries = Object.keys(readManifest('.').dependencies).map(
    (name) => `${name}: ${readManifest(`node_modules/${name}`).license}`,
  );
  const actualEntries = Object.entries(PACKAGES_BY_LICENCE).flatMap(([licence, names]) =>
    names.map((name) => `${name}: ${licence}`),
  );
  expect(actualEntries.sort()).toEqual(expectedEntries.sort());
});
