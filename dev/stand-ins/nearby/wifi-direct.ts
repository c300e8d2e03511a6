import { once } from 'node:events';
import net from 'node:net';
import { setImmediate } from 'node:timers';

import type { SystemUi } from '@/dev/stand-ins/system-ui';
import { createId } from '@/lib/create-id';
import type { Unsubscribe } from '@/lib/emitter';
import { AppError, throwIfCancelled } from '@/lib/errors';
import type { PermissionStatus } from '@/lib/services/core/app-environment';
import type { Group, WifiDirect, WifiDirectAvailability, WifiDirectStatus } from '@/lib/services/nearby/wifi-direct';

const LOOPBACK_ADDRESS = '127.0.0.1';

const PERMISSION_CHOICES: Record<string, PermissionStatus> = {
  Allow: 'granted',
  'Don’t allow': 'denied',
  'Don’t ask again': 'blocked',
};

/** Returns the accepted and the connecting end of a new loopback connection. */
export async function createSocketPair(): Promise<[net.Socket, net.Socket]> {
  const server = net.createServer().listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const client = net.connect((server.address() as net.AddressInfo).port, LOOPBACK_ADDRESS);
  const [[accepted]] = await Promise.all([once(server, 'connection'), once(client, 'connect')]);
  server.close();
  // A reset shows as a failed read or write.
  return [accepted.on('error', () => undefined), client.on('error', () => undefined)];
}

/** Simulates discovery and group formation between two phones in one process. Their group is a loopback connection. */
export class WifiDirectStandIn implements WifiDirect {
  deviceName = 'Asha’s phone';
  /** Android negotiates the owner; here it is the inviting phone when this is true, else the invited one. */
  ownsGroupWhenInviting = false;
  otherPhone: WifiDirectStandIn | null = null;
  membership: { group: Group; socket: net.Socket } | null = null;
  /** Is called when this phone starts and stops searching. */
  onSearchChange: (isSearching: boolean) => void = () => undefined;
  private readonly address = createId();
  private availability: WifiDirectAvailability = 'ready';
  private readonly listeners = new Set<(status: WifiDirectStatus) => void>();

  constructor(private readonly systemUi: SystemUi) {}

  get isSearching(): boolean {
    return this.listeners.size > 0 && this.availability === 'ready' && !this.membership;
  }

  placeNextTo(otherPhone: WifiDirectStandIn): void {
    this.otherPhone = otherPhone;
    otherPhone.otherPhone = this;
    this.publishStatus();
  }

  setAvailability(availability: WifiDirectAvailability): void {
    this.availability = availability;
    this.publishStatus();
  }

  subscribeToStatus(listener: (status: WifiDirectStatus) => void): Unsubscribe {
    this.listeners.add(listener);
    this.publishStatus();
    return () => {
      this.listeners.delete(listener);
      this.publishStatus();
    };
  }

  async requestPermission(): Promise<PermissionStatus> {
    const message = 'Allow Almari to find and connect to nearby devices?';
    const choice = await this.systemUi.requestChoice({
      title: 'Nearby devices',
      message,
      choices: Object.keys(PERMISSION_CHOICES),
    });
    if (choice === 'Allow') this.setAvailability('ready');
    return PERMISSION_CHOICES[choice];
  }

  async openSystemSetting(setting: 'wifi' | 'location'): Promise<void> {
    const dialog = {
      title: setting === 'wifi' ? 'Wi-Fi' : 'Location',
      message: 'It is off.',
      choices: ['Turn on', 'Back'],
    };
    void this.systemUi.showActivity(dialog, (choice) => choice === 'Turn on' && this.setAvailability('ready'));
  }

  async invitePeer(address: string): Promise<void> {
    const { otherPhone, ownsGroupWhenInviting: isOwner } = this;
    if (otherPhone?.address !== address || !otherPhone.isSearching) throw new AppError('nearby_no_answer');
    const sockets = await createSocketPair();
    const [ownSocket, otherSocket] = isOwner ? sockets : sockets.reverse();
    this.membership = { group: { isOwner, ownerAddress: LOOPBACK_ADDRESS }, socket: ownSocket };
    otherPhone.membership = { group: { isOwner: !isOwner, ownerAddress: LOOPBACK_ADDRESS }, socket: otherSocket };
    this.publishStatus();
  }

  async leaveGroup(): Promise<void> {
    this.membership?.socket.destroy();
    this.membership = null;
    this.publishStatus();
  }

  async getGroupSocket(signal: AbortSignal): Promise<net.Socket> {
    throwIfCancelled(signal);
    if (!this.membership) throw new AppError('nearby_no_answer');
    return this.membership.socket;
  }

  private publishStatus(): void {
    for (const phone of this.otherPhone ? [this, this.otherPhone] : [this]) {
      const { availability, deviceName, membership, otherPhone, isSearching } = phone;
      const peers =
        isSearching && otherPhone?.isSearching ? [{ address: otherPhone.address, name: otherPhone.deviceName }] : [];
      const status = { availability, deviceName, peers, group: membership?.group ?? null };
      // Android reports asynchronously.
      setImmediate(() => phone.listeners.forEach((listener) => listener(status)));
      phone.onSearchChange(isSearching);
    }
  }
}
