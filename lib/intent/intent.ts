import type { RequestLanguage } from '@/constants/languages';
import { CONFIDENCE_THRESHOLD } from '@/constants/limits';
import { EMPTY_FILTERS, type FileFilters } from '@/lib/files/file-filters';

export const INTENT_KINDS = [
  'search',
  'file_action',
  'contact',
  'device_info',
  'alarm',
  'timer',
  'reminder',
  'open_app',
  'directions',
  'music',
  'summarise',
  'answer',
] as const;
export type IntentKind = (typeof INTENT_KINDS)[number];

export const FILE_ACTIONS = [
  'free_space',
  'zip',
  'extract',
  'move',
  'copy',
  'play',
  'convert',
  'compress',
  'trash',
  'share',
] as const;
export type FileAction = (typeof FILE_ACTIONS)[number];

export const DEVICE_TOPICS = [
  'battery',
  'memory',
  'storage',
  'app_sizes',
  'unused_apps',
  'screen_time',
  'data_usage',
] as const;
export type DeviceTopic = (typeof DEVICE_TOPICS)[number];

export const CONTACT_CHANNELS = ['chat', 'sms', 'call'] as const;
export type ContactChannel = (typeof CONTACT_CHANNELS)[number];

export type ChatApp = 'whatsapp' | 'telegram' | 'signal';

export type ResultOrder = 'largest' | 'smallest' | 'newest' | 'oldest' | 'name' | 'type';

/** Where the user can do what a rejected request asks. `recurrence` is a repeating alarm or reminder. */
export type Referral = 'trash' | 'reminders' | 'clock' | 'recurrence';

/** A parsed request. A field that the request does not state is `null`. */
export interface Intent {
  kind: IntentKind;
  language: RequestLanguage;
  filters: FileFilters;
  /** A FileAction for `file_action`, a DeviceTopic for `device_info`, `duplicates` for `search`. */
  action: FileAction | DeviceTopic | 'duplicates' | null;
  /** The files that come first in the result. */
  order: ResultOrder | null;
  /** How many files, from the first of the result, an action applies to. */
  fileLimit: number | null;
  /**
   * For a follow-up that names rows of the result on screen, the index at which the `fileLimit` files start. A negative
   * index counts from the end. A `search` opens that file.
   */
  rowIndex: number | null;
  /** The request names the directory `filters.directoryName` itself, not files in it. */
  isWholeDirectory: boolean;
  /** The start of the extension that narrows `filters.types`: png, xls. */
  extension: string | null;
  /**
   * A StorageLocation, a directory name as typed, or a volume and a name: `sd_card/Goa`. `nearby` for a share with a
   * nearby phone.
   */
  destination: string | null;
  /** The amount that a `free_space` request names. */
  targetBytes: number | null;
  contactQuery: string | null;
  channel: ContactChannel | null;
  chatApp: ChatApp | null;
  messageBody: string | null;
  /** Local time of the next occurrence as YYYY-MM-DDTHH:mm. */
  time: string | null;
  /** YYYY-MM-DD, for an alarm or reminder that states a day but no `time`. */
  day: string | null;
  durationSeconds: number | null;
  appQuery: string | null;
  address: string | null;
  musicQuery: string | null;
  reminderText: string | null;
  /** From 0 to 1; compare with CONFIDENCE_THRESHOLD. */
  confidence: number;
  /** The request asks for several operations, which the rules do not combine. */
  hasSeveralSteps: boolean;
  /** A file action is negated or has a qualifier that was not understood. No model may override this. */
  isActionRejected: boolean;
  /** The action of a request that was rejected only for a doubt that the listed files settle. The result offers it. */
  unconfirmedAction: 'move' | 'trash' | null;
  referral: Referral | null;
  /** A model supplied the Intent, so the reply says that AI can be wrong. */
  isModelParsed: boolean;
}

/** The `destination` of a share with a nearby phone. */
export const NEARBY_DESTINATION = 'nearby';

/** Returns a confident English search for every file, with `overrides` applied. */
export function createIntent(overrides: Partial<Intent> = {}): Intent {
  return {
    kind: 'search',
    language: 'en',
    filters: EMPTY_FILTERS,
    action: null,
    order: null,
    fileLimit: null,
    rowIndex: null,
    isWholeDirectory: false,
    extension: null,
    destination: null,
    targetBytes: null,
    contactQuery: null,
    channel: null,
    chatApp: null,
    messageBody: null,
    time: null,
    day: null,
    durationSeconds: null,
    appQuery: null,
    address: null,
    musicQuery: null,
    reminderText: null,
    confidence: 1,
    hasSeveralSteps: false,
    isActionRejected: false,
    unconfirmedAction: null,
    referral: null,
    isModelParsed: false,
    ...overrides,
  };
}

/** Whether a model may read the request again. No model knows about the trash or repeats an alarm. */
export function canReparse({ confidence, isActionRejected, hasSeveralSteps, referral }: Intent): boolean {
  const isSettled = isActionRejected || hasSeveralSteps || referral === 'trash' || referral === 'recurrence';
  return confidence < CONFIDENCE_THRESHOLD && !isSettled;
}
