import * as wifiP2p from 'react-native-wifi-p2p';

import type { WifiDirectStatus } from '@/lib/services/nearby/wifi-direct';

import { nearbyModule } from './nearby-module';
import { wifiDirect } from './wifi-direct';

jest.mock('react-native', () => ({}));
jest.mock('./nearby-module', () => ({
  nearbyModule: { getAvailability: async () => 'ready', getDeviceName: jest.fn(async () => 'This phone') },
}));
jest.mock('react-native-wifi-p2p', () => ({
  initialize: jest.fn(async () => true),
  getAvailablePeers: async () => ({
    devices: [
      { deviceAddress: '1', deviceName: 'Pixel', primaryDeviceType: '10-0050F204-5' },
      { deviceAddress: '2', deviceName: 'Printer', primaryDeviceType: '3-0050F204-1' },
    ],
  }),
  getConnectionInfo: async () => ({ groupFormed: false, isGroupOwner: false, groupOwnerAddress: null }),
  startDiscoveringPeers: jest.fn(async () => undefined),
  stopDiscoveringPeers: async () => undefined,
  connect: async () => undefined,
}));

const MINUTE_MS = 60_000;

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(wifiP2p.startDiscoveringPeers).mockClear();
});
afterEach(() => jest.useRealTimers());

async function collectStatuses(durationMs: number, onStart?: () => Promise<void>): Promise<WifiDirectStatus[]> {
  const statuses: WifiDirectStatus[] = [];
  const unsubscribe = wifiDirect.subscribeToStatus((status) => statuses.push(status));
  await onStart?.();
  await jest.advanceTimersByTimeAsync(durationMs);
  unsubscribe();
  return statuses;
}

test('reports phones, but not printers, once while nothing changes', async () => {
  expect(await collectStatuses(MINUTE_MS)).toMatchObject([{ peers: [{ name: 'Pixel' }] }]);
});

test('asks for the device name until Android knows it', async () => {
  jest.mocked(nearbyModule.getDeviceName).mockResolvedValueOnce('');
  expect(await collectStatuses(MINUTE_MS)).toMatchObject([{ deviceName: '' }, { deviceName: 'This phone' }]);
});

test('initialises the library once across subscriptions', async () => {
  await collectStatuses(MINUTE_MS);
  await collectStatuses(MINUTE_MS);
  expect(wifiP2p.initialize).toHaveBeenCalledTimes(1);
});

test('restarts discovery before Android ends it', async () => {
  await collectStatuses(MINUTE_MS);
  expect(jest.mocked(wifiP2p.startDiscoveringPeers).mock.calls.length).toBeGreaterThan(1);
});

test('does not search during an invitation', async () => {
  await collectStatuses(MINUTE_MS, () => wifiDirect.invitePeer('1'));
  expect(wifiP2p.startDiscoveringPeers).not.toHaveBeenCalled();
});
