import { AppError, hasErrorCode } from '@/lib/errors';
import type { TreeNode } from '@/lib/files/untrusted-tree';
import type { TaskContext } from '@/lib/operations/operation-request';
import type { Group } from '@/lib/services/nearby/wifi-direct';

import { ANSWER_TIMEOUT_MS, Channel, SILENCE_TIMEOUT_MS } from './channel';
import { Inbox } from './inbox';
import type { NearbyContext } from './nearby-context';
import { raceWithTimeout } from './race';
import { checkFreeSpace, receiveFiles, type AcceptedOffer } from './receive-files';
import { createSession, isSessionActive } from './session';
import { buildOfferTree, describeNodes } from './transfer-plan';

export interface Receiver {
  /** `acceptedPaths` are paths of the session's `offeredNodes`. An empty list declines. */
  answerOffer(acceptedPaths: readonly string[]): void;
}

/** Serves each group that another phone forms with this one. */
export function createReceiver(context: NearbyContext): Receiver {
  const { services, store, storageMonitor, operationEngine, lifecycle } = context;
  const updateSession = context.createSessionUpdater();
  let resolveAnswer: ((acceptedPaths: readonly string[]) => void) | undefined;
  let pendingTask: (task: TaskContext) => Promise<void>;

  operationEngine.registerRunner('receive', {
    runTask: (task) => pendingTask(task),
    startsAtOnce: true,
    hidesRetry: true,
  });

  /** Lists `runTask` in Transfers, and rejects as it does. */
  async function runAsOperation(topNodes: TreeNode[], peerName: string, runTask: typeof pendingTask): Promise<void> {
    pendingTask = (task) => {
      updateSession({ operationId: task.operationId });
      return runTask(task);
    };
    const request = { ...describeNodes(topNodes), sourcePaths: [], destinationDirectory: null, peerName };
    const { state, error } = await operationEngine.runOperation({ kind: 'receive', ...request });
    if (state !== 'done') throw new AppError(error?.code ?? 'cancelled', error?.parameters);
  }

  async function waitForAcceptance(
    channel: Channel,
    transferId: string,
    offeredNodes: TreeNode[],
  ): Promise<AcceptedOffer> {
    const [volume] = (await storageMonitor.refreshState()).volumes;
    const inbox = await Inbox.open(context, volume.rootPath, transferId);
    await checkFreeSpace(inbox, offeredNodes, volume.freeBytes);
    const startMessage = channel.readMessage(['start'], ANSWER_TIMEOUT_MS + SILENCE_TIMEOUT_MS);
    const answer = new Promise<readonly string[]>((resolve, reject) => {
      resolveAnswer = resolve;
      startMessage.then(() => reject(new AppError('nearby_protocol_error')), reject);
    });
    updateSession({ phase: 'answering', offeredNodes });
    const acceptedPaths = new Set(
      await raceWithTimeout(answer, ANSWER_TIMEOUT_MS, new AppError('nearby_offer_expired')),
    );
    const topNodes = offeredNodes.filter((node) => acceptedPaths.has(node.path));
    if (topNodes.length === 0) throw new AppError('nearby_declined_here');
    return { channel, inbox, topNodes, startMessage };
  }

  async function runAcceptedOffer(offer: AcceptedOffer, task: TaskContext): Promise<void> {
    try {
      await offer.channel.runGuarded(task.signal, () => receiveFiles(offer, context.createSessionUpdater(task)));
    } catch (error) {
      // On a full disk the record may not be writable; a retry then starts the file again.
      await Promise.allSettled([
        offer.inbox.suspendTransfer(!hasErrorCode(error, 'cancelled', 'nearby_peer_cancelled')),
      ]);
      throw error;
    }
  }

  async function serveChannel(channel: Channel): Promise<void> {
    const { stopSignal } = lifecycle;
    store.setState({ session: createSession({ direction: 'receive', peerName: '' }) });
    const { peerName, transferId, offeredNodes } = await channel.runGuarded(stopSignal, async () => {
      const hello = await channel.exchangeHello(store.getState().status?.deviceName ?? '');
      updateSession(hello);
      const offer = await channel.readMessage(['offer']);
      const topNodes = buildOfferTree(offer.items);
      if (topNodes.length === 0) throw new AppError('nearby_protocol_error');
      return { peerName: hello.peerName, transferId: offer.transferId, offeredNodes: topNodes };
    });
    const offer = await channel
      .runGuarded(stopSignal, () => waitForAcceptance(channel, transferId, offeredNodes))
      .catch(async (error: unknown) => {
        await runAsOperation(offeredNodes, peerName, () => Promise.reject(error));
        throw error;
      });
    await runAsOperation(offer.topNodes, peerName, (task) => runAcceptedOffer(offer, task));
  }

  async function serveGroup(group: Group): Promise<void> {
    const controller = new AbortController();
    const abortWithoutGroup = (): void => void (store.getState().status?.group || controller.abort());
    const unsubscribe = store.subscribe(abortWithoutGroup);
    abortWithoutGroup();
    const opening = services.peerSockets
      .openConnection(group, SILENCE_TIMEOUT_MS, controller.signal)
      .finally(unsubscribe);
    const channel = new Channel(services.peerSockets, await opening);
    await serveChannel(channel).finally(() => channel.close());
  }

  // A group that exists when sharing opens belongs to another app.
  store.subscribe(({ status, session }, previousState) => {
    const group = previousState.status?.group === null && status?.group;
    // The session holds the reason of a failure.
    if (group && !isSessionActive(session)) void Promise.allSettled([context.runSession(() => serveGroup(group))]);
  });

  return { answerOffer: (acceptedPaths) => resolveAnswer?.(acceptedPaths) };
}
