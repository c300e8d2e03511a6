import { AppError } from '@/lib/errors';
import type { ChatApp, Intent } from '@/lib/intent/intent';
import type { Services } from '@/lib/services';
import type { Contact, PhoneNumber } from '@/lib/services/assistant/contact-book';
import { foldText } from '@/lib/text/fold-text';
import { romanizeText } from '@/lib/text/romanize-text';

import { CHAT_APPS, type InstalledChatApp } from './chat-apps';
import { encodeLinkText } from './encode-link-text';
import { rankContacts } from './rank-contacts';

const TYPED_NUMBER = /^\+?\(?(\d[ ().-]*){3,}$/;
/** Two entries of a contact that end in the same digits are one number, with and without its prefix. */
const SIGNIFICANT_DIGIT_COUNT = 9;

export type MessageChannel = 'call' | 'sms' | ChatApp;

/** One number of one contact. */
export interface Recipient extends PhoneNumber {
  /** Empty for a number that the request spelled out. */
  displayName: string;
}

export type RecipientSearch =
  | { status: 'permissionDenied' | 'permissionBlocked' | 'notFound' }
  | { status: 'noNumber'; displayName: string }
  | { status: 'found'; recipients: Recipient[]; isCertain: boolean };

export interface Contacts {
  findRecipients(contactQuery: string): Promise<RecipientSearch>;
  /** Opens the dialer or a draft. Nothing is dialled or sent: the app holds no permission to. */
  openConversation(recipient: Recipient, channel: MessageChannel, messageBody: string): Promise<void>;
  /** Returns the digits of the recipient's E.164 number. Rejects with `country_code_missing`. */
  getInternationalDigits(recipient: Recipient): Promise<string>;
}

function listRecipients({ displayName, phoneNumbers }: Contact): Recipient[] {
  const recipients = new Map<string, Recipient>();
  for (const phoneNumber of phoneNumbers) {
    const key = phoneNumber.number.replace(/\D/g, '').slice(-SIGNIFICANT_DIGIT_COUNT);
    if (!recipients.has(key)) recipients.set(key, { ...phoneNumber, displayName });
  }
  return [...recipients.values()];
}

/** A request for a chat that names no app takes the first installed one; a request without a channel is an SMS. */
export function selectChannel({ channel, chatApp }: Intent, chatApps: readonly InstalledChatApp[]): MessageChannel {
  if (channel === 'chat') return chatApp ?? chatApps[0]?.chatApp ?? 'sms';
  return channel ?? 'sms';
}

export function createContacts({ contactBook, activityLauncher, clipboard }: Services): Contacts {
  async function findRecipients(contactQuery: string): Promise<RecipientSearch> {
    const number = romanizeText(foldText(contactQuery)).trim();
    if (TYPED_NUMBER.test(number)) {
      return { status: 'found', recipients: [{ displayName: '', number, label: '' }], isCertain: true };
    }
    const permissionStatus = await contactBook.getPermissionStatus();
    if (permissionStatus === 'denied') return { status: 'permissionDenied' };
    if (permissionStatus === 'blocked') return { status: 'permissionBlocked' };

    const { contacts, isCertain } = await rankContacts(await contactBook.listContacts(), contactQuery);
    if (contacts.length === 0) return { status: 'notFound' };
    const recipients = contacts.flatMap(listRecipients);
    if (recipients.length === 0) return { status: 'noNumber', displayName: contacts[0].displayName };
    return { status: 'found', recipients, isCertain };
  }

  async function getInternationalDigits({ number }: Recipient): Promise<string> {
    const internationalNumber = await contactBook.formatInternationalNumber(number);
    if (!internationalNumber) throw new AppError('country_code_missing', { number });
    return internationalNumber.slice(1);
  }

  async function openConversation(recipient: Recipient, channel: MessageChannel, messageBody: string): Promise<void> {
    const encodedNumber = encodeLinkText(recipient.number.replace(/[^\d+*#,;]/g, ''));
    if (channel === 'call') {
      return activityLauncher.startActivity({ action: 'android.intent.action.DIAL', data: `tel:${encodedNumber}` });
    }
    if (channel === 'sms') {
      return activityLauncher.startActivity({
        action: 'android.intent.action.SENDTO',
        data: `smsto:${encodedNumber}`,
        extras: { sms_body: messageBody },
      });
    }
    const { canPrefillText, createLink } = CHAT_APPS[channel];
    const link = createLink(await getInternationalDigits(recipient), encodeLinkText(messageBody));
    if (!canPrefillText && messageBody !== '') await clipboard.copyText(messageBody);
    await activityLauncher.openLink(link);
  }

  return { findRecipients, openConversation, getInternationalDigits };
}
