import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import nodePath from 'node:path';

export const PROJECT_DIRECTORY = nodePath.resolve(__dirname, '../..');
export const MODULES_DIRECTORY = nodePath.join(PROJECT_DIRECTORY, 'modules');

/** The conda environment with kotlinc and ktlint. */
const KOTLIN_PREFIX = process.env.KOTLIN_PREFIX ?? '/opt/almari-kotlin';
const JAR_DIRECTORY = process.env.JAR_DIRECTORY ?? '/usr/share/java';
const LIBRARY_JARS = ['junit4', 'hamcrest', 'gson', 'commons-compress', 'xz', 'zip4j'].map((name) =>
  nodePath.join(JAR_DIRECTORY, `${name}.jar`),
);
const COMMON_MODULE = 'almari-common';
const COMPILER_OPTIONS =
  '-language-version 2.1 -api-version 2.1 -jvm-target 17 -include-runtime -J-XX:TieredStopAtLevel=1';

export function runKotlinTool(toolName: string, toolArguments: string[]): void {
  const binDirectory = nodePath.join(KOTLIN_PREFIX, 'bin');
  execFileSync(nodePath.join(binDirectory, toolName), toolArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, CONDA_PREFIX: KOTLIN_PREFIX, PATH: `${binDirectory}:${process.env.PATH}` },
  });
}

/** Returns the Kotlin files in the module's `core` packages, which import nothing from Android. */
export function listCoreSources(moduleName: string, sourceSet: 'main' | 'test'): string[] {
  const sourceDirectory = nodePath.join(MODULES_DIRECTORY, moduleName, 'android/src', sourceSet);
  if (!fs.existsSync(sourceDirectory)) return [];
  return fs
    .readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => /\/core\/.*\.kt$/.test(relativePath))
    .sort()
    .map((relativePath) => nodePath.join(sourceDirectory, relativePath));
}

/** Compiles the core and test sources of a module, cached by content, and returns the class path that runs them. */
export function compileModule(moduleName: string): string {
  const sourcePaths = [
    ...new Set([...listCoreSources(COMMON_MODULE, 'main'), ...listCoreSources(moduleName, 'main')]),
    ...listCoreSources(moduleName, 'test'),
  ];
  const hash = createHash('sha256');
  for (const sourcePath of sourcePaths) hash.update(fs.readFileSync(sourcePath));
  const jarPath = nodePath.join(
    PROJECT_DIRECTORY,
    '.cache/kotlin',
    `${moduleName}-${hash.digest('hex').slice(0, 12)}.jar`,
  );
  if (!fs.existsSync(jarPath)) {
    const classPath = LIBRARY_JARS.join(':');
    runKotlinTool('kotlinc', [...COMPILER_OPTIONS.split(' '), '-cp', classPath, '-d', jarPath, ...sourcePaths]);
  }
  return [jarPath, ...LIBRARY_JARS].join(':');
}
