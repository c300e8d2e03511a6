import fs from 'node:fs';

import { isErrorCode } from '@/lib/errors';

import { listProjectFiles, readKotlinModules, readTypeScriptModules } from './native-declarations';

function readFiles(directoryName: string, namePattern: RegExp): string[] {
  return listProjectFiles(directoryName, namePattern).map((path) => fs.readFileSync(path, 'utf8'));
}

test('TypeScript declares the functions, argument types, record fields and events that each Kotlin module defines', () => {
  expect(readTypeScriptModules()).toEqual(readKotlinModules());
});

test('each Kotlin module class is listed for autolinking', () => {
  const classNames = readFiles('modules', /src\/main\/.*Module\.kt$/).map(
    (source) => `${source.match(/^package (\S+)/)![1]}.${source.match(/class (\w+) : Module\(\)/)![1]}`,
  );
  const listedNames = readFiles('modules', /expo-module\.config\.json$/).flatMap(
    (json) => JSON.parse(json).android.modules,
  );
  expect(listedNames.sort()).toEqual(classNames.sort());
});

test('each error code that Kotlin throws has a message', () => {
  const errorCodes = readFiles('modules', /src\/main\/.*\.kt$/).flatMap((source) =>
    [...source.matchAll(/(?:CoreException|create\w*Error)\(\s*"(\w+)"/g)].map(([, code]) => code),
  );
  expect(errorCodes.filter((code) => !isErrorCode(code))).toEqual([]);
});

test('no core package imports Android or Expo', () => {
  const coreSources = readFiles('modules', /\/core\/.*\.kt$/);
  expect(coreSources.flatMap((source) => source.match(/^import (android|expo)\..*/gm) ?? [])).toEqual([]);
});
