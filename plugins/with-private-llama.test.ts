import fs from 'node:fs';
import nodePath from 'node:path';

import { copyLibrarySources } from '@/tests/plugins/copy-library-sources';

import { applySourcePatches } from './patch-source';
import { LOGGING_PATCHES } from './with-private-llama';

test('removes each logging call from the installed version of llama.rn', () => {
  const { modulesDirectory, readSources } = copyLibrarySources(LOGGING_PATCHES);
  applySourcePatches(modulesDirectory, LOGGING_PATCHES);

  const sources = readSources();
  expect(LOGGING_PATCHES.filter(({ original }) => sources.includes(original))).toEqual([]);
});

test('changes nothing on a second prebuild', () => {
  const { modulesDirectory, readSources } = copyLibrarySources(LOGGING_PATCHES);
  applySourcePatches(modulesDirectory, LOGGING_PATCHES);
  const patchedSources = readSources();

  applySourcePatches(modulesDirectory, LOGGING_PATCHES);

  expect(readSources()).toBe(patchedSources);
});

test('fails the prebuild when a patch does not apply', () => {
  const { modulesDirectory } = copyLibrarySources(LOGGING_PATCHES);
  fs.writeFileSync(nodePath.join(modulesDirectory, LOGGING_PATCHES[0].sourcePath), 'LOG_INFO(prompt);');

  expect(() => applySourcePatches(modulesDirectory, LOGGING_PATCHES)).toThrow('found 0');
});
