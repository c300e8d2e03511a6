import fs from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { Semaphore } from 'async-mutex';

import { MIB } from '@/constants/limits';
import { requireOutsideJest } from '@/dev/require-outside-jest';
import { createDataUri } from '@/dev/stand-ins/data-uri';
import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import { mapNodeErrors } from '@/dev/stand-ins/storage/node-errors';
import { throwIfCancelled } from '@/lib/errors';
import { THUMBNAIL_SIZE_PIXELS, type FilePreviews, type ThumbnailKind } from '@/lib/services/preview/file-previews';

import { readAppIcon, readAppPackageInfo } from './app-package';
import { renderPdfPage, withPdfDocument } from './pdf';

const PAGE_WIDTH_PIXELS = 900;
const CONCURRENT_THUMBNAIL_COUNT = 3;

/** The extra members take the place of react-native-pdf, for dev/browser/views/pdf-pages.tsx. */
export interface FilePreviewsStandIn extends FilePreviews {
  /** Returns the ratio of width to height of each page. */
  listPdfPageRatios(path: string, password?: string): Promise<number[]>;
  getPdfPageUri(path: string, pageIndex: number, password?: string): Promise<string>;
}

/** Node has no video decoder, so the frame is the cover picture in the `covr` box of an MP4 file. */
async function readVideoCover(hostPath: string): Promise<Buffer> {
  const head = await buffer(fs.createReadStream(hostPath, { end: MIB }));
  const typeOffset = head.indexOf('covr');
  if (typeOffset < 0) throw new Error(`No covr box in the first ${MIB} bytes of ${hostPath}`);
  // The box holds one `data` box, whose header is 16 bytes long.
  const dataOffset = typeOffset + 4;
  return head.subarray(dataOffset + 16, dataOffset + head.readUInt32BE(dataOffset));
}

const IMAGE_READERS: Record<ThumbnailKind, (hostPath: string) => Promise<Buffer>> = {
  image: (hostPath) => fs.promises.readFile(hostPath),
  video: readVideoCover,
  pdf: (hostPath) => withPdfDocument(hostPath, undefined, (pdf) => renderPdfPage(pdf, 0, THUMBNAIL_SIZE_PIXELS)),
  app: readAppIcon,
};

async function createThumbnailUri(hostPath: string, kind: ThumbnailKind): Promise<string> {
  const image = await IMAGE_READERS[kind](hostPath);
  const sharp: typeof import('sharp').default = requireOutsideJest('sharp');
  const thumbnail = sharp(image, { autoOrient: true }).resize(THUMBNAIL_SIZE_PIXELS, THUMBNAIL_SIZE_PIXELS, {
    fit: 'inside',
    withoutEnlargement: true,
  });
  return createDataUri('image/webp', await thumbnail.webp({ effort: 0 }).toBuffer());
}

async function readDurationSeconds(hostPath: string): Promise<number | null> {
  const { parseFile }: typeof import('music-metadata') = requireOutsideJest('music-metadata');
  return (await parseFile(hostPath, { skipCovers: true, skipPostHeaders: true })).format.duration ?? null;
}

export function createFilePreviews({ storage, getHostFileUrl, addDisposer }: StandInContext): FilePreviewsStandIn {
  const decoders = new Semaphore(CONCURRENT_THUMBNAIL_COUNT);
  addDisposer(() => decoders.waitForUnlock(CONCURRENT_THUMBNAIL_COUNT));

  function readHostFile<Result>(path: string, readFile: (hostPath: string) => Promise<Result>): Promise<Result> {
    return mapNodeErrors(path, () => readFile(storage.resolveHostPath(path)));
  }

  return {
    getFileUri: async (path) => getHostFileUrl(storage.resolveHostPath(path)),
    getThumbnailUri: (path, kind, options) =>
      decoders.runExclusive(() => {
        throwIfCancelled(options?.signal);
        return readHostFile(path, (hostPath) => createThumbnailUri(hostPath, kind)).catch(() => null);
      }),
    getDurationSeconds: (path) => readHostFile(path, readDurationSeconds).catch(() => null),
    getAppPackageInfo: (path) => readHostFile(path, readAppPackageInfo),
    listPdfPageRatios: (path, password) =>
      readHostFile(path, (hostPath) =>
        withPdfDocument(hostPath, password, async (pdf) => {
          const pages = await Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
          return pages.map((page) => page.getViewport({ scale: 1 })).map(({ width, height }) => width / height);
        }),
      ),
    getPdfPageUri: (path, pageIndex, password) =>
      readHostFile(path, (hostPath) =>
        withPdfDocument(hostPath, password, async (pdf) =>
          createDataUri('image/png', await renderPdfPage(pdf, pageIndex, PAGE_WIDTH_PIXELS)),
        ),
      ),
  };
}
