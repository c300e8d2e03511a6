import type { ErrorDetails } from '@/lib/errors';

import type { Group } from './wifi-direct';

export interface FileRange {
  /** A sender may also give the content:// URI of a shared document. */
  path: string;
  offsetBytes: number;
  byteCount: number;
  /** The sender checks it against the file; the receiver sets it. */
  modifiedAt: number;
}

export interface ReceiveResult {
  /** The number of leading ranges that were written and matched their SHA-256. */
  verifiedCount: number;
  /** `null` when all are verified, or when a message arrived in place of the next one. */
  error: ErrorDetails | null;
}

/**
 * The frames of docs/nearby-protocol.md over TCP. A write can run during any other call. Calls fail with
 * `nearby_link_lost`, `nearby_protocol_error`, or `nearby_peer_silent` after `timeoutMs` without a byte.
 */
export interface PeerSockets {
  /** The owner listens on the group's address until the other member has connected. Returns a connection id. */
  openConnection(group: Group, timeoutMs: number, signal: AbortSignal): Promise<string>;
  /** Ends every pending call on the connection. */
  closeConnection(connectionId: string): Promise<void>;
  writeMessage(connectionId: string, text: string): Promise<void>;
  /** Discards the file frames before the message. */
  readMessage(connectionId: string, timeoutMs: number): Promise<string>;
  sendRanges(connectionId: string, ranges: FileRange[]): Promise<void>;
  /** Cuts each file to the offset of its range before it writes. Does not fsync. */
  receiveRanges(
    connectionId: string,
    ranges: FileRange[],
    timeoutMs: number,
    onProgress: (doneBytes: number) => void,
  ): Promise<ReceiveResult>;
}
