import type { Socket } from 'node:net';

import { DATA_FRAME, HEADER_BYTES } from '@/dev/stand-ins/nearby/frame-connection';
import { isSessionActive, type Session } from '@/lib/nearby/session';
import type { Runtime } from '@/lib/runtime/runtime';
import { createTestPhone, INTERNAL_ROOT, type FileSpec, type TestPhone } from '@/tests/utilities/test-phone';
import { waitUntil } from '@/tests/utilities/wait-until';

export const RECEIVED = `${INTERNAL_ROOT}/Download/Almari`;
export const STAGING = `${INTERNAL_ROOT}/.almari-receive`;

export interface Side extends TestPhone {
  runtime: Runtime;
  getSession(): Session | null;
  /** Every frame that this phone has tried to write. */
  frames: Buffer[];
  /** Passes the frames that this phone writes from now on through `replaceFrame`. */
  interceptFrames(replaceFrame: (frame: Buffer, socket: Socket) => Buffer | Promise<Buffer>): void;
}

export interface PhonePair {
  sender: Side;
  receiver: Side;
  /** Offers the top-level entries of the sender's files, and returns the id of the sender's operation. */
  startSending(): Promise<string>;
  /** Resolves when the sender's operation has ended and the receiver is idle. */
  waitForEnd(operationId: string): Promise<void>;
  runTransfer(): Promise<string>;
  retryTransfer(operationId: string): Promise<void>;
  readReceived(): Record<string, string>;
}

export function countDataBytes(frames: readonly Buffer[]): number {
  return frames.reduce((sum, frame) => sum + (frame[0] === DATA_FRAME ? frame.length - HEADER_BYTES : 0), 0);
}

async function createSide(deviceName: string, files: Record<string, FileSpec>): Promise<Side> {
  const phone = await createTestPhone(files);
  const runtime = await phone.startTestRuntime();
  const frames: Buffer[] = [];
  const interceptFrames: Side['interceptFrames'] = (replaceFrame) => {
    frames.length = 0;
    phone.services.peerSockets.filterFrame = (frame, socket) => {
      frames.push(frame);
      return replaceFrame(frame, socket);
    };
  };
  interceptFrames((frame) => frame);
  phone.services.wifiDirect.deviceName = deviceName;
  return { ...phone, runtime, frames, interceptFrames, getSession: () => runtime.nearbyShare.store.getState().session };
}

/** Two whole apps in range of each other. `files` are the sender's; `chooseNames` plays the receiving user. */
export async function createPhonePair(
  files: Record<string, FileSpec>,
  chooseNames: ((offeredNames: string[]) => string[]) | null = (offeredNames) => offeredNames,
): Promise<PhonePair> {
  const sourceFiles = Object.fromEntries(
    Object.entries(files).map(([path, spec]) => [`${INTERNAL_ROOT}/${path}`, spec]),
  );
  const [sender, receiver] = [await createSide('Sender', sourceFiles), await createSide('Receiver', {})];
  sender.services.wifiDirect.placeNextTo(receiver.services.wifiDirect);
  for (const { runtime, addDisposer } of [sender, receiver]) addDisposer(runtime.nearbyShare.openSharing());
  receiver.runtime.nearbyShare.store.subscribe(({ session }) => {
    if (session?.phase !== 'answering' || !chooseNames) return;
    receiver.runtime.nearbyShare.answerOffer(chooseNames(session.offeredNodes.map((node) => node.path)));
  });
  const { nearbyShare, operationEngine } = sender.runtime;

  async function startSending(): Promise<string> {
    const findPeers = () => nearbyShare.store.getState().status?.peers ?? [];
    await waitUntil(() => findPeers().length > 0);
    const paths = [...new Set(Object.keys(files).map((path) => `${INTERNAL_ROOT}/${path.split('/')[0]}`))];
    return nearbyShare.sendToPeer(findPeers()[0], { paths });
  }

  async function waitForEnd(operationId: string): Promise<void> {
    await operationEngine.waitForOperation(operationId);
    await waitUntil(() => !receiver.services.wifiDirect.membership && !isSessionActive(receiver.getSession()));
  }

  return {
    sender,
    receiver,
    startSending,
    waitForEnd,
    async runTransfer() {
      const operationId = await startSending();
      await waitForEnd(operationId);
      return operationId;
    },
    async retryTransfer(operationId) {
      for (const side of [sender, receiver]) side.interceptFrames((frame) => frame);
      operationEngine.retryOperation(operationId);
      await waitForEnd(operationId);
    },
    readReceived: () =>
      Object.fromEntries(receiver.listFiles(RECEIVED).map((path) => [path, receiver.readText(`${RECEIVED}/${path}`)])),
  };
}

/** Returns how the latest operation of each phone ended: its error code, or else its state. */
export function getOutcomes({ sender, receiver }: PhonePair): (string | undefined)[] {
  return [sender, receiver].map(({ runtime }) => {
    const operation = runtime.operationEngine.store.getState().operations.at(0);
    return operation?.error?.code ?? operation?.state;
  });
}
