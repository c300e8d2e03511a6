import fs from 'node:fs';

import type { Runtime } from '@/lib/runtime/runtime';
import {
  createDownloadPhone,
  HALF_BYTE_COUNT,
  MODEL_BYTES,
  sendHalfAndStall,
  sendRange,
} from '@/tests/utilities/model-download';
import { INTERNAL_ROOT } from '@/tests/utilities/test-phone';
import { waitUntil } from '@/tests/utilities/wait-until';

import type { AiModel } from './ai-model';

function getBasic({ modelManager }: Runtime): AiModel {
  return modelManager.store.getState().models[0];
}

async function startDownloadPhone() {
  const fixture = await createDownloadPhone();
  const runtime = await fixture.phone.startTestRuntime();
  async function installBasic(allowsMetered = false): Promise<AiModel> {
    await runtime.modelManager.installTier('basic', { allowsMetered });
    return getBasic(runtime);
  }
  /** Resolves when half of the file has arrived and the server is silent. */
  async function startStalledDownload(): Promise<{ outcome: Promise<AiModel> }> {
    fixture.server.respond = sendHalfAndStall;
    const outcome = installBasic();
    await waitUntil(async () => (await fixture.getPartialBytes()) === HALF_BYTE_COUNT);
    return { outcome };
  }
  return { ...fixture, runtime, installBasic, startStalledDownload };
}

test('a download is verified before it becomes ready', async () => {
  const { phone, runtime, installBasic, modelPath } = await startDownloadPhone();
  const states = new Set<string>();
  runtime.modelManager.store.subscribe(() => states.add(getBasic(runtime).state));

  await installBasic();

  expect([...states]).toEqual(['downloading', 'verifying', 'ready']);
  expect(fs.readFileSync(phone.storage.resolveHostPath(modelPath)).equals(MODEL_BYTES)).toBe(true);
});

test('a paused download resumes from its partial file', async () => {
  const { server, runtime, installBasic, startStalledDownload } = await startDownloadPhone();
  const { outcome } = await startStalledDownload();

  runtime.modelManager.pauseDownload('basic');
  expect(await outcome).toMatchObject({ state: 'paused', downloadedBytes: HALF_BYTE_COUNT });
  server.respond = sendRange;

  expect((await installBasic()).state).toBe('ready');
  expect(server.requestedOffsets).toEqual([0, HALF_BYTE_COUNT]);
});

test('after a crash the download is paused, and resumes from its partial file', async () => {
  const { phone, server, runtime, startStalledDownload } = await startDownloadPhone();
  const { outcome } = await startStalledDownload();
  await Promise.all([runtime.lifecycle.stopRuntime(), outcome]);
  server.respond = sendRange;

  const restartedRuntime = await phone.startTestRuntime();
  expect(getBasic(restartedRuntime)).toMatchObject({ state: 'paused', downloadedBytes: HALF_BYTE_COUNT });
  await restartedRuntime.modelManager.installTier('basic');

  expect(getBasic(restartedRuntime).state).toBe('ready');
  expect(server.requestedOffsets).toEqual([0, HALF_BYTE_COUNT]);
});

test('a server that ignores the range restarts the file', async () => {
  const { phone, server, installBasic, partialPath } = await startDownloadPhone();
  phone.writeFiles({ [partialPath]: { content: MODEL_BYTES.subarray(0, HALF_BYTE_COUNT) } });
  server.respond = (response) => response.writeHead(200).end(MODEL_BYTES);

  expect((await installBasic()).state).toBe('ready');
});

test('a complete partial file needs no request', async () => {
  const { phone, server, installBasic, partialPath } = await startDownloadPhone();
  phone.writeFiles({ [partialPath]: { content: MODEL_BYTES } });

  expect((await installBasic()).state).toBe('ready');
  expect(server.requestedOffsets).toEqual([]);
});

test.each([403, 404, 503])('status %d fails the download and keeps the partial file', async (status) => {
  const { phone, server, installBasic, partialPath } = await startDownloadPhone();
  phone.writeFiles({ [partialPath]: { content: MODEL_BYTES.subarray(0, HALF_BYTE_COUNT) } });
  server.respond = (response) => response.writeHead(status).end('Refused');

  expect(await installBasic()).toMatchObject({
    state: 'failed',
    error: { code: 'download_refused', parameters: { status } },
    downloadedBytes: HALF_BYTE_COUNT,
  });
});

test('a stalled server fails the download and keeps the partial file', async () => {
  const { phone, server, installBasic, partialPath } = await startDownloadPhone();
  phone.writeFiles({ [partialPath]: { content: MODEL_BYTES.subarray(0, HALF_BYTE_COUNT) } });
  phone.services.modelSource.stallTimeoutMs = 50;
  server.respond = (response) => response.writeHead(206).flushHeaders();

  expect(await installBasic()).toMatchObject({
    state: 'failed',
    error: { code: 'download_stalled' },
    downloadedBytes: HALF_BYTE_COUNT,
  });
});

test('a dropped connection fails the download and keeps the partial file', async () => {
  const { server, installBasic, getPartialBytes } = await startDownloadPhone();
  server.respond = async (response, offsetBytes) => {
    sendHalfAndStall(response, offsetBytes);
    await waitUntil(async () => (await getPartialBytes()) === HALF_BYTE_COUNT);
    response.destroy();
  };

  expect(await installBasic()).toMatchObject({
    state: 'failed',
    error: { code: 'download_interrupted' },
    downloadedBytes: HALF_BYTE_COUNT,
  });
});

test.each([
  ['none', 'offline'],
  ['metered', 'metered_connection'],
] as const)('a change of connection to %s stops the download as %s', async (connectionType, code) => {
  const { phone, startStalledDownload } = await startDownloadPhone();
  const { outcome } = await startStalledDownload();

  phone.services.connectionMonitor.setConnectionType(connectionType);

  expect(await outcome).toMatchObject({ state: 'failed', error: { code }, downloadedBytes: HALF_BYTE_COUNT });
});

test('without consent, no request uses mobile data', async () => {
  const { phone, server, installBasic } = await startDownloadPhone();
  phone.services.connectionMonitor.setConnectionType('metered');

  await installBasic();

  expect(server.requestedOffsets).toEqual([]);
});

test('a retry with consent uses mobile data', async () => {
  const { phone, installBasic } = await startDownloadPhone();
  phone.services.connectionMonitor.setConnectionType('metered');
  await installBasic();

  expect((await installBasic(true)).state).toBe('ready');
});

test.each([
  ['a wrong digest', Buffer.alloc(MODEL_BYTES.length)],
  ['too few bytes', MODEL_BYTES.subarray(1)],
  ['too many bytes', Buffer.concat([MODEL_BYTES, MODEL_BYTES])],
])('a response with %s is discarded', async (_fault, bytes) => {
  const { server, installBasic } = await startDownloadPhone();
  server.respond = (response) => response.writeHead(200).end(bytes);

  expect(await installBasic()).toMatchObject({
    state: 'failed',
    error: { code: 'download_corrupt' },
    downloadedBytes: 0,
  });
});

test('an endless response is cut off and discarded', async () => {
  const { server, installBasic } = await startDownloadPhone();
  server.respond = (response) => {
    const interval = setInterval(() => response.write(MODEL_BYTES), 20);
    response.on('close', () => clearInterval(interval));
  };

  expect(await installBasic()).toMatchObject({ error: { code: 'download_corrupt' }, downloadedBytes: 0 });
});

test('too little free space fails before any request', async () => {
  const { phone, server, installBasic } = await startDownloadPhone();
  phone.storage.updateVolume(INTERNAL_ROOT, { freeBytes: MODEL_BYTES.length - 10 });

  expect((await installBasic()).error).toEqual({ code: 'storage_full', parameters: { missingBytes: 10 } });
  expect(server.requestedOffsets).toEqual([]);
});

test('a disk that fills during the download gives the storage-full error', async () => {
  const { phone, server, installBasic } = await startDownloadPhone();
  server.respond = (response, offsetBytes) => {
    phone.storage.updateVolume(INTERNAL_ROOT, { freeBytes: 0 });
    sendRange(response, offsetBytes);
  };

  expect(await installBasic()).toMatchObject({ state: 'failed', error: { code: 'storage_full' } });
});

test('the foreground service is held only while the download runs', async () => {
  const { phone, runtime, startStalledDownload } = await startDownloadPhone();
  const { outcome } = await startStalledDownload();
  expect(phone.services.foregroundService.holders.size).toBe(1);

  runtime.modelManager.pauseDownload('basic');
  await outcome;

  expect(phone.services.foregroundService.holders.size).toBe(0);
});
