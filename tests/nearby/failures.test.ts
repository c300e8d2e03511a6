import fs from 'node:fs';

import { DAY_MS, MIB } from '@/constants/limits';
import { DATA_FRAME, MESSAGE_FRAME } from '@/dev/stand-ins/nearby/frame-connection';
import { RANGE_BYTES } from '@/lib/nearby/transfer-plan';
import { INTERNAL_ROOT } from '@/tests/utilities/test-phone';
import { waitUntil } from '@/tests/utilities/wait-until';

import {
  countDataBytes,
  createPhonePair,
  getOutcomes,
  RECEIVED,
  STAGING,
  type PhonePair,
  type Side,
} from './phone-pair';

const TWO_FILES = { 'a.txt': 'first', 'Trip/b.txt': 'second' };
const FIVE_FILES = Object.fromEntries([1, 2, 3, 4, 5].map((number) => [`${number}.txt`, `content ${number}`]));
const LARGE_FILE = { 'film.mp4': { content: 'start', sizeBytes: RANGE_BYTES + 2 * MIB } };
const DATED_FILE = { 'a.txt': { content: 'first', modifiedAt: new Date(2026, 0, 1) } };
const NO_BYTES = Buffer.alloc(0);

/** Writes the first `keptRatio` of the first frame that `isTarget` matches, and then ends the connection. */
function cutLinkAt(side: Side, isTarget: (frame: Buffer) => boolean, keptRatio = 0.5): void {
  side.interceptFrames((frame, socket) => {
    if (!socket.writableEnded && isTarget(frame)) socket.end(frame.subarray(0, Math.floor(frame.length * keptRatio)));
    return frame;
  });
}

function cutLinkAfterFirstRange({ sender }: PhonePair): void {
  cutLinkAt(sender, () => countDataBytes(sender.frames) > RANGE_BYTES + MIB);
}

/** Resolves to the sender's operation id once part of the second range has arrived. The rest is never written. */
async function stallDuringSecondRange({ sender, receiver, startSending }: PhonePair): Promise<string> {
  sender.interceptFrames(async (frame, socket) => {
    const isStalled = frame[0] === DATA_FRAME && countDataBytes(sender.frames) > RANGE_BYTES + MIB;
    if (isStalled) await new Promise((resolve) => socket.once('close', resolve));
    return frame;
  });
  const operationId = await startSending();
  await waitUntil(() => (receiver.getSession()?.doneBytes ?? 0) > RANGE_BYTES);
  return operationId;
}

/** Saves other content under the name, size and mtime of DATED_FILE. */
function writeUnrelatedFile({ receiver }: PhonePair): void {
  receiver.writeFiles({ [`${RECEIVED}/a.txt`]: { ...DATED_FILE['a.txt'], content: 'other' } });
}

function listPartialFiles({ receiver }: PhonePair): string[] {
  return receiver.listFiles(STAGING).filter((path) => path.endsWith('.partial'));
}

const SENDER_STEPS = [
  'hello',
  'offer',
  'start',
  'first data',
  'first digest',
  'second data',
  'second digest',
  'finish',
];
const RECEIVER_STEPS = ['hello', 'accept', 'progress', 'complete'];
const CUTS = [
  ...SENDER_STEPS.map((step, frameIndex) => ({ role: 'sender' as const, step, frameIndex })),
  ...RECEIVER_STEPS.map((step, frameIndex) => ({ role: 'receiver' as const, step, frameIndex })),
].flatMap((cut) => [0, 0.5].map((keptRatio) => ({ ...cut, keptRatio })));

test.each(CUTS)(
  'shows only whole files after a cut at $keptRatio of the $role’s $step, and a retry completes',
  async ({ role, step, frameIndex, keptRatio }) => {
    const pair = await createPhonePair(TWO_FILES);
    cutLinkAt(pair[role], () => pair[role].frames.length === frameIndex + 1, keptRatio);
    const operationId = await pair.runTransfer();
    expect(getOutcomes(pair)[0]).toBe(step === 'finish' ? 'done' : 'nearby_link_lost');
    expect(TWO_FILES).toMatchObject(pair.readReceived());
    await pair.retryTransfer(operationId);
    expect(pair.readReceived()).toEqual(TWO_FILES);
  },
);

test('keeps the finished files and fails on both phones when the link drops during the third of five', async () => {
  const pair = await createPhonePair(FIVE_FILES);
  cutLinkAt(pair.sender, (frame) => frame.includes('content 3'));
  await pair.runTransfer();
  expect(getOutcomes(pair)).toEqual(['nearby_link_lost', 'nearby_link_lost']);
  expect(pair.receiver.listFiles(RECEIVED)).toEqual(['1.txt', '2.txt']);
});

test('tells Transfers how many files arrived before a failure', async () => {
  const pair = await createPhonePair(FIVE_FILES);
  cutLinkAt(pair.sender, (frame) => frame.includes('content 3'));
  await pair.runTransfer();
  expect(pair.receiver.runtime.operationEngine.store.getState().operations).toMatchObject([
    { doneFileCount: 2, fileCount: 5 },
  ]);
});

test('sends only the unfinished files on a retry', async () => {
  const pair = await createPhonePair(FIVE_FILES);
  cutLinkAt(pair.sender, (frame) => frame.includes('content 3'));
  await pair.retryTransfer(await pair.runTransfer());
  expect(countDataBytes(pair.sender.frames)).toBe(3 * 'content 3'.length);
  expect(pair.readReceived()).toEqual(FIVE_FILES);
});

test('resumes a large file from its verified offset', async () => {
  const pair = await createPhonePair(LARGE_FILE);
  cutLinkAfterFirstRange(pair);
  await pair.retryTransfer(await pair.runTransfer());
  expect(countDataBytes(pair.sender.frames)).toBe(2 * MIB);
  expect(pair.readReceived()['film.mp4'] === pair.sender.readText(`${INTERNAL_ROOT}/film.mp4`)).toBe(true);
});

describe('after the receiver is killed', () => {
  /** Drops the link and fails the receiver's clean-up, which a killed process never runs. */
  function killReceiver({ receiver: { services } }: PhonePair): void {
    jest.spyOn(services.fileSystem, 'writeTextFile').mockRejectedValue(new Error('The process has stopped'));
    jest.spyOn(services.fileWriter, 'deletePaths').mockRejectedValue(new Error('The process has stopped'));
    services.peerSockets.cutLink();
  }

  async function retryAfterRestart(pair: PhonePair, operationId: string): Promise<void> {
    jest.restoreAllMocks();
    await pair.retryTransfer(operationId);
  }

  function findRecordWithOffset({ receiver }: PhonePair): string | undefined {
    return receiver
      .listFiles(STAGING)
      .map((path) => `${STAGING}/${path}`)
      .find((path) => path.endsWith('.json') && receiver.readText(path).includes('offsetBytes'));
  }

  async function killDuringSecondRange(pair: PhonePair): Promise<string> {
    const operationId = await stallDuringSecondRange(pair);
    // The first range is flushed and recorded while the second one arrives.
    await waitUntil(() => findRecordWithOffset(pair));
    killReceiver(pair);
    await pair.waitForEnd(operationId);
    return operationId;
  }

  test('a retry resumes a large file from its verified offset', async () => {
    const pair = await createPhonePair(LARGE_FILE);
    await retryAfterRestart(pair, await killDuringSecondRange(pair));
    expect(countDataBytes(pair.sender.frames)).toBe(2 * MIB);
    expect(pair.readReceived()['film.mp4'] === pair.sender.readText(`${INTERNAL_ROOT}/film.mp4`)).toBe(true);
  });

  test('a retry falls back on the previous record when the last one is torn', async () => {
    const pair = await createPhonePair({ 'a.txt': 'first', ...LARGE_FILE });
    const operationId = await killDuringSecondRange(pair);
    fs.truncateSync(pair.receiver.storage.resolveHostPath(findRecordWithOffset(pair) as string), 10);
    await retryAfterRestart(pair, operationId);
    expect(pair.receiver.listFiles(RECEIVED)).toEqual(['a.txt', 'film.mp4']);
  });

  test('a retry saves no second copy of a file that had just been renamed', async () => {
    const pair = await createPhonePair(TWO_FILES);
    jest.spyOn(pair.receiver.runtime.fileIndex, 'recordChanges').mockImplementation(async () => killReceiver(pair));
    await retryAfterRestart(pair, await pair.runTransfer());
    expect(pair.readReceived()).toEqual(TWO_FILES);
  });

  test('a retry does not take an unrelated file for one that was about to be renamed', async () => {
    const pair = await createPhonePair(DATED_FILE);
    jest.spyOn(pair.receiver.services.fileWriter, 'renamePaths').mockImplementation(async () => {
      killReceiver(pair);
      throw new Error('The process has stopped');
    });
    const operationId = await pair.runTransfer();
    writeUnrelatedFile(pair);
    await retryAfterRestart(pair, operationId);
    expect(pair.readReceived()).toEqual({ 'a.txt': 'other', 'a (1).txt': 'first' });
  });
});

test('a retry does not take an unrelated file for one whose rename failed', async () => {
  const pair = await createPhonePair(DATED_FILE);
  jest
    .spyOn(pair.receiver.services.fileWriter, 'renamePaths')
    .mockResolvedValueOnce([{ code: 'io_error', parameters: {} }]);
  const operationId = await pair.runTransfer();
  writeUnrelatedFile(pair);
  await pair.retryTransfer(operationId);
  expect(pair.readReceived()).toEqual({ 'a.txt': 'other', 'a (1).txt': 'first' });
});

test('starts again when the source changed between attempts', async () => {
  const pair = await createPhonePair(LARGE_FILE);
  cutLinkAfterFirstRange(pair);
  const operationId = await pair.runTransfer();
  pair.sender.writeFiles({
    [`${INTERNAL_ROOT}/film.mp4`]: { ...LARGE_FILE['film.mp4'], content: 'other', ageDays: 1 },
  });
  await pair.retryTransfer(operationId);
  expect(pair.readReceived()['film.mp4'].slice(0, 5)).toBe('other');
});

test('does not resume from the partial file of another source with the same size and mtime', async () => {
  const part = { ...LARGE_FILE['film.mp4'], modifiedAt: new Date(2026, 0, 1) };
  const pair = await createPhonePair({ 'Film/part1': { ...part, content: 'first' } });
  cutLinkAfterFirstRange(pair);
  const operationId = await pair.runTransfer();
  fs.rmSync(pair.sender.storage.resolveHostPath(`${INTERNAL_ROOT}/Film/part1`));
  pair.sender.writeFiles({ [`${INTERNAL_ROOT}/Film/part2`]: { ...part, content: 'other' } });
  await pair.retryTransfer(operationId);
  expect(pair.readReceived()['Film/part2'].slice(0, 5)).toBe('other');
});

test('removes a kept partial file after a day', async () => {
  const pair = await createPhonePair(LARGE_FILE);
  cutLinkAfterFirstRange(pair);
  await pair.runTransfer();
  const [transferId] = listPartialFiles(pair)[0].split('/');
  const pastDate = new Date(Date.now() - 2 * DAY_MS);
  fs.utimesSync(pair.receiver.storage.resolveHostPath(`${STAGING}/${transferId}`), pastDate, pastDate);
  pair.receiver.runtime.nearbyShare.openSharing()();
  await pair.receiver.runtime.lifecycle.waitUntilIdle();
  expect(pair.receiver.listFiles(STAGING)).toEqual([]);
});

test('discards a file with a corrupted byte', async () => {
  const pair = await createPhonePair(TWO_FILES);
  pair.sender.interceptFrames((frame) =>
    frame.includes('second') ? Buffer.from(frame).fill('X', frame.length - 1) : frame,
  );
  await pair.runTransfer();
  expect(getOutcomes(pair)).toEqual(['nearby_corrupted', 'nearby_corrupted']);
  expect([pair.receiver.listFiles(RECEIVED), listPartialFiles(pair)]).toEqual([['a.txt'], []]);
});

test('fails on both phones when the receiver fills up during a file', async () => {
  const pair = await createPhonePair(LARGE_FILE);
  pair.sender.interceptFrames((frame) => {
    if (frame[0] === DATA_FRAME) pair.receiver.storage.volumes[0].freeBytes = 0;
    return frame;
  });
  await pair.runTransfer();
  expect(getOutcomes(pair)).toEqual(['nearby_peer_full', 'storage_full']);
  expect(pair.readReceived()).toEqual({});
});

test('fails on both phones when the sender falls silent', async () => {
  const pair = await createPhonePair(TWO_FILES);
  pair.sender.interceptFrames((frame) => {
    if (frame.includes('"start"')) pair.receiver.services.peerSockets.maxTimeoutMs = 50;
    return frame[0] === MESSAGE_FRAME ? frame : NO_BYTES;
  });
  await pair.runTransfer();
  expect(getOutcomes(pair)).toEqual(['nearby_peer_silent', 'nearby_peer_silent']);
});

test('does not save a file that changes while it is sent', async () => {
  const pair = await createPhonePair({ 'a.txt': 'first' });
  pair.sender.interceptFrames((frame) => {
    if (frame[0] === DATA_FRAME)
      pair.sender.writeFiles({ [`${INTERNAL_ROOT}/a.txt`]: { content: 'FIRST', ageDays: 1 } });
    return frame;
  });
  await pair.runTransfer();
  expect(getOutcomes(pair)).toEqual(['nearby_source_changed', 'nearby_peer_failed']);
  expect(pair.readReceived()).toEqual({});
});

test.each([
  ['sender', ['cancelled', 'nearby_peer_cancelled']],
  ['receiver', ['nearby_peer_cancelled', 'cancelled']],
] as const)('leaves no partial file when the %s cancels during a file', async (role, expectedOutcomes) => {
  const pair = await createPhonePair(LARGE_FILE);
  const operationId = await stallDuringSecondRange(pair);
  pair[role].runtime.operationEngine.cancelOperation(pair[role].getSession()?.operationId ?? '');
  await pair.waitForEnd(operationId);
  expect(getOutcomes(pair)).toEqual(expectedOutcomes);
  expect([pair.receiver.listFiles(RECEIVED), listPartialFiles(pair)]).toEqual([[], []]);
});

test('withdraws an unanswered offer when the sender cancels', async () => {
  const pair = await createPhonePair(TWO_FILES, null);
  const operationId = await pair.startSending();
  await waitUntil(() => pair.receiver.getSession()?.phase === 'answering');
  pair.sender.runtime.operationEngine.cancelOperation(operationId);
  await pair.waitForEnd(operationId);
  expect(getOutcomes(pair)).toEqual(['cancelled', 'nearby_peer_cancelled']);
});
