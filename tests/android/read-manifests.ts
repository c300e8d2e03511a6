import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import nodePath from 'node:path';

import { XML, type AndroidConfig } from 'expo/config-plugins';

import { PROJECT_DIRECTORY, runExpoTool } from './run-expo';

export type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];

function readAutolinking(command: string) {
  return JSON.parse(runExpoTool('expo-modules-autolinking', command, '--platform', 'android', '--json'));
}

/** Returns the Gradle project directory of every autolinked library and local module. */
export function listLinkedDirectories(): string[] {
  const { modules } = readAutolinking('resolve');
  const { dependencies } = readAutolinking('react-native-config');
  return [
    ...modules.flatMap((module) => module.projects.map((project) => project.sourceDir)),
    ...Object.values(dependencies).flatMap((dependency) => dependency.platforms.android?.sourceDir ?? []),
  ];
}

/** Returns the manifest of a project's sources, and that of each AAR that it ships in libs/. */
function readManifestTexts(projectDirectory: string): string[] {
  const manifestPath = nodePath.join(projectDirectory, 'src/main/AndroidManifest.xml');
  const archiveDirectory = nodePath.join(projectDirectory, 'libs');
  const archiveNames = fs.existsSync(archiveDirectory)
    ? fs.readdirSync(archiveDirectory, { recursive: true, encoding: 'utf8' }).filter((name) => name.endsWith('.aar'))
    : [];
  return [
    ...(fs.existsSync(manifestPath) ? [fs.readFileSync(manifestPath, 'utf8')] : []),
    ...archiveNames.map((name) =>
      String(execFileSync('unzip', ['-p', nodePath.join(archiveDirectory, name), 'AndroidManifest.xml'])),
    ),
  ];
}

/** Returns the app's generated manifest first, then those of `linkedDirectories`. Maven dependencies are not visible. */
export function readManifests(linkedDirectories: string[]): Promise<Manifest[]> {
  const texts = [nodePath.join(PROJECT_DIRECTORY, 'android/app'), ...linkedDirectories].flatMap(readManifestTexts);
  return Promise.all(texts.map(async (text) => (await XML.parseXMLAsync(text)).manifest as Manifest));
}
