import fs from 'node:fs';
import nodePath from 'node:path';

import { CONFIDENCE_THRESHOLD, MIB } from '@/constants/limits';
import { CASE_TIME } from '@/training/request-cases';

import type { Intent } from './intent';
import { parseFollowUp } from './parse-follow-up';
import { parseRequest } from './parse-request';

const OPTIONS = { now: CASE_TIME };
const DOCUMENT = fs.readFileSync(nodePath.join(__dirname, '..', '..', 'docs', 'requests.md'), 'utf8');

/** Returns the cells of every table whose first column has the title `heading`. */
function readRows(heading: string): string[][] {
  const tables = DOCUMENT.split('\n\n').filter((block) => block.startsWith(`| ${heading} `));
  const lines = tables.flatMap((table) => table.trim().split('\n').slice(2));
  return lines.map((line) =>
    line
      .split('|')
      .slice(1, 3)
      .map((cell) => cell.trim()),
  );
}

function describeIntent(intent: Intent | null): string {
  if (!intent || intent.confidence < CONFIDENCE_THRESHOLD) return 'not acted on';
  const { kind, action, filters, language: _language, confidence: _confidence, ...fields } = intent;
  const statedFields = Object.entries({ ...filters, ...fields })
    .filter(([, value]) => value && String(value) !== '')
    .map(([name, value]) => `${name}: ${name.endsWith('Bytes') ? `${Number(value) / MIB} MB` : value}`);
  return [action ?? kind, ...statedFields].join('; ');
}

test.each(readRows('Request'))('reads "%s" as documented', (text, expectedReading) => {
  expect(describeIntent(parseRequest(text, OPTIONS))).toBe(expectedReading);
});

test.each(readRows('Follow-up'))('reads the follow-up "%s" as documented', (text, expectedReading) => {
  const { filters } = parseRequest('WhatsApp videos', OPTIONS);
  expect(describeIntent(parseFollowUp(text, filters, OPTIONS))).toBe(expectedReading);
});
