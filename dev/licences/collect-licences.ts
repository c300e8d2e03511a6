import fs from 'node:fs';

import type { GeneratedLicences } from '@/data/licences';

const TEXTS_DIRECTORY = 'dev/licences/texts';
const META_LICENCE_PATH = 'node_modules/react-native/LICENSE';

/** Texts that are not at the root of a package, by the name or else the licence of a Credit. */
const TEXT_PATHS: Record<string, string> = {
  'Apache-2.0': `${TEXTS_DIRECTORY}/apache-2.0.txt`,
  'BSD-2-Clause': `${TEXTS_DIRECTORY}/bsd-2-clause.txt`,
  'BSD-3-Clause': `${TEXTS_DIRECTORY}/bsd-3-clause.txt`,
  IJG: `${TEXTS_DIRECTORY}/ijg.txt`,
  MIT: `${TEXTS_DIRECTORY}/mit.txt`,
  '@react-native/assets-registry': META_LICENCE_PATH,
  '@react-native/js-polyfills': META_LICENCE_PATH,
  '@react-native/normalize-colors': META_LICENCE_PATH,
  '@react-native/virtualized-lists': META_LICENCE_PATH,
  Archivo: 'assets/fonts/archivo-licence.txt',
  Hermes: META_LICENCE_PATH,
  Leptonica: `${TEXTS_DIRECTORY}/leptonica.txt`,
  'llama.cpp': 'node_modules/llama.rn/cpp/LICENSE',
  'metro-runtime': META_LICENCE_PATH,
  'Noto Sans Devanagari': 'assets/fonts/noto-sans-devanagari-licence.txt',
  PDFium: `${TEXTS_DIRECTORY}/pdfium.txt`,
  'react-native-wifi-p2p': `${TEXTS_DIRECTORY}/react-native-wifi-p2p.txt`,
  Yoga: META_LICENCE_PATH,
};

function findLicencePath(directory: string, packageName: string): string {
  const fileName = fs.readdirSync(directory).find((name) => /^licen[cs]e/i.test(name));
  if (!fileName) throw new Error(`${directory} has no licence file; add "${packageName}" to TEXT_PATHS`);
  return `${directory}/${fileName}`;
}

/** Joins the hard-wrapped lines of each paragraph and drops ruled lines, so that the text wraps at any width. */
function readParagraphs(path: string): string[] {
  return fs
    .readFileSync(path, 'utf8')
    .replace(/^[-=]{3,}\s*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .filter(Boolean);
}

/** Reads the licences of the packages in `directories`, and the texts in TEXT_PATHS. */
export function collectLicences(directories: string[]): GeneratedLicences {
  const paragraphs: string[] = [];
  const texts: GeneratedLicences['texts'] = {};
  const licencesByPackage: GeneratedLicences['licencesByPackage'] = {};

  /** Two versions of one package share a `key`, which then has the paragraphs of both. */
  function addText(key: string, path: string): void {
    const indexes = readParagraphs(path).map((paragraph) => {
      if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph);
      return paragraphs.indexOf(paragraph);
    });
    const earlierIndexes = texts[key] ?? [];
    texts[key] = [...earlierIndexes, ...indexes.filter((index) => !earlierIndexes.includes(index))];
  }

  for (const [key, path] of Object.entries(TEXT_PATHS)) addText(key, path);
  for (const directory of directories) {
    const { name, license } = JSON.parse(fs.readFileSync(`${directory}/package.json`, 'utf8'));
    licencesByPackage[name] = license;
    addText(name, TEXT_PATHS[name] ?? findLicencePath(directory, name));
  }
  return { licencesByPackage, texts, paragraphs };
}
