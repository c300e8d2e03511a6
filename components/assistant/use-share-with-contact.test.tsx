import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { Providers } from '@/app/providers';
import { SheetHost } from '@/components/ui/sheet-host';
import { createIntent, type Intent } from '@/lib/intent/intent';
import { pressControl } from '@/tests/utilities/render-app';
import { createTestPhone, INTERNAL_ROOT, type TestPhone } from '@/tests/utilities/test-phone';
import { testViews } from '@/tests/utilities/test-views';

import { useShareWithContact } from './use-share-with-contact';

const PATH = `${INTERNAL_ROOT}/Documents/Passport.pdf`;
const WHATSAPP = { channel: 'chat', chatApp: 'whatsapp' } as const;

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone({ [PATH]: 'passport' });
});

async function startShare(intent: Partial<Intent>): Promise<void> {
  const runtime = await phone.startTestRuntime();
  const file = await phone.services.fileSystem.getFileInfo(PATH);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <Providers runtime={runtime} nativeViews={testViews}>
      <SheetHost>{children}</SheetHost>
    </Providers>
  );
  const { result } = renderHook(useShareWithContact, { wrapper });
  await act(
    async () => void result.current([file!], createIntent({ kind: 'file_action', action: 'share', ...intent })),
  );
}

async function waitForRecipient() {
  const { startedIntents } = phone.services.fileIntents;
  await waitFor(() => expect(startedIntents).toMatchObject([{ paths: [PATH] }]));
  return startedIntents[0].recipient;
}

test('addresses the contact in WhatsApp', async () => {
  await startShare({ ...WHATSAPP, contactQuery: 'Ravi' });

  expect(await waitForRecipient()).toEqual({
    packageName: 'com.whatsapp',
    stringExtras: { jid: '919876543212@s.whatsapp.net' },
  });
});

test('asks for the app when the request names none', async () => {
  await startShare({ contactQuery: 'Ravi' });

  await pressControl('Telegram');

  expect(await waitForRecipient()).toEqual({ packageName: 'org.telegram.messenger' });
});

test('asks which of several contacts gets the file', async () => {
  await startShare({ ...WHATSAPP, contactQuery: 'Priya' });

  await pressControl(/Priya Nair/);

  expect((await waitForRecipient())?.stringExtras).toEqual({ jid: '919876543214@s.whatsapp.net' });
});

test('leaves the recipient to WhatsApp without the contacts permission', async () => {
  phone.services.contactBook.setPermissionStatus('blocked');

  await startShare({ ...WHATSAPP, contactQuery: 'Ravi' });

  expect(await waitForRecipient()).toEqual({ packageName: 'com.whatsapp' });
});

test('opens the share sheet when the request names nobody', async () => {
  await startShare({});

  expect(await waitForRecipient()).toBeUndefined();
});

test('explains a missing chat app', async () => {
  await startShare({ channel: 'chat', chatApp: 'signal', contactQuery: 'Ravi' });

  expect(await screen.findByText('Signal is not installed on this phone.')).toBeOnTheScreen();
});
