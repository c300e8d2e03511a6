import { screen } from '@testing-library/react-native';

import { pressTopControl } from '@/tests/utilities/file-lists';
import { renderApp } from '@/tests/utilities/render-app';
import { createTestPhone, INTERNAL_ROOT } from '@/tests/utilities/test-phone';

const PATH = `${INTERNAL_ROOT}/Download/Ticket.pdf`;

async function createPhone() {
  const phone = await createTestPhone({ [PATH]: 'ticket' });
  phone.services.wifiDirect.secondPhone.behavior = 'absent';
  return phone;
}

test('asks for the permission, and searches once it is granted', async () => {
  const phone = await createPhone();
  phone.services.wifiDirect.setAvailability('needs_permission');
  await renderApp(phone, { name: 'NearbyShare', params: { paths: [PATH] } });
  await pressTopControl('Allow');
  expect(await screen.findByText('Looking for phones')).toBeOnTheScreen();
});

test('can be found only between Receive and leaving the screen', async () => {
  const phone = await createPhone();
  const { wifiDirect } = phone.services;
  await renderApp(phone, { name: 'NearbyShare' });
  const searchStates = [wifiDirect.isSearching];
  await pressTopControl('Receive');
  await screen.findByText('Ready to receive');
  searchStates.push(wifiDirect.isSearching);
  await pressTopControl('Back');
  expect([...searchStates, wifiDirect.isSearching]).toEqual([false, true, false]);
});

test('sends after a refusal with one Retry', async () => {
  const phone = await createPhone();
  const { secondPhone } = phone.services.wifiDirect;
  secondPhone.behavior = 'decline';
  await renderApp(phone, { name: 'NearbyShare', params: { paths: [PATH] } });
  await pressTopControl('Ravi’s Pixel 8');
  await screen.findByText('Declined');
  secondPhone.behavior = 'accept';
  await pressTopControl('Retry');
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('saves a file that another app shared to the chosen directory', async () => {
  const phone = await createPhone();
  phone.services.shareTarget.shareFromOtherApp([PATH]);
  await renderApp(phone);
  await pressTopControl('Save to a folder');
  await pressTopControl('Save here');
  await screen.findByRole('button', { name: 'Ticket.pdf' });
  expect(phone.readText(`${INTERNAL_ROOT}/Ticket.pdf`)).toBe('ticket');
});
