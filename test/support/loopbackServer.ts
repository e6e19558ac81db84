import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

export type RouteHandler = (response: ServerResponse) => void;

/** All that a client needs of the server, which may run in another process. */
export interface LoopbackAddress {
  /** Returns the address on this server that stands for the HTTPS `url`. */
  toLoopbackUrl(url: string): string;
}

export interface LoopbackServer extends LoopbackAddress {
  /** Every request so far, with the HTTPS URL that it stands for. */
  readonly requests: { url: string; headers: IncomingHttpHeaders }[];
  /** Serves the exact HTTPS `url`. Any other URL gets status 404. */
  setRoute(url: string, handler: RouteHandler): void;
  close(): Promise<void>;
}

/** Sends `body` with a Content-Length. */
export function respondWith(body: string | Uint8Array, status = 200): RouteHandler {
  return response =>
    response.writeHead(status, { 'Content-Length': Buffer.byteLength(body) }).end(body);
}

/** Stands in for all of X's hosts. Each response starts `latencyMs` after its request. */
export async function startLoopbackServer({ latencyMs = 0 } = {}): Promise<LoopbackServer> {
  const handlersByUrl = new Map<string, RouteHandler>();
  const requests: LoopbackServer['requests'] = [];

  const server = createServer(async (request, response) => {
    const url = decodeURIComponent(String(request.url).slice(1));
    requests.push({ url, headers: request.headers });
    await delay(latencyMs);
    const handler = handlersByUrl.get(url) ?? respondWith('<html>Not found</html>', 404);
    handler(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    requests,
    setRoute: (url, handler) => handlersByUrl.set(url, handler),
    toLoopbackUrl: url => `http://127.0.0.1:${port}/${encodeURIComponent(url)}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
