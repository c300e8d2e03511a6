import { loadLicenceSections } from '@/data/licences';
import generatedLicences from '@/data/licences/licences.generated.json';

import { collectLicences } from './collect-licences';

test('the generated licences match the installed dependencies (update them with `npm run licences`)', () => {
  expect(generatedLicences).toEqual(collectLicences());
});

test('every licensed model, font and library has a licence text', () => {
  const credits = loadLicenceSections().flatMap(({ kind, data }) => (kind === 'data' ? [] : data));
  expect(credits.filter(({ licence, text }) => licence !== 'Public domain' && !text)).toEqual([]);
});
