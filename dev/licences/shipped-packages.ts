import fs from 'node:fs';

/** Where `npm run check:android` leaves the bundle and its source map. */
const BUNDLE_DIRECTORY = '.cache/android-export/_expo/static/js/android';
const PACKAGE_DIRECTORY = /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/;
const GRADLE_PATHS = ['android/build.gradle', 'android/build.gradle.kts'];

/** Returns the directory of the innermost package of each source, relative to the project. */
export function listSourcePackages(sourcePaths: string[]): string[] {
  return sourcePaths.flatMap((path) => PACKAGE_DIRECTORY.exec(path)?.[0] ?? []);
}

/** Returns the packages that have Android code. Some of them have no JavaScript in the bundle. */
function listNativePackages(): string[] {
  const packages: Record<string, { dev?: boolean }> = JSON.parse(fs.readFileSync('package-lock.json', 'utf8')).packages;
  return Object.keys(packages)
    .filter((directory) => directory.startsWith('node_modules/') && !packages[directory].dev)
    .filter((directory) => GRADLE_PATHS.some((path) => fs.existsSync(`${directory}/${path}`)));
}

function readBundleSources(): string[] {
  const names = fs.existsSync(BUNDLE_DIRECTORY) ? fs.readdirSync(BUNDLE_DIRECTORY) : [];
  const mapName = names.find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`No source map in ${BUNDLE_DIRECTORY}; run "npm run check:android" first`);
  return JSON.parse(fs.readFileSync(`${BUNDLE_DIRECTORY}/${mapName}`, 'utf8')).sources;
}

/** Returns the sorted directories of the packages with code in the app, at any depth of dependency. */
export function listShippedPackages(): string[] {
  return [...new Set([...listSourcePackages(readBundleSources()), ...listNativePackages()])].sort();
}
