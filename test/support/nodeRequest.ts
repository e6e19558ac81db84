import { get, type IncomingMessage } from 'node:http';

import { SaveError } from '../../src/domain/saveError';

interface NodeRequestOptions {
  headers?: Record<string, string>;
  idleTimeoutMs: number;
  signal?: AbortSignal;
}

/** Sends a GET and passes the response to `readResponse`. Rejects as the phone's adapters do. */
export async function sendNodeRequest<Result>(
  url: string,
  { headers, idleTimeoutMs, signal }: NodeRequestOptions,
  readResponse: (response: IncomingMessage) => Promise<Result>,
): Promise<Result> {
  let hasTimedOut = false;
  try {
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      const request = get(url, { headers, signal, timeout: idleTimeoutMs }, resolve);
      request.on('error', reject).on('timeout', () => {
        hasTimedOut = true;
        request.destroy();
      });
    });
    return await readResponse(response);
  } catch (error) {
    const failureKind = hasTimedOut ? 'Timeout' : 'Offline';
    throw new SaveError(signal?.aborted ? 'Cancelled' : failureKind, `GET ${url}: ${error}`);
  }
}
