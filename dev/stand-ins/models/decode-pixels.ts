import type { Sharp } from 'sharp';

import { requireOutsideJest } from '@/dev/require-outside-jest';
import { AppError } from '@/lib/errors';

import type { GrayImage } from './gray-image';

/** Runs a decoder on the file at the Android `path`, and reports any failure as the Kotlin module does. */
export async function mapDecodeErrors<Value>(path: string, decodeFile: () => Promise<Value>): Promise<Value> {
  try {
    return await decodeFile();
  } catch (cause) {
    throw new AppError('content_unreadable', { path }, { cause });
  }
}

/** Applies the EXIF orientation and a white background. */
export function openImage(input: string | Buffer): Sharp {
  const sharp: typeof import('sharp').default = requireOutsideJest('sharp');
  return sharp(input).rotate().flatten({ background: 'white' });
}

/** Scales the image down to at most `maxPixelCount` pixels. */
export async function decodeGrayImage(input: string | Buffer, maxPixelCount: number): Promise<GrayImage> {
  const image = openImage(input);
  const { width, height } = (await image.metadata()).autoOrient;
  const scale = Math.min(Math.sqrt(maxPixelCount / (width * height)), 1);
  const { data, info } = await image
    .resize({ width: Math.max(Math.floor(width * scale), 1), kernel: 'linear' })
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: new Uint8Array(data) };
}
