import { AppError, hasErrorCode } from '@/lib/errors';
import type { PeerSockets } from '@/lib/services/nearby/peer-sockets';

import {
  CODE_MODULUS,
  createAbortMessage,
  createPeerError,
  MAX_DEVICE_NAME_LENGTH,
  parseMessage,
  PROTOCOL_VERSION,
  type Message,
  type MessageOf,
} from './messages';
import { raceWithSignal, raceWithTimeout } from './race';

export const SILENCE_TIMEOUT_MS = 30_000;
/** The time that the receiving user has to answer an offer. */
export const ANSWER_TIMEOUT_MS = 120_000;
/** How long a phone that has sent its last message waits for the peer. */
export const CLOSE_TIMEOUT_MS = 2000;

/** The messages of one connection. */
export class Channel {
  private hasPeerAborted = false;
  private closing: Promise<void> | undefined;

  constructor(
    readonly sockets: PeerSockets,
    readonly connectionId: string,
  ) {}

  writeMessage(message: Message): Promise<void> {
    return this.sockets.writeMessage(this.connectionId, JSON.stringify(message));
  }

  /** Rejects with the peer's reason when it aborts, and for any message whose type is not in `types`. */
  async readMessage<Type extends Message['type']>(
    types: Type[],
    timeoutMs = SILENCE_TIMEOUT_MS,
  ): Promise<MessageOf<Type>> {
    const message = parseMessage(await this.sockets.readMessage(this.connectionId, timeoutMs));
    if (message.type === 'abort') {
      this.hasPeerAborted = true;
      throw createPeerError(message);
    }
    if (types.some((type) => type === message.type)) return message as MessageOf<Type>;
    // An offer in answer to an offer: both users chose Send.
    throw new AppError(
      message.type === 'offer' && types.includes('accept' as Type) ? 'nearby_busy' : 'nearby_protocol_error',
    );
  }

  /** Returns the peer's name and the code that both phones show. */
  async exchangeHello(deviceName: string): Promise<{ peerName: string; code: string }> {
    const nonce = Math.floor(Math.random() * CODE_MODULUS);
    const ownName = deviceName.slice(0, MAX_DEVICE_NAME_LENGTH);
    await this.writeMessage({ type: 'hello', version: PROTOCOL_VERSION, deviceName: ownName, nonce });
    const hello = await this.readMessage(['hello']);
    return { peerName: hello.deviceName, code: String((nonce + hello.nonce) % CODE_MODULUS).padStart(4, '0') };
  }

  /** Runs `work`. When it fails or `signal` aborts, tells the peer why, closes, and waits until `work` has stopped. */
  async runGuarded<Value>(signal: AbortSignal, work: () => Promise<Value>): Promise<Value> {
    const workPromise = work();
    try {
      return await raceWithSignal(workPromise, signal);
    } catch (error) {
      await this.close(error);
      await Promise.allSettled([workPromise]);
      throw error;
    }
  }

  /** With an `error` that the peer does not know of, sends its reason first. Later calls do nothing more. */
  close(error?: unknown): Promise<void> {
    const isUnknownToPeer = error !== undefined && !this.hasPeerAborted && !hasErrorCode(error, 'nearby_link_lost');
    this.closing ??= Promise.allSettled([
      isUnknownToPeer && raceWithTimeout(this.sendAbort(error), CLOSE_TIMEOUT_MS, error),
    ]).then(() => this.sockets.closeConnection(this.connectionId));
    return this.closing;
  }

  /** Closing with unread data resets the connection and can discard the reason, so this reads until the peer closes. */
  private async sendAbort(error: unknown): Promise<never> {
    await this.writeMessage(createAbortMessage(error));
    for (;;) await this.readMessage(['hello', 'offer', 'accept', 'start', 'progress', 'complete'], CLOSE_TIMEOUT_MS);
  }
}
