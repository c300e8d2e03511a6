import { GIB } from '@/constants/limits';
import type { Runtime } from '@/lib/runtime/runtime';
import { createDownloadPhone, MODEL_BYTES, MODELS_PATH } from '@/tests/utilities/model-download';
import { createTestPhone, INTERNAL_ROOT } from '@/tests/utilities/test-phone';
import { waitUntil } from '@/tests/utilities/wait-until';

const SIBLING_MARKER_PATH = `${MODELS_PATH}/apps/app.almari.notes.json`;

function getModels({ modelManager }: Runtime) {
  return modelManager.store.getState().models;
}

async function createPhoneWithSibling(content: Uint8Array = MODEL_BYTES) {
  const fixture = await createDownloadPhone();
  fixture.phone.writeFiles({
    [fixture.modelPath]: { content },
    [SIBLING_MARKER_PATH]: JSON.stringify({ version: 1, appName: 'Notes', digests: [fixture.file.sha256] }),
  });
  return { ...fixture, runtime: await fixture.phone.startTestRuntime() };
}

test('a sibling’s copy is verified and reused, also offline', async () => {
  const { phone, server, runtime } = await createPhoneWithSibling();
  phone.services.connectionMonitor.setConnectionType('none');

  await runtime.modelManager.installTier('basic');

  expect(getModels(runtime)[0]).toMatchObject({ state: 'ready', siblingAppNames: ['Notes'] });
  expect(server.requestedOffsets).toEqual([]);
});

test('a sibling’s damaged copy is downloaded again', async () => {
  const { server, runtime } = await createPhoneWithSibling(Buffer.alloc(MODEL_BYTES.length));

  await runtime.modelManager.installTier('basic');

  expect(getModels(runtime)[0].state).toBe('ready');
  expect(server.requestedOffsets).toEqual([0]);
});

test('deleting keeps a file that a sibling uses', async () => {
  const { phone, file, runtime } = await createPhoneWithSibling();
  await runtime.modelManager.installTier('basic');

  await runtime.modelManager.deleteTier('basic');

  expect(getModels(runtime)[0].state).toBe('absent');
  expect(phone.listFiles(MODELS_PATH).sort()).toEqual(
    [`${file.sha256}/model.bin`, 'apps/app.almari.notes.json'].sort(),
  );
});

test('deleting keeps the file when a sibling’s marker is unreadable', async () => {
  const { phone, modelPath, runtime } = await createPhoneWithSibling();
  await runtime.modelManager.installTier('basic');
  phone.writeFiles({ [SIBLING_MARKER_PATH]: '{"appNa' });

  await runtime.modelManager.deleteTier('basic');

  expect(await phone.services.fileSystem.getFileInfo(modelPath)).not.toBeNull();
});

test('deleting removes a file that no sibling uses', async () => {
  const { phone } = await createDownloadPhone();
  const { modelManager } = await phone.startTestRuntime();
  await modelManager.installTier('basic');

  await modelManager.deleteTier('basic');

  expect(phone.listFiles(MODELS_PATH)).toEqual([]);
});

test('a stray file among the markers does not count as a sibling app', async () => {
  const { phone } = await createDownloadPhone();
  phone.writeFiles({ [`${MODELS_PATH}/apps/.nomedia`]: '' });

  expect(getModels(await phone.startTestRuntime())[0].siblingAppNames).toEqual([]);
});

test('a ready tier is not hashed again at start', async () => {
  const { phone } = await createDownloadPhone();
  await (await phone.startTestRuntime()).modelManager.installTier('basic');
  const hashFiles = jest.spyOn(phone.services.fileHasher, 'hashFiles');

  const runtime = await phone.startTestRuntime();

  expect(getModels(runtime)[0].state).toBe('ready');
  expect(hashFiles).not.toHaveBeenCalled();
});

test('a model file that another app has changed is no longer ready', async () => {
  const { phone, modelPath } = await createDownloadPhone();
  const runtime = await phone.startTestRuntime();
  await runtime.modelManager.installTier('basic');
  phone.writeFiles({ [modelPath]: { content: Buffer.alloc(MODEL_BYTES.length), ageDays: 1 } });

  await runtime.modelManager.refreshModels();

  expect(runtime.modelManager.getFilePaths('basic', 'ocr')).toEqual([]);
});

test('a higher tier brings Basic with it', async () => {
  const { phone } = await createDownloadPhone();
  const runtime = await phone.startTestRuntime();

  const installation = runtime.modelManager.installTier('standard');
  await waitUntil(() => getModels(runtime)[0].state === 'ready');
  runtime.modelManager.pauseDownload('standard');
  await installation;

  expect(getModels(runtime).map((model) => model.state)).toEqual(['ready', 'paused', 'absent', 'absent']);
});

describe.each([
  [2.8, 'basic', [null, 'memory', 'memory', 'memory']],
  [5.5, 'standard', [null, null, null, 'memory']],
  [7.5, 'standard', [null, null, null, null]],
  [15, 'promax', [null, null, null, null]],
])('a phone with %d GiB of memory', (memoryGib, recommendedTier, incompatibilities) => {
  async function readModelsState() {
    const phone = await createTestPhone();
    phone.services.deviceSensors.memory.totalBytes = memoryGib * GIB;
    return (await phone.startTestRuntime()).modelManager.store.getState();
  }

  test(`is recommended ${recommendedTier}`, async () => {
    expect((await readModelsState()).recommendedTier).toBe(recommendedTier);
  });

  test('cannot run a tier that needs more than half of it', async () => {
    expect((await readModelsState()).models.map((model) => model.incompatibility)).toEqual(incompatibilities);
  });
});

test('a tier that does not fit the free space is not recommended', async () => {
  const phone = await createTestPhone();
  phone.storage.updateVolume(INTERNAL_ROOT, { freeBytes: 0.3 * GIB });

  expect((await phone.startTestRuntime()).modelManager.store.getState().recommendedTier).toBe('basic');
});

test('a 32-bit phone can run Basic only', async () => {
  const phone = await createTestPhone();
  phone.services.languageModel.is64Bit = false;

  const models = getModels(await phone.startTestRuntime());

  expect(models.map((model) => model.incompatibility)).toEqual([null, 'processor', 'processor', 'processor']);
});
