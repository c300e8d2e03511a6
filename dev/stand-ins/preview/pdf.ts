import fs from 'node:fs';
import nodePath from 'node:path';

import type { PDFDocumentProxy } from 'pdfjs-dist';

import { requireOutsideJest } from '@/dev/require-outside-jest';
import { AppError } from '@/lib/errors';

async function openPdfDocument(hostPath: string, password?: string): Promise<PDFDocumentProxy> {
  const pdfjs: typeof import('pdfjs-dist') = requireOutsideJest('pdfjs-dist/legacy/build/pdf.mjs');
  const packageDirectory = nodePath.dirname(requireOutsideJest.resolve('pdfjs-dist/package.json'));
  const loadingTask = pdfjs.getDocument({
    data: new Uint8Array(await fs.promises.readFile(hostPath)),
    password,
    standardFontDataUrl: `${packageDirectory}/standard_fonts/`,
    isEvalSupported: false,
    verbosity: pdfjs.VerbosityLevel.ERRORS,
  });
  try {
    return await loadingTask.promise;
  } catch (cause) {
    await loadingTask.destroy();
    const isLocked = (cause as Error).name === 'PasswordException';
    throw new AppError(isLocked ? 'pdf_locked' : 'file_undecodable', { path: hostPath }, { cause });
  }
}

/** Returns a PNG of the page on a white ground. */
export async function renderPdfPage(
  document: PDFDocumentProxy,
  pageIndex: number,
  widthPixels: number,
): Promise<Buffer> {
  const { createCanvas }: typeof import('@napi-rs/canvas') = requireOutsideJest('@napi-rs/canvas');
  const page = await document.getPage(pageIndex + 1);
  const viewport = page.getViewport({ scale: widthPixels / page.getViewport({ scale: 1 }).width });
  const canvas = createCanvas(widthPixels, Math.round(viewport.height));
  const canvasContext = canvas.getContext('2d') as unknown as CanvasRenderingContext2D;
  await page.render({ canvasContext, viewport }).promise;
  // The asynchronous encode crashes the process when the canvas is garbage-collected before it ends.
  return canvas.encodeSync('png');
}

/** Rejects with `pdf_locked` or `file_undecodable`. */
export async function withPdfDocument<Result>(
  hostPath: string,
  password: string | undefined,
  readDocument: (document: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const document = await openPdfDocument(hostPath, password);
  try {
    return await readDocument(document);
  } finally {
    await document.destroy();
  }
}
