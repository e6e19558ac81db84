import { buildEmbedUrl, parseEmbedResponse } from './embedEndpoint';
import { buildOEmbedUrl, parseOEmbedResponse } from './oEmbedEndpoint';
import { USER_AGENT } from '../domain/appVersion';
import { FETCH_TIMEOUT_MS } from '../domain/limits';
import { SaveError } from '../domain/saveError';
import type { HttpClient, HttpResponse } from '../services/httpClient';
import type { PostSource } from '../services/postSource';

/** Reads posts from X's embed endpoint, and from its oEmbed API when that responds with 403. */
export function createXPostSource(httpClient: HttpClient): PostSource {
  return {
    async fetch(handle, postId, signal) {
      const deadlineMs = Date.now() + FETCH_TIMEOUT_MS;
      const sendRequest = (url: string) => getBeforeDeadline(httpClient, url, deadlineMs, signal);

      const embedResponse = await sendRequest(buildEmbedUrl(postId));
      if (embedResponse.status !== 403) {
        return parseEmbedResponse(embedResponse);
      }
      return parseOEmbedResponse(await sendRequest(buildOEmbedUrl(handle, postId)), postId);
    },
  };
}

/** Settles by `deadlineMs` or on abort even if `httpClient` does not, and only with a `SaveError`. */
async function getBeforeDeadline(
  httpClient: HttpClient,
  url: string,
  deadlineMs: number,
  signal?: AbortSignal,
): Promise<HttpResponse> {
  const createCancelledError = () => new SaveError('Cancelled', `GET ${url} was cancelled`);
  const createTimeoutError = () => new SaveError('Timeout', `GET ${url} exceeded the deadline`);
  const timeoutMs = deadlineMs - Date.now();
  if (signal?.aborted) {
    throw createCancelledError();
  }
  if (timeoutMs <= 0) {
    throw createTimeoutError();
  }

  let removeListeners = () => {};
  const interruption = new Promise<never>((_resolve, reject) => {
    const onAbort = () => reject(createCancelledError());
    const timer = setTimeout(() => reject(createTimeoutError()), timeoutMs);
    signal?.addEventListener('abort', onAbort);
    removeListeners = () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', onAbort);
    };
  });

  try {
    const headers = { 'User-Agent': USER_AGENT };
    return await Promise.race([
      interruption,
      httpClient.getText(url, { headers, timeoutMs, signal }),
    ]);
  } catch (error) {
    throw error instanceof SaveError ? error : new SaveError('Offline', `GET ${url}: ${error}`);
  } finally {
    removeListeners();
  }
}
