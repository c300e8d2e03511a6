import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { DAY_MS } from '@/constants/limits';
import { pressControl, renderApp } from '@/tests/utilities/render-app';
import { submitRequest } from '@/tests/utilities/submit-request';
import { createTestPhone, INTERNAL_ROOT, type TestPhone } from '@/tests/utilities/test-phone';

import { parseNavigationState, serializeNavigationState } from './saved-state';

const FILES = { [`${INTERNAL_ROOT}/Bills/march.txt`]: 'Amount due', [`${INTERNAL_ROOT}/DCIM/a.jpg`]: 'photo' };
const TABS_ROUTE = { name: 'Tabs' };

function destroyActivity(phone: TestPhone): void {
  phone.services.instanceState.saveInstanceState();
  screen.unmount();
}

async function restartAfterProcessDeath(phone: TestPhone): Promise<void> {
  destroyActivity(phone);
  await renderApp(phone);
}

async function openBillsDirectory(): Promise<TestPhone> {
  const phone = await createTestPhone(FILES);
  await renderApp(phone);
  await pressControl('Browse', 'tab');
  await pressControl(/^Bills/);
  await screen.findByText('march.txt');
  return phone;
}

/** Returns a function that presses Back. As on Android, the latest subscriber goes first. */
function mockBackButton(): () => void {
  const handlers = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler as () => unknown);
    return { remove: () => handlers.delete(handler as () => unknown) };
  });
  return () => act(() => void [...handlers].reverse().some((handler) => handler()));
}

function restoreRoutes(routes: object[]): unknown {
  return parseNavigationState(serializeNavigationState({ routes } as never))?.routes;
}

afterEach(() => jest.restoreAllMocks());

describe('after process death', () => {
  test('Browse shows the directory that was open', async () => {
    await restartAfterProcessDeath(await openBillsDirectory());
    expect(await screen.findByText('march.txt')).toBeOnTheScreen();
  });

  test('Back goes up from the restored directory', async () => {
    const pressBack = mockBackButton();
    await restartAfterProcessDeath(await openBillsDirectory());
    await screen.findByText('march.txt');
    pressBack();
    expect(screen.getByRole('tab', { name: 'Browse', selected: true })).toBeOnTheScreen();
    expect(await screen.findByText('DCIM')).toBeOnTheScreen();
  });

  test('Browse keeps its directory behind another tab', async () => {
    const phone = await openBillsDirectory();
    await pressControl('More', 'tab');
    await restartAfterProcessDeath(phone);
    await pressControl('Browse', 'tab');
    expect(await screen.findByText('march.txt')).toBeOnTheScreen();
  });

  test('the file that was previewed is open', async () => {
    const phone = await openBillsDirectory();
    await pressControl(/^march\.txt/);
    await screen.findByText('Amount due');
    await restartAfterProcessDeath(phone);
    expect(await screen.findByText('Amount due')).toBeOnTheScreen();
  });

  test('the result of a search is open', async () => {
    const phone = await createTestPhone(FILES);
    await renderApp(phone);
    await submitRequest('photos');
    await screen.findByLabelText('Back');
    await restartAfterProcessDeath(phone);
    expect(await screen.findByRole('heading', { name: 'Results' })).toBeOnTheScreen();
  });

  test.each(['move photos to SD card', 'set an alarm for 7 am'])('"%s" is not answered again', async (request) => {
    const phone = await createTestPhone(FILES);
    await renderApp(phone);
    await submitRequest(request);
    await screen.findByLabelText('Back');
    await restartAfterProcessDeath(phone);
    expect(screen.getByRole('tab', { name: 'Ask', selected: true })).toBeOnTheScreen();
  });

  test('the link that started the app opens its screen', async () => {
    const phone = await openBillsDirectory();
    destroyActivity(phone);
    phone.services.linkSource.openLink('almari://more');
    await renderApp(phone);
    expect(await screen.findByRole('tab', { name: 'More', selected: true })).toBeOnTheScreen();
  });
});

test('a fresh launch opens Ask', async () => {
  const phone = await openBillsDirectory();
  screen.unmount();
  await renderApp(phone);
  expect(screen.getByRole('tab', { name: 'Ask', selected: true })).toBeOnTheScreen();
});

test('the params that start the microphone are not saved', () => {
  const params = { listen: true };
  const route = { ...TABS_ROUTE, params: { screen: 'Ask', params }, state: { routes: [{ name: 'Ask', params }] } };
  expect(restoreRoutes([route])).toEqual([{ ...TABS_ROUTE, state: { routes: [{ name: 'Ask' }] } }]);
});

test.each([
  { name: 'SharedFiles', params: { documents: [] } },
  { name: 'NearbyShare', params: { paths: ['/a.jpg'] } },
  { name: 'Preview', params: { path: '/song.mp3' } },
])('$name with $params is not saved', (route) => {
  expect(restoreRoutes([TABS_ROUTE, route])).toEqual([TABS_ROUTE]);
});

test('a preview is saved without its siblings', () => {
  const route = { name: 'Preview', params: { path: '/a.jpg', siblingPaths: ['/a.jpg', '/b.jpg'] } };
  expect(restoreRoutes([route])).toEqual([{ name: 'Preview', params: { path: '/a.jpg' } }]);
});

test('an oversized state is not saved', () => {
  expect(restoreRoutes([TABS_ROUTE, { name: 'Archive', params: { path: '/a'.repeat(20_000) } }])).toBeUndefined();
});

test('a state that is more than a day old is ignored', () => {
  const json = serializeNavigationState({ routes: [TABS_ROUTE] } as never);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS + 1);
  expect(parseNavigationState(json)).toBeUndefined();
});
