export interface PdfText {
  pageCount: number;
  /** The text layer of each page read: '' for a page without one, and for every page where Android cannot read it. */
  pageTexts: string[];
}

/** A damaged or locked file rejects with `content_unreadable`. */
export interface DocumentReader {
  readPdfText(path: string, maxPageCount: number): Promise<PdfText>;
  /** Returns the first `maxBytes` of an entry of a ZIP container, decoded as UTF-8. */
  readZipEntryText(path: string, entryName: string, maxBytes: number): Promise<string>;
}
