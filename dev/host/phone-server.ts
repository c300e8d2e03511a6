import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { WebSocketServer, type WebSocket } from 'ws';

import { RpcPeer } from '@/dev/bridge/rpc-peer';
import type { SimulatedPhone } from '@/dev/stand-ins/simulated-phone';

import { HostFiles } from './host-files';
import { openScenarioPhone } from './open-phone';

interface PhoneServerOptions {
  /** The only Origin that may connect. */
  previewOrigin: string;
  /** The default is a free port. */
  port?: number;
  sampleDirectory: string;
  /** Opens the phone of a page without a `scenario` parameter. It keeps its state. */
  openDefaultPhone(getHostFileUrl: (hostPath: string) => string): SimulatedPhone;
}

export function callMethod(phone: SimulatedPhone, methodPath: string, args: unknown[]): unknown {
  if (methodPath === 'listServiceNames') return Object.keys(phone.services);
  const propertyNames = methodPath.split('.');
  const methodName = propertyNames.pop() ?? '';
  const owner = propertyNames.reduce<object>((parent, name) => Reflect.get(parent, name), phone);
  return Reflect.apply(Reflect.get(owner, methodName), owner, args);
}

/** Answers the calls of `socket` until it closes, then disposes of the phone. */
async function servePhone(socket: WebSocket, phonePromise: Promise<SimulatedPhone>): Promise<void> {
  const peer = new RpcPeer(
    (text) => socket.send(text),
    async (methodPath, ...args) => callMethod(await phonePromise, String(methodPath), args),
  );
  socket.on('message', (data) => void peer.receiveText(String(data)));
  const [phone] = await Promise.all([phonePromise, once(socket, 'close')]);
  peer.abortRemoteSignals();
  await phone.disposePhone();
}

/** Starts the loopback server through which the preview reaches the stand-ins. */
export async function startPhoneServer(options: PhoneServerOptions): Promise<{ port: number; server: Server }> {
  const hostFiles = new HostFiles();
  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', options.previewOrigin);
    hostFiles.handleRequest(request, response);
  });
  await once(server.listen(options.port ?? 0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const getHostFileUrl = (hostPath: string): string => `http://127.0.0.1:${port}${hostFiles.publishFile(hostPath)}`;

  // The default phone has one database, so a new page replaces the previous one.
  let defaultSession: { socket: WebSocket; completion: Promise<void> } | undefined;
  async function replaceDefaultPhone(): Promise<SimulatedPhone> {
    defaultSession?.socket.terminate();
    await defaultSession?.completion;
    return options.openDefaultPhone(getHostFileUrl);
  }

  const verifyClient = ({ origin }: { origin: string }): boolean => origin === options.previewOrigin;
  new WebSocketServer({ server, verifyClient }).on('connection', (socket, request) => {
    const scenarioNames = new URL(request.url ?? '/', options.previewOrigin).searchParams.get('scenario')?.split(',');
    const phonePromise = scenarioNames
      ? openScenarioPhone(options.sampleDirectory, scenarioNames, getHostFileUrl)
      : replaceDefaultPhone();
    const completion = servePhone(socket, phonePromise).catch(console.error);
    if (!scenarioNames) defaultSession = { socket, completion };
  });
  return { port, server };
}
