import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';

import send from 'send';

/** Serves the files that a stand-in has published, each under an unguessable URL, and nothing else. */
export class HostFiles {
  private readonly tokensByHostPath = new Map<string, string>();
  private readonly hostPathsByToken = new Map<string, string>();

  publishFile(hostPath: string): string {
    const token = this.tokensByHostPath.get(hostPath) ?? randomUUID();
    this.tokensByHostPath.set(hostPath, token);
    this.hostPathsByToken.set(token, hostPath);
    return `/${token}`;
  }

  handleRequest(request: IncomingMessage, response: ServerResponse): void {
    const hostPath = this.hostPathsByToken.get(request.url?.slice(1).split('?')[0] ?? '');
    if (hostPath) send(request, encodeURI(hostPath), { dotfiles: 'allow' }).pipe(response);
    else response.writeHead(404).end();
  }
}
