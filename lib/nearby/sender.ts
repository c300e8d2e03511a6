import { createId } from '@/lib/create-id';
import { AppError } from '@/lib/errors';
import type { TreeNode } from '@/lib/files/untrusted-tree';
import type { TaskContext } from '@/lib/operations/operation-request';
import type { Group, Peer } from '@/lib/services/nearby/wifi-direct';

import { Channel, SILENCE_TIMEOUT_MS } from './channel';
import type { NearbyContext } from './nearby-context';
import { waitForState } from './race';
import { createOffer, sendFiles, type SendSources } from './send-files';
import { createSession, isSessionActive } from './session';
import { buildOfferTree, describeNodes } from './transfer-plan';

/** Android shows its own invitation on the other phone first. */
const INVITATION_TIMEOUT_MS = 60_000;

/** A retry has the same `transferId`, by which the receiver finds what it already has. */
interface SendPayload {
  transferId: string;
  peer: Peer;
  sources: SendSources;
}

export interface Sender {
  /** Returns the top-level nodes that `sources` would offer, or rejects when they pass a limit. */
  previewOffer(sources: SendSources): Promise<TreeNode[]>;
  /** Starts the operation and returns its id. */
  sendToPeer(peer: Peer, sources: SendSources): Promise<string>;
}

export function createSender(context: NearbyContext): Sender {
  const { services, store, operationEngine } = context;

  async function formGroup({ address, name }: Peer, signal: AbortSignal): Promise<Group> {
    const waitOptions = { timeoutMs: SILENCE_TIMEOUT_MS, signal };
    const { availability, group } = await waitForState(store, ({ status }) => status, waitOptions);
    if (availability !== 'ready') throw new AppError('nearby_unavailable');
    if (group) await services.wifiDirect.leaveGroup();
    // Android forgets its peers when a group ends, and a phone's address is random.
    const peer = await waitForState(
      store,
      ({ status }) =>
        status?.group === null &&
        (status.peers.find((other) => other.address === address) ?? status.peers.find((other) => other.name === name)),
      waitOptions,
    );
    await services.wifiDirect.invitePeer(peer.address);
    return waitForState(store, ({ status }) => status?.group, { timeoutMs: INVITATION_TIMEOUT_MS, signal });
  }

  async function runTask(task: TaskContext): Promise<void> {
    const { operationId, signal } = task;
    const { transferId, peer, sources } = task.payload as SendPayload;
    const updateSession = context.createSessionUpdater(task);
    if (isSessionActive(store.getState().session)) throw new AppError('nearby_busy');
    await context.runSession(async () => {
      store.setState({ session: createSession({ direction: 'send', peerName: peer.name, operationId }) });
      const offer = await createOffer(services.fileWriter, sources, transferId);
      updateSession({ offeredNodes: buildOfferTree(offer.message.items) });
      const group = await formGroup(peer, signal);
      const channel = new Channel(
        services.peerSockets,
        await services.peerSockets.openConnection(group, SILENCE_TIMEOUT_MS, signal),
      );
      await channel.runGuarded(signal, async () => {
        const { code } = await channel.exchangeHello(store.getState().status?.deviceName ?? '');
        updateSession({ phase: 'answering', code });
        await sendFiles(channel, offer, updateSession);
      });
      await channel.close();
    });
  }

  operationEngine.registerRunner('send', { runTask, startsAtOnce: true });

  async function previewOffer(sources: SendSources): Promise<TreeNode[]> {
    return buildOfferTree((await createOffer(services.fileWriter, sources, createId())).message.items);
  }

  return {
    previewOffer,
    async sendToPeer(peer, sources) {
      const payload: SendPayload = { transferId: createId(), peer, sources };
      const plan = await operationEngine.planOperation({
        kind: 'send',
        ...describeNodes(await previewOffer(sources)),
        sourcePaths: 'paths' in sources ? sources.paths : [],
        destinationDirectory: null,
        peerName: peer.name,
        payload,
      });
      return operationEngine.executePlan(plan);
    },
  };
}
