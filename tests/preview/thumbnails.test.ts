import fs from 'node:fs';

import { RENT_AGREEMENT } from '@/dev/sample-phone/document-contents';
import { drawPdf } from '@/dev/sample-phone/draw-pdf';
import { createTestPhone, INTERNAL_ROOT } from '@/tests/utilities/test-phone';

const PATH = `${INTERNAL_ROOT}/file`;

async function getThumbnailUri(kind: 'image' | 'video' | 'pdf', content: Uint8Array | string) {
  const { services } = await createTestPhone({ [PATH]: { content } });
  return services.filePreviews.getThumbnailUri(PATH, kind);
}

test('a PDF has a thumbnail', async () => {
  expect(await getThumbnailUri('pdf', await drawPdf(RENT_AGREEMENT, new Date()))).toMatch(/^data:image/);
});

test('a sample video has a thumbnail', async () => {
  expect(await getThumbnailUri('video', fs.readFileSync('dev/sample-phone/clips/beach.mp4'))).toMatch(/^data:image/);
});

test('a locked PDF has no thumbnail', async () => {
  expect(await getThumbnailUri('pdf', await drawPdf(RENT_AGREEMENT, new Date(), 'secret'))).toBeNull();
});

test('a damaged photo has no thumbnail', async () => {
  expect(await getThumbnailUri('image', 'not a photo')).toBeNull();
});
