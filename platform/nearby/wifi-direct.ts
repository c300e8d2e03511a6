import { Linking, PermissionsAndroid } from 'react-native';
import * as wifiP2p from 'react-native-wifi-p2p';

import { AppError } from '@/lib/errors';
import type { WifiDirect, WifiDirectStatus } from '@/lib/services/nearby/wifi-direct';

import { nearbyModule } from './nearby-module';

const POLL_INTERVAL_MS = 700;
/** Android ends discovery after two minutes, and whenever a group forms or fails to form. */
const DISCOVERY_INTERVAL_MS = 15_000;
/** The Wi-Fi Simple Configuration categories of printers, cameras, routers and displays. */
const EXCLUDED_DEVICE_TYPE = /^[3467]-/;

const SETTING_ACTIONS = {
  wifi: 'android.settings.panel.action.WIFI',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

let isInitialized = false;
/** `null` while the phone should not search: discovery slows a transfer and disturbs an invitation. */
let nextDiscoveryAt: number | null = 0;

// Android rejects these calls when it is busy or there is nothing to stop; the next status shows what happened.
function ignoreRejection(): void {}

async function readStatus(previousStatus: WifiDirectStatus | null): Promise<WifiDirectStatus> {
  const availability = await nearbyModule.getAvailability();
  if (availability !== 'ready') return { availability, deviceName: '', peers: [], group: null };
  // The library rejects a second initialisation.
  isInitialized ||= await wifiP2p.initialize();
  const [deviceName, { devices }, { groupFormed, isGroupOwner, groupOwnerAddress }] = await Promise.all([
    previousStatus?.deviceName || nearbyModule.getDeviceName(),
    wifiP2p.getAvailablePeers(),
    wifiP2p.getConnectionInfo(),
  ]);
  return {
    availability,
    deviceName,
    peers: devices
      .filter((device) => !EXCLUDED_DEVICE_TYPE.test(device.primaryDeviceType ?? ''))
      .map((device) => ({ address: device.deviceAddress, name: device.deviceName })),
    group:
      groupFormed && groupOwnerAddress ? { isOwner: isGroupOwner, ownerAddress: groupOwnerAddress.hostAddress } : null,
  };
}

function continueDiscovery({ availability, group }: WifiDirectStatus): void {
  if (availability !== 'ready' || group || nextDiscoveryAt === null || Date.now() < nextDiscoveryAt) return;
  nextDiscoveryAt = Date.now() + DISCOVERY_INTERVAL_MS;
  wifiP2p.startDiscoveringPeers().catch(ignoreRejection);
}

export const wifiDirect: WifiDirect = {
  // The library registers its receiver on the first activity only, so its events stop when that is recreated.
  subscribeToStatus(listener) {
    let isSubscribed = true;
    let status: WifiDirectStatus | null = null;
    let timer: ReturnType<typeof setTimeout>;
    nextDiscoveryAt = 0;

    async function pollStatus(): Promise<void> {
      // Initialisation fails while the app has no activity; the next poll repeats it.
      const nextStatus = await readStatus(status).catch(() => status);
      if (!isSubscribed) return;
      timer = setTimeout(pollStatus, POLL_INTERVAL_MS);
      if (!nextStatus) return;
      continueDiscovery(nextStatus);
      if (JSON.stringify(nextStatus) !== JSON.stringify(status)) listener(nextStatus);
      status = nextStatus;
    }

    void pollStatus();
    return () => {
      isSubscribed = false;
      clearTimeout(timer);
      if (isInitialized) wifiP2p.stopDiscoveringPeers().catch(ignoreRejection);
    };
  },

  async requestPermission() {
    const { NEARBY_WIFI_DEVICES, ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
    const needsLocation = (await nearbyModule.getAvailability()) === 'needs_location_permission';
    const permissions = needsLocation ? [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION] : [NEARBY_WIFI_DEVICES];
    const result = (await PermissionsAndroid.requestMultiple(permissions))[permissions[0]];
    return result === 'never_ask_again' ? 'blocked' : result;
  },

  openSystemSetting: (setting) => Linking.sendIntent(SETTING_ACTIONS[setting]),

  async invitePeer(address) {
    nextDiscoveryAt = null;
    await wifiP2p.connect(address).catch((cause: unknown) => {
      throw new AppError('nearby_no_answer', {}, { cause });
    });
  },

  async leaveGroup() {
    if (!isInitialized) return;
    await wifiP2p.cancelConnect().catch(ignoreRejection);
    await wifiP2p.removeGroup().catch(ignoreRejection);
    nextDiscoveryAt = 0;
  },
};
