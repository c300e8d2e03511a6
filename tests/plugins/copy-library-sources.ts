import fs from 'node:fs';
import os from 'node:os';
import nodePath from 'node:path';

import type { SourcePatch } from '@/plugins/patch-source';

const temporaryDirectories: string[] = [];

afterEach(() => temporaryDirectories.splice(0).forEach((directory) => fs.rmSync(directory, { recursive: true })));

/** Copies the installed files that `patches` change into a directory that is removed after the test. */
export function copyLibrarySources(patches: SourcePatch[]): { modulesDirectory: string; readSources(): string } {
  const modulesDirectory = fs.mkdtempSync(nodePath.join(os.tmpdir(), 'almari-patches-'));
  temporaryDirectories.push(modulesDirectory);
  for (const { sourcePath } of patches) {
    fs.cpSync(nodePath.join(__dirname, '../../node_modules', sourcePath), nodePath.join(modulesDirectory, sourcePath));
  }
  const readSource = ({ sourcePath }: SourcePatch): string =>
    fs.readFileSync(nodePath.join(modulesDirectory, sourcePath), 'utf8');
  return { modulesDirectory, readSources: () => patches.map(readSource).join() };
}
