import fs from 'node:fs';

import type { GeneratedLicences } from '@/data/licences';

const TEXTS_DIRECTORY = 'dev/licences/texts';

/** Texts that are not at the root of a dependency, by the name or else the licence of a Credit. */
const TEXT_PATHS: Record<string, string> = {
  'Apache-2.0': `${TEXTS_DIRECTORY}/apache-2.0.txt`,
  Archivo: 'assets/fonts/archivo-licence.txt',
  Hermes: 'node_modules/react-native/LICENSE',
  Leptonica: `${TEXTS_DIRECTORY}/leptonica.txt`,
  'llama.cpp': 'node_modules/llama.rn/cpp/LICENSE',
  'Noto Sans Devanagari': 'assets/fonts/noto-sans-devanagari-licence.txt',
  PDFium: `${TEXTS_DIRECTORY}/pdfium.txt`,
  'react-native-wifi-p2p': `${TEXTS_DIRECTORY}/react-native-wifi-p2p.txt`,
};

function readManifest(directory: string): { license: string; dependencies: Record<string, string> } {
  return JSON.parse(fs.readFileSync(`${directory}/package.json`, 'utf8'));
}

function findLicencePath(packageName: string): string {
  const directory = `node_modules/${packageName}`;
  const fileName = fs.readdirSync(directory).find((name) => /^licen[cs]e/i.test(name));
  if (!fileName) throw new Error(`${directory} has no licence file; add "${packageName}" to TEXT_PATHS`);
  return `${directory}/${fileName}`;
}

/** Joins the hard-wrapped lines of each paragraph and drops ruled lines, so that the text wraps at any width. */
function readParagraphs(path: string): string {
  return fs
    .readFileSync(path, 'utf8')
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .filter(Boolean)
    .join('\n\n');
}

/** Reads the licence of each dependency in package.json, and the texts in TEXT_PATHS. */
export function collectLicences(): GeneratedLicences {
  const packageNames = Object.keys(readManifest('.').dependencies);
  const textKeys = new Set([...Object.keys(TEXT_PATHS), ...packageNames]);
  return {
    packages: packageNames.map((name) => ({ name, licence: readManifest(`node_modules/${name}`).license })),
    texts: Object.fromEntries(
      [...textKeys].map((key) => [key, readParagraphs(TEXT_PATHS[key] ?? findLicencePath(key))]),
    ),
  };
}
