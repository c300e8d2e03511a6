import { createHash } from 'node:crypto';
import fs from 'node:fs';
import type { Socket } from 'node:net';

import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import { convertNodeError, mapNodeErrors } from '@/dev/stand-ins/storage/node-errors';
import { createId } from '@/lib/create-id';
import { AppError, getErrorDetails } from '@/lib/errors';
import { truncateToSeconds } from '@/lib/files/file-info';
import type { FileRange, PeerSockets } from '@/lib/services/nearby/peer-sockets';

import {
  DATA_FRAME,
  DIGEST_FRAME,
  FrameConnection,
  MAX_DATA_BYTES,
  MESSAGE_FRAME,
  type FrameFilter,
} from './frame-connection';

export interface PeerSocketsStandIn extends PeerSockets {
  /** Sees every frame that this phone writes. */
  filterFrame: FrameFilter;
  /** Shortens every read timeout. */
  maxTimeoutMs: number;
  /** Drops the connections, as walking out of range does. */
  cutLink(): void;
}

export function createPeerSockets(
  { storage, addDisposer }: StandInContext,
  openSocket: (signal: AbortSignal) => Promise<Socket>,
): PeerSocketsStandIn {
  const connections = new Map<string, FrameConnection>();

  function getConnection(connectionId: string): FrameConnection {
    const connection = connections.get(connectionId);
    if (!connection) throw new AppError('nearby_link_lost');
    return connection;
  }

  async function sendRange(connection: FrameConnection, { path, offsetBytes, byteCount, modifiedAt }: FileRange) {
    const hostPath = storage.resolveSourceHostPath(path);
    const hash = createHash('sha256');
    let sentBytes = 0;
    const streamOptions = { start: offsetBytes, end: offsetBytes + byteCount - 1, highWaterMark: MAX_DATA_BYTES };
    for await (const chunk of byteCount > 0 ? fs.createReadStream(hostPath, streamOptions) : []) {
      hash.update(chunk);
      sentBytes += chunk.length;
      await connection.writeFrame(DATA_FRAME, chunk);
    }
    const isModified = path.startsWith('/') && truncateToSeconds(fs.statSync(hostPath).mtimeMs) !== modifiedAt;
    if (sentBytes < byteCount || isModified) throw new AppError('nearby_source_changed', { path });
    await connection.writeFrame(DIGEST_FRAME, hash.digest());
  }

  /** Resolves to false when a message interrupts the range. */
  async function receiveRange(
    connection: FrameConnection,
    range: FileRange,
    timeoutMs: number,
    onData: (byteCount: number) => void,
  ) {
    const hostPath = storage.resolveWritableHostPath(range.path);
    const hash = createHash('sha256');
    fs.appendFileSync(hostPath, '');
    fs.truncateSync(hostPath, range.offsetBytes);
    let remainingBytes = range.byteCount;
    while ((await connection.peekFrame(timeoutMs)).type === DATA_FRAME) {
      const { payload } = await connection.readFrame(timeoutMs);
      remainingBytes -= payload.length;
      if (remainingBytes < 0) throw new AppError('nearby_protocol_error');
      storage.allocateBytes(range.path, payload.length);
      fs.appendFileSync(hostPath, payload);
      hash.update(payload);
      onData(payload.length);
    }
    if ((await connection.peekFrame(timeoutMs)).type === MESSAGE_FRAME) return false;
    if (remainingBytes > 0) throw new AppError('nearby_protocol_error');
    if (!(await connection.readFrame(timeoutMs)).payload.equals(hash.digest())) throw new AppError('nearby_corrupted');
    fs.utimesSync(hostPath, range.modifiedAt / 1000, range.modifiedAt / 1000);
    return true;
  }

  const peerSockets: PeerSocketsStandIn = {
    filterFrame: (frame) => frame,
    maxTimeoutMs: Infinity,
    cutLink: () => connections.forEach(({ socket }) => socket.destroy()),
    async openConnection(_group, _timeoutMs, signal) {
      const connectionId = createId();
      connections.set(
        connectionId,
        new FrameConnection(await openSocket(signal), (...args) => peerSockets.filterFrame(...args)),
      );
      return connectionId;
    },
    async closeConnection(connectionId) {
      connections.get(connectionId)?.socket.destroy();
      connections.delete(connectionId);
    },
    writeMessage: async (connectionId, text) =>
      getConnection(connectionId).writeFrame(MESSAGE_FRAME, Buffer.from(text)),
    async readMessage(connectionId, timeoutMs) {
      const connection = getConnection(connectionId);
      return connection.readMutex.runExclusive(async () => {
        for (;;) {
          const { type, payload } = await connection.readFrame(Math.min(timeoutMs, peerSockets.maxTimeoutMs));
          if (type === MESSAGE_FRAME) return payload.toString();
        }
      });
    },
    async sendRanges(connectionId, ranges) {
      for (const range of ranges) await mapNodeErrors(range.path, () => sendRange(getConnection(connectionId), range));
    },
    async receiveRanges(connectionId, ranges, timeoutMs, onProgress) {
      const connection = getConnection(connectionId);
      const readTimeoutMs = Math.min(timeoutMs, peerSockets.maxTimeoutMs);
      let doneBytes = 0;
      const addProgress = (byteCount: number): void => {
        // One report for each full frame: like the Kotlin core, none for each small file.
        doneBytes += byteCount;
        if (byteCount === MAX_DATA_BYTES) onProgress(doneBytes);
      };
      return connection.readMutex.runExclusive(async () => {
        for (const [verifiedCount, range] of ranges.entries()) {
          try {
            if (!(await receiveRange(connection, range, readTimeoutMs, addProgress)))
              return { verifiedCount, error: null };
          } catch (error) {
            return { verifiedCount, error: getErrorDetails(convertNodeError(error, range.path)) };
          }
        }
        return { verifiedCount: ranges.length, error: null };
      });
    },
  };
  addDisposer(peerSockets.cutLink);
  return peerSockets;
}
