import fs from 'node:fs';
import nodePath from 'node:path';

import type { Worker } from 'tesseract.js';

import { requireOutsideJest } from '@/dev/require-outside-jest';
import { renderPdfPage, withPdfDocument } from '@/dev/stand-ins/preview/pdf';
import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import type { PageSource, TextRecognizer } from '@/lib/services/models/text-recognizer';

import { decodeGrayImage, mapDecodeErrors } from './decode-pixels';
import { measureTextCoverage, prepareForOcr, type GrayImage } from './gray-image';

const OCR_PIXEL_COUNT = 4_000_000;
const THUMBNAIL_PIXEL_COUNT = 400_000;
/** A4 at 200 dpi. */
const PDF_PAGE_WIDTH_PIXELS = 1654;

function renderPage(hostPath: string, pageIndex: number): Promise<Buffer> {
  return withPdfDocument(hostPath, undefined, (document) => renderPdfPage(document, pageIndex, PDF_PAGE_WIDTH_PIXELS));
}

function encodePgm({ width, height, pixels }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}

/** Tesseract, compiled to WebAssembly. */
export class TextRecognizerStandIn implements TextRecognizer {
  /** Turned off to measure plain Tesseract. */
  usesPreprocessing = true;
  private workerPromise: Promise<Worker> | undefined;

  constructor(private readonly context: StandInContext) {
    context.addDisposer(() => this.releaseEngine());
  }

  async measureTextCoverage(path: string): Promise<number> {
    return measureTextCoverage(await this.decodePage({ path, pageIndex: null }, THUMBNAIL_PIXEL_COUNT));
  }

  async recognizeText(source: PageSource, languageDataPaths: string[]): Promise<string> {
    const image = await this.decodePage(source, OCR_PIXEL_COUNT);
    const worker = await (this.workerPromise ??= this.startWorker(languageDataPaths));
    const { data } = await mapDecodeErrors(source.path, () =>
      worker.recognize(encodePgm(this.usesPreprocessing ? prepareForOcr(image) : image)),
    );
    return data.text;
  }

  async releaseEngine(): Promise<void> {
    const { workerPromise } = this;
    this.workerPromise = undefined;
    await (await workerPromise)?.terminate();
  }

  private decodePage({ path, pageIndex }: PageSource, maxPixelCount: number): Promise<GrayImage> {
    return mapDecodeErrors(path, async () => {
      const hostPath = this.context.storage.resolveHostPath(path);
      return decodeGrayImage(pageIndex === null ? hostPath : await renderPage(hostPath, pageIndex), maxPixelCount);
    });
  }

  private async startWorker(languageDataPaths: string[]): Promise<Worker> {
    const { createWorker, OEM, PSM }: typeof import('tesseract.js') = requireOutsideJest('tesseract.js');
    const langPath = nodePath.join(this.context.stateDirectory, 'tessdata');
    fs.mkdirSync(langPath, { recursive: true });
    for (const path of languageDataPaths) {
      fs.copyFileSync(this.context.storage.resolveHostPath(path), nodePath.join(langPath, nodePath.basename(path)));
    }
    const languages = languageDataPaths.map((path) => nodePath.basename(path, '.traineddata'));
    // Without langPath, tesseract.js downloads its data. Without errorHandler, a failed job also throws globally.
    const options = { langPath, gzip: false, cacheMethod: 'none', errorHandler: () => undefined };
    const worker = await createWorker(languages, OEM.LSTM_ONLY, options);
    await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO, debug_file: '/dev/null' });
    return worker;
  }
}
