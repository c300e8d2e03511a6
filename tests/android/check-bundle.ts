import assert from 'node:assert/strict';
import fs from 'node:fs';
import nodePath from 'node:path';

import { PROJECT_DIRECTORY, runExpoTool } from './run-expo';

const OUTPUT_DIRECTORY = nodePath.join(PROJECT_DIRECTORY, '.cache/android-export');
const BUNDLE_DIRECTORY = nodePath.join(OUTPUT_DIRECTORY, '_expo/static/js/android');
const DEVELOPMENT_SOURCE = /^\/(dev|tests|benchmarks|training)\/|\.test\.tsx?$/;

/** Exports the Hermes bundle and checks which project files it holds. */
export function checkBundle(): void {
  runExpoTool('expo', 'export', '--platform', 'android', '--source-maps', '--output-dir', OUTPUT_DIRECTORY);
  const bundleName = fs.readdirSync(BUNDLE_DIRECTORY).find((name) => name.endsWith('.hbc'));
  assert(bundleName, `No Hermes bytecode in ${BUNDLE_DIRECTORY}`);
  const bundlePath = nodePath.join(BUNDLE_DIRECTORY, bundleName);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const projectSources = sources.filter((source: string) => !source.includes('node_modules/'));

  assert(projectSources.includes('/platform/create-android-services.ts'), 'The bundle lacks the Android adapters');
  assert.deepEqual(
    projectSources.filter((source: string) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  console.log(`Hermes bundle: ${fs.statSync(bundlePath).size} bytes, ${projectSources.length} project files`);
}
