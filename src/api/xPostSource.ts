import { buildEmbedUrl, parseEmbedResponse } from './embedEndpoint';
import { buildOEmbedUrl, parseOEmbedResponse } from './oEmbedEndpoint';
import { USER_AGENT } from '../domain/appVersion';
import { runUntilCancelled } from '../domain/cancellation';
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
  // A native timeout of 0 means no timeout.
  const timeoutMs = Math.max(deadlineMs - Date.now(), 1);
  const options = { headers: { 'User-Agent': USER_AGENT }, timeoutMs, signal };
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const error = new SaveError('Timeout', `GET ${url} exceeded timeoutMs ${timeoutMs}`);
    timer = setTimeout(() => reject(error), timeoutMs);
  });

  try {
    const response = runUntilCancelled(() => httpClient.getText(url, options), signal);
    return await Promise.race([response, timeout]);
  } catch (error) {
    throw error instanceof SaveError ? error : new SaveError('Offline', `GET ${url}: ${error}`);
  } finally {
    clearTimeout(timer);
  }
}
