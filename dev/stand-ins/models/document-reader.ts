import fs from 'node:fs';

import { mapDecodeErrors } from './decode-pixels';

import { requireOutsideJest } from '@/dev/require-outside-jest';
import { withPdfDocument } from '@/dev/stand-ins/preview/pdf';
import type { SimulatedStorage } from '@/dev/stand-ins/storage/simulated-storage';
import type { DocumentReader, PdfText } from '@/lib/services/models/document-reader';

function readPdfText(hostPath: string, maxPageCount: number): Promise<PdfText> {
  return withPdfDocument(hostPath, undefined, async (document) => {
    const pageTexts: string[] = [];
    for (let pageNumber = 1; pageNumber <= Math.min(document.numPages, maxPageCount); pageNumber += 1) {
      const { items } = await (await document.getPage(pageNumber)).getTextContent();
      pageTexts.push(items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join(''));
    }
    return { pageCount: document.numPages, pageTexts };
  });
}

async function readZipEntryText(hostPath: string, entryName: string, maxBytes: number): Promise<string> {
  const { Uint8ArrayReader, ZipReader }: typeof import('@zip.js/zip.js') = requireOutsideJest('@zip.js/zip.js');
  const zip = new ZipReader(new Uint8ArrayReader(new Uint8Array(fs.readFileSync(hostPath))), { useWebWorkers: false });
  const entry = (await zip.getEntries()).find(({ filename }) => filename === entryName);
  if (!entry || entry.directory) throw new Error(`${hostPath} has no entry ${entryName}`);
  return Buffer.from(await entry.arrayBuffer()).toString('utf8', 0, maxBytes);
}

export function createDocumentReader(storage: SimulatedStorage): DocumentReader {
  return {
    readPdfText: (path, maxPageCount) =>
      mapDecodeErrors(path, () => readPdfText(storage.resolveHostPath(path), maxPageCount)),
    readZipEntryText: (path, entryName, maxBytes) =>
      mapDecodeErrors(path, () => readZipEntryText(storage.resolveHostPath(path), entryName, maxBytes)),
  };
}
