import fs from 'node:fs';
import os from 'node:os';
import nodePath from 'node:path';

import { applySourcePatches } from './patch-source';
import { LOGGING_PATCHES } from './with-private-llama';

let modulesDirectory: string;

function readSources(): string {
  return LOGGING_PATCHES.map(({ sourcePath }) => fs.readFileSync(nodePath.join(modulesDirectory, sourcePath))).join();
}

beforeEach(() => {
  modulesDirectory = fs.mkdtempSync(nodePath.join(os.tmpdir(), 'almari-llama-'));
  for (const { sourcePath } of LOGGING_PATCHES) {
    fs.cpSync(nodePath.join(__dirname, '../node_modules', sourcePath), nodePath.join(modulesDirectory, sourcePath));
  }
});

afterEach(() => fs.rmSync(modulesDirectory, { recursive: true }));

test('removes each logging call from the installed version of llama.rn', () => {
  applySourcePatches(modulesDirectory, LOGGING_PATCHES);

  const sources = readSources();
  expect(LOGGING_PATCHES.filter(({ original }) => sources.includes(original))).toEqual([]);
});

test('changes nothing on a second prebuild', () => {
  applySourcePatches(modulesDirectory, LOGGING_PATCHES);
  const patchedSources = readSources();

  applySourcePatches(modulesDirectory, LOGGING_PATCHES);

  expect(readSources()).toBe(patchedSources);
});

test('fails the prebuild when a patch does not apply', () => {
  fs.writeFileSync(nodePath.join(modulesDirectory, LOGGING_PATCHES[0].sourcePath), 'LOG_INFO(prompt);');

  expect(() => applySourcePatches(modulesDirectory, LOGGING_PATCHES)).toThrow('found 0');
});
