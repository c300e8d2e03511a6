import type { RequestLanguage } from '@/constants/languages';
import type { FileFilters } from '@/lib/files/file-filters';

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

/** A parsed request. A field that the request does not state is `null`. */
export interface Intent {
  kind: IntentKind;
  language: RequestLanguage;
  filters: FileFilters;
  /** A FileAction for `file_action`, a DeviceTopic for `device_info`, `duplicates` for `search`. */
  action: FileAction | DeviceTopic | 'duplicates' | null;
  /** A StorageLocation, or a directory name as typed. `nearby` for a share with a nearby phone. */
  destination: string | null;
  /** The amount that a `free_space` request names. */
  targetBytes: number | null;
  contactQuery: string | null;
  channel: ContactChannel | null;
  chatApp: ChatApp | null;
  messageBody: string | null;
  /** Local time of the next occurrence as YYYY-MM-DDTHH:mm. */
  time: string | null;
  durationSeconds: number | null;
  appQuery: string | null;
  address: string | null;
  musicQuery: string | null;
  reminderText: string | null;
  /** From 0 to 1; compare with CONFIDENCE_THRESHOLD. */
  confidence: number;
}
