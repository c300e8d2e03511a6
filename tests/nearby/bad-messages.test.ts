import fc from 'fast-check';

import { encodeFrame, HEADER_BYTES, MESSAGE_FRAME } from '@/dev/stand-ins/nearby/frame-connection';
import { createPeerSockets } from '@/dev/stand-ins/nearby/peer-sockets';
import { createSocketPair } from '@/dev/stand-ins/nearby/wifi-direct';
import { MAX_MESSAGE_BYTES } from '@/lib/nearby/messages';
import FRAME_CASES from '@/tests/contracts/nearby-frames.json';
import { createTestPhone, INTERNAL_ROOT } from '@/tests/utilities/test-phone';

import { createPhonePair, RECEIVED, type PhonePair, type Side } from './phone-pair';

const FILES = { 'a.txt': 'first' };
const ITEM = { path: 'a.txt', isDirectory: false, sizeBytes: 5, modifiedAt: 0 };

function replaceMessage(side: Side, type: string, createText: (message: object) => string): void {
  side.interceptFrames((frame) => {
    const message = frame[0] === MESSAGE_FRAME ? JSON.parse(frame.subarray(HEADER_BYTES).toString()) : null;
    return message?.type === type ? encodeFrame(MESSAGE_FRAME, Buffer.from(createText(message))) : frame;
  });
}

function changeMessage(side: Side, type: string, changes: object): void {
  replaceMessage(side, type, (message) => JSON.stringify({ ...message, ...changes }));
}

function getSessionErrors({ sender, receiver }: PhonePair): (string | undefined)[] {
  return [sender, receiver].map((side) => side.getSession()?.error?.code);
}

test('reports an unknown version on both phones', async () => {
  const pair = await createPhonePair(FILES);
  changeMessage(pair.sender, 'hello', { version: 2, nonce: 'new format' });
  await pair.runTransfer();
  expect(getSessionErrors(pair)).toEqual(['nearby_version_mismatch', 'nearby_version_mismatch']);
});

test.each([
  ['an offer whose id is a path', 'sender', 'offer', { transferId: '../../DCIM' }],
  ['an offer with a negative size', 'sender', 'offer', { items: [{ ...ITEM, sizeBytes: -1 }] }],
  ['an offer of 10,001 files', 'sender', 'offer', { items: Array(10_001).fill(ITEM) }],
  ['an offer above 4 MiB', 'sender', 'offer', { padding: 'x'.repeat(MAX_MESSAGE_BYTES) }],
  ['an offer smaller than its data', 'sender', 'offer', { items: [{ ...ITEM, sizeBytes: 2 }] }],
  [
    'an acceptance of a file that was not offered',
    'receiver',
    'accept',
    { files: [{ itemIndex: 1, offsetBytes: 0, isSaved: false }] },
  ],
  [
    'an acceptance past the end of a file',
    'receiver',
    'accept',
    { files: [{ itemIndex: 0, offsetBytes: 6, isSaved: false }] },
  ],
  ['a message out of order', 'sender', 'start', { type: 'finish' }],
] as const)('rejects %s', async (_description, role, type, changes) => {
  const pair = await createPhonePair(FILES);
  changeMessage(pair[role], type, changes);
  await pair.runTransfer();
  expect(pair[role === 'sender' ? 'receiver' : 'sender'].getSession()?.error?.code).toBe('nearby_protocol_error');
  expect(pair.readReceived()).toEqual({});
});

test('keeps a traversing name inside the receiving directory', async () => {
  const pair = await createPhonePair(FILES);
  changeMessage(pair.sender, 'offer', { items: [{ ...ITEM, path: '/../../DCIM/a.txt' }] });
  await pair.runTransfer();
  expect(pair.receiver.listFiles(RECEIVED)).toEqual(['DCIM/a.txt']);
});

test('ends on both phones and saves nothing for seeded malformed messages', async () => {
  const pair = await createPhonePair(FILES);
  const steps = [
    ['sender', 'hello'],
    ['sender', 'offer'],
    ['sender', 'start'],
    ['receiver', 'hello'],
    ['receiver', 'accept'],
  ] as const;
  const property = fc.asyncProperty(
    fc.constantFrom(...steps),
    fc.oneof(fc.json(), fc.string({ minLength: 1 })),
    async ([role, type], text) => {
      for (const side of [pair.sender, pair.receiver]) side.interceptFrames((frame) => frame);
      replaceMessage(pair[role], type, () => text);
      await pair.runTransfer();
      expect(getSessionErrors(pair)).toEqual(['nearby_protocol_error', 'nearby_protocol_error']);
      expect(pair.readReceived()).toEqual({});
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 40, endOnFailure: true });
});

test.each(FRAME_CASES)('reads $name as the Kotlin core does', async ({ hex, verifiedCount, errorCode }) => {
  const [writer, reader] = await createSocketPair();
  const sockets = createPeerSockets(await createTestPhone(), async () => reader);
  const connectionId = await sockets.openConnection(
    { isOwner: true, ownerAddress: '' },
    0,
    new AbortController().signal,
  );
  writer.end(Buffer.from(hex, 'hex'));
  const range = { path: `${INTERNAL_ROOT}/a`, offsetBytes: 0, byteCount: 3, modifiedAt: 0 };
  const result = await sockets.receiveRanges(connectionId, [range], 30_000, () => undefined);
  expect([result.verifiedCount, result.error?.code ?? null]).toEqual([verifiedCount, errorCode]);
});
