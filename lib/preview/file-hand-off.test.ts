import { createTestPhone, INTERNAL_ROOT, SD_ROOT } from '@/tests/utilities/test-phone';

import { findCompanions, MAX_SHARED_FILE_COUNT, openWithOtherApp, shareFiles } from './file-hand-off';

const JPEG = `${INTERNAL_ROOT}/a.jpg`;
const PNG = `${SD_ROOT}/b.png`;
const PDF = `${SD_ROOT}/c.pdf`;
const VIDEOS = [`${INTERNAL_ROOT}/d.mp4`, `${INTERNAL_ROOT}/e.mp4`];
const BACKUP = `${INTERNAL_ROOT}/f.crypt14`;

async function createServices() {
  const paths = [JPEG, PNG, PDF, ...VIDEOS, BACKUP];
  return (await createTestPhone(Object.fromEntries(paths.map((path) => [path, 'content'])))).services;
}

test.each([
  [[PDF], 'application/pdf'],
  [[JPEG, PNG], 'image/*'],
  [[JPEG, PDF], '*/*'],
])('%j is shared as %s', async (paths, mimeType) => {
  const services = await createServices();
  await shareFiles(services, paths);
  expect(services.fileIntents.startedIntents).toEqual([{ action: 'send', paths, mimeType }]);
});

test('sharing names a file that has vanished', async () => {
  const path = `${INTERNAL_ROOT}/gone.jpg`;
  await expect(shareFiles(await createServices(), [JPEG, path])).rejects.toMatchObject({
    code: 'not_found',
    parameters: { path },
  });
});

test('sharing refuses more files than an intent can hold', async () => {
  const paths = Array<string>(MAX_SHARED_FILE_COUNT + 1).fill(JPEG);
  await expect(shareFiles(await createServices(), paths)).rejects.toMatchObject({ code: 'too_many_files_to_share' });
});

test('open with reports a type that no app views', async () => {
  await expect(openWithOtherApp(await createServices(), BACKUP)).rejects.toMatchObject({ code: 'no_app_for_file' });
});

test('an app that merely accepts the file is not a compressor', async () => {
  const { apps } = await findCompanions(await createServices(), 'compress', VIDEOS);
  expect(apps.map((app) => app.label)).toEqual(['Media Compressor']);
});

test.each(['Video Converter', 'Convertisseur vidéo', 'Datei-Konverter', 'वीडियो कन्वर्टर'])(
  '"%s" is a converter',
  async (label) => {
    const services = await createServices();
    services.fileIntents.receivers.push({ packageName: 'com.example.tool', label, action: 'send', mimePattern: /./ });
    expect((await findCompanions(services, 'convert', VIDEOS)).apps).toMatchObject([{ label }]);
  },
);

test('a player is given the first file only', async () => {
  const { intent } = await findCompanions(await createServices(), 'play', VIDEOS);
  expect(intent).toEqual({ action: 'view', paths: [VIDEOS[0]], mimeType: 'video/mp4' });
});
