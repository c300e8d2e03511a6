import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import send from 'send';

export type RequestHandler = (request: IncomingMessage, response: ServerResponse) => void;

export interface ModelServer {
  baseUrl: string;
  closeServer(): Promise<void>;
}

export async function startLoopbackServer(handleRequest: RequestHandler): Promise<ModelServer> {
  const server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async closeServer() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

/** Serves each of `hostPathsByName` at `/name`, with ranges. */
export function createFileHandler(hostPathsByName: Map<string, string>): RequestHandler {
  return (request, response) => {
    const hostPath = hostPathsByName.get(request.url?.slice(1) ?? '');
    if (hostPath) send(request, encodeURI(hostPath), { dotfiles: 'allow' }).pipe(response);
    else response.writeHead(404).end();
  };
}
