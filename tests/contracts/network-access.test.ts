import fs from 'node:fs';
import nodePath from 'node:path';

import { MODEL_CATALOG } from '@/data/model-catalog';
import { createPhoneWithTiers } from '@/tests/utilities/document-files';
import { INTERNAL_ROOT } from '@/tests/utilities/test-phone';

import { listProjectFiles } from './native-declarations';

const SHIPPED_DIRECTORIES = [
  'app',
  'components',
  'constants',
  'contexts',
  'data',
  'hooks',
  'lib',
  'modules',
  'platform',
];
const HTTP_CLIENT =
  /\bfetch\(|XMLHttpRequest|WebSocket|EventSource|DownloadTask|UploadTask|downloadFileAsync|nativeFs\.(downloadFile|uploadFiles)|from 'react-native-blob-util|okhttp|java\.net\.(URL|Http)\w*\b|DownloadManager|WebView/;
const SOCKET = /\b(Server|Datagram)?Socket(Channel)?(\(|\.open)/;
/** Matches a URL with a host name, except the XML namespace of SVG. */
const WEB_ADDRESS = /\b(https?|wss?):\/\/(?!www\.w3\.org\/2000\/svg)[\w-]+\./;

function findShippedFiles(pattern: RegExp): string[] {
  return SHIPPED_DIRECTORIES.flatMap((directory) => listProjectFiles(directory, /\.(tsx?|kt)$/))
    .filter((path) => !/\.test\.|\/src\/test\//.test(path) && pattern.test(fs.readFileSync(path, 'utf8')))
    .map((path) => nodePath.relative(process.cwd(), path));
}

test('the model source is the only code that uses an HTTP client', () => {
  expect(findShippedFiles(HTTP_CLIENT)).toEqual(['platform/models/model-source.ts']);
});

test('Nearby share is the only code that opens a socket', () => {
  expect(findShippedFiles(SOCKET).filter((path) => !path.startsWith('modules/almari-nearby/'))).toEqual([]);
});

test('the model catalog is the only code that names a web address', () => {
  expect(findShippedFiles(WEB_ADDRESS)).toEqual(['data/model-catalog.ts']);
});

test('each catalog URL is HTTPS and carries no query', () => {
  const urls = Object.values(MODEL_CATALOG).flatMap(({ files }) => files.map((file) => new URL(file.url)));

  expect(urls.filter((url) => url.protocol !== 'https:' || url.search !== '')).toEqual([]);
});

test('starting, reading files and parsing a request download nothing', async () => {
  const phone = await createPhoneWithTiers(['basic', 'standard'], { [`${INTERNAL_ROOT}/a.txt`]: 'Rent 800' });
  const downloadFile = jest.spyOn(phone.services.modelSource, 'downloadFile');

  const { languageAssistant } = await phone.startTestRuntime();
  await languageAssistant.parseRequest('zxqv blorp', { now: new Date(2026, 0, 1) });

  expect(downloadFile).not.toHaveBeenCalled();
});
