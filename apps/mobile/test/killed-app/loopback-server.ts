import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import type { Fetch } from '../../src/infrastructure/api/api-client';
import { FAKE_API_URL } from '../fakes/fake-api-server';

/** Serves `fetch` on a free port of 127.0.0.1, so that another process can reach a fake server. */
export async function startLoopbackServer(fetch: Fetch): Promise<Server> {
  async function forwardRequest(
    incoming: IncomingMessage,
    outgoing: ServerResponse,
  ): Promise<void> {
    const request = new Request(`${FAKE_API_URL}${incoming.url}`, {
      method: incoming.method,
      headers: { Authorization: incoming.headers.authorization ?? '' },
      body: (await text(incoming)) || null,
    });
    const response = await fetch(request);
    outgoing.writeHead(response.status).end(await response.text());
  }

  const server = createServer((incoming, outgoing) => void forwardRequest(incoming, outgoing));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}
