import { downloadFile, stopDownload } from '@dr.pogodin/react-native-fs';

import { deleteIfExists, getFileBytes } from './fileOperations';
import { type NativeFileError, toTransferError } from './transferError';
import { USER_AGENT } from '../domain/appVersion';
import { SaveError } from '../domain/saveError';
import type { DownloadRequest, DownloadResponse } from '../services/fileStore';

const PROGRESS_INTERVAL_MS = 100;

/** iOS requires a total timeout. The library's default of one hour would end a slow download. */
const TOTAL_TIMEOUT_MS = 7 * 24 * 60 * 60 * 1000;

type ResponseHead = Omit<DownloadResponse, 'storedBytes'>;

export async function downloadToPath(
  request: DownloadRequest,
  path: string,
): Promise<DownloadResponse> {
  const head = await transferFile(request, path);
  return { ...head, storedBytes: await getFileBytes(path) };
}

/** Settles its own promise, because the library's promise settles late or never after a failure. */
function transferFile(request: DownloadRequest, path: string): Promise<ResponseHead> {
  const { url, idleTimeoutMs, signal, onProgress } = request;
  const createCancelError = () => new SaveError('Cancelled', `Download was aborted, url: ${url}`);
  if (signal.aborted) {
    return Promise.reject(createCancelError());
  }

  return new Promise((resolve, reject) => {
    let head: ResponseHead | null = null;
    let lastActivityAt = Date.now();

    const { jobId, promise: nativeResult } = downloadFile({
      fromUrl: url,
      toFile: path,
      // A compressed body would not match its Content-Length once decoded.
      headers: { 'User-Agent': USER_AGENT, 'Accept-Encoding': 'identity' },
      cacheable: false,
      connectionTimeout: idleTimeoutMs,
      readTimeout: idleTimeoutMs,
      backgroundTimeout: TOTAL_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      begin({ statusCode, contentLength }) {
        head = { status: statusCode, announcedBytes: contentLength < 0 ? null : contentLength };
        reportProgress(0);
      },
      progress: ({ bytesWritten }) => reportProgress(bytesWritten),
      // This event is all that iOS sends when a transfer fails after the body has started.
      resumable: () => handleFailure({ message: 'The transfer was interrupted' }),
    });
    signal.addEventListener('abort', handleAbort);
    nativeResult.then(({ statusCode }) => handleResponse(statusCode), handleFailure);

    function reportProgress(receivedBytes: number) {
      lastActivityAt = Date.now();
      if (head?.status === 200 && !signal.aborted) {
        onProgress({ receivedBytes, announcedBytes: head.announcedBytes });
      }
    }

    function handleResponse(status: number) {
      signal.removeEventListener('abort', handleAbort);
      resolve({ status, announcedBytes: head?.announcedBytes ?? null });
    }

    function handleFailure(error: NativeFileError) {
      signal.removeEventListener('abort', handleAbort);
      if (head && head.status !== 200) {
        // Android rejects when an error response has no body.
        resolve(head);
      } else {
        reject(toTransferError(error, request, Date.now() - lastActivityAt));
      }
    }

    function handleAbort() {
      stopDownload(jobId);
      reject(createCancelError());
      deleteAfterSettling(nativeResult, path);
    }
  });
}

/** A stopped download can still create its file after the caller has deleted it. */
async function deleteAfterSettling(nativeResult: Promise<unknown>, path: string) {
  await Promise.allSettled([nativeResult]);
  try {
    await deleteIfExists(path);
  } catch (error) {
    console.warn(`Could not delete the aborted download at ${path}`, error);
  }
}
