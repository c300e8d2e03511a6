import { RpcPeer } from '@/dev/bridge/rpc-peer';
import type { Unsubscribe } from '@/lib/emitter';
import type { Services } from '@/lib/services';

/** Calls the method at a dotted path of the SimulatedPhone, such as `services.fileSystem.getFileInfo`. */
export type CallPhone = (methodPath: string, ...args: unknown[]) => Promise<unknown>;

export interface PhoneConnection {
  services: Services;
  callPhone: CallPhone;
  hasPendingCalls(): boolean;
}

function createServiceProxy(callPhone: CallPhone, serviceName: string): object {
  function callMethod(methodName: string, args: unknown[]): unknown {
    const result = callPhone(`services.${serviceName}.${methodName}`, ...args);
    if (!methodName.startsWith('subscribe')) return result;
    return () => void result.then((unsubscribe) => (unsubscribe as Unsubscribe)());
  }
  return new Proxy(
    {},
    {
      get: (_target, methodName) =>
        typeof methodName === 'string' && methodName !== 'then'
          ? (...args: unknown[]) => callMethod(methodName, args)
          : undefined,
    },
  );
}

export async function createRemoteServices(callPhone: CallPhone): Promise<Services> {
  const serviceNames = (await callPhone('listServiceNames')) as string[];
  const services = Object.fromEntries(serviceNames.map((name) => [name, createServiceProxy(callPhone, name)]));
  return services as unknown as Services;
}

/** Connects to the stand-ins in the preview's Node process. The page's `scenario` parameter selects the phone. */
export async function connectToPhone(): Promise<PhoneConnection> {
  const socket = new WebSocket(`ws://127.0.0.1:${process.env.EXPO_PUBLIC_PHONE_PORT}/${window.location.search}`);
  const peer = new RpcPeer((text) => socket.send(text));
  socket.addEventListener('message', (event) => void peer.receiveText(event.data));
  await new Promise((resolve, reject) => {
    socket.addEventListener('open', resolve);
    socket.addEventListener('error', () => reject(new Error(`Connection to ${socket.url} failed`)));
  });
  const callPhone: CallPhone = (methodPath, ...args) => peer.callEntryFunction(methodPath, ...args);
  return {
    services: await createRemoteServices(callPhone),
    callPhone,
    hasPendingCalls: () => peer.pendingCallCount > 0,
  };
}
