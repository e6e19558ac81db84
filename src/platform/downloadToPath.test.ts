import { createFakeFsModule } from '../../test/support/native/fakeFsModule';
import { flushPromises, installNativeModules, PLATFORMS } from '../../test/support/native/platform';
import { USER_AGENT } from '../domain/appVersion';

const PATH = '/media/video.mp4';
const IDLE_TIMEOUT_MS = 20_000;

function startDownload(platform, controller = new AbortController()) {
  const { nativeModule, fileSizes, jobs } = createFakeFsModule(platform);
  installNativeModules(platform, { ReactNativeFs: nativeModule });
  const onProgress = jest.fn();
  const request = {
    url: 'https://media.example/video',
    idleTimeoutMs: IDLE_TIMEOUT_MS,
    signal: controller.signal,
    onProgress,
  };
  const result = require('./downloadToPath').downloadToPath(request, PATH);
  return { result, job: jobs[0], controller, onProgress, nativeModule, fileSizes };
}

/** Starts a download of 1,000 bytes that has received the first 400. */
function startPartialDownload(platform) {
  const download = startDownload(platform);
  download.job.receiveHeaders(200, 1000);
  download.job.receiveBytes(400);
  return download;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(PLATFORMS)('downloadToPath on %s', platform => {
  it('identifies the app and disables compression and caching', () => {
    const { job } = startDownload(platform);

    expect(job.options.headers).toEqual({
      'User-Agent': USER_AGENT,
      'Accept-Encoding': 'identity',
    });
    expect(job.options.cacheable).toBe(false);
  });

  it('applies the idle timeout to connecting and reading', () => {
    const { job } = startDownload(platform);

    expect(job.options).toMatchObject({
      connectionTimeout: IDLE_TIMEOUT_MS,
      readTimeout: IDLE_TIMEOUT_MS,
    });
  });

  it('resolves to the size on disk and the announced size of a truncated body', async () => {
    const { result, job } = startPartialDownload(platform);

    job.finish();

    expect(await result).toEqual({ status: 200, storedBytes: 400, announcedBytes: 1000 });
  });

  it('resolves to a null announced size without a Content-Length', async () => {
    const { result, job } = startDownload(platform);

    job.receiveHeaders(200);
    job.receiveBytes(400);
    job.finish();

    expect(await result).toEqual({ status: 200, storedBytes: 400, announcedBytes: null });
  });

  it('resolves to 0 stored bytes for an empty body', async () => {
    const { result, job } = startDownload(platform);

    job.receiveHeaders(200, 0);
    job.finish();

    expect(await result).toMatchObject({ status: 200, storedBytes: 0 });
  });

  it('resolves for an error status without reporting progress', async () => {
    const { result, job, onProgress } = startDownload(platform);

    job.receiveHeaders(404, 9);
    job.receiveBytes(9);
    job.finish();

    expect(await result).toMatchObject({ status: 404, storedBytes: 0 });
    expect(onProgress).not.toHaveBeenCalled();
  });

  it('reports progress for the headers and then for the body', () => {
    const { job, onProgress } = startPartialDownload(platform);

    job.receiveBytes(200);

    expect(onProgress).toHaveBeenNthCalledWith(1, { receivedBytes: 0, announcedBytes: 1000 });
    expect(onProgress).toHaveBeenLastCalledWith({ receivedBytes: 600, announcedBytes: 1000 });
  });

  it.each([
    ['Offline', 'connectionLost', 50],
    ['Timeout', 'timeout', IDLE_TIMEOUT_MS],
  ])('rejects with %s before the headers', async (kind, failureName, idleMs) => {
    const { result, job } = startDownload(platform);

    jest.advanceTimersByTime(idleMs);
    job.fail(failureName);

    await expect(result).rejects.toMatchObject({ kind });
  });

  it.each([
    ['Offline', 'connectionLost', 50],
    ['Timeout', 'timeout', IDLE_TIMEOUT_MS],
    ['DiskFull', 'diskFull', 50],
  ])('rejects with %s in the middle of the body', async (kind, failureName, idleMs) => {
    const { result, job } = startPartialDownload(platform);

    jest.advanceTimersByTime(idleMs);
    job.fail(failureName);

    await expect(result).rejects.toMatchObject({ kind });
  });

  it('measures the idle time from the last received bytes', async () => {
    const { result, job } = startPartialDownload(platform);

    jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
    job.receiveBytes(100);
    job.fail('connectionLost');

    await expect(result).rejects.toMatchObject({ kind: 'Offline' });
  });

  it('starts no download when the signal is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    const { result, job } = startDownload(platform, controller);

    await expect(result).rejects.toMatchObject({ kind: 'Cancelled' });
    expect(job).toBeUndefined();
  });

  it('stops the download and rejects on abort without waiting for the native result', async () => {
    const { result, job, controller, nativeModule } = startPartialDownload(platform);

    controller.abort();

    await expect(result).rejects.toMatchObject({ kind: 'Cancelled' });
    expect(nativeModule.stopDownload).toHaveBeenCalledWith(job.options.jobId);
  });

  it('deletes a file that is completed after the abort', async () => {
    const { result, job, controller, fileSizes } = startPartialDownload(platform);
    controller.abort();
    await expect(result).rejects.toThrow();

    job.finish();
    await flushPromises();

    expect(fileSizes.has(PATH)).toBe(false);
  });

  it('keeps the file when the signal is aborted after completion', async () => {
    const { result, job, controller, fileSizes } = startPartialDownload(platform);
    job.finish();
    await result;

    controller.abort();
    await flushPromises();

    expect(fileSizes.has(PATH)).toBe(true);
  });
});

describe('downloadToPath failures that only Android has', () => {
  it('resolves to the status of an error response without a body', async () => {
    const { result, job } = startDownload('android');

    job.receiveHeaders(403, 0);
    job.fail('missingErrorBody');

    expect(await result).toMatchObject({ status: 403, storedBytes: 0 });
  });

  it('rejects with StorageFailure when the file cannot be created', async () => {
    const { result, job } = startDownload('android');

    job.fail('cannotCreateFile');

    await expect(result).rejects.toMatchObject({ kind: 'StorageFailure' });
  });

  it('deletes the partial file of a download that starts after the abort', async () => {
    const { result, job, controller, fileSizes } = startDownload('android');
    controller.abort();
    await expect(result).rejects.toThrow();

    job.receiveHeaders(200, 1000);
    job.receiveBytes(400);
    await flushPromises();

    expect(fileSizes.has(PATH)).toBe(false);
  });
});
