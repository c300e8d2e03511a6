/** An image file, or the page at `pageIndex` of a PDF file. */
export interface PageSource {
  path: string;
  pageIndex: number | null;
}

/** OCR. A file that cannot be decoded rejects with `content_unreadable`. The caller serialises calls. */
export interface TextRecognizer {
  /** Returns the share of a thumbnail of the image that has the texture of text, from 0 to 1. It runs no OCR. */
  measureTextCoverage(path: string): Promise<number>;
  /** `languageDataPaths` are `<language>.traineddata` files. */
  recognizeText(source: PageSource, languageDataPaths: string[]): Promise<string>;
  /** Frees the engine's memory. The next call loads it again. */
  releaseEngine(): Promise<void>;
}
