import fs from 'node:fs';

import { GIB } from '@/constants/limits';
import { MESSAGE_FRAME } from '@/dev/stand-ins/nearby/frame-connection';
import { HEARTBEAT_INTERVAL_MS } from '@/lib/nearby/receive-files';
import { INTERNAL_ROOT } from '@/tests/utilities/test-phone';
import { waitUntil } from '@/tests/utilities/wait-until';

import { countDataBytes, createPhonePair, getOutcomes, RECEIVED, STAGING } from './phone-pair';

const FILES = { 'a.txt': 'first', 'Trip/बिल.pdf': 'second', 'Trip/empty.txt': '' };

test.each([true, false])('transfers files and directories when the sender owns the group: %s', async (isOwner) => {
  const pair = await createPhonePair(FILES);
  pair.sender.services.wifiDirect.ownsGroupWhenInviting = isOwner;
  await pair.runTransfer();
  expect(getOutcomes(pair)).toEqual(['done', 'done']);
  expect(pair.readReceived()).toEqual(FILES);
});

test('keeps modification times and empty directories', async () => {
  const modifiedAt = new Date('2019-05-04T10:00:00Z');
  const { runTransfer, receiver } = await createPhonePair({ 'Trip/a.jpg': { modifiedAt }, 'Trip/empty/': '' });
  await runTransfer();
  expect(await receiver.services.fileSystem.listDirectory(`${RECEIVED}/Trip`)).toMatchObject([
    { name: 'a.jpg', modifiedAt: modifiedAt.getTime() },
    { name: 'empty', isDirectory: true },
  ]);
});

test('keeps the modification time of a directory that has files', async () => {
  const modifiedAt = Date.parse('2019-05-04T10:00:00Z');
  const { runTransfer, sender, receiver } = await createPhonePair({ 'Trip/a.jpg': 'a' });
  await sender.services.fileWriter.setModificationTimes([{ path: `${INTERNAL_ROOT}/Trip`, modifiedAt }]);
  await runTransfer();
  expect(await receiver.services.fileWriter.statPaths([`${RECEIVED}/Trip`])).toMatchObject([{ modifiedAt }]);
});

test('adds received files to the index', async () => {
  const { runTransfer, receiver } = await createPhonePair(FILES);
  await runTransfer();
  expect(await receiver.runtime.fileIndex.getFile(`${RECEIVED}/Trip/बिल.pdf`)).toMatchObject({ sizeBytes: 6 });
});

test('leaves no group and no staging after a transfer', async () => {
  const { runTransfer, sender, receiver } = await createPhonePair(FILES);
  await runTransfer();
  expect([sender.services.wifiDirect.membership, receiver.services.wifiDirect.membership]).toEqual([null, null]);
  expect(receiver.listFiles(STAGING)).toEqual([]);
});

test('shows the sender and one code, and writes nothing, before the answer', async () => {
  const { startSending, sender, receiver } = await createPhonePair(FILES, null);
  const listStorage = () => fs.readdirSync(receiver.storage.resolveHostPath(INTERNAL_ROOT), { recursive: true });
  const pathsBefore = listStorage();
  await startSending();
  await waitUntil(() => receiver.getSession()?.phase === 'answering');
  expect(receiver.getSession()).toMatchObject({ peerName: 'Sender', code: sender.getSession()?.code ?? 'none' });
  expect(listStorage()).toEqual(pathsBefore);
});

test('sends only what the receiver accepts', async () => {
  const pair = await createPhonePair(FILES, () => ['a.txt']);
  await pair.runTransfer();
  expect(pair.readReceived()).toEqual({ 'a.txt': 'first' });
});

test('fails on both phones when the receiver declines', async () => {
  const pair = await createPhonePair(FILES, () => []);
  await pair.runTransfer();
  expect(getOutcomes(pair)).toEqual(['nearby_declined', 'nearby_declined_here']);
});

test('refuses 2 GB for a receiver with 1 GB free, with the reason on both phones', async () => {
  const pair = await createPhonePair({ 'film.mp4': { sizeBytes: 2 * GIB } });
  pair.receiver.storage.updateVolume(INTERNAL_ROOT, { freeBytes: GIB });
  await pair.runTransfer();
  expect(getOutcomes(pair)).toEqual(['nearby_peer_full', 'nearby_no_space']);
  expect(pair.sender.frames.every((frame) => frame[0] === MESSAGE_FRAME)).toBe(true);
});

test('saves a name that Android rejects under a valid name, and shows it', async () => {
  const pair = await createPhonePair({ 'Part1:Test?.txt': 'text' });
  await pair.runTransfer();
  expect(pair.readReceived()).toEqual({ 'Part1_Test_.txt': 'text' });
  expect(pair.receiver.getSession()?.rows[0].node.name).toBe('Part1_Test_.txt');
});

test('never overwrites or merges into what the receiver has', async () => {
  const pair = await createPhonePair({ 'a.txt': 'new', 'Trip/b.txt': 'new' });
  pair.receiver.writeFiles({ [`${RECEIVED}/A.txt`]: 'old', [`${RECEIVED}/Trip/b.txt`]: 'old' });
  await pair.runTransfer();
  expect(pair.readReceived()).toEqual({
    'A.txt': 'old',
    'a (1).txt': 'new',
    'Trip/b.txt': 'old',
    'Trip (1)/b.txt': 'new',
  });
});

test('numbers a file whose name is taken during the transfer', async () => {
  const pair = await createPhonePair({ 'a.txt': 'new' });
  pair.sender.interceptFrames((frame) => {
    if (frame[0] !== MESSAGE_FRAME) pair.receiver.writeFiles({ [`${RECEIVED}/a.txt`]: 'old' });
    return frame;
  });
  await pair.runTransfer();
  expect(pair.readReceived()).toEqual({ 'a.txt': 'old', 'a (1).txt': 'new' });
});

test('sends 1,000 small files without waiting for any acknowledgement', async () => {
  const pair = await createPhonePair(
    Object.fromEntries(Array.from({ length: 1000 }, (_, index) => [`Notes/${index}.txt`, 'x'])),
  );
  // The receiver saves, and so acknowledges, nothing until the last file has been sent.
  const allSent = new Promise<void>((resolve) =>
    pair.sender.interceptFrames((frame) => {
      if (countDataBytes(pair.sender.frames) === 1000) resolve();
      return frame;
    }),
  );
  jest.spyOn(pair.receiver.services.fileWriter, 'syncPaths').mockReturnValue(allSent);
  await pair.runTransfer();
  expect(pair.receiver.listFiles(RECEIVED)).toHaveLength(1000);
});

test('the receiver keeps reporting while its drive flushes, so that it is not taken for silent', async () => {
  const { receiver, runTransfer } = await createPhonePair({ 'a.txt': 'first' });
  const intervalSpy = jest.spyOn(globalThis, 'setInterval');
  jest.spyOn(receiver.services.fileWriter, 'syncPaths').mockImplementationOnce(async () => {
    intervalSpy.mock.calls.find(([, intervalMs]) => intervalMs === HEARTBEAT_INTERVAL_MS)?.[0]();
  });
  await runTransfer();
  expect(receiver.frames.join()).toContain('"savedCount":0');
});

test('refuses more than 10,000 files before connecting', async () => {
  const { sender } = await createPhonePair({});
  const document = { path: 'content://a', name: 'a', isDirectory: false, sizeBytes: 1, modifiedAt: 0 };
  const preview = sender.runtime.nearbyShare.previewOffer({ documents: Array(10_001).fill(document) });
  await expect(preview).rejects.toMatchObject({ code: 'nearby_offer_too_large' });
});
