import { SaveError, type SaveErrorKind } from '../domain/saveError';
import type { HttpClient, HttpRequestOptions, HttpResponse } from '../services/httpClient';

/** React Native reports OkHttp's call timeout as an ordinary error with this text. */
const ANDROID_TIMEOUT_TEXT = 'timeout';

/** Avoids `fetch`, which settles through a timer: Android pauses timers in the background. */
export const xhrHttpClient: HttpClient = { getText };

function getText(url: string, { headers, timeoutMs, signal }: HttpRequestOptions) {
  return new Promise<HttpResponse>((resolve, reject) => {
    if (signal?.aborted) {
      reject(new SaveError('Cancelled', `GET ${url} was aborted before it started`));
      return;
    }

    const request = new XMLHttpRequest();
    const handleAbort = () => failRequest('Cancelled', 'aborted');
    const handleTimeout = () => failRequest('Timeout', `exceeded timeoutMs ${timeoutMs}`);
    // On iOS the native timeout limits only the idle time, so a timer limits the total.
    const timer = setTimeout(handleTimeout, timeoutMs);
    signal?.addEventListener('abort', handleAbort);

    function removeListeners() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', handleAbort);
    }

    function failRequest(kind: SaveErrorKind, reason: string) {
      removeListeners();
      request.abort();
      reject(new SaveError(kind, `GET ${url} failed: ${reason}`));
    }

    request.onload = () => {
      removeListeners();
      resolve({ status: request.status, body: request.responseText });
    };
    request.onerror = () => {
      const reason = request.responseText;
      failRequest(reason === ANDROID_TIMEOUT_TEXT ? 'Timeout' : 'Offline', reason);
    };
    request.ontimeout = handleTimeout;

    request.open('GET', url);
    request.timeout = timeoutMs;
    request.withCredentials = false;
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.send();
  });
}
