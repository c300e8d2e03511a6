import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Intent } from '@/lib/intent/intent';
import type { PermissionStatus } from '@/lib/services/core/app-environment';
import { pressControl, renderApp } from '@/tests/utilities/render-app';
import { renderReply } from '@/tests/utilities/render-reply';
import { submitRequest } from '@/tests/utilities/submit-request';
import { createTestPhone, INTERNAL_ROOT } from '@/tests/utilities/test-phone';

async function renderContactReply(intent: Partial<Intent>, permissionStatus: PermissionStatus = 'granted') {
  const phone = await createTestPhone();
  phone.services.contactBook.setPermissionStatus(permissionStatus);
  await renderReply(phone, { kind: 'contact', channel: 'call', ...intent });
  const listLinks = () => phone.services.activityLauncher.startedActivities.map((activity) => activity.data);
  return { phone, listLinks };
}

test('explains the contacts permission, and continues once it is granted', async () => {
  const { listLinks } = await renderContactReply({ contactQuery: 'mummy' }, 'denied');

  await pressControl('Allow contacts');
  await screen.findByText('Opened');

  expect(listLinks()).toEqual(['tel:9876543210']);
});

test('offers the settings once Android no longer prompts for contacts', async () => {
  await renderContactReply({ contactQuery: 'mom' }, 'blocked');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('hides the contacts when the permission is revoked while they are shown', async () => {
  const { phone } = await renderContactReply({ contactQuery: 'priya' });
  await screen.findByText('Priya Nair');

  act(() => phone.systemUi.setAppInForeground(false));
  phone.services.contactBook.setPermissionStatus('denied');
  act(() => phone.systemUi.setAppInForeground(true));
  await screen.findByText('Contacts needed');

  expect(screen.queryByText('Priya Nair')).toBeNull();
});

test('opens nothing until one of several matches is picked', async () => {
  const { listLinks } = await renderContactReply({ contactQuery: 'priya' });
  await screen.findByText('Which contact?');
  expect(listLinks()).toEqual([]);

  await pressControl(/Priya Sharma, Work/);
  await screen.findByText('Opened');

  expect(listLinks()).toEqual(['tel:02026123456']);
});

test('asks before opening a contact that only resembles the name', async () => {
  const { listLinks } = await renderContactReply({ contactQuery: 'Fel' });

  await screen.findByText('Did you mean…');

  expect(listLinks()).toEqual([]);
});

test('says when no contact is found', async () => {
  await renderContactReply({ contactQuery: 'Zoltan' });

  expect(await screen.findByText('No contact found')).toBeOnTheScreen();
});

test('asks whom to call when the request names nobody', async () => {
  const { listLinks } = await renderContactReply({ contactQuery: null });
  await screen.findByText('Whom do you want to call?');

  fireEvent.changeText(screen.getByLabelText('Name or number'), 'ravi');
  await pressControl('Continue');
  await screen.findByText('Opened');

  expect(listLinks()).toEqual(['tel:9876543212']);
});

test('explains a missing chat app, and passes the draft to the channel chosen instead', async () => {
  const { phone } = await renderContactReply({
    contactQuery: 'mom',
    channel: 'chat',
    chatApp: 'signal',
    messageBody: 'hi',
  });
  await screen.findByText('Signal is not installed on this phone.');

  await pressControl('SMS');
  await screen.findByText('Opened');

  expect(phone.services.activityLauncher.startedActivities).toMatchObject([{ extras: { sms_body: 'hi' } }]);
});

test('opens the conversation again on request', async () => {
  const { listLinks } = await renderContactReply({ contactQuery: 'mom' });

  await pressControl('Open again');
  await screen.findByText('Opened');

  expect(listLinks()).toHaveLength(2);
});

test('"appeler Camille" offers the given name, then the family name', async () => {
  const phone = await createTestPhone();
  phone.services.contactBook.setPermissionStatus('granted');
  await renderApp(phone);

  await submitRequest('appeler Camille');
  const rows = await screen.findAllByRole('button', { name: /Camille.*Mobile/ });

  expect(rows.map((row) => row.props.accessibilityLabel.split(',')[0])).toEqual(['Camille Laurent', 'Jean Camille']);
});

test('"send my passport to Ravi on WhatsApp" shares the file with him after its confirmation', async () => {
  const path = `${INTERNAL_ROOT}/Documents/Passport.pdf`;
  const phone = await createTestPhone({ [path]: 'passport', [`${INTERNAL_ROOT}/Documents/Notes.pdf`]: 'notes' });
  await renderApp(phone);

  await submitRequest('send my passport to Ravi on WhatsApp');
  await screen.findByRole('heading', { name: 'Share 1 file?' });
  fireEvent.press(screen.getAllByRole('button', { name: 'Share' }).at(-1)!);

  await waitFor(() =>
    expect(phone.services.fileIntents.startedIntents).toMatchObject([
      { paths: [path], recipient: { stringExtras: { jid: '919876543212@s.whatsapp.net' } } },
    ]),
  );
});
