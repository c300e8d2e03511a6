import { MAX_REQUEST_LENGTH } from '@/constants/limits';

const TABS_BY_HOST = { ask: 'Ask', browse: 'Browse', search: 'Search', clean: 'Clean', more: 'More' } as const;

const SCREENS_BY_HOST = {
  transfers: 'Transfers',
  trash: 'Trash',
  status: 'PhoneStatus',
  recorder: 'Recorder',
  reminders: 'Reminders',
  models: 'AiModels',
  settings: 'Settings',
} as const;

type TabHost = keyof typeof TABS_BY_HOST;
type ScreenHost = keyof typeof SCREENS_BY_HOST;

/** A link carries no path, contact or command, so any app or web page may send one. */
export type LinkTarget =
  | { tab: 'Ask'; params: { text: string } | { listen: true } }
  | { tab: (typeof TABS_BY_HOST)[TabHost] }
  | { screen: (typeof SCREENS_BY_HOST)[ScreenHost] };

const LINK_PATTERN = /^almari:\/\/([a-z]+)\/?(?:\?([^#]*))?(?:#.*)?$/;

export const ASK_LINK = 'almari://ask';
export const LISTEN_LINK = 'almari://ask?listen=true';
export const CLEAN_LINK = 'almari://clean';
export const BROWSE_LINK = 'almari://browse';

function parseAskLink(query: URLSearchParams): LinkTarget {
  const text = query.get('text');
  // With both, the end of the dictation would submit text that the user did not write.
  if (text) return text.length > MAX_REQUEST_LENGTH ? { tab: 'Ask' } : { tab: 'Ask', params: { text } };
  return query.get('listen') === 'true' ? { tab: 'Ask', params: { listen: true } } : { tab: 'Ask' };
}

/** Returns `null` for a URL that is not a known `almari://` link. */
export function parseDeepLink(url: string): LinkTarget | null {
  const [, host = '', queryText = ''] = LINK_PATTERN.exec(url) ?? [];
  if (host === 'ask') return parseAskLink(new URLSearchParams(queryText));
  if (Object.hasOwn(TABS_BY_HOST, host)) return { tab: TABS_BY_HOST[host as TabHost] };
  if (Object.hasOwn(SCREENS_BY_HOST, host)) return { screen: SCREENS_BY_HOST[host as ScreenHost] };
  return null;
}
