import fs from 'node:fs';

import { readZipEntry } from '@/dev/stand-ins/archives/zip-library';
import { withPdfDocument } from '@/dev/stand-ins/preview/pdf';
import type { SimulatedStorage } from '@/dev/stand-ins/storage/simulated-storage';
import type { DocumentReader, PdfText } from '@/lib/services/models/document-reader';

import { mapDecodeErrors } from './decode-pixels';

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
  return (await readZipEntry(fs.readFileSync(hostPath), entryName)).toString('utf8', 0, maxBytes);
}

export function createDocumentReader(storage: SimulatedStorage): DocumentReader {
  return {
    readPdfText: (path, maxPageCount) =>
      mapDecodeErrors(path, () => readPdfText(storage.resolveHostPath(path), maxPageCount)),
    readZipEntryText: (path, entryName, maxBytes) =>
      mapDecodeErrors(path, () => readZipEntryText(storage.resolveHostPath(path), entryName, maxBytes)),
  };
}
