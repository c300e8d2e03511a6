import { KIB } from '@/constants/limits';
import { AppError, hasErrorCode, throwIfCancelled } from '@/lib/errors';
import type { FileInfo } from '@/lib/files/file-info';
import { readFileRange } from '@/lib/files/read-file-range';
import type { Services } from '@/lib/services';
import type { PageSource } from '@/lib/services/models/text-recognizer';
import { decodeText } from '@/lib/text/decode-text';

import { getContentFormat } from './content-format';
import { extractOfficeText, findDocxBodyEntry } from './office-text';

/** Separates the pages of a PDF in its text. */
export const PAGE_SEPARATOR = '\f';

// A format without pages is limited to the bytes that as many dense pages would have.
const TEXT_BYTES_PER_PAGE = 4 * KIB;
const XML_BYTES_PER_PAGE = 32 * KIB;
const MAX_RELATIONSHIPS_BYTES = 16 * KIB;
const MAX_NUL_SHARE = 0.1;
/** A scanned page often has a short text layer, such as the scanner app's name. */
const MIN_TEXT_LAYER_LENGTH = 40;
// Unmapped glyphs, or a word that starts with a Devanagari vowel sign: the layer holds glyph order, not text.
const GARBLED_TEXT = /[\u0000\ue000-\uefff\ufffd]|(^|\s)[\u093e-\u094d]/;

export interface DocumentText {
  text: string;
  /** Content after `maxPageCount` was left out. */
  isTruncated: boolean;
}

export interface ReadOptions {
  maxPageCount: number;
  signal: AbortSignal;
}

export interface TextSources extends Pick<Services, 'fileSystem' | 'documentReader'> {
  recognizePage(source: PageSource): Promise<string>;
}

async function readPdf(sources: TextSources, path: string, options: ReadOptions): Promise<DocumentText> {
  const { pageCount, pageTexts } = await sources.documentReader.readPdfText(path, options.maxPageCount);
  const texts: string[] = [];
  for (const [pageIndex, layerText] of pageTexts.entries()) {
    throwIfCancelled(options.signal);
    const isLayerUsable = layerText.trim().length >= MIN_TEXT_LAYER_LENGTH && !GARBLED_TEXT.test(layerText);
    const recognizedText = isLayerUsable ? '' : await sources.recognizePage({ path, pageIndex });
    texts.push(recognizedText.trim() || layerText.trim());
  }
  return { text: texts.join(PAGE_SEPARATOR), isTruncated: pageCount > pageTexts.length };
}

async function readOfficeBody(
  { documentReader }: TextSources,
  path: string,
  entryName: string,
  { maxPageCount }: ReadOptions,
): Promise<DocumentText> {
  const xml = await documentReader.readZipEntryText(path, entryName, maxPageCount * XML_BYTES_PER_PAGE);
  const isComplete = /<\/(w:document|office:document-content)>\s*$/.test(xml.slice(-100));
  return { text: await extractOfficeText(xml), isTruncated: !isComplete };
}

async function readDocx(sources: TextSources, path: string, options: ReadOptions): Promise<DocumentText> {
  const relationshipsXml = await sources.documentReader.readZipEntryText(path, '_rels/.rels', MAX_RELATIONSHIPS_BYTES);
  const entryName = findDocxBodyEntry(relationshipsXml);
  if (!entryName) throw new AppError('content_unreadable', { path });
  return readOfficeBody(sources, path, entryName, options);
}

async function readPlainText(sources: TextSources, file: FileInfo, maxBytes: number): Promise<DocumentText> {
  const bytes = await readFileRange(sources.fileSystem, file.path, 0, Math.min(file.sizeBytes, maxBytes));
  const text = await decodeText(bytes);
  const segments = text.split('\u0000');
  const isBinary = segments.length - 1 > MAX_NUL_SHARE * text.length;
  if (isBinary) throw new AppError('content_unreadable', { path: file.path });
  return { text: segments.join(' ').trim(), isTruncated: file.sizeBytes > maxBytes };
}

/** True when `error` concerns one file, so that the engines can still read the others. */
export function isFileFault(error: unknown): boolean {
  return hasErrorCode(error, 'content_unreadable', 'content_unsupported', 'not_found', 'permission_denied', 'io_error');
}

/** Returns the text of an image or a document. OCR runs only where the file holds no usable text. */
export async function readText(sources: TextSources, file: FileInfo, options: ReadOptions): Promise<DocumentText> {
  const { path } = file;
  switch (getContentFormat(file.name)) {
    case 'image':
      return { text: (await sources.recognizePage({ path, pageIndex: null })).trim(), isTruncated: false };
    case 'pdf':
      return readPdf(sources, path, options);
    case 'docx':
      return readDocx(sources, path, options);
    case 'odt':
      return readOfficeBody(sources, path, 'content.xml', options);
    case 'text':
      return readPlainText(sources, file, options.maxPageCount * TEXT_BYTES_PER_PAGE);
    case undefined:
      throw new AppError('content_unsupported', { path });
  }
}
