import assert from 'node:assert/strict';

import generatedLicences from '@/data/licences/licences.generated.json';

import { collectLicences } from './collect-licences';
import { listShippedPackages } from './shipped-packages';

/** Throws when the Licences screen differs from the packages of the exported bundle. */
export function checkLicences(): void {
  const message = 'data/licences/licences.generated.json differs from the shipped packages; run "npm run licences"';
  assert.deepEqual(generatedLicences, collectLicences(listShippedPackages()), message);
}
