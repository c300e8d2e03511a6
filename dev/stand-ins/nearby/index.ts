import { readFileInfo } from '@/dev/stand-ins/core/file-system';
import type { StandInContext } from '@/dev/stand-ins/stand-in-context';
import { createEmitter } from '@/lib/emitter';
import type { FileInfo } from '@/lib/files/file-info';
import type { NearbyServices } from '@/lib/services/nearby';
import type { ShareTarget } from '@/lib/services/nearby/share-target';

import { createPeerSockets, type PeerSocketsStandIn } from './peer-sockets';
import { startSecondPhone, type SecondPhone } from './second-phone';
import { WifiDirectStandIn } from './wifi-direct';

/** The second phone starts when this one first searches, unless a test has placed another phone next to it. */
interface SecondPhoneControls {
  /** `ask` plays its user through system dialogs; `ignore` leaves an offer unanswered. */
  behavior: 'ask' | 'accept' | 'decline' | 'ignore' | 'absent';
  /** With `stallBytes`, it stops writing after that many bytes. */
  sendFiles(stallBytes?: number): Promise<void>;
  /** Answers the offer that it is showing. */
  answerOffer(isAccepted: boolean): Promise<void>;
}

export interface NearbyStandIns extends NearbyServices {
  peerSockets: PeerSocketsStandIn;
  shareTarget: ShareTarget & { shareFromOtherApp(paths: string[]): void };
  wifiDirect: WifiDirectStandIn & { secondPhone: SecondPhoneControls };
}

const SECOND_PHONE_TITLE = 'On the second phone';
const SEND_PROMPT_DELAY_MS = 8000;

function createShareTarget({ storage }: StandInContext): NearbyStandIns['shareTarget'] {
  const shares = createEmitter();
  let pendingDocuments: FileInfo[] | null = null;
  return {
    subscribeToShares: shares.subscribe,
    async takeSharedDocuments() {
      const documents = pendingDocuments;
      pendingDocuments = null;
      return documents;
    },
    shareFromOtherApp(paths) {
      const files = paths.flatMap((path) => readFileInfo(path, storage.resolveHostPath(path)) ?? []);
      pendingDocuments = files.map((file) => ({ ...file, path: storage.createDocumentUri(file.path) }));
      shares.emit();
    },
  };
}

function attachSecondPhone(context: StandInContext, wifiDirect: WifiDirectStandIn): SecondPhoneControls {
  const { systemUi } = context;
  let secondPhone: Promise<SecondPhone> | undefined;
  let promptTimer: ReturnType<typeof setTimeout> | undefined;

  async function handleOffer(): Promise<void> {
    const dialog = {
      title: SECOND_PHONE_TITLE,
      message: 'Ravi sees your files and the code.',
      choices: ['Accept', 'Decline'],
    };
    const choice =
      controls.behavior === 'ask' ? (await systemUi.requestChoice(dialog)).toLowerCase() : controls.behavior;
    if (choice !== 'ignore') await controls.answerOffer(choice === 'accept');
  }

  async function offerToSend(): Promise<void> {
    const dialog = {
      title: SECOND_PHONE_TITLE,
      message: 'Ravi can send you some files.',
      choices: ['Not now', 'Send them'],
    };
    if ((await systemUi.requestChoice(dialog)) === 'Send them') await controls.sendFiles();
  }

  function getSecondPhone(): Promise<SecondPhone> {
    // Deferred, because placing the phone calls onSearchChange, which reads secondPhone.
    secondPhone ??= Promise.resolve().then(() => startSecondPhone(context, wifiDirect, handleOffer));
    return secondPhone;
  }

  const controls: SecondPhoneControls = {
    behavior: 'ask',
    answerOffer: async (isAccepted) => (await getSecondPhone()).answerOffer(isAccepted),
    async sendFiles(stallBytes = Infinity) {
      const phone = await getSecondPhone();
      phone.stallAfterBytes(stallBytes);
      await phone.sendFiles();
    },
  };

  wifiDirect.onSearchChange = (isSearching) => {
    clearTimeout(promptTimer);
    if (!isSearching || controls.behavior === 'absent' || (wifiDirect.otherPhone && !secondPhone)) return;
    void getSecondPhone();
    const shouldPrompt =
      controls.behavior === 'ask' && !systemUi.shownDialogs.some(({ title }) => title === SECOND_PHONE_TITLE);
    if (shouldPrompt) promptTimer = setTimeout(offerToSend, SEND_PROMPT_DELAY_MS);
  };
  context.addDisposer(() => clearTimeout(promptTimer));
  return controls;
}

export function createNearbyStandIns(context: StandInContext): NearbyStandIns {
  const wifiDirect = new WifiDirectStandIn(context.systemUi);
  return {
    peerSockets: createPeerSockets(context, (signal) => wifiDirect.getGroupSocket(signal)),
    shareTarget: createShareTarget(context),
    wifiDirect: Object.assign(wifiDirect, { secondPhone: attachSecondPhone(context, wifiDirect) }),
  };
}
