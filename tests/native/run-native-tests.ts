// Usage: npm run test:native [-- MODULE...]
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';

import {
  compileModule,
  listCoreSources,
  MODULES_DIRECTORY,
  PROJECT_DIRECTORY,
  runKotlinTool,
} from './kotlin-toolchain';

function getClassName(sourcePath: string): string {
  return sourcePath.replace(/^.*\/src\/test\/java\/|\.kt$/g, '').replaceAll('/', '.');
}

const requestedModules = process.argv.slice(2);
const moduleNames = requestedModules.length > 0 ? requestedModules : fs.readdirSync(MODULES_DIRECTORY);

for (const moduleName of moduleNames) {
  const testSources = listCoreSources(moduleName, 'test').filter((sourcePath) => sourcePath.endsWith('Test.kt'));
  if (testSources.length === 0) continue;
  console.log(moduleName);
  execFileSync(
    'java',
    ['-Xmx128m', '-cp', compileModule(moduleName), 'org.junit.runner.JUnitCore', ...testSources.map(getClassName)],
    { cwd: PROJECT_DIRECTORY, stdio: 'inherit', env: { ...process.env, LC_ALL: 'C.UTF-8' } },
  );
}
runKotlinTool(
  'ktlint',
  moduleNames.map((moduleName) => `modules/${moduleName}/**/*.kt`),
);
