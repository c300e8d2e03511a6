import fs from 'node:fs';
import nodePath from 'node:path';

import type { KeyValueStore } from '@/lib/services/core/key-value-store';

export function createKeyValueStore(hostDirectory: string): KeyValueStore {
  fs.mkdirSync(hostDirectory, { recursive: true });
  const getItemPath = (key: string): string => nodePath.join(hostDirectory, encodeURIComponent(key));
  return {
    getItem: async (key) => (fs.existsSync(getItemPath(key)) ? fs.readFileSync(getItemPath(key), 'utf8') : null),
    setItem: async (key, value) => fs.writeFileSync(getItemPath(key), value),
  };
}
