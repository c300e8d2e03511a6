import sharp from 'sharp';

import type { ModelTier } from '@/data/model-catalog';
import { createZip } from '@/dev/sample-phone/add-archives';
import { drawPaperPhoto } from '@/dev/sample-phone/draw-document-images';
import { drawPdf } from '@/dev/sample-phone/draw-pdf';
import type { SampleDocument } from '@/dev/sample-phone/sample-document';
import { installTiers } from '@/dev/stand-ins/models/install-tiers';
import { EMPTY_FILTERS, type FileFilters } from '@/lib/files/file-filters';
import type { Runtime } from '@/lib/runtime/runtime';

import { createTestPhone, type FileSpec, type TestPhone } from './test-phone';

const CREATED_AT = new Date(2026, 0, 1);

export async function createPhoneWithTiers(
  tiers: ModelTier[],
  files: Record<string, FileSpec> = {},
): Promise<TestPhone> {
  const phone = await createTestPhone(files);
  await installTiers(phone, ...tiers);
  return phone;
}

export async function createPdfFile(document: SampleDocument, password?: string): Promise<FileSpec> {
  return { content: await drawPdf(document, CREATED_AT, password) };
}

/** The photo is small, so that OCR is quick. */
export async function createPhotoFile(document: SampleDocument): Promise<{ content: Buffer }> {
  return {
    content: await sharp(await drawPaperPhoto(document))
      .resize({ width: 900 })
      .jpeg({ quality: 90 })
      .toBuffer(),
  };
}

export async function createZipFile(entries: Record<string, string>): Promise<FileSpec> {
  return { content: await createZip(entries, CREATED_AT) };
}

export async function findNames({ fileIndex }: Runtime, filters: Partial<FileFilters>): Promise<string[]> {
  const files = await fileIndex.listMatches({ filters: { ...EMPTY_FILTERS, ...filters } });
  return files.map((file) => file.name).sort();
}
