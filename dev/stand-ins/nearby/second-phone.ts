import fs from 'node:fs';
import nodePath from 'node:path';

import { MIB } from '@/constants/limits';
import { createSimulatedPhone } from '@/dev/stand-ins/simulated-phone';
import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import { INTERNAL_ROOT } from '@/dev/stand-ins/storage/simulated-storage';
import { waitForState } from '@/lib/nearby/race';
import { createRuntime } from '@/lib/runtime/runtime';

import type { WifiDirectStandIn } from './wifi-direct';

const SIZES_BY_PATH = {
  'Train tickets.pdf': 0.25 * MIB,
  'Lecture 12.m4a': 21 * MIB,
  'Recipes/Dal makhani.txt': 2048,
  'Recipes/गाजर का हलवा.txt': 3072,
};

export interface SecondPhone {
  /** Offers its own files to the first phone. */
  sendFiles(): Promise<void>;
  answerOffer(isAccepted: boolean): void;
  stallAfterBytes(byteCount: number): void;
}

/** Starts a whole second app, with its own storage, within range of `wifiDirect`. */
export async function startSecondPhone(
  context: StandInContext,
  wifiDirect: WifiDirectStandIn,
  onOffer: () => void,
): Promise<SecondPhone> {
  const phoneDirectory = nodePath.join(context.stateDirectory, 'second-phone');
  const internalDirectory = nodePath.join(phoneDirectory, 'internal');
  fs.rmSync(phoneDirectory, { recursive: true, force: true });
  for (const [path, sizeBytes] of Object.entries(SIZES_BY_PATH)) {
    fs.mkdirSync(nodePath.dirname(nodePath.join(internalDirectory, path)), { recursive: true });
    fs.writeFileSync(nodePath.join(internalDirectory, path), Buffer.alloc(sizeBytes, 'Sample content\n'));
  }
  const { services, disposePhone } = createSimulatedPhone({
    stateDirectory: nodePath.join(phoneDirectory, 'state'),
    internalDirectory,
  });
  services.storageAccess.setAllFilesAccess(true);
  services.wifiDirect.deviceName = 'Ravi’s Pixel 8';
  services.wifiDirect.placeNextTo(wifiDirect);
  const { nearbyShare, lifecycle } = await createRuntime(services);
  const { store } = nearbyShare;
  const closeSharing = nearbyShare.openSharing();
  store.subscribe(({ session }, previousState) => {
    if (
      session?.direction === 'receive' &&
      session.phase === 'answering' &&
      previousState.session?.phase !== 'answering'
    )
      onOffer();
  });
  context.addDisposer(async () => {
    closeSharing();
    await lifecycle.stopRuntime();
    await disposePhone();
  });

  return {
    async sendFiles() {
      const peer = await waitForState(store, ({ status }) => status?.peers[0], {
        timeoutMs: 30_000,
        signal: lifecycle.stopSignal,
      });
      const paths = [...new Set(Object.keys(SIZES_BY_PATH).map((path) => `${INTERNAL_ROOT}/${path.split('/')[0]}`))];
      await nearbyShare.sendToPeer(peer, { paths });
    },
    answerOffer(isAccepted) {
      const offeredNodes = isAccepted ? (store.getState().session?.offeredNodes ?? []) : [];
      nearbyShare.answerOffer(offeredNodes.map((node) => node.path));
    },
    stallAfterBytes(byteCount) {
      let writtenBytes = 0;
      services.peerSockets.filterFrame = async (frame, socket) => {
        writtenBytes += frame.length;
        if (writtenBytes > byteCount) await new Promise((resolve) => socket.once('close', resolve));
        return frame;
      };
    },
  };
}
