import { once } from 'node:events';
import nodePath from 'node:path';

import { WebSocket } from 'ws';

import { RpcPeer } from '@/dev/bridge/rpc-peer';
import { createSimulatedPhone } from '@/dev/stand-ins/simulated-phone';
import { createTestPhone, INTERNAL_ROOT } from '@/tests/utilities/test-phone';

import { startPhoneServer } from './phone-server';

const PREVIEW_ORIGIN = 'http://localhost:8081';

async function connectToServer(origin: string) {
  const { rootDirectory, addDisposer } = await createTestPhone({ [`${INTERNAL_ROOT}/a.txt`]: 'abc' });
  const { port, server } = await startPhoneServer({
    previewOrigin: PREVIEW_ORIGIN,
    sampleDirectory: rootDirectory,
    openDefaultPhone: () =>
      createSimulatedPhone({
        stateDirectory: nodePath.join(rootDirectory, 'preview'),
        internalDirectory: nodePath.join(rootDirectory, 'internal'),
      }),
  });
  const socket = new WebSocket(`ws://127.0.0.1:${port}/`, { origin });
  addDisposer(() => {
    socket.terminate();
    return once(server.close(), 'close');
  });
  const peer = new RpcPeer((text) => socket.send(text));
  socket.on('message', (data) => peer.receiveText(String(data)));
  await once(socket, 'open');
  return peer;
}

test('the preview reads bytes through the server', async () => {
  const peer = await connectToServer(PREVIEW_ORIGIN);
  const bytes = await peer.callEntryFunction('services.fileSystem.readBytes', `${INTERNAL_ROOT}/a.txt`, 1, 2);
  expect(bytes).toEqual(Uint8Array.of(98, 99));
});

test('a page of another origin is refused', async () => {
  await expect(connectToServer('http://localhost:9999')).rejects.toThrow('401');
});

test('a path outside the storage root is refused', async () => {
  const peer = await connectToServer(PREVIEW_ORIGIN);
  await expect(
    peer.callEntryFunction('services.fileSystem.listDirectory', `${INTERNAL_ROOT}/../state`),
  ).rejects.toMatchObject({ code: 'permission_denied' });
});
