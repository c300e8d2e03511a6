import { buffer } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';

import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import sharp from 'sharp';
import { pack } from 'tar-stream';

import { describeStatement } from './document-contents';
import { drawPdf } from './draw-pdf';
import { drawPhoto } from './photo-scenes';
import type { SampleWriter } from './sample-writer';

const PROTECTED_ZIP_PASSWORD = 'almari';

type ArchiveEntries = Record<string, string | Uint8Array>;

export async function createZip(entries: ArchiveEntries, lastModDate: Date, password?: string): Promise<Uint8Array> {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { lastModDate, password, useWebWorkers: false });
  for (const [name, content] of Object.entries(entries)) {
    await zip.add(name, new Uint8ArrayReader(new Uint8Array(Buffer.from(content))));
  }
  return zip.close();
}

async function createTarGz(entries: ArchiveEntries, mtime: Date): Promise<Buffer> {
  const tar = pack();
  for (const [name, content] of Object.entries(entries)) tar.entry({ name, mtime }, Buffer.from(content));
  tar.finalize();
  return gzipSync(await buffer(tar));
}

/** A ZIP with the layout of an app package. Its manifest is plain XML, which only the stand-in reads. */
async function createApk(modifiedAt: Date): Promise<Uint8Array> {
  const permissions = ['INTERNET', 'ACCESS_FINE_LOCATION', 'POST_NOTIFICATIONS', 'CAMERA']
    .map((name) => `<uses-permission android:name="android.permission.${name}"/>`)
    .join('');
  const manifest = `<manifest package="com.example.metro" android:versionName="4.2.0" android:versionCode="420">
    <uses-sdk android:minSdkVersion="26"/>${permissions}<application android:label="City Metro"/></manifest>`;
  const icon = `<svg xmlns="http://www.w3.org/2000/svg" width="192" height="192" viewBox="0 0 48 48">
    <rect width="48" height="48" rx="10" fill="#7C3AED"/><rect x="13" y="9" width="22" height="25" rx="6" fill="#fff"/>
    <path d="M16 14h16v9H16zM17 27h4v3h-4zM27 27h4v3h-4z" fill="#7C3AED"/>
    <path d="M19 34l-4 6M29 34l4 6" stroke="#fff" stroke-width="2.5"/></svg>`;
  const iconPng = await sharp(Buffer.from(icon)).png().toBuffer();
  return createZip({ 'AndroidManifest.xml': manifest, 'res/mipmap/ic_launcher.png': iconPng }, modifiedAt);
}

export async function addArchives(writer: SampleWriter): Promise<void> {
  const tripDate = writer.getDate(11);
  const tripEntries: ArchiveEntries = {
    'Itinerary.txt': 'Day 1: Palolem\nDay 2: Old Goa\nDay 3: Dudhsagar\n',
    'Bookings/Hotel.pdf': await drawPdf(describeStatement('Casa Palmeira', 'Booking', tripDate, 'Rs 8,400'), tripDate),
    'Bookings/होटल का पता.txt': 'पालोलेम बीच रोड, गोवा\n',
  };
  for (const photoNumber of [1, 2, 3, 4, 5]) {
    tripEntries[`Photos/Beach ${photoNumber}.jpg`] = await drawPhoto('beach', 900 + photoNumber, 800, 600);
  }
  const tripZip = await createZip(tripEntries, tripDate);
  writer.writeFile('internal/Download/Goa trip.zip', tripZip, tripDate);
  writer.writeFile('internal/Download/Wedding album.zip', tripZip.subarray(0, tripZip.length >> 1), writer.getDate(27));

  const taxDate = writer.getDate(95);
  const taxEntries = { 'Income.csv': 'Month,Salary\nApril,86000\n', 'Deductions.txt': 'Insurance: Rs 14,200\n' };
  writer.writeFile(
    'internal/Download/Tax papers.zip',
    await createZip(taxEntries, taxDate, PROTECTED_ZIP_PASSWORD),
    taxDate,
  );

  const siteDate = writer.getDate(140);
  const siteEntries = { 'site/index.html': '<h1>Asha Verma</h1>\n', 'site/css/style.css': 'h1 { color: navy; }\n' };
  writer.writeFile('internal/Download/website-backup.tar.gz', await createTarGz(siteEntries, siteDate), siteDate);
  writer.writeFile(
    'sd/Backups/Old notes.zip',
    await createZip({ 'Notes.txt': 'Call the plumber.\n' }, siteDate),
    siteDate,
  );

  const apkDate = writer.getDate(38);
  writer.writeFile('internal/Download/CityMetro-4.2.0.apk', await createApk(apkDate), apkDate);
}
