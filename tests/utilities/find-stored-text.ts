import fs from 'node:fs';
import nodePath from 'node:path';

import type { TestPhone } from './test-phone';

/** Returns the host path of each file of `phone` that contains `text`, its database and settings included. */
export function findStoredText({ rootDirectory }: TestPhone, text: string): string[] {
  return fs
    .readdirSync(rootDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => nodePath.join(entry.parentPath, entry.name))
    .filter((hostPath) => fs.readFileSync(hostPath).includes(text));
}
