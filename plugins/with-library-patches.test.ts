import fs from 'node:fs';
import os from 'node:os';
import nodePath from 'node:path';

import { LIBRARY_PATCHES, LOGGING_PATCHES } from './library-patches';
import { applyLibraryPatches } from './with-library-patches';

const INSTALLED_DIRECTORY = nodePath.join(__dirname, '../node_modules');
const SOURCE_PATHS = LIBRARY_PATCHES.map(({ sourcePath }) => sourcePath);

/** Holds a copy of each installed file that a patch changes. */
let copyDirectory: string;

function readSource(sourcePath: string): string {
  return fs.readFileSync(nodePath.join(copyDirectory, sourcePath), 'utf8');
}

beforeEach(() => {
  copyDirectory = fs.mkdtempSync(nodePath.join(os.tmpdir(), 'almari-patches-'));
  for (const sourcePath of SOURCE_PATHS) {
    fs.cpSync(nodePath.join(INSTALLED_DIRECTORY, sourcePath), nodePath.join(copyDirectory, sourcePath));
  }
});

afterEach(() => fs.rmSync(copyDirectory, { recursive: true }));

test('every patch applies to the installed version of its library', () => {
  applyLibraryPatches(copyDirectory);

  expect(LIBRARY_PATCHES.filter((patch) => !readSource(patch.sourcePath).includes(patch.replacement))).toEqual([]);
});

test('no patched logging call remains', () => {
  applyLibraryPatches(copyDirectory);

  expect(LOGGING_PATCHES.filter((patch) => readSource(patch.sourcePath).includes(patch.original))).toEqual([]);
});

test('the speech service keeps no log call that could hold recognised text', () => {
  applyLibraryPatches(copyDirectory);

  const source = readSource(SOURCE_PATHS.find((path) => path.endsWith('ExpoSpeechService.kt'))!);
  expect(source.match(/\bLog\.\w\(.*/g)).toEqual([expect.stringContaining('Found service for package')]);
});

test('a second prebuild changes nothing', () => {
  applyLibraryPatches(copyDirectory);
  const patchedSources = SOURCE_PATHS.map(readSource);

  applyLibraryPatches(copyDirectory);

  expect(SOURCE_PATHS.map(readSource)).toEqual(patchedSources);
});

test('a patch that does not apply fails the prebuild', () => {
  fs.writeFileSync(nodePath.join(copyDirectory, SOURCE_PATHS[0]), 'LOG_INFO(prompt);');

  expect(() => applyLibraryPatches(copyDirectory)).toThrow('found 0');
});
