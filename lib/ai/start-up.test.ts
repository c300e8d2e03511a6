import { createPhoneWithTiers } from '@/tests/utilities/document-files';
import { INTERNAL_ROOT, type TestPhone } from '@/tests/utilities/test-phone';
import { waitUntil } from '@/tests/utilities/wait-until';

import { isTierReady } from './models/ai-model';

const PHOTO_FILES = { [`${INTERNAL_ROOT}/DCIM/a.jpg`]: 'pixels' };
const mockLoadSentenceModel = jest.fn();

jest.mock('./sentence-model/weights.generated.json', () => {
  mockLoadSentenceModel();
  return jest.requireActual('./sentence-model/weights.generated.json');
});

/** Returns a function that lists the calls so far that load or read a model. */
function watchModelCalls({ services }: TestPhone): () => string[] {
  mockLoadSentenceModel.mockClear();
  const spies = {
    measureTextCoverage: jest.spyOn(services.textRecognizer, 'measureTextCoverage').mockResolvedValue(1),
    recognizeText: jest.spyOn(services.textRecognizer, 'recognizeText').mockResolvedValue(''),
    classifyImage: jest.spyOn(services.imageClassifier, 'classifyImage'),
    measurePersonCoverage: jest.spyOn(services.imageClassifier, 'measurePersonCoverage'),
    completeChat: jest.spyOn(services.languageModel, 'completeChat'),
    hashFiles: jest.spyOn(services.fileHasher, 'hashFiles'),
    loadSentenceModel: mockLoadSentenceModel,
  };
  return () => Object.entries(spies).flatMap(([name, spy]) => (spy.mock.calls.length > 0 ? [name] : []));
}

/** Starts the app with an unread photo in its index, and keeps its scan from ending until `finishScan`. */
async function startDuringScan() {
  const phone = await createPhoneWithTiers(['basic', 'standard'], PHOTO_FILES);
  await (await phone.createTestRuntime()).fileIndex.waitForScan();
  const listModelCalls = watchModelCalls(phone);
  let finishScan = (): void => undefined;
  const scanEnd = new Promise<null>((resolve) => (finishScan = () => resolve(null)));
  jest.spyOn(phone.services.mediaStore, 'getMediaGeneration').mockReturnValue(scanEnd);
  const runtime = await phone.createTestRuntime();
  runtime.lifecycle.startRuntime();
  await waitUntil(() => isTierReady(runtime.modelManager.store.getState().models, 'standard'));
  return { runtime, listModelCalls, finishScan };
}

test('a start with nothing to read loads no model', async () => {
  const phone = await createPhoneWithTiers(['basic', 'standard']);
  const listModelCalls = watchModelCalls(phone);

  await phone.startTestRuntime();

  expect(listModelCalls()).toEqual([]);
});

test('a clear request is parsed during the scan, and no model is loaded', async () => {
  const { runtime, listModelCalls, finishScan } = await startDuringScan();

  const { kind } = await runtime.languageAssistant.parseRequest('large videos', { now: new Date(2026, 5, 15) });
  const outcome = { kind, isScanning: runtime.fileIndex.store.getState().isScanning, modelCalls: listModelCalls() };
  finishScan();

  expect(outcome).toEqual({ kind: 'search', isScanning: true, modelCalls: [] });
});

test('recognition starts when the scan has ended', async () => {
  const { runtime, listModelCalls, finishScan } = await startDuringScan();

  finishScan();
  await runtime.lifecycle.waitUntilIdle();

  expect(listModelCalls()).toEqual(['measureTextCoverage', 'recognizeText']);
});

test('the first unclear request loads the sentence model', async () => {
  const phone = await createPhoneWithTiers(['basic']);
  const listModelCalls = watchModelCalls(phone);
  const { languageAssistant } = await phone.startTestRuntime();

  await languageAssistant.parseRequest('zxqv blorp wug', { now: new Date(2026, 5, 15) });

  expect(listModelCalls()).toEqual(['loadSentenceModel']);
});
