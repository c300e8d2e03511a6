import { UI_LANGUAGES } from '@/constants/languages';

import { CATALOGS } from '.';
import type { Catalog } from './catalog';

const messages = Object.entries<Catalog>(CATALOGS).flatMap(([namespace, catalog]) =>
  Object.entries(catalog).map(([key, translations]) => ({ id: `${namespace}:${key}`, translations })),
);

function listParameters(text: string): string {
  const names = [...text.matchAll(/\{\{(\w+)/g)].map(([, name]) => name).filter((name) => name !== 'count');
  return [...new Set(names)].sort().join();
}

test('every translation takes the parameters of its English message', () => {
  const mismatches = messages.filter(({ translations }) =>
    UI_LANGUAGES.some((language) => listParameters(translations[language]) !== listParameters(translations.en)),
  );
  expect(mismatches.map(({ id }) => id)).toEqual([]);
});

test('every plural has both forms', () => {
  const listStems = (suffix: string) =>
    messages.filter(({ id }) => id.endsWith(suffix)).map(({ id }) => id.slice(0, -suffix.length));
  expect(listStems('_other')).toEqual(expect.arrayContaining(listStems('_one')));
});
