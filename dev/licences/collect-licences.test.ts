import { loadLicenceSections } from '@/data/licences';

import { collectLicences } from './collect-licences';
import { listSourcePackages } from './shipped-packages';

test('a source of the bundle belongs to its innermost package', () => {
  const sourcePaths = ['/index.ts', '/node_modules/@scope/a/lib/a.js', '/node_modules/a/node_modules/b/b.js'];

  expect(listSourcePackages(sourcePaths)).toEqual(['node_modules/@scope/a', 'node_modules/a/node_modules/b']);
});

test('a paragraph that two packages share is stored once', () => {
  const { texts } = collectLicences(['node_modules/react', 'node_modules/scheduler']);

  expect(texts.scheduler).toEqual(texts.react);
});

test('a dependency of a dependency is credited with its copyright line', () => {
  const credits = loadLicenceSections().flatMap(({ data }) => data);

  expect(credits.find(({ name }) => name === 'scheduler')?.text).toMatch(
    /Copyright.*Meta[^]*Permission is hereby granted/,
  );
});

test('every licensed model, font and library has a licence text', () => {
  const credits = loadLicenceSections().flatMap(({ kind, data }) => (kind === 'data' ? [] : data));

  expect(credits.filter(({ licence, text }) => licence !== 'Public domain' && !text)).toEqual([]);
});
