import { type DownloadContext, downloadFile, HttpStatusError } from './downloadFile';
import type { DownloadedFile } from '../domain/downloadedFile';
import { MAX_IMAGE_BYTES } from '../domain/limits';
import { hasErrorKind, SaveError } from '../domain/saveError';

function isTransientError(error: unknown): boolean {
  return (
    hasErrorKind(error, 'Offline') || (error instanceof HttpStatusError && error.status >= 500)
  );
}

function isMissingSizeError(error: unknown): boolean {
  return error instanceof HttpStatusError && (error.status === 403 || error.status === 404);
}

async function downloadWithRetry(context: DownloadContext, url: string): Promise<DownloadedFile> {
  const request = { url, extension: 'jpg', maxBytes: MAX_IMAGE_BYTES } as const;
  try {
    return await downloadFile(context, request);
  } catch (error) {
    if (isTransientError(error)) {
      return downloadFile(context, request);
    }
    throw error;
  }
}

/** Downloads the first of `urls`, the sizes of one image, that the server has. */
export async function downloadImage(
  context: DownloadContext,
  urls: string[],
): Promise<DownloadedFile> {
  for (const url of urls) {
    try {
      return await downloadWithRetry(context, url);
    } catch (error) {
      if (!isMissingSizeError(error)) {
        throw error;
      }
    }
  }
  throw new SaveError('MediaUnavailable', `No URL was found on the server: [${urls.join(', ')}]`);
}

/** For an icon or a thumbnail: null when the server has no usable one. A connection failure still rejects. */
export async function downloadOptionalImage(
  context: DownloadContext,
  urls: string[],
): Promise<DownloadedFile | null> {
  try {
    return await downloadImage(context, urls);
  } catch (error) {
    if (hasErrorKind(error, 'MediaUnavailable') || hasErrorKind(error, 'FileTooLarge')) {
      return null;
    }
    throw error;
  }
}
