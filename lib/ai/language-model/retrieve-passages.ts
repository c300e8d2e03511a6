import { getContentFormat } from '@/lib/ai/recognition/content-format';
import { isFileFault, PAGE_SEPARATOR } from '@/lib/ai/recognition/read-text';
import type { Recognition } from '@/lib/ai/recognition/recognition';
import { MAX_INDEXED_PAGE_COUNT } from '@/lib/ai/recognition/run-job';
import { throwIfCancelled } from '@/lib/errors';
import type { FileIndex } from '@/lib/file-index/file-index';
import { RELEVANCE_SORT, type FileSearch } from '@/lib/file-index/file-search';
import type { FileFilters } from '@/lib/files/file-filters';
import type { ListedFile } from '@/lib/files/file-info';
import { getExtension } from '@/lib/files/paths';
import { matchesEveryFile } from '@/lib/requests/file-actions';

import { splitTable, splitText } from './prompt-text';
import { scoreTexts } from './score-texts';

const READABLE_TYPES: FileFilters['types'] = ['document', 'image'];
const SEARCH_LIMIT = 20;
const MAX_FILE_COUNT = 6;
const PASSAGE_TOKEN_COUNT = 350;
const MAX_PASSAGE_COUNT = 5;

export interface Passage {
  file: ListedFile;
  /** Set for a PDF. */
  pageNumber: number | null;
  text: string;
}

interface RetrievalSources {
  fileIndex: FileIndex;
  recognition: Recognition;
}

/** Returns ever wider searches: a question has words that its document lacks, or is in another language. */
function listSearches(requestFilters: FileFilters): FileSearch[] {
  const filters = { ...requestFilters, types: requestFilters.types.length > 0 ? requestFilters.types : READABLE_TYPES };
  const searches: FileSearch[] = [{ filters }, { filters, matchesAnyWord: true }];
  if (!filters.docKind || !filters.text) return searches;
  return [
    ...searches,
    { filters: { ...filters, text: null } },
    { filters: { ...filters, docKind: null }, matchesAnyWord: true },
  ];
}

/** Returns files with readable text, best first. It widens the search until it has `minFileCount`. */
export async function findDocuments(
  fileIndex: FileIndex,
  filters: FileFilters,
  minFileCount = 1,
): Promise<ListedFile[]> {
  // Before the first scan ends, a missing document would wrongly be reported as not existing.
  if (fileIndex.store.getState().isFirstScan) await fileIndex.waitForScan();
  const filesByPath = new Map<string, ListedFile>();
  for (const search of listSearches(filters)) {
    const { files } = await fileIndex.searchFiles(search, { sort: RELEVANCE_SORT, limit: SEARCH_LIMIT });
    for (const file of files) if (getContentFormat(file.name)) filesByPath.set(file.path, file);
    if (filesByPath.size >= minFileCount) break;
  }
  return [...filesByPath.values()].slice(0, MAX_FILE_COUNT);
}

/** Reads a file that the queue has not reached. An unreadable file has no text, while a failure of the engine rejects. */
async function getFileText(sources: RetrievalSources, file: ListedFile, signal: AbortSignal): Promise<string> {
  const indexedText = await sources.fileIndex.getRecognizedText(file.path);
  if (indexedText !== null) return indexedText;
  try {
    return (await sources.recognition.readText(file, { maxPageCount: MAX_INDEXED_PAGE_COUNT, signal })).text;
  } catch (error) {
    if (!isFileFault(error)) throw error;
    return '';
  }
}

async function splitIntoPassages(file: ListedFile, text: string): Promise<Passage[]> {
  const hasPages = getContentFormat(file.name) === 'pdf';
  const splitPage = getExtension(file.name) === 'csv' ? splitTable : splitText;
  const passages: Passage[] = [];
  for (const [pageIndex, pageText] of text.split(PAGE_SEPARATOR).entries()) {
    const parts = await splitPage(pageText, PASSAGE_TOKEN_COUNT);
    passages.push(...parts.map((part) => ({ file, pageNumber: hasPages ? pageIndex + 1 : null, text: part })));
  }
  return passages;
}

/** Returns the passages most likely to answer `question`. Ties keep the order of the search and of the pages. */
export async function retrievePassages(
  sources: RetrievalSources,
  { question, filters, signal }: { question: string; filters: FileFilters; signal: AbortSignal },
): Promise<Passage[]> {
  const passages: Passage[] = [];
  const searchFilters = matchesEveryFile(filters) ? { ...filters, text: question } : filters;
  for (const file of await findDocuments(sources.fileIndex, searchFilters, MAX_FILE_COUNT)) {
    throwIfCancelled(signal);
    passages.push(...(await splitIntoPassages(file, await getFileText(sources, file, signal))));
  }
  const scores = await scoreTexts(
    passages.map(({ file, text }) => `${file.name} ${text}`),
    `${filters.text ?? ''} ${question}`,
  );
  return passages
    .map((passage, passageIndex) => ({ passage, score: scores[passageIndex] }))
    .sort((left, right) => right.score - left.score)
    .slice(0, MAX_PASSAGE_COUNT)
    .map(({ passage }) => passage);
}
