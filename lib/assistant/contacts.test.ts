import fc from 'fast-check';

import { createContact } from '@/dev/stand-ins/assistant/contact-book';
import { createIntent } from '@/lib/intent/intent';
import { createTestPhone } from '@/tests/utilities/test-phone';

import { createContacts, selectChannel } from './contacts';

const RAVI = { displayName: 'Ravi', number: '098765 43212', label: 'mobile' };
const MESSAGE = 'R&D #2 = 100% done? 🎉';

async function createFixture() {
  const { services } = await createTestPhone();
  const getLastActivity = () => services.activityLauncher.startedActivities.at(-1)!;
  return { services, contacts: createContacts(services), getLastActivity };
}

test('opens the dialer, not a call', async () => {
  const { contacts, getLastActivity } = await createFixture();

  await contacts.openConversation({ ...RAVI, number: '+91 98765-43212,12#' }, 'call', '');

  expect(getLastActivity()).toMatchObject({
    action: 'android.intent.action.DIAL',
    data: 'tel:%2B919876543212%2C12%23',
  });
});

test('passes an SMS draft outside the link', async () => {
  const { contacts, getLastActivity } = await createFixture();

  await contacts.openConversation(RAVI, 'sms', MESSAGE);

  expect(getLastActivity()).toMatchObject({ data: 'smsto:09876543212', extras: { sms_body: MESSAGE } });
});

test.each(['whatsapp', 'telegram'] as const)('any text arrives intact in a %s link', async (chatApp) => {
  const { contacts, getLastActivity } = await createFixture();

  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (text) => {
      await contacts.openConversation(RAVI, chatApp, text);
      expect(Object.fromEntries(new URL(getLastActivity().data!).searchParams)).toEqual({
        phone: '919876543212',
        text,
      });
    }),
    { seed: 1, examples: [[MESSAGE], ['&phone=1']] },
  );
});

test('drops half an emoji instead of failing', async () => {
  const { contacts, getLastActivity } = await createFixture();

  await contacts.openConversation(RAVI, 'whatsapp', 'hi🎉'.slice(0, -1));

  expect(getLastActivity().data).toMatch(/text=hi$/);
});

test('copies the text for Signal, whose link takes none', async () => {
  const { services, contacts } = await createFixture();
  services.installedApps.apps.push({ packageName: 'signal', label: 'Signal', iconColor: '', intentFilters: ['sgnl'] });

  await contacts.openConversation(RAVI, 'signal', MESSAGE);

  expect(services.clipboard.text).toBe(MESSAGE);
});

test('refuses a chat with a number that has no international form', async () => {
  const { contacts } = await createFixture();

  await expect(contacts.openConversation({ ...RAVI, number: '121' }, 'whatsapp', '')).rejects.toMatchObject({
    code: 'country_code_missing',
  });
});

test.each([
  ['+91 98765 43210', '+91 98765 43210'],
  ['९८७६५', '98765'],
  ['112', '112'],
])('takes %s as a number, without the contacts permission', async (contactQuery, number) => {
  const { contacts } = await createFixture();

  expect(await contacts.findRecipients(contactQuery)).toMatchObject({ status: 'found', recipients: [{ number }] });
});

test('lists a number once when it is saved with and without its country code', async () => {
  const { services, contacts } = await createFixture();
  const phoneNumbers = ['98765 43210', '+919876543210'].map((number) => ({ number, label: 'mobile' }));
  services.contactBook.setPermissionStatus('granted');
  services.contactBook.contacts = [createContact('Mom', '', { phoneNumbers })];

  expect(await contacts.findRecipients('mom')).toMatchObject({ recipients: [{ number: '98765 43210' }] });
});

test('names a contact that has no number', async () => {
  const { services, contacts } = await createFixture();
  services.contactBook.setPermissionStatus('granted');

  expect(await contacts.findRecipients('anjali')).toEqual({ status: 'noNumber', displayName: 'Anjali Mehta' });
});

test('a chat request without an app takes an installed one', () => {
  const chatApps = [{ chatApp: 'telegram', packageName: 'org.telegram.messenger' } as const];

  expect(selectChannel(createIntent({ channel: 'chat' }), chatApps)).toBe('telegram');
});
