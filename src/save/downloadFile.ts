import { createChildController } from './abortControllers';
import { throwIfCancelled } from '../domain/cancellation';
import type { DownloadedFile } from '../domain/downloadedFile';
import { DOWNLOAD_IDLE_TIMEOUT_MS } from '../domain/limits';
import { SaveError } from '../domain/saveError';
import type { ReserveFileName } from '../mediaFiles/withPendingFiles';
import type { DownloadProgress, DownloadResponse, FileStore } from '../services/fileStore';

const MEDIA_URL_PATTERN = /^https:\/\/(?:[a-z0-9-]+\.)+twimg\.com\//i;

export interface DownloadContext {
  fileStore: FileStore;
  reserveFileName: ReserveFileName;
  signal: AbortSignal | undefined;
}

interface FileRequest {
  url: string;
  extension: 'jpg' | 'mp4';
  maxBytes: number;
  onProgress?: (progress: DownloadProgress) => void;
}

export class HttpStatusError extends SaveError {
  readonly status: number;

  constructor(url: string, status: number) {
    super('MediaUnavailable', `Expected status 200 from ${url}, received ${status}`);
    this.status = status;
  }
}

function createSizeError({ url, maxBytes }: FileRequest): SaveError {
  return new SaveError('FileTooLarge', `${url} exceeds maxBytes ${maxBytes}`);
}

function validateResponse(request: FileRequest, response: DownloadResponse): void {
  const { status, storedBytes, announcedBytes } = response;
  if (status !== 200) {
    throw new HttpStatusError(request.url, status);
  }
  if (storedBytes > request.maxBytes) {
    throw createSizeError(request);
  }
  if (announcedBytes !== null && storedBytes !== announcedBytes) {
    throw new SaveError(
      'Offline',
      `Expected ${announcedBytes} bytes from ${request.url}, stored ${storedBytes}`,
    );
  }
  if (storedBytes === 0) {
    throw new SaveError('MediaUnavailable', `${request.url} has an empty body`);
  }
}

/** Downloads one URL to a new pending file, stopping as soon as it is known to exceed `maxBytes`. */
export async function downloadFile(
  { fileStore, reserveFileName, signal }: DownloadContext,
  request: FileRequest,
): Promise<DownloadedFile> {
  const { url, maxBytes } = request;
  if (!MEDIA_URL_PATTERN.test(url)) {
    throw new SaveError('MediaUnavailable', `url must be HTTPS on twimg.com, received ${url}`);
  }
  throwIfCancelled(signal);
  const fileName = await reserveFileName(request.extension);

  const controller = createChildController(signal);
  let isTooLarge = false;
  const handleProgress = (progress: DownloadProgress) => {
    if (Math.max(progress.receivedBytes, progress.announcedBytes ?? 0) > maxBytes) {
      isTooLarge = true;
      controller.abort();
    } else {
      request.onProgress?.(progress);
    }
  };

  try {
    const response = await fileStore.download({
      url,
      fileName,
      idleTimeoutMs: DOWNLOAD_IDLE_TIMEOUT_MS,
      signal: controller.signal,
      onProgress: handleProgress,
    });
    validateResponse(request, response);
    return { url, fileName, bytes: response.storedBytes };
  } catch (error) {
    // The next download needs the space. If this fails, the file is deleted when the save ends.
    await Promise.allSettled([fileStore.deleteFile(fileName)]);
    throw isTooLarge ? createSizeError(request) : error;
  }
}
