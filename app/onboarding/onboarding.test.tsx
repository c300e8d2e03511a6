import { screen } from '@testing-library/react-native';

import { setOnboarded } from '@/dev/scenarios/scenario';
import { pressControl, renderApp } from '@/tests/utilities/render-app';
import { createTestPhone, INTERNAL_ROOT } from '@/tests/utilities/test-phone';

async function renderFirstRun(systemChoice: string) {
  const phone = await createTestPhone({ [`${INTERNAL_ROOT}/DCIM/Camera/Beach.jpg`]: 'photo' });
  await setOnboarded(phone, false);
  phone.systemUi.setDialogHandler(async () => systemChoice);
  await renderApp(phone);
  return phone;
}

test('granting access in the system setting leads to Ask', async () => {
  await renderFirstRun('Allow');
  await pressControl('Allow access');
  expect(await screen.findByText('What are you looking for?')).toBeOnTheScreen();
});

test('returning without access explains the setting', async () => {
  await renderFirstRun('Deny');
  await pressControl('Allow access');
  expect(await screen.findByText(/Access is still off/)).toBeOnTheScreen();
});

test('limited mode shows picked photos', async () => {
  await renderFirstRun('Pick camera photos');
  await pressControl('Not now');
  await pressControl('Pick photos or videos');
  expect(await screen.findByLabelText(/^Beach\.jpg/)).toBeOnTheScreen();
});

test('the banner of limited mode retries access', async () => {
  await renderFirstRun('Allow');
  await pressControl('Not now');
  await screen.findByText(/Limited mode/);
  await pressControl('Allow');
  expect(await screen.findByText('PDFs from last week')).toBeOnTheScreen();
});
