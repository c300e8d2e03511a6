import { requireOutsideJest } from '@/dev/require-outside-jest';

export function loadZipLibrary(): typeof import('@zip.js/zip.js') {
  const zip: typeof import('@zip.js/zip.js') = requireOutsideJest('@zip.js/zip.js');
  zip.configure({ useWebWorkers: false });
  return zip;
}

/** Returns the content of the file `entryName` in the ZIP container `zipBytes`, such as a DOCX or an APK. */
export async function readZipEntry(zipBytes: Buffer, entryName: string): Promise<Buffer> {
  const { Uint8ArrayReader, ZipReader } = loadZipLibrary();
  const entries = await new ZipReader(new Uint8ArrayReader(new Uint8Array(zipBytes))).getEntries();
  const entry = entries.find(({ filename }) => filename === entryName);
  if (!entry || entry.directory) throw new Error(`The ZIP has no file with entryName ${entryName}`);
  return Buffer.from(await entry.arrayBuffer());
}
