import { text } from 'node:stream/consumers';

import type { LoopbackAddress } from './loopbackServer';
import { sendNodeRequest } from './nodeRequest';
import type { HttpClient } from '../../src/services/httpClient';

/** Sends every request to `server`. */
export function createNodeHttpClient(server: LoopbackAddress): HttpClient {
  return {
    getText: (url, { headers, timeoutMs, signal }) =>
      sendNodeRequest(
        server.toLoopbackUrl(url),
        { headers, idleTimeoutMs: timeoutMs, signal },
        async response => ({ status: Number(response.statusCode), body: await text(response) }),
      ),
  };
}
