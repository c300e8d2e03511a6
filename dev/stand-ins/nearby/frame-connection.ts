import type { Socket } from 'node:net';

import { Mutex } from 'async-mutex';

import { KIB } from '@/constants/limits';
import { AppError } from '@/lib/errors';
import { MAX_MESSAGE_BYTES } from '@/lib/nearby/messages';

export const MESSAGE_FRAME = 0;
export const DATA_FRAME = 1;
export const DIGEST_FRAME = 2;
export const MAX_DATA_BYTES = 256 * KIB;
export const HEADER_BYTES = 5;

const LENGTH_RANGES = [
  [1, MAX_MESSAGE_BYTES],
  [1, MAX_DATA_BYTES],
  [32, 32],
];

interface Frame {
  type: number;
  payload: Buffer;
}

/** Returns the bytes to write in place of `frame`. It can also delay them, or end `socket`. */
export type FrameFilter = (frame: Buffer, socket: Socket) => Buffer | Promise<Buffer>;

export function encodeFrame(type: number, payload: Uint8Array): Buffer {
  const header = Buffer.alloc(HEADER_BYTES, type);
  header.writeUInt32BE(payload.length, 1);
  return Buffer.concat([header, payload]);
}

/** The Node counterpart of the Kotlin FrameSocket. */
export class FrameConnection {
  readonly readMutex = new Mutex();
  private pendingFrame: Frame | undefined;
  private wakeReader = (): void => undefined;

  constructor(
    readonly socket: Socket,
    private readonly filterFrame: FrameFilter,
  ) {
    socket.setNoDelay();
    for (const eventName of ['readable', 'end', 'error', 'close']) socket.on(eventName, () => this.wakeReader());
  }

  async writeFrame(type: number, payload: Uint8Array): Promise<void> {
    // A filter that waits for the socket's `close` event would never return once that event has passed.
    if (this.socket.destroyed) throw new AppError('nearby_link_lost');
    const bytes = await this.filterFrame(encodeFrame(type, payload), this.socket);
    const error = await new Promise((resolve) => this.socket.write(bytes, resolve));
    if (error) throw new AppError('nearby_link_lost');
  }

  async peekFrame(timeoutMs: number): Promise<Frame> {
    if (this.pendingFrame) return this.pendingFrame;
    const header = await this.readBytes(HEADER_BYTES, timeoutMs);
    const [type, length] = [header[0], header.readUInt32BE(1)];
    const [minLength, maxLength] = LENGTH_RANGES[type] ?? [];
    if (!(length >= minLength && length <= maxLength)) throw new AppError('nearby_protocol_error');
    this.pendingFrame = { type, payload: await this.readBytes(length, timeoutMs) };
    return this.pendingFrame;
  }

  async readFrame(timeoutMs: number): Promise<Frame> {
    const frame = await this.peekFrame(timeoutMs);
    this.pendingFrame = undefined;
    return frame;
  }

  private async readBytes(byteCount: number, timeoutMs: number): Promise<Buffer> {
    for (;;) {
      const bytes: Buffer | null = this.socket.read(byteCount);
      if (bytes?.length === byteCount) return bytes;
      if (bytes || this.socket.destroyed || this.socket.readableEnded) throw new AppError('nearby_link_lost');
      await new Promise<void>((resolve, reject) => {
        const timer = setTimeout(() => reject(new AppError('nearby_peer_silent')), timeoutMs);
        this.wakeReader = () => resolve(clearTimeout(timer));
      });
    }
  }
}
