import { buffer } from 'node:stream/consumers';

import { requireOutsideJest } from '@/dev/require-outside-jest';
import { RENT_AGREEMENT, WIFI_DETAILS } from '@/dev/sample-phone/document-contents';
import { createPdfFile, createPhoneWithTiers, createPhotoFile, createZipFile } from '@/tests/utilities/document-files';
import { INTERNAL_ROOT, type FileSpec, type TestPhone } from '@/tests/utilities/test-phone';

import { PAGE_SEPARATOR } from './read-text';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createPhoneWithTiers(['basic']);
});

async function readText(name: string, spec: FileSpec, maxPageCount = 100) {
  const { recognition, lifecycle } = await phone.startTestRuntime();
  const path = `${INTERNAL_ROOT}/${name}`;
  phone.writeFiles({ [path]: spec });
  const file = await phone.services.fileSystem.getFileInfo(path);
  return recognition.readText(file!, { maxPageCount, signal: lifecycle.stopSignal });
}

test('a PDF’s text layer is read without OCR', async () => {
  const recognizeText = jest.spyOn(phone.services.textRecognizer, 'recognizeText');

  const { text } = await readText('a.pdf', await createPdfFile(RENT_AGREEMENT));

  expect(text.split(PAGE_SEPARATOR)[1]).toContain('two months');
  expect(recognizeText).not.toHaveBeenCalled();
});

test('a scanned PDF is read by OCR', async () => {
  const PdfDocument: typeof import('pdfkit') = requireOutsideJest('pdfkit');
  const pdf = new PdfDocument({ size: [450, 220] });
  pdf.image((await createPhotoFile(WIFI_DETAILS)).content, 0, 0, { width: 450 }).end();

  expect((await readText('a.pdf', { content: await buffer(pdf) })).text).toContain('Gulmohar');
});

test('a text layer in glyph order is replaced by OCR', async () => {
  jest
    .spyOn(phone.services.documentReader, 'readPdfText')
    .mockResolvedValue({ pageCount: 1, pageTexts: ['िबजली का िबल '.repeat(9)] });
  jest.spyOn(phone.services.textRecognizer, 'recognizeText').mockResolvedValue('बिजली का बिल');

  expect((await readText('a.pdf', '')).text).toBe('बिजली का बिल');
});

test('pages after the limit are left out, and the result says so', async () => {
  const { text, isTruncated } = await readText('a.pdf', await createPdfFile(RENT_AGREEMENT), 2);

  expect([text.split(PAGE_SEPARATOR).length, isTruncated]).toEqual([2, true]);
});

test.each(['word/document.xml', '/word/document2.xml'])('a DOCX whose body is %s is read', async (target) => {
  const docx = await createZipFile({
    '_rels/.rels': `<Relationship Target="${target}" Type="urn:officeDocument/relationships/officeDocument"/>`,
    [target.replace(/^\//, '')]: '<w:document><w:p><w:r><w:t>बिल</w:t></w:r></w:p></w:document>',
  });

  expect(await readText('a.docx', docx)).toEqual({ text: 'बिल', isTruncated: false });
});

test('an ODT is read', async () => {
  const xml = '<office:document-content><text:p>Loyer</text:p></office:document-content>';
  const odt = await createZipFile({ 'content.xml': xml });

  expect(await readText('a.odt', odt)).toEqual({ text: 'Loyer', isTruncated: false });
});

test('a UTF-16 text file with CRLF is decoded', async () => {
  const content = Buffer.from('\ufeffबिल\r\nMärz', 'utf16le');

  expect((await readText('a.txt', { content })).text).toBe('बिल\nMärz');
});

test('a stray NUL does not make a text file unreadable', async () => {
  expect((await readText('a.txt', 'monthly\u0000rent')).text).toBe('monthly rent');
});

test('a huge text file is read only up to the limit', async () => {
  const { text, isTruncated } = await readText('a.txt', { content: 'word '.repeat(2000), sizeBytes: 2 ** 32 }, 1);

  expect([text.length, isTruncated]).toEqual([4096, true]);
});

test.each([
  ['a.pdf', () => createPdfFile(RENT_AGREEMENT, 'secret')],
  ['a.docx', () => createZipFile({ 'other.xml': '' })],
  ['a.txt', async () => ({ sizeBytes: 100 })],
])('a locked, damaged or binary %s is unreadable', async (name, createFile) => {
  await expect(readText(name, await createFile())).rejects.toMatchObject({ code: 'content_unreadable' });
});
