import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Runtime } from '@/lib/runtime/runtime';
import { pressControl, renderApp } from '@/tests/utilities/render-app';
import { submitRequest } from '@/tests/utilities/submit-request';
import { createTestPhone, type TestPhone } from '@/tests/utilities/test-phone';

let runtime: Runtime;

/** Each return to the foreground also starts a rescan, whose progress the Ask tab shows. */
function waitForRescan(): Promise<void> {
  return act(() => runtime.lifecycle.waitUntilIdle());
}

async function openPhoneStatus(preparePhone?: (services: TestPhone['services']) => unknown): Promise<TestPhone> {
  const phone = await createTestPhone();
  preparePhone?.(phone.services);
  runtime = await renderApp(phone, { name: 'PhoneStatus' });
  await screen.findByText('Saver');
  return phone;
}

describe.each([
  ['which apps take the most space', /how much space each app takes/, /in all$/],
  ['show unused apps', /apps you no longer open/, 'Candy Crush Saga'],
  ['show my screen time', /how long you use each app/, /a day$/],
  ['which apps use most data', /which apps use your data/, /in 7 days$/],
])('usage access for "%s"', (request, explanation, result) => {
  async function askPhone(hasUsageAccess: boolean): Promise<TestPhone> {
    const phone = await createTestPhone();
    phone.services.appUsage.setUsageAccess(hasUsageAccess);
    runtime = await renderApp(phone);
    await submitRequest(request);
    return phone;
  }

  test('granted in the system setting, the answer replaces the explanation', async () => {
    await askPhone(false);
    await pressControl('Open settings');
    await waitForRescan();
    expect(await screen.findByText(result)).toBeOnTheScreen();
    expect(screen.queryByText(explanation)).toBeNull();
  });

  test('denied in the system setting, the explanation stays', async () => {
    const { systemUi } = await askPhone(false);
    systemUi.setDialogHandler(async () => 'Deny');
    await pressControl('Open settings');
    await waitForRescan();
    expect(systemUi.shownDialogs).toMatchObject([{ title: 'Usage access' }]);
    expect(await screen.findByText(explanation)).toBeOnTheScreen();
  });

  test('revoked while running, the explanation replaces the answer', async () => {
    const { services, systemUi } = await askPhone(true);
    await screen.findByText(result);
    const settingsScreen = { title: 'Settings', message: '', choices: ['Revoke'] };
    await act(() => systemUi.showActivity(settingsScreen, () => services.appUsage.setUsageAccess(false)));
    await waitForRescan();
    expect(await screen.findByText(explanation)).toBeOnTheScreen();
    expect(screen.queryByText(result)).toBeNull();
  });
});

test('battery, memory and each volume are shown without any permission', async () => {
  await openPhoneStatus((services) => services.storageAccess.setAllFilesAccess(false));
  for (const text of ['72%', 'Good', '33 °C', '5.1 GB', '96 GB', 'SD card']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('a reading that the phone does not report is left out', async () => {
  await openPhoneStatus(({ deviceSensors }) => Object.assign(deviceSensors.battery, { temperatureCelsius: null }));
  expect(screen.queryByText('Temperature')).toBeNull();
});

test('a tip disappears once its setting has been changed', async () => {
  await openPhoneStatus(({ deviceSensors }) => Object.assign(deviceSensors.battery, { level: 0.14 }));
  await pressControl(/Turn on Battery Saver/);
  await waitForRescan();
  expect(await screen.findByText('On')).toBeOnTheScreen();
  expect(screen.queryByText('Turn on Battery Saver')).toBeNull();
});

test('an uninstalled app leaves the lists', async () => {
  await openPhoneStatus(({ appUsage }) => appUsage.setUsageAccess(true));
  await pressControl('Uninstall Ludo King');
  await waitForRescan();
  await waitFor(() => expect(screen.queryByText('Ludo King')).toBeNull());
});

test('pressing a bar of the chart shows the amount of its day', async () => {
  await openPhoneStatus(({ appUsage }) => appUsage.setUsageAccess(true));
  const [oldestBar] = await screen.findAllByRole('radio');
  fireEvent.press(oldestBar);
  expect(screen.getByText(oldestBar.props.accessibilityLabel)).toBeOnTheScreen();
});

test('"battery kitni hai" is answered with the battery card', async () => {
  runtime = await renderApp(await createTestPhone());
  await submitRequest('battery kitni hai');
  expect(await screen.findByText('72%')).toBeOnTheScreen();
});
