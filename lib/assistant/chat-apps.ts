import type { ChatApp } from '@/lib/intent/intent';
import type { LaunchableApp } from '@/lib/services/assistant/installed-apps';

interface ChatAppDefinition {
  name: string;
  packageNames: string[];
  canPrefillText: boolean;
  /** Uses the app's own scheme: an https link would send the draft to a website if the app did not claim it. */
  createLink(numberDigits: string, encodedText: string): string;
}

export const CHAT_APPS: Record<ChatApp, ChatAppDefinition> = {
  whatsapp: {
    name: 'WhatsApp',
    packageNames: ['com.whatsapp', 'com.whatsapp.w4b'],
    canPrefillText: true,
    createLink: (numberDigits, encodedText) => `whatsapp://send?phone=${numberDigits}&text=${encodedText}`,
  },
  telegram: {
    name: 'Telegram',
    packageNames: ['org.telegram.messenger', 'org.telegram.messenger.web'],
    canPrefillText: true,
    createLink: (numberDigits, encodedText) => `tg://resolve?phone=${numberDigits}&text=${encodedText}`,
  },
  signal: {
    name: 'Signal',
    packageNames: ['org.thoughtcrime.securesms'],
    canPrefillText: false,
    createLink: (numberDigits) => `sgnl://signal.me/#p/+${numberDigits}`,
  },
};

export interface InstalledChatApp {
  chatApp: ChatApp;
  packageName: string;
}

/** Returns the chat apps among `apps`, in the order of CHAT_APPS. */
export function findChatApps(apps: readonly LaunchableApp[]): InstalledChatApp[] {
  const installedNames = new Set(apps.map((app) => app.packageName));
  return (Object.keys(CHAT_APPS) as ChatApp[]).flatMap((chatApp) => {
    const packageName = CHAT_APPS[chatApp].packageNames.find((name) => installedNames.has(name));
    return packageName ? { chatApp, packageName } : [];
  });
}
