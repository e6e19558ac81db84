import {
  createFakeNetworkingModule,
  installXmlHttpRequest,
} from '../../test/support/native/fakeNetworkingModule';
import { installNativeModules } from '../../test/support/native/platform';

const TIMEOUT_MS = 20_000;

function startRequest(controller = new AbortController()) {
  const network = createFakeNetworkingModule();
  installNativeModules('ios', { Networking: network.nativeModule });
  installXmlHttpRequest();
  const result = require('./xhrHttpClient').xhrHttpClient.getText('https://api.example/post', {
    headers: { 'User-Agent': 'Stillpost/1.0.0' },
    timeoutMs: TIMEOUT_MS,
    signal: controller.signal,
  });
  return { ...network, result, controller };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends a GET with the headers, a native timeout and no cookies', () => {
  const { nativeModule } = startRequest();

  expect(nativeModule.sendRequest.mock.calls[0][0]).toMatchObject({
    method: 'GET',
    url: 'https://api.example/post',
    headers: { 'user-agent': 'Stillpost/1.0.0' },
    timeout: TIMEOUT_MS,
    withCredentials: false,
  });
});

it.each([200, 403, 503])('resolves for status %d while timers are paused', async status => {
  const { result, respond } = startRequest();

  respond(status, 'response body');

  expect(await result).toEqual({ status, body: 'response body' });
});

it('clears its timer after a response', async () => {
  const { result, respond } = startRequest();

  respond(200, '');
  await result;

  expect(jest.getTimerCount()).toBe(0);
});

it('rejects with Offline after a network error', async () => {
  const { result, fail } = startRequest();

  fail('Unable to resolve host');

  await expect(result).rejects.toMatchObject({ kind: 'Offline' });
});

it('rejects with Timeout after the iOS idle timeout', async () => {
  const { result, fail } = startRequest();

  fail('The request timed out.', { isTimeout: true });

  await expect(result).rejects.toMatchObject({ kind: 'Timeout' });
});

it('rejects with Timeout after the Android call timeout, which has no timeout flag', async () => {
  const { result, fail } = startRequest();

  fail('timeout');

  await expect(result).rejects.toMatchObject({ kind: 'Timeout' });
});

it('aborts a request that exceeds the total timeout', async () => {
  const { result, nativeModule } = startRequest();

  jest.advanceTimersByTime(TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ kind: 'Timeout' });
  expect(nativeModule.abortRequest).toHaveBeenCalled();
});

it('aborts the request when the signal is aborted', async () => {
  const { result, controller, nativeModule } = startRequest();

  controller.abort();

  await expect(result).rejects.toMatchObject({ kind: 'Cancelled' });
  expect(nativeModule.abortRequest).toHaveBeenCalled();
});

it('sends nothing when the signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  const { result, nativeModule } = startRequest(controller);

  await expect(result).rejects.toMatchObject({ kind: 'Cancelled' });
  expect(nativeModule.sendRequest).not.toHaveBeenCalled();
});
