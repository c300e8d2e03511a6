// Usage: npx tsx training/write-weights.ts DATA_DIRECTORY
import fs from 'node:fs';
import nodePath from 'node:path';

import { readCorpusCases } from './request-cases';
import { trainSentenceModel } from './train-sentence-model';

const WEIGHTS_PATH = nodePath.join(__dirname, '..', 'lib', 'ai', 'sentence-model', 'weights.generated.json');

const [dataDirectory] = process.argv.slice(2);
if (!dataDirectory)
  throw new Error('Expected DATA_DIRECTORY, which holds requests/file-requests.jsonl and requests/public/');
const { fileCases, publicCases } = readCorpusCases(dataDirectory);
fs.writeFileSync(WEIGHTS_PATH, JSON.stringify(trainSentenceModel([...fileCases, ...publicCases])));
console.log(`Wrote ${fs.statSync(WEIGHTS_PATH).size} bytes to ${WEIGHTS_PATH}`);
