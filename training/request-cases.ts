import { createHash } from 'node:crypto';
import fs from 'node:fs';
import nodePath from 'node:path';

import type { RequestLanguage } from '@/constants/languages';
import type { FileFilters } from '@/lib/files/file-filters';
import type { Intent } from '@/lib/intent/intent';

/** An omitted field is not checked. Where `filters` is present, a filter that it omits must be empty, except `audioKinds`. */
export type ExpectedIntent = Partial<Omit<Intent, 'filters'>> & { filters?: Partial<FileFilters>; rejected?: boolean };

export interface RequestCase {
  text: string;
  language?: RequestLanguage;
  expected: ExpectedIntent;
}

/** The local time at which every case is evaluated: Wednesday 13 January 2027, 10:00. */
export const CASE_TIME = new Date(2027, 0, 13, 10);

function readCaseFile(path: string): RequestCase[] {
  const lines = fs.readFileSync(path, 'utf8').split('\n');
  return lines.filter((line) => line.trim() !== '').map((line) => JSON.parse(line));
}

/** Reads the model-written and model-labelled cases of this directory. */
export function readProjectCases(): RequestCase[] {
  return readCaseFile(nodePath.join(__dirname, 'requests.jsonl'));
}

/** Reads `requests/file-requests.jsonl` and `requests/public/*.jsonl` of `dataDirectory`. */
export function readCorpusCases(dataDirectory: string): { fileCases: RequestCase[]; publicCases: RequestCase[] } {
  const publicDirectory = nodePath.join(dataDirectory, 'requests', 'public');
  const publicFileNames = fs.readdirSync(publicDirectory).filter((fileName) => fileName.endsWith('.jsonl'));
  return {
    fileCases: readCaseFile(nodePath.join(dataDirectory, 'requests', 'file-requests.jsonl')),
    publicCases: publicFileNames.sort().flatMap((fileName) => readCaseFile(nodePath.join(publicDirectory, fileName))),
  };
}

/** Selects the half of the corpus that is only measured, never read or tuned on. */
export function isHeldOut({ text }: RequestCase): boolean {
  return createHash('sha256').update(text).digest()[0] % 2 === 1;
}
