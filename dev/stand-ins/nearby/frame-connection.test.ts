import { once } from 'node:events';

import { DATA_FRAME, FrameConnection } from './frame-connection';
import { createSocketPair } from './wifi-direct';

test('rejects a write after the socket has closed, even when the filter would stall it', async () => {
  const sockets = await createSocketPair();
  const connection = new FrameConnection(sockets[0], () => new Promise(() => undefined));
  await Promise.all(sockets.map((socket) => once(socket.destroy(), 'close')));
  await expect(connection.writeFrame(DATA_FRAME, Buffer.from('data'))).rejects.toMatchObject({
    code: 'nearby_link_lost',
  });
});
