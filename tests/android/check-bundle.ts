import assert from 'node:assert/strict';
import fs from 'node:fs';
import nodePath from 'node:path';

import { PROJECT_DIRECTORY, runExpoTool } from './run-expo';

const OUTPUT_DIRECTORY = nodePath.join(PROJECT_DIRECTORY, '.cache/android-export');
const BUNDLE_DIRECTORY = nodePath.join(OUTPUT_DIRECTORY, '_expo/static/js/android');
const DEVELOPMENT_SOURCE = /^\/(dev|tests|benchmarks|training)\/|\.test\.tsx?$/;
/** Calls that throw on Hermes. ESLint keeps these and others out of the project's own files. */
const UNSUPPORTED_CALL =
  /\.(toSorted|throwIfAborted|isWellFormed|toWellFormed)\(|\b(Object\.groupBy|Map\.groupBy|Promise\.withResolvers|Promise\.try|Array\.fromAsync)\(/;

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

function checkProjectSources({ sources }: SourceMap): void {
  const projectSources = sources.filter((source) => !source.includes('node_modules/'));
  assert(projectSources.includes('/platform/create-android-services.ts'), 'The bundle lacks the Android adapters');
  assert.deepEqual(
    projectSources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
}

function checkHermesSupport({ sources, sourcesContent }: SourceMap): void {
  const unsupportedCalls = sources.flatMap((source, sourceIndex) => {
    const match = sourcesContent[sourceIndex]?.match(UNSUPPORTED_CALL);
    return match ? `${source}: ${match[0]}` : [];
  });
  assert.deepEqual(unsupportedCalls, []);
}

/** Exports the Hermes bundle and checks the sources that it holds. */
export function checkBundle(): void {
  runExpoTool('expo', 'export', '--platform', 'android', '--source-maps', '--output-dir', OUTPUT_DIRECTORY);
  const bundleName = fs.readdirSync(BUNDLE_DIRECTORY).find((name) => name.endsWith('.hbc'));
  assert(bundleName, `No Hermes bytecode in ${BUNDLE_DIRECTORY}`);
  const bundlePath = nodePath.join(BUNDLE_DIRECTORY, bundleName);
  const sourceMap: SourceMap = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));

  checkProjectSources(sourceMap);
  checkHermesSupport(sourceMap);
  console.log(`Hermes bundle: ${fs.statSync(bundlePath).size} bytes, ${sourceMap.sources.length} source files`);
}
