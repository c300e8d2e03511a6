import { useTranslation } from 'react-i18next';

import { useFileHandOff } from '@/components/preview/use-file-hand-off';
import { usePrompts, type MenuOption } from '@/components/ui/prompts';
import { useRuntime } from '@/contexts/runtime';
import { useOpenSheet } from '@/contexts/sheets';
import { CHAT_APPS, findChatApps, type InstalledChatApp } from '@/lib/assistant/chat-apps';
import type { Recipient } from '@/lib/assistant/contacts';
import type { FileInfo } from '@/lib/files/file-info';
import type { Intent } from '@/lib/intent/intent';

import { RecipientSheet } from './recipient-sheet';

/** Resolves to `false` when the user backs out. Rejects with an AppError: call it through useRunAction. */
type ShareWithContact = (files: readonly FileInfo[], intent: Intent) => Promise<boolean>;

/** Only WhatsApp accepts a recipient with files; in any other app the user picks the person. */
export function useShareWithContact(): ShareWithContact {
  const { t } = useTranslation('assistant');
  const { services, assistant } = useRuntime();
  const { chooseOption } = usePrompts();
  const { shareFiles } = useFileHandOff();
  const openSheet = useOpenSheet();

  /** `null` stands for Android's share sheet. */
  async function chooseChatApp({
    channel,
    chatApp,
    contactQuery,
  }: Intent): Promise<InstalledChatApp | null | undefined> {
    const chatApps = findChatApps(await services.installedApps.listLaunchableApps());
    const requestedApp = chatApps.find((app) => app.chatApp === chatApp);
    if (requestedApp) return requestedApp;
    if (!chatApp && (channel === 'sms' || !contactQuery || chatApps.length === 0)) return null;
    const options = chatApps.map((app): MenuOption<InstalledChatApp | null> => {
      return { value: app, label: CHAT_APPS[app.chatApp].name, icon: 'forum' };
    });
    return chooseOption({
      title: contactQuery ? t('shareTitle', { name: contactQuery }) : t('whichApp'),
      subtitle: chatApp ? t('chatAppMissing', { app: CHAT_APPS[chatApp].name }) : undefined,
      options: [...options, { value: null, label: t('shareOtherApp'), icon: 'apps' }],
    });
  }

  /** `null` leaves the choice to WhatsApp's own list. */
  async function chooseRecipient(contactQuery: string): Promise<Recipient | null | undefined> {
    await services.contactBook.requestPermission();
    const search = await assistant.contacts.findRecipients(contactQuery);
    if (search.status !== 'found') return null;
    if (search.isCertain && search.recipients.length === 1) return search.recipients[0];
    return openSheet<Recipient | null>((closeSheet) => <RecipientSheet {...search} onClose={closeSheet} />);
  }

  return async (files, intent) => {
    const app = await chooseChatApp(intent);
    if (app === undefined) return false;
    const recipient =
      app?.chatApp === 'whatsapp' && intent.contactQuery ? await chooseRecipient(intent.contactQuery) : null;
    if (recipient === undefined) return false;
    const stringExtras = recipient
      ? { jid: `${await assistant.contacts.getInternationalDigits(recipient)}@s.whatsapp.net` }
      : undefined;
    await shareFiles(files, app ? { packageName: app.packageName, stringExtras } : undefined);
    return true;
  };
}
